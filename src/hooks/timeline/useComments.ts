import {api, unwrapResponse} from '../../services/api/client';
import {useCursorQuery, type CursorQuery} from '../useCursorQuery';
import {getCommentsKey, type Comment} from './timelineCache';

/** A post's comments, oldest first. */
export function useComments(postId: string): CursorQuery<Comment> {
  return useCursorQuery<Comment>({
    queryKey: getCommentsKey(postId),
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/posts/{post_id}/comments', {
          params: {path: {post_id: postId}, query: {cursor}},
          signal,
        }),
      ),
    getItemId: comment => comment.id,
  });
}
