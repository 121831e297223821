import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ComposerBar} from '../../../components/ComposerBar';
import {useErrorText} from '../../../components/useErrorText';
import {
  useCommentForm,
  type CommentPosition,
} from '../../../hooks/timeline/useCommentForm';
import {MAX_COMMENT_LENGTH} from '../../../validation/timeline';
import {DiscardGuard} from '../../common/DiscardGuard';
import {FormErrorNotice} from '../../common/FormErrorNotice';
import {SubmissionConflictSheet} from '../../common/SubmissionConflictSheet';

interface CommentComposerProps {
  postId: string;
  onSent: (position: CommentPosition) => void;
}

/** Owns the typed text, so that a keystroke renders no list row. */
export function CommentComposer({
  postId,
  onSent,
}: CommentComposerProps): ReactElement {
  const {t} = useTranslation();
  const {form, conflict, submitForm, isPending, formError} = useCommentForm(
    postId,
    onSent,
  );
  const {field, fieldState} = useController({
    control: form.control,
    name: 'body',
  });
  const errorText = useErrorText(fieldState.error);
  const hasText = field.value.trim() !== '';

  return (
    <>
      <ComposerBar
        value={field.value}
        onChangeText={field.onChange}
        onSend={submitForm}
        placeholder={t('timeline.comment.placeholder')}
        characterLimit={MAX_COMMENT_LENGTH}
        isPending={isPending}
        error={hasText ? errorText : undefined}>
        <FormErrorNotice error={formError} />
      </ComposerBar>
      <SubmissionConflictSheet
        itemType="comment"
        conflict={conflict}
        submitForm={submitForm}
      />
      <DiscardGuard hasChanges={hasText} />
    </>
  );
}
