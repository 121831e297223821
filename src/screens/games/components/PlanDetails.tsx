import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {FixtureCard} from '../../../components/FixtureCard';
import {Notice} from '../../../components/Notice';
import {useDeletePlan} from '../../../hooks/games/usePlans';
import {getErrorMessage} from '../../../services/api/errorMessages';
import type {Schemas} from '../../../services/api/types';
import {formatDate, getJstToday} from '../../../utils/dates';
import {DayCompanions} from '../../recruitments/components/DayCompanions';
import {AttendeePreview} from './AttendeePreview';
import {PlanTags} from './PlanTags';

interface PlanProps {
  plan: Schemas['Plan'];
}

function PlanActions({plan}: PlanProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deletePlan = useDeletePlan();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="muted"
        size="small"
        icon="edit"
        label={t('games.plan.edit')}
        onPress={() => navigation.navigate('PlanForm', {planId: plan.id})}
        className="grow"
      />
      <Button
        variant="muted"
        size="small"
        icon="trash"
        label={t('games.plan.delete')}
        onPress={() => setIsConfirming(true)}
        className="grow"
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onClosed={deletePlan.reset}
        isDestructive
        icon="trash"
        title={t('games.plan.deleteTitle', {
          date: formatDate(plan.game.date, t),
        })}
        message={t('games.plan.deleteMessage')}
        confirmLabel={t('games.plan.deleteConfirm')}
        isPending={deletePlan.isPending}
        error={deletePlan.error ? getErrorMessage(deletePlan.error) : undefined}
        onConfirm={() => deletePlan.mutate(plan.id)}
      />
    </View>
  );
}

/** The selected date's plan. A past plan is read-only. */
export function PlanDetails({plan}: PlanProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {date, fixture_id: fixtureId, status} = plan.game;
  const isUpcoming = date >= getJstToday();

  return (
    <>
      <FixtureCard
        game={plan.game}
        onPress={
          fixtureId === null
            ? undefined
            : (): void => navigation.navigate('Game', {fixtureId})
        }>
        <PlanTags plan={plan} />
      </FixtureCard>
      {isUpcoming ? (
        <>
          {status === 'postponed' ? (
            <Notice icon="warning" message={t('games.plan.postponed')} />
          ) : (
            <AttendeePreview source={{planId: plan.id}} />
          )}
          <DayCompanions date={date} />
          <PlanActions plan={plan} />
        </>
      ) : (
        <Notice icon="lock" message={t('games.plan.readOnly')} />
      )}
    </>
  );
}
