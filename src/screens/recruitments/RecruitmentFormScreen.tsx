import {zodResolver} from '@hookform/resolvers/zod';
import {randomUUID} from 'expo-crypto';
import {useEffect, useState, type ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {FormTextField} from '../../components/FormTextField';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/showToast';
import {StackHeader} from '../../components/StackHeader';
import {useCreateRecruitment} from '../../hooks/recruitments/useRecruitmentMutations';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {ScreenProps} from '../../utils/navigation';
import {createGameValues} from '../../validation/game';
import {
  MAX_NOTE_LENGTH,
  recruitmentSchema,
  type RecruitmentValues,
} from '../../validation/recruitment';
import {GamePicker} from '../games/components/GamePicker';
import {DiscardGuard} from '../common/DiscardGuard';
import {FormErrorNotice} from '../common/FormErrorNotice';
import {InvalidFieldsHint} from '../common/InvalidFieldsHint';
import {CapacityField} from './components/CapacityField';
import {ConditionsField} from './components/ConditionsField';
import {MeetingNoteField} from './components/MeetingNoteField';

export function RecruitmentFormScreen({
  route,
  navigation,
}: ScreenProps<'RecruitmentForm'>): ReactElement {
  const {t} = useTranslation();
  const [clientId] = useState(randomUUID);
  const create = useCreateRecruitment();
  const form = useForm<RecruitmentValues>({
    resolver: zodResolver(recruitmentSchema),
    defaultValues: {
      ...createGameValues(route.params),
      capacity: 1,
      conditions: [],
      note: '',
      meeting_note: '',
    },
  });
  const recruitmentId = create.data?.id;

  useEffect(() => {
    if (recruitmentId !== undefined) {
      navigation.replace('RecruitmentDetail', {recruitmentId});
    }
  }, [recruitmentId, navigation]);

  const {submitForm, hasFieldError, formError} = useFormSubmit(
    form,
    async values => {
      await create.mutateAsync({...values, client_id: clientId});
      showToast({type: 'success', message: t('recruitments.form.posted')});
    },
  );

  return (
    <FormScreen
      header={<StackHeader title={t('recruitments.create')} />}
      footer={
        <>
          {hasFieldError && <InvalidFieldsHint />}
          <FormErrorNotice error={formError} />
          <Button
            label={t('recruitments.form.submit')}
            isPending={create.isPending || create.isSuccess}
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
      <DiscardGuard hasChanges={form.formState.isDirty && !create.isSuccess} />
    </FormScreen>
  );
}
