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
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {Schemas} from '../../services/api/types';
import {useScheduleStore} from '../../store/schedule';
import type {ScreenProps} from '../../utils/navigation';
import {createGameValues, toGameValues} from '../../validation/game';
import {planSchema, type PlanValues} from '../../validation/plan';
import {DiscardGuard} from '../common/DiscardGuard';
import {FormErrorNotice} from '../common/FormErrorNotice';
import {InvalidFieldsHint} from '../common/InvalidFieldsHint';
import {GamePicker} from './components/GamePicker';
import {SeatAreaField} from './components/SeatAreaField';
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

  const {submitForm, hasFieldError, formError} = useFormSubmit(
    form,
    async values => {
      const plan = await savePlan.mutateAsync(values);
      selectDate(plan.game.date);
      showToast({type: 'success', message: t('games.plan.saved')});
    },
  );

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
          {hasFieldError && <InvalidFieldsHint />}
          <FormErrorNotice error={formError} />
          <Button
            label={t('common.save')}
            isPending={isSaving}
            isDisabled={isDateTaken}
            onPress={submitForm}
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
