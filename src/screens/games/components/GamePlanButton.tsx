import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import type {Schemas} from '../../../services/api/types';

interface GamePlanButtonProps {
  fixture: Schemas['Fixture'];
  /** The user's plan on the fixture's date, which may be for another game. */
  plan: Schemas['Plan'] | undefined;
}

export function GamePlanButton({
  fixture,
  plan,
}: GamePlanButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (plan?.game.fixture_id === fixture.id) {
    return (
      <Button
        variant="muted"
        icon="edit"
        label={t('games.plan.edit')}
        onPress={() => navigation.navigate('PlanForm', {planId: plan.id})}
      />
    );
  }
  return (
    <>
      {plan && (
        <Text variant="caption" color="text-muted" className="text-center">
          {t('games.game.hasOtherPlan')}
        </Text>
      )}
      <Button
        icon="calendarAdd"
        label={t(plan ? 'games.game.movePlan' : 'games.game.addPlan')}
        onPress={() =>
          navigation.navigate('PlanForm', {
            planId: plan?.id,
            date: fixture.date,
            fixtureId: fixture.id,
          })
        }
      />
    </>
  );
}
