import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {DehydratedState, InfiniteData} from '@tanstack/react-query';
import {
  persistQueryClient,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import {CACHE_MAX_AGE_MS, queryClient} from './queryClient';

type StoredQuery = DehydratedState['queries'][number];

/** Increment when a cached response changes shape; the stored cache is then discarded. */
const CACHE_VERSION = '1';
const MAX_STORED_PAGE_COUNT = 3;
// A UTF-16 code unit takes at most 3 bytes, and Android reads at most 2 MB per value.
export const MAX_CACHE_LENGTH = 600_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages, and drops the error of a failed refetch so that the data is restored as a success. */
function compactQuery(query: StoredQuery): StoredQuery {
  const {data} = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      data: isInfiniteData(data)
        ? {
            pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
            pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
          }
        : data,
    },
  };
}

function compareByRetention(first: StoredQuery, second: StoredQuery): number {
  return (
    Number(second.meta?.persistence === 'pinned') -
      Number(first.meta?.persistence === 'pinned') ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Serializes the pinned queries and then the most recent ones, up to `MAX_CACHE_LENGTH`. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(compactQuery)
    .sort(compareByRetention);
  const queries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    const {length} = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'query-cache',
  serialize: serializeCache,
});

let stopPersisting: (() => void) | undefined;

/** Restores the stored cache, then stores every change. */
export async function restoreQueryCache(): Promise<void> {
  stopPersisting?.();
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.persistence !== 'none',
    },
  });
  stopPersisting = unsubscribe;
  // The library deletes an unreadable cache before it rejects.
  await Promise.allSettled([restoration]);
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
