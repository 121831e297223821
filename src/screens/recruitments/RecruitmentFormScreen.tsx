import {useEffect, type ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {FormTextField} from '../../components/FormTextField';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/showToast';
import {StackHeader} from '../../components/StackHeader';
import {useRecruitmentForm} from '../../hooks/recruitments/useRecruitmentForm';
import type {ScreenProps} from '../../utils/navigation';
import {MAX_NOTE_LENGTH} from '../../validation/recruitment';
import {GamePicker} from '../games/components/GamePicker';
import {DiscardGuard} from '../common/DiscardGuard';
import {FormErrorNotice} from '../common/FormErrorNotice';
import {InvalidFieldsHint} from '../common/InvalidFieldsHint';
import {SubmissionConflictSheet} from '../common/SubmissionConflictSheet';
import {CapacityField} from './components/CapacityField';
import {ConditionsField} from './components/ConditionsField';
import {MeetingNoteField} from './components/MeetingNoteField';

export function RecruitmentFormScreen({
  route,
  navigation,
}: ScreenProps<'RecruitmentForm'>): ReactElement {
  const {t} = useTranslation();
  const {
    form,
    conflict,
    recruitmentId,
    submitForm,
    isPending,
    hasFieldError,
    formError,
  } = useRecruitmentForm(route.params);
  const isCreated = recruitmentId !== null;

  useEffect(() => {
    if (recruitmentId !== null) {
      showToast({type: 'success', message: t('recruitments.form.posted')});
      navigation.replace('RecruitmentDetail', {recruitmentId});
    }
  }, [recruitmentId, navigation, t]);

  return (
    <FormScreen
      header={<StackHeader title={t('recruitments.create')} />}
      footer={
        <>
          {hasFieldError && <InvalidFieldsHint />}
          <FormErrorNotice error={formError} />
          <Button
            label={t('recruitments.form.submit')}
            isPending={isPending || isCreated}
            onPress={submitForm}
          />
        </>
      }>
      <FormProvider {...form}>
        <GamePicker />
        <CapacityField />
        <ConditionsField />
        <FormTextField
          control={form.control}
          name="note"
          multiline
          label={t('recruitments.form.note')}
          placeholder={t('recruitments.form.notePlaceholder')}
          characterLimit={MAX_NOTE_LENGTH}
        />
        <MeetingNoteField />
      </FormProvider>
      <Notice icon="ticket" message={t('recruitments.ticketRule')} />
      <SubmissionConflictSheet
        itemType="recruitment"
        conflict={conflict}
        submitForm={submitForm}
      />
      <DiscardGuard hasChanges={form.formState.isDirty && !isCreated} />
    </FormScreen>
  );
}
