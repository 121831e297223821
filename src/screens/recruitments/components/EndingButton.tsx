import type {UseMutationResult} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useApplicationAction} from '../../../hooks/recruitments/useApplications';
import {useCloseRecruitment} from '../../../hooks/recruitments/useRecruitmentMutations';
import {getErrorMessage} from '../../../services/api/errorMessages';
import type {Schemas} from '../../../services/api/types';
import {isGameUpcoming} from '../../../hooks/recruitments/recruitmentStatus';

interface ConfirmedButtonProps {
  name: 'close' | 'withdraw' | 'leave';
  mutation: Pick<
    UseMutationResult,
    'isPending' | 'isSuccess' | 'error' | 'reset'
  >;
  onConfirm: () => void;
}

function ConfirmedButton({
  name,
  mutation,
  onConfirm,
}: ConfirmedButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    mutation.reset();
    setIsOpen(true);
  }

  return (
    <>
      <Button
        variant="muted"
        size="small"
        label={t(`recruitments.${name}.action`)}
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isOpen && !mutation.isSuccess}
        onClose={() => setIsOpen(false)}
        isDestructive
        title={t(`recruitments.${name}.title`)}
        message={t(`recruitments.${name}.message`)}
        confirmLabel={t(`recruitments.${name}.confirm`)}
        isPending={mutation.isPending}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        onConfirm={onConfirm}
      />
    </>
  );
}

/** Closes the viewer's own recruitment, or withdraws the viewer's application. */
export function EndingButton({
  recruitment,
}: {
  recruitment: Schemas['Recruitment'];
}): ReactElement | null {
  const {id, state, my_application: application} = recruitment;
  const close = useCloseRecruitment(id);
  const withdraw = useApplicationAction(id, 'withdraw');

  if (!isGameUpcoming(recruitment)) {
    return null;
  }
  if (recruitment.is_owner && state !== 'closed') {
    return (
      <ConfirmedButton
        name="close"
        mutation={close}
        onConfirm={() => close.mutate()}
      />
    );
  }
  if (application?.state === 'pending' || application?.state === 'accepted') {
    return (
      <ConfirmedButton
        name={application.state === 'accepted' ? 'leave' : 'withdraw'}
        mutation={withdraw}
        onConfirm={() => withdraw.mutate(application.id)}
      />
    );
  }
  return null;
}
