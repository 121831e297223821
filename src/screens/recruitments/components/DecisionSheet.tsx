import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useApplicationAction} from '../../../hooks/recruitments/useApplications';
import {getErrorMessage} from '../../../services/api/errorMessages';
import type {Schemas} from '../../../services/api/types';
import type {Decision} from './ApplicantRow';

export interface PendingDecision {
  decision: Decision;
  application: Schemas['ReceivedApplication'];
}

interface DecisionSheetProps extends PendingDecision {
  recruitmentId: string;
  onClosed: () => void;
}

/** Opens on mount, confirms the decision, and opens the chat after an acceptance. */
export function DecisionSheet({
  recruitmentId,
  decision,
  application,
  onClosed,
}: DecisionSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const mutation = useApplicationAction(recruitmentId, decision);
  const [isOpen, setIsOpen] = useState(true);

  function finishDecision(): void {
    onClosed();
    const conversationId = mutation.data?.conversation_id;
    if (conversationId) {
      navigation.navigate('ChatRoom', {conversationId});
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen && !mutation.isSuccess}
      onClose={() => setIsOpen(false)}
      onClosed={finishDecision}
      icon={decision === 'accept' ? 'userTick' : 'userRemove'}
      isDestructive={decision === 'decline'}
      title={t(`recruitments.${decision}.title`, {
        nickname: application.applicant.nickname,
      })}
      message={t(`recruitments.${decision}.message`)}
      confirmLabel={t(`recruitments.${decision}.confirm`)}
      isPending={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(application.id)}
    />
  );
}
