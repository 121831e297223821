import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/FormTextField';
import {
  MAX_NOTE_LENGTH,
  type MeetingNoteValues,
} from '../../../validation/recruitment';

export function MeetingNoteField(): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<MeetingNoteValues>();

  return (
    <FormTextField
      control={control}
      name="meeting_note"
      multiline
      label={t('recruitments.meetingNote.label')}
      placeholder={t('recruitments.meetingNote.placeholder')}
      hint={t('recruitments.meetingNote.hint')}
      characterLimit={MAX_NOTE_LENGTH}
    />
  );
}
