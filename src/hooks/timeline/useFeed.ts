import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useRef} from 'react';
import {api, unwrapResponse} from '../../services/api/client';
import type {CursorPage} from '../../services/api/types';
import {queryClient} from '../../store/queryClient';
import {SECOND_MS} from '../../utils/dates';
import {
  useCursorQuery,
  type CursorPages,
  type CursorQuery,
} from '../useCursorQuery';
import {getFeedKey, LATEST_PAGES_KEY, type Post} from './timelineCache';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

export interface Feed {
  query: CursorQuery<Post>;
  /** Posts that are newer than the list. They enter it only at the reader's request. */
  newPosts: Post[];
  showNewPosts: () => void;
  refreshFeed: () => Promise<unknown>;
}

function fetchPosts(
  clubId: number | null,
  bounds: {cursor?: string; created_until?: string},
  signal: AbortSignal,
): Promise<CursorPage<Post>> {
  const query = {club_id: clubId ?? undefined, ...bounds};
  return unwrapResponse(api.GET('/posts', {params: {query}, signal}));
}

function isNewerThan(post: Post, other: Post | undefined): boolean {
  return !other || Date.parse(post.created_at) > Date.parse(other.created_at);
}

/** Loads the posts about `clubId`, or about all clubs for null. Remount the caller when `clubId` changes. */
export function useFeed(clubId: number | null): Feed {
  const queryKey = getFeedKey(clubId);
  const isFocused = useIsFocused();
  // While pinned, a refetch starts at the list's first post, so that no row moves under the reader.
  const isPinnedRef = useRef(false);

  function getCachedFirstPage(): CursorPage<Post> | undefined {
    return queryClient.getQueryData<CursorPages<Post>>(queryKey)?.pages[0];
  }

  function replacePages(firstPage: CursorPage<Post> | undefined): void {
    queryClient.setQueryData<CursorPages<Post>>(
      queryKey,
      firstPage && {pages: [firstPage], pageParams: [undefined]},
    );
  }

  const query = useCursorQuery<Post>({
    queryKey,
    fetchPage: async (cursor, signal) => {
      const firstPost = isPinnedRef.current
        ? getCachedFirstPage()?.items[0]
        : undefined;
      const page = await fetchPosts(
        clubId,
        {cursor, created_until: firstPost?.created_at},
        signal,
      );
      isPinnedRef.current = true;
      return page;
    },
    getItemId: post => post.id,
    refetchOnWindowFocus: false,
  });

  const {data: latestPage} = useQuery({
    queryKey: [...LATEST_PAGES_KEY, clubId],
    queryFn: ({signal}) => fetchPosts(clubId, {}, signal),
    enabled: isFocused && query.isFetchedAfterMount,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
    meta: {persistence: 'none'},
  });

  const posts = query.data;
  return {
    query,
    newPosts:
      posts && latestPage
        ? latestPage.items.filter(post => isNewerThan(post, posts[0]))
        : [],
    showNewPosts: (): void => {
      void queryClient.cancelQueries({queryKey});
      replacePages(latestPage);
    },
    refreshFeed: (): Promise<unknown> => {
      isPinnedRef.current = false;
      replacePages(getCachedFirstPage());
      return query.refetch();
    },
  };
}
