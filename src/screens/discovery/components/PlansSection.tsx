import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {FixtureCard} from '../../../components/FixtureCard';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import type {UserDetail} from '../../../hooks/discovery/useUserDetail';
import {usePlans} from '../../../hooks/games/usePlans';
import type {Schemas} from '../../../services/api/types';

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
      {isShared || plan.seat_area ? (
        <View className="flex-row flex-wrap gap-1.5">
          {isShared && (
            <Tag tone="accent" label={t('discovery.detail.sharedGame')} />
          )}
          {plan.seat_area ? <Tag label={plan.seat_area} /> : null}
        </View>
      ) : null}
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
  const {data: ownPlans = []} = usePlans();
  const plans = user.attendance_plans;
  const visiblePlans = isExpanded
    ? plans
    : plans.slice(0, COLLAPSED_PLAN_COUNT);

  // `shared_game` names only the first game in common; later ones match by fixture.
  function isSharedGame({
    date,
    fixture_id: fixtureId,
  }: Schemas['Game']): boolean {
    return (
      date === user.shared_game?.date ||
      (fixtureId !== null &&
        ownPlans.some(({game}) => game.fixture_id === fixtureId))
    );
  }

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
          isShared={!isOwnProfile && isSharedGame(plan.game)}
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
