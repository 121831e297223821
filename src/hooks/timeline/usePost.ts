import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {hasErrorCode} from '../../services/api/ApiError';
import {api, unwrapResponse} from '../../services/api/client';
import {
  findFeedPost,
  getPostKey,
  removeFeedPost,
  replaceFeedPost,
  type Post,
} from './timelineCache';

/** Also updates the feeds' copies of the post, whose comment count can be out of date. */
async function fetchPost(postId: string, signal: AbortSignal): Promise<Post> {
  try {
    const post = await unwrapResponse(
      api.GET('/posts/{post_id}', {params: {path: {post_id: postId}}, signal}),
    );
    replaceFeedPost(post);
    return post;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      removeFeedPost(postId);
    }
    throw error;
  }
}

export function usePost(postId: string): UseQueryResult<Post> {
  return useQuery({
    queryKey: getPostKey(postId),
    queryFn: ({signal}) => fetchPost(postId, signal),
    initialData: () => findFeedPost(postId),
  });
}
