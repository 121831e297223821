import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {showToast} from '../../../components/showToast';
import type {Deletion} from '../../../hooks/timeline/useDeletion';
import {getErrorMessage} from '../../../services/api/errorMessages';

interface DeleteSheetProps {
  targetType: 'post' | 'comment';
  /** Null closes the sheet. */
  targetId: string | null;
  deletion: Deletion;
  onClose: () => void;
  /** Called after a deletion, once the sheet has closed. */
  onDeleted?: () => void;
}

export function DeleteSheet({
  targetType,
  targetId,
  deletion,
  onClose,
  onDeleted,
}: DeleteSheetProps): ReactElement {
  const {t} = useTranslation();

  function deleteTarget(): void {
    if (targetId !== null) {
      deletion.mutate(targetId, {onSuccess: onClose});
    }
  }

  function handleClosed(): void {
    if (deletion.isSuccess) {
      showToast({
        type: 'success',
        message: t(`timeline.${targetType}.deleted`),
      });
      onDeleted?.();
    }
    deletion.reset();
  }

  return (
    <ConfirmSheet
      isOpen={targetId !== null}
      onClose={onClose}
      onClosed={handleClosed}
      isDestructive
      icon="trash"
      title={t(`timeline.${targetType}.deleteTitle`)}
      message={t(`timeline.${targetType}.deleteMessage`)}
      confirmLabel={t('timeline.confirmDelete')}
      onConfirm={deleteTarget}
      isPending={deletion.isPending}
      error={deletion.error ? getErrorMessage(deletion.error) : undefined}
    />
  );
}
