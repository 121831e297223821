import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import type {SubmissionConflict} from '../../hooks/useSubmission';

interface SubmissionConflictSheetProps {
  itemType: 'post' | 'comment' | 'recruitment';
  conflict: SubmissionConflict;
  submitForm: () => Promise<void>;
}

export function SubmissionConflictSheet({
  itemType,
  conflict,
  submitForm,
}: SubmissionConflictSheetProps): ReactElement {
  const {t} = useTranslation();

  function submitReplacement(): void {
    conflict.replaceEarlierItem();
    void submitForm();
  }

  return (
    <ConfirmSheet
      isOpen={conflict.isOpen}
      onClose={conflict.keepEarlierItem}
      icon="edit"
      title={t('submissionConflict.title')}
      message={t(`submissionConflict.${itemType}`)}
      confirmLabel={t('submissionConflict.replace')}
      cancelLabel={t('submissionConflict.keep')}
      onConfirm={submitReplacement}
    />
  );
}
