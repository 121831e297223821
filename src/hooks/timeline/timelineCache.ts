import type {QueryKey} from '@tanstack/react-query';
import type {Schemas} from '../../services/api/types';
import {queryClient} from '../../store/queryClient';
import {listCachedItems, updateCachedPages} from '../cachedPages';
import {QUERY_ROOTS} from '../queryKeys';

export type Post = Schemas['Post'];
export type Comment = Schemas['Comment'];

const FEEDS_KEY = [...QUERY_ROOTS.posts, 'feed'];
export const LATEST_PAGES_KEY = [...QUERY_ROOTS.posts, 'latest-page'];

export function getFeedKey(clubId: number | null): QueryKey {
  return [...FEEDS_KEY, clubId];
}

export function getPostKey(postId: string): QueryKey {
  return [...QUERY_ROOTS.posts, 'detail', postId];
}

export function getCommentsKey(postId: string): QueryKey {
  return [...QUERY_ROOTS.comments, postId];
}

export function findFeedPost(postId: string): Post | undefined {
  return listCachedItems<Post>(FEEDS_KEY).find(post => post.id === postId);
}

export function prependFeedPost(post: Post): void {
  for (const clubId of [null, post.club_id]) {
    updateCachedPages<Post>(getFeedKey(clubId), (posts, pageIndex) =>
      pageIndex === 0 ? [post, ...posts] : posts,
    );
  }
}

export function replaceFeedPost(post: Post): void {
  updateCachedPages<Post>(FEEDS_KEY, posts =>
    posts.map(other => (other.id === post.id ? post : other)),
  );
}

export function removeFeedPost(postId: string): void {
  updateCachedPages<Post>(FEEDS_KEY, posts =>
    posts.filter(post => post.id !== postId),
  );
  void queryClient.resetQueries({queryKey: LATEST_PAGES_KEY});
}
