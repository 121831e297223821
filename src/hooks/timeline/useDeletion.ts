import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {ignoreNotFound} from '../../services/api/ApiError';
import {api, unwrapResponse} from '../../services/api/client';
import {queryClient} from '../../store/queryClient';
import {updateCachedPages} from '../cachedPages';
import {
  getCommentsKey,
  getPostKey,
  removeFeedPost,
  type Comment,
} from './timelineCache';

export type Deletion = UseMutationResult<unknown, Error, string>;

export function usePostDeletion(): Deletion {
  return useMutation({
    mutationFn: (postId: string) =>
      unwrapResponse(
        api.DELETE('/posts/{post_id}', {params: {path: {post_id: postId}}}),
      ).catch(ignoreNotFound),
    onSuccess: (_, postId) => removeFeedPost(postId),
  });
}

export function useCommentDeletion(postId: string): Deletion {
  return useMutation({
    mutationFn: (commentId: string) =>
      unwrapResponse(
        api.DELETE('/comments/{comment_id}', {
          params: {path: {comment_id: commentId}},
        }),
      ).catch(ignoreNotFound),
    onSuccess: (_, commentId) => {
      updateCachedPages<Comment>(getCommentsKey(postId), comments =>
        comments.filter(comment => comment.id !== commentId),
      );
      void queryClient.invalidateQueries({queryKey: getPostKey(postId)});
    },
  });
}
