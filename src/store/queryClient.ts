import {onlineManager, QueryClient} from '@tanstack/react-query';
import {ApiError} from '../services/api/ApiError';
import {DAY_MS} from '../utils/dates';

export const CACHE_MAX_AGE_MS = 14 * DAY_MS;
const MAX_RETRY_COUNT = 1;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** `pinned` data is the last to be evicted from storage; `none` is never stored. */
      persistence?: 'pinned' | 'none';
    };
  }
}

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return (
    failureCount < MAX_RETRY_COUNT &&
    onlineManager.isOnline() &&
    error instanceof ApiError &&
    error.isTransient
  );
}

// With networkMode 'always' an offline request fails instead of pausing, so a
// screen can offer a retry and a spend is never sent later without the user.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_MAX_AGE_MS,
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: shouldRetryQuery,
    },
    mutations: {networkMode: 'always'},
  },
});
