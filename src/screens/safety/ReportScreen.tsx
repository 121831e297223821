import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState, type ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Checkbox} from '../../components/Checkbox';
import {FieldError} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {FormTextField} from '../../components/FormTextField';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/showToast';
import {StackHeader} from '../../components/StackHeader';
import {useErrorText} from '../../components/useErrorText';
import {
  submitReport,
  type ReportSubject,
} from '../../hooks/safety/submitReport';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {hasErrorCode} from '../../services/api/ApiError';
import type {ScreenProps} from '../../utils/navigation';
import {
  REPORT_NOTE_LIMIT,
  reportSchema,
  type ReportValues,
} from '../../validation/report';
import {DiscardGuard} from '../common/DiscardGuard';
import {FormErrorNotice} from '../common/FormErrorNotice';
import {ReasonField} from './components/ReasonField';
import {countRoutesToPop} from './countRoutesToPop';

/** The server adds the latest messages between the two users to a report of these types. */
const TYPES_WITH_MESSAGES: ReportSubject['targetType'][] = [
  'user',
  'message',
  'ended_conversation',
];

function PrivacyNotice({subject}: {subject: ReportSubject}): ReactElement {
  const {t} = useTranslation();
  const sentences = [t('safety.report.anonymity')];
  if (TYPES_WITH_MESSAGES.includes(subject.targetType)) {
    sentences.push(t('safety.report.sharedMessages'));
  }
  return (
    <Notice
      tone="secondary"
      icon="shield"
      title={
        'nickname' in subject
          ? t('safety.menu.title', {nickname: subject.nickname})
          : undefined
      }
      message={sentences.join('\n')}
    />
  );
}

export function ReportScreen({
  navigation,
  route,
}: ScreenProps<'Report'>): ReactElement {
  const {t} = useTranslation();
  const {subject, isBlocked = false} = route.params;
  const [sentValues, setSentValues] = useState<ReportValues | null>(null);
  const form = useForm<ReportValues>({
    resolver: zodResolver(reportSchema),
    defaultValues: {note: '', should_block: false},
  });
  const {
    reason,
    note,
    should_block: shouldBlock = false,
  } = useWatch({control: form.control});
  const reasonError = useErrorText(form.formState.errors.reason);
  const {submitForm, isPending, formError} = useFormSubmit(
    form,
    async values => {
      await submitReport(subject, values);
      showToast({
        type: 'success',
        message: t(
          values.should_block
            ? 'safety.report.doneWithBlock'
            : 'safety.report.done',
        ),
      });
      setSentValues(values);
    },
  );

  useEffect(() => {
    if (sentValues !== null) {
      navigation.pop(
        sentValues.should_block ? countRoutesToPop(navigation.getState()) : 1,
      );
    }
  }, [navigation, sentValues]);

  const footer = (
    <>
      {reasonError ? <FieldError message={reasonError} /> : null}
      {hasErrorCode(formError, 'not_found') ? (
        <Notice tone="danger" message={t('safety.report.targetGone')} />
      ) : (
        <FormErrorNotice error={formError} />
      )}
      {!isBlocked && (
        <Checkbox
          label={t('safety.report.shouldBlock')}
          isChecked={shouldBlock}
          onChange={isChecked => form.setValue('should_block', isChecked)}
        />
      )}
      <Button
        variant="inverse"
        icon="flag"
        label={t('safety.report.submit')}
        isPending={isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormScreen
      header={
        <StackHeader
          title={
            subject.targetType === 'ended_conversation'
              ? t('safety.endedChats.title')
              : t(`safety.menu.report.${subject.targetType}`)
          }
        />
      }
      footer={footer}>
      <PrivacyNotice subject={subject} />
      <ReasonField control={form.control} />
      {reason === 'threat' && (
        <Notice tone="danger" message={t('safety.report.emergency')} />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t('safety.report.noteLabel')}
        placeholder={t('safety.report.notePlaceholder')}
        characterLimit={REPORT_NOTE_LIMIT}
        multiline
      />
      <DiscardGuard hasChanges={note !== '' && sentValues === null} />
    </FormScreen>
  );
}
