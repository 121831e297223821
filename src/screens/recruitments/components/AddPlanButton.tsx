import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {usePlans} from '../../../hooks/games/usePlans';
import type {Schemas} from '../../../services/api/types';

/** Offers to add `game` to the schedule while its date has no plan. */
export function AddPlanButton({
  game,
}: {
  game: Schemas['Game'];
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: plans} = usePlans();
  const {date, fixture_id: fixtureId, venue} = game;

  if (plans === undefined || plans.some(plan => plan.game.date === date)) {
    return null;
  }
  return (
    <Button
      variant="inverse"
      size="small"
      icon="calendarAdd"
      label={t('recruitments.detail.addPlan')}
      onPress={() =>
        navigation.navigate(
          'PlanForm',
          fixtureId === null ? {date, venue} : {date, fixtureId},
        )
      }
    />
  );
}
