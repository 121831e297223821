import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, type ReactElement} from 'react';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/showToast';
import {StackHeader} from '../../components/StackHeader';
import {usePlans, useSavePlan} from '../../hooks/games/usePlans';
import {showErrorToast} from '../../hooks/showErrorToast';
import {applyFieldErrors} from '../../services/api/errorMessages';
import type {Schemas} from '../../services/api/types';
import {useScheduleStore} from '../../store/schedule';
import type {ScreenProps} from '../../utils/navigation';
import {createGameValues, toGameValues} from '../../validation/game';
import {planSchema, type PlanValues} from '../../validation/plan';
import {DiscardGuard} from '../shared/DiscardGuard';
import {GamePicker} from './components/GamePicker';
import {SeatAreaField} from './components/SeatAreaField';
import {showGameError} from './components/showGameError';
import {VisibilityField} from './components/VisibilityField';

type Props = ScreenProps<'PlanForm'>;

/** With both a plan and `fixtureId`, the form proposes moving the plan to that fixture. */
function createPlanValues(
  plan: Schemas['Plan'] | undefined,
  params: Props['route']['params'],
): PlanValues {
  const isGameKept = plan !== undefined && params?.fixtureId === undefined;
  return {
    ...(isGameKept ? toGameValues(plan.game) : createGameValues(params)),
    seat_area: isGameKept ? plan.seat_area ?? '' : '',
    visibility: plan?.visibility ?? 'everyone',
  };
}

export function PlanFormScreen({route, navigation}: Props): ReactElement {
  const {t} = useTranslation();
  const planId = route.params?.planId;
  const {data: plans = []} = usePlans();
  const savePlan = useSavePlan(planId);
  const selectDate = useScheduleStore(state => state.selectDate);
  const form = useForm<PlanValues>({
    resolver: zodResolver(planSchema),
    defaultValues: createPlanValues(
      plans.find(plan => plan.id === planId),
      route.params,
    ),
  });
  const date = useWatch({control: form.control, name: 'date'});
  const isSaving = savePlan.isPending || savePlan.isSuccess;
  const isDateTaken =
    !isSaving &&
    plans.some(plan => plan.game.date === date && plan.id !== planId);

  useEffect(() => {
    if (savePlan.isSuccess) {
      navigation.goBack();
    }
  }, [savePlan.isSuccess, navigation]);

  function submitPlan(values: PlanValues): void {
    savePlan.mutate(values, {
      onSuccess: plan => {
        selectDate(plan.game.date);
        showToast({type: 'success', message: t('games.plan.saved')});
      },
      onError: error => {
        if (!applyFieldErrors(error, form)) {
          showErrorToast(error);
        }
      },
    });
  }

  return (
    <FormScreen
      header={
        <StackHeader
          title={t(planId === undefined ? 'games.plan.add' : 'games.plan.edit')}
        />
      }
      footer={
        <>
          {isDateTaken && (
            <Notice tone="danger" message={t('games.plan.dateTaken')} />
          )}
          <Button
            label={t('common.save')}
            isPending={isSaving}
            isDisabled={isDateTaken}
            onPress={form.handleSubmit(submitPlan, showGameError)}
          />
        </>
      }>
      <FormProvider {...form}>
        <GamePicker />
        <SeatAreaField />
        <VisibilityField />
      </FormProvider>
      <DiscardGuard
        hasChanges={form.formState.isDirty && !savePlan.isSuccess}
      />
    </FormScreen>
  );
}
