import {NavigationContext} from '@react-navigation/native';
import {
  hashKey,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useContext, useEffect} from 'react';
import type {CursorPage} from '../services/api/types';
import {queryClient} from '../store/queryClient';
import {hasFewPages, trimCachedPages} from './cachedPages';

type Cursor = string | undefined;

/** The cached form of a paged list, for `setQueryData`. */
export type CursorPages<Item> = InfiniteData<CursorPage<Item>, Cursor>;

export type CursorQuery<Item> = UseInfiniteQueryResult<Item[]> & {
  /** Bounds the next refetch. `PagedList` calls it before a pull to refresh. */
  trimPages: () => void;
};

interface CursorQueryOptions<Item>
  extends Omit<
    UseInfiniteQueryOptions<CursorPage<Item>, Error, Item[], QueryKey, Cursor>,
    'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'select'
  > {
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<CursorPage<Item>>;
  getItemId: (item: Item) => string | number;
}

/** An item whose sort key changed between two requests can be on two pages; the first stays. */
function flattenPages<Item>(
  pages: CursorPage<Item>[],
  getItemId: (item: Item) => string | number,
): Item[] {
  const itemsById = new Map<string | number, Item>();
  for (const item of pages.flatMap(page => page.items)) {
    if (!itemsById.has(getItemId(item))) {
      itemsById.set(getItemId(item), item);
    }
  }
  return [...itemsById.values()];
}

function refetchIfInvalidated(queryHash: string): void {
  void queryClient.refetchQueries(
    {
      predicate: query =>
        query.queryHash === queryHash && query.state.isInvalidated,
    },
    {cancelRefetch: false},
  );
}

/** Loads a `{items, next_cursor}` list. `data` is the items of all loaded pages. */
export function useCursorQuery<Item>({
  fetchPage,
  getItemId,
  ...options
}: CursorQueryOptions<Item>): CursorQuery<Item> {
  const queryHash = hashKey(options.queryKey);
  const navigation = useContext(NavigationContext);

  // Declared first, so this hook's own observer is still subscribed during the cleanup.
  useEffect(
    () => (): void => {
      const query = queryClient.getQueryCache().get(queryHash);
      if (query?.getObserversCount() === 1) {
        trimCachedPages(query.queryKey);
      }
    },
    [queryHash],
  );

  useEffect(
    () =>
      navigation?.addListener('focus', () => refetchIfInvalidated(queryHash)),
    [navigation, queryHash],
  );

  const result = useInfiniteQuery({
    // An invalidation of a long list that is off screen takes effect when its screen is focused.
    // A fetch in flight must be restarted, because its result would clear the invalidation.
    enabled: ({state}) =>
      hasFewPages(state.data) ||
      state.fetchStatus === 'fetching' ||
      navigation?.isFocused() === true,
    // A list that the user has scrolled far into stays in place.
    refetchOnWindowFocus: query => hasFewPages(query.state.data),
    refetchOnReconnect: query => hasFewPages(query.state.data),
    ...options,
    queryFn: ({pageParam, signal}) => fetchPage(pageParam, signal),
    initialPageParam: undefined as Cursor,
    getNextPageParam: lastPage => lastPage.next_cursor ?? undefined,
    select: ({pages}) => flattenPages(pages, getItemId),
  });
  // A spread would read every property, which subscribes the caller to all of them.
  return Object.assign(result, {
    trimPages: () => trimCachedPages(options.queryKey),
  });
}
