import {useEffect, type ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/showToast';
import {StackHeader} from '../../components/StackHeader';
import {usePlanForm} from '../../hooks/games/usePlanForm';
import {useScheduleStore} from '../../store/schedule';
import type {ScreenProps} from '../../utils/navigation';
import {DiscardGuard} from '../common/DiscardGuard';
import {FormErrorNotice} from '../common/FormErrorNotice';
import {InvalidFieldsHint} from '../common/InvalidFieldsHint';
import {GamePicker} from './components/GamePicker';
import {SeatAreaField} from './components/SeatAreaField';
import {VisibilityField} from './components/VisibilityField';

export function PlanFormScreen({
  route,
  navigation,
}: ScreenProps<'PlanForm'>): ReactElement {
  const {t} = useTranslation();
  const planId = route.params?.planId;
  const selectDate = useScheduleStore(state => state.selectDate);
  const {
    form,
    isDateTaken,
    savedPlan,
    submitForm,
    isPending,
    hasFieldError,
    formError,
  } = usePlanForm(route.params);
  const isSaved = savedPlan !== null;

  useEffect(() => {
    if (savedPlan !== null) {
      selectDate(savedPlan.game.date);
      showToast({type: 'success', message: t('games.plan.saved')});
      navigation.goBack();
    }
  }, [savedPlan, selectDate, navigation, t]);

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
            isPending={isPending || isSaved}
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
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaved} />
    </FormScreen>
  );
}
