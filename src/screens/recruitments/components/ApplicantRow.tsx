import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Tag} from '../../../components/Tag';
import {UserRow} from '../../../components/UserRow';
import type {Schemas} from '../../../services/api/types';

export type Decision = 'accept' | 'decline';

interface ApplicantRowProps {
  application: Schemas['ReceivedApplication'];
  decisions: Decision[];
  onDecide: (decision: Decision) => void;
}

export function ApplicantRow({
  application,
  decisions,
  onDecide,
}: ApplicantRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {applicant, state, conversation_id: conversationId} = application;
  const {nickname} = applicant;

  return (
    <View>
      <UserRow
        user={applicant}
        onPress={() =>
          navigation.navigate('UserDetail', {userId: applicant.user_id})
        }
        trailing={
          conversationId !== null && (
            <IconButton
              icon="mail"
              label={t('recruitments.applicants.openChat', {nickname})}
              onPress={() => navigation.navigate('ChatRoom', {conversationId})}
            />
          )
        }>
        {state === 'accepted' && (
          <Tag
            tone="accent"
            icon="check"
            label={t('recruitments.status.accepted')}
          />
        )}
        {state === 'declined' && (
          <Tag label={t('recruitments.applicants.declined')} />
        )}
      </UserRow>
      {state === 'pending' && decisions.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pb-3">
          {decisions.map(decision => (
            <Button
              key={decision}
              size="small"
              variant={decision === 'accept' ? 'accent' : 'muted'}
              label={t(`recruitments.${decision}.action`)}
              accessibilityLabel={t(`recruitments.${decision}.label`, {
                nickname,
              })}
              onPress={() => onDecide(decision)}
              className="grow"
            />
          ))}
        </View>
      )}
    </View>
  );
}
