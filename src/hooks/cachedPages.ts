import type {QueryKey} from '@tanstack/react-query';
import {queryClient} from '../store/queryClient';
import type {CursorPages} from './useCursorQuery';

/** A refetch requests every loaded page, one after another. */
const MAX_REFETCHED_PAGE_COUNT = 3;

export function hasFewPages(data: CursorPages<unknown> | undefined): boolean {
  return (data?.pages.length ?? 0) <= MAX_REFETCHED_PAGE_COUNT;
}

/** Bounds the next refetch of each list under `queryKey`. Call it only for lists that are scrolled to the top or unmounted. */
export function trimCachedPages(queryKey: QueryKey): void {
  queryClient.setQueriesData<CursorPages<unknown>>({queryKey}, data =>
    data === undefined || hasFewPages(data)
      ? undefined
      : {
          pages: data.pages.slice(0, MAX_REFETCHED_PAGE_COUNT),
          pageParams: data.pageParams.slice(0, MAX_REFETCHED_PAGE_COUNT),
        },
  );
}

/** Replaces the items of each page of every cached list under `queryKey`. An invalidated list stays invalidated. */
export function updateCachedPages<Item>(
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  const invalidatedQueries = queryClient
    .getQueryCache()
    .findAll({queryKey, predicate: ({state}) => state.isInvalidated});
  queryClient.setQueriesData<CursorPages<Item>>(
    {queryKey},
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, pageIndex) => ({
          ...page,
          items: updateItems(page.items, pageIndex),
        })),
      },
  );
  invalidatedQueries.forEach(query => query.invalidate());
}

/** Returns the items of every cached list under `queryKey`. */
export function listCachedItems<Item>(queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<CursorPages<Item>>({queryKey})
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items);
}
