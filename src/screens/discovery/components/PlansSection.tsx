import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {FixtureCard} from '../../../components/FixtureCard';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import type {UserDetail} from '../../../hooks/discovery/useUserDetail';

const COLLAPSED_PLAN_COUNT = 3;

interface PlanTicketProps {
  plan: UserDetail['attendance_plans'][number];
  isShared: boolean;
}

function PlanTicket({plan, isShared}: PlanTicketProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const fixtureId = plan.game.fixture_id;

  return (
    <FixtureCard
      game={plan.game}
      onPress={
        fixtureId
          ? (): void => navigation.navigate('Game', {fixtureId})
          : undefined
      }>
      {isShared && (
        <Tag tone="accent" label={t('discovery.detail.sharedGame')} />
      )}
      {plan.seat_area ? <Tag label={plan.seat_area} /> : null}
    </FixtureCard>
  );
}

interface PlansSectionProps {
  user: UserDetail;
  isOwnProfile: boolean;
}

export function PlansSection({
  user,
  isOwnProfile,
}: PlansSectionProps): ReactElement | null {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const plans = user.attendance_plans;
  const visiblePlans = isExpanded
    ? plans
    : plans.slice(0, COLLAPSED_PLAN_COUNT);

  if (plans.length === 0) {
    return null;
  }
  return (
    <View className="gap-3">
      <Text role="heading" variant="heading">
        {t('discovery.detail.plans')}
      </Text>
      {visiblePlans.map(plan => (
        <PlanTicket
          key={plan.id}
          plan={plan}
          isShared={!isOwnProfile && plan.game.date === user.shared_game?.date}
        />
      ))}
      {visiblePlans.length < plans.length && (
        <Button
          variant="muted"
          size="small"
          label={t('discovery.detail.showAllPlans', {total: plans.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
