import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {api, unwrapResponse} from '../../services/api/client';
import {queryClient} from '../../store/queryClient';
import {commentSchema, type CommentValues} from '../../validation/timeline';
import {updateCachedPages} from '../cachedPages';
import type {CursorPages} from '../useCursorQuery';
import {useFormSubmit, type FormSubmit} from '../useFormSubmit';
import {useSubmission, type SubmissionConflict} from '../useSubmission';
import {getCommentsKey, getPostKey, type Comment} from './timelineCache';
import {deleteComment} from './useDeletion';

/** Where a sent comment is shown: first while later comments are still unloaded, else last. */
export type CommentPosition = 'first' | 'last';

interface CommentForm extends FormSubmit {
  form: UseFormReturn<CommentValues>;
  conflict: SubmissionConflict;
}

async function insertCachedComment(comment: Comment): Promise<CommentPosition> {
  const queryKey = getCommentsKey(comment.post_id);
  // A response that is already in flight would overwrite the insertion.
  await queryClient.cancelQueries({queryKey});
  const pages =
    queryClient.getQueryData<CursorPages<Comment>>(queryKey)?.pages ?? [];
  if (pages.at(-1)?.next_cursor) {
    updateCachedPages<Comment>(queryKey, (comments, pageIndex) =>
      pageIndex === 0 ? [comment, ...comments] : comments,
    );
    return 'first';
  }
  updateCachedPages<Comment>(queryKey, (comments, pageIndex) =>
    pageIndex === pages.length - 1 ? [...comments, comment] : comments,
  );
  // Loads the comments that others have written in the meantime.
  void queryClient.invalidateQueries({queryKey});
  return 'last';
}

export function useCommentForm(
  postId: string,
  onSent: (position: CommentPosition) => void,
): CommentForm {
  const form = useForm<CommentValues>({
    resolver: zodResolver(commentSchema),
    defaultValues: {body: ''},
  });

  async function createComment(
    values: CommentValues,
    clientId: string,
  ): Promise<Comment> {
    const comment = await unwrapResponse(
      api.POST('/posts/{post_id}/comments', {
        params: {path: {post_id: postId}},
        body: {...values, client_id: clientId},
      }),
    ).finally(() => {
      // Updates the comment count, or reveals that the post was deleted.
      void queryClient.invalidateQueries({queryKey: getPostKey(postId)});
    });
    onSent(await insertCachedComment(comment));
    return comment;
  }

  const {submitContent, conflict} = useSubmission({
    createItem: createComment,
    removeItem: comment => deleteComment(postId, comment.id),
    hasContent: (comment, values) => comment.body === values.body,
  });

  async function sendComment(values: CommentValues): Promise<void> {
    const submittedText = form.getValues('body');
    if ((await submitContent(values)) !== null) {
      // Text that was typed during the request stays in the field.
      form.setValue('body', form.getValues('body').replace(submittedText, ''));
    }
  }

  return {form, conflict, ...useFormSubmit(form, sendComment)};
}
