import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {FixtureCard} from '../../../components/FixtureCard';
import {Seats} from '../../../components/Seats';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import type {Schemas} from '../../../services/api/types';
import {
  countOpenApplications,
  getRecruitmentStatus,
} from '../../../hooks/recruitments/recruitmentStatus';
import {ConditionTags} from './ConditionTags';
import {STATUS_TONES} from './statusTones';

interface RecruitmentProps {
  recruitment: Schemas['Recruitment'];
}

function Availability({recruitment}: RecruitmentProps): ReactElement | null {
  const {t} = useTranslation();
  const {capacity, accepted_count: acceptedCount} = recruitment;
  const status = getRecruitmentStatus(recruitment);

  // The ticket already marks a postponed game.
  if (status === 'postponed') {
    return null;
  }
  if (status !== 'open') {
    return (
      <View>
        <Tag
          tone={STATUS_TONES[status]}
          label={t(`recruitments.status.${status}`)}
        />
      </View>
    );
  }
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Seats capacity={capacity} takenCount={acceptedCount} />
      <Text variant="label" weight="bold" className="shrink">
        {t('recruitments.seatsLeft', {value: capacity - acceptedCount})}
      </Text>
    </View>
  );
}

function RecruitmentContent({recruitment}: RecruitmentProps): ReactElement {
  const {t} = useTranslation();
  const {owner, conditions, note} = recruitment;
  const applicationCount = countOpenApplications(recruitment);

  return (
    <>
      <ConditionTags conditions={conditions} />
      {note !== '' && (
        <Text variant="label" weight="regular" numberOfLines={2}>
          {note}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="min-w-[84px] flex-1 flex-row items-center gap-1.5">
          <Avatar user={owner} size={26} />
          <Text variant="label" numberOfLines={1} className="shrink">
            {recruitment.is_owner ? t('recruitments.you') : owner.nickname}
          </Text>
        </View>
        <Availability recruitment={recruitment} />
      </View>
      {applicationCount > 0 && (
        <Tag
          tone="accent"
          icon="userAdd"
          label={t('recruitments.waitingCount', {value: applicationCount})}
        />
      )}
    </>
  );
}

export function RecruitmentCard({
  recruitment,
  isGameHidden = false,
}: RecruitmentProps & {isGameHidden?: boolean}): ReactElement {
  const navigation = useNavigation();
  const content = <RecruitmentContent recruitment={recruitment} />;

  function openRecruitment(): void {
    navigation.navigate('RecruitmentDetail', {recruitmentId: recruitment.id});
  }

  return isGameHidden ? (
    <Card onPress={openRecruitment} className="gap-2.5 p-4">
      {content}
    </Card>
  ) : (
    <FixtureCard game={recruitment.game} onPress={openRecruitment}>
      {content}
    </FixtureCard>
  );
}
