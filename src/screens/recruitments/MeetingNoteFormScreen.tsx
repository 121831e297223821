import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, type ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FixtureCard} from '../../components/FixtureCard';
import {FormScreen} from '../../components/FormScreen';
import {StackHeader} from '../../components/StackHeader';
import {useSaveMeetingNote} from '../../hooks/recruitments/useRecruitmentMutations';
import {useRecruitment} from '../../hooks/recruitments/useRecruitments';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {ScreenProps} from '../../utils/navigation';
import {
  meetingNoteSchema,
  type MeetingNoteValues,
} from '../../validation/recruitment';
import {DiscardGuard} from '../common/DiscardGuard';
import {FormErrorNotice} from '../common/FormErrorNotice';
import {MeetingNoteField} from './components/MeetingNoteField';

export function MeetingNoteFormScreen({
  route,
  navigation,
}: ScreenProps<'MeetingNoteForm'>): ReactElement {
  const {t} = useTranslation();
  const {recruitmentId} = route.params;
  const {data: recruitment} = useRecruitment(recruitmentId);
  const save = useSaveMeetingNote(recruitmentId);
  const form = useForm<MeetingNoteValues>({
    resolver: zodResolver(meetingNoteSchema),
    defaultValues: {meeting_note: recruitment?.meeting_note ?? ''},
  });
  const {submitForm, formError} = useFormSubmit(form, save.mutateAsync);

  useEffect(() => {
    if (save.isSuccess) {
      navigation.goBack();
    }
  }, [save.isSuccess, navigation]);

  return (
    <FormScreen
      header={<StackHeader title={t('recruitments.meetingNote.title')} />}
      footer={
        <>
          <FormErrorNotice error={formError} />
          <Button
            label={t('common.save')}
            isPending={save.isPending || save.isSuccess}
            onPress={submitForm}
          />
        </>
      }>
      {recruitment && <FixtureCard game={recruitment.game} />}
      <FormProvider {...form}>
        <MeetingNoteField />
      </FormProvider>
      <DiscardGuard hasChanges={form.formState.isDirty && !save.isSuccess} />
    </FormScreen>
  );
}
