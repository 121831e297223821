import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FixtureCard} from '../../../components/FixtureCard';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {StackHeader} from '../../../components/StackHeader';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../components/useIsOnline';
import {invalidateRoots} from '../../../hooks/queryKeys';
import {useApply} from '../../../hooks/recruitments/useApplications';
import type {Schemas} from '../../../services/api/types';
import {
  getRecruitmentStatus,
  isGameUpcoming,
  isMember,
} from '../../../hooks/recruitments/recruitmentStatus';
import {SafetyAdvice} from '../../safety/components/SafetyAdvice';
import {AddPlanButton} from './AddPlanButton';
import {Applicants} from './Applicants';
import {ApplicationSteps} from './ApplicationSteps';
import {ConditionTags} from './ConditionTags';
import {EndingButton} from './EndingButton';
import {MeetingNoteCard} from './MeetingNoteCard';
import {RecruitmentSummary} from './RecruitmentSummary';
import {STATUS_TONES} from './statusTones';

interface RecruitmentProps {
  recruitment: Schemas['Recruitment'];
}

function ApplyButton({recruitment}: RecruitmentProps): ReactElement {
  const {t} = useTranslation();
  const apply = useApply(recruitment.id);
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && (
        <Text variant="caption" color="text-muted" className="text-center">
          {t('recruitments.detail.applyOffline')}
        </Text>
      )}
      <Button
        icon="userAdd"
        label={t('recruitments.detail.apply')}
        isPending={apply.isPending}
        isDisabled={!isOnline}
        onPress={() => apply.mutate()}
      />
    </>
  );
}

function SafetyMenuButton({
  recruitment: {id, owner},
}: RecruitmentProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="more"
      label={t('components.more')}
      onPress={() =>
        navigation.navigate('SafetyMenu', {
          targetType: 'recruitment',
          targetId: id,
          userId: owner.user_id,
          nickname: owner.nickname,
        })
      }
    />
  );
}

export function RecruitmentDetail({
  recruitment,
  onBrowse,
}: RecruitmentProps & {onBrowse: () => void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {game, is_owner: isOwner} = recruitment;
  const {fixture_id: fixtureId} = game;
  const conversationId = recruitment.my_application?.conversation_id;
  const status = getRecruitmentStatus(recruitment);
  const isGoing = isMember(recruitment) && isGameUpcoming(recruitment);
  const canApply = !isOwner && status === 'open';

  function renderMainButton(): ReactElement | null {
    if (conversationId) {
      return (
        <Button
          icon="mail"
          label={t('recruitments.detail.openChat')}
          onPress={() => navigation.navigate('ChatRoom', {conversationId})}
        />
      );
    }
    if (canApply) {
      return <ApplyButton recruitment={recruitment} />;
    }
    return isOwner || status === 'pending' ? null : (
      <Button label={t('recruitments.browse')} onPress={onBrowse} />
    );
  }

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t(
            isOwner
              ? 'recruitments.detail.ownTitle'
              : 'recruitments.detail.title',
          )}
          right={!isOwner && <SafetyMenuButton recruitment={recruitment} />}
        />
      }
      footer={renderMainButton()}
      onRefresh={() => invalidateRoots('recruitments')}>
      <FixtureCard
        game={game}
        onPress={
          fixtureId === null
            ? undefined
            : (): void => navigation.navigate('Game', {fixtureId})
        }>
        <ConditionTags conditions={recruitment.conditions} />
      </FixtureCard>
      {status !== 'open' && (
        <Notice
          tone={STATUS_TONES[status]}
          icon={status === 'accepted' ? 'check' : 'info'}
          title={t(`recruitments.status.${status}`)}
          message={t(`recruitments.statusMessage.${status}`)}
        />
      )}
      {isGoing && !isOwner && <MeetingNoteCard recruitment={recruitment} />}
      <RecruitmentSummary recruitment={recruitment} />
      {canApply && <ApplicationSteps />}
      {isOwner && <Applicants recruitment={recruitment} />}
      {isGoing && isOwner && <MeetingNoteCard recruitment={recruitment} />}
      {isGoing && recruitment.accepted_count > 0 && (
        <SafetyAdvice topic="meeting" />
      )}
      {isGoing && <AddPlanButton game={game} />}
      <EndingButton recruitment={recruitment} />
      <Text variant="caption" color="text-muted" className="px-1 text-center">
        {t('recruitments.ticketRule')}
      </Text>
    </ScrollScreen>
  );
}
