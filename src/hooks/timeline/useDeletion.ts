import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {ignoreNotFound} from '../../services/api/ApiError';
import {api} from '../../services/api/client';
import {queryClient} from '../../store/queryClient';
import {updateCachedPages} from '../cachedPages';
import {
  getCommentsKey,
  getPostKey,
  removeFeedPost,
  type Comment,
} from './timelineCache';

export type Deletion = UseMutationResult<void, Error, string>;

export async function deletePost(postId: string): Promise<void> {
  await api
    .DELETE('/posts/{post_id}', {params: {path: {post_id: postId}}})
    .catch(ignoreNotFound);
  removeFeedPost(postId);
}

export async function deleteComment(
  postId: string,
  commentId: string,
): Promise<void> {
  await api
    .DELETE('/comments/{comment_id}', {params: {path: {comment_id: commentId}}})
    .catch(ignoreNotFound);
  const queryKey = getCommentsKey(postId);
  // A response that is already in flight would restore the comment.
  await queryClient.cancelQueries({queryKey});
  updateCachedPages<Comment>(queryKey, comments =>
    comments.filter(comment => comment.id !== commentId),
  );
  void queryClient.invalidateQueries({queryKey: getPostKey(postId)});
}

export function usePostDeletion(): Deletion {
  return useMutation({mutationFn: deletePost});
}

export function useCommentDeletion(postId: string): Deletion {
  return useMutation({
    mutationFn: (commentId: string) => deleteComment(postId, commentId),
  });
}
