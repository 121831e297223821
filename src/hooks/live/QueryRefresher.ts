import {hashKey, onlineManager, type QueryKey} from '@tanstack/react-query';
import {ApiError} from '../../services/api/ApiError';
import {queryClient} from '../../store/queryClient';
import {SECOND_MS} from '../../utils/dates';

const MIN_REFRESH_INTERVAL_MS = SECOND_MS / 2;
const RETRY_DELAY_MS = 5 * SECOND_MS;

interface Refresh {
  isRequestedAgain: boolean;
  timerId?: ReturnType<typeof setTimeout>;
}

/** Offline failures are excluded: those queries refetch on reconnect. */
function hasTransientFailure(queryKey: QueryKey): boolean {
  return (
    onlineManager.isOnline() &&
    queryClient
      .getQueryCache()
      .findAll({queryKey, type: 'active'})
      .some(
        ({state}) => state.error instanceof ApiError && state.error.isTransient,
      )
  );
}

/**
 * Refetches the mounted queries under a key and marks the others as stale.
 * Requests that arrive during a refresh are coalesced into one more, and a
 * refresh that fails on the network is repeated.
 */
export class QueryRefresher {
  private readonly refreshesByHash = new Map<string, Refresh>();

  requestRefresh(queryKeys: QueryKey[]): void {
    for (const queryKey of queryKeys) {
      const refresh = this.refreshesByHash.get(hashKey(queryKey));
      if (refresh === undefined) {
        void this.refreshQueries(queryKey);
      } else {
        refresh.isRequestedAgain = true;
      }
    }
  }

  /** Drops all waiting refreshes, so that the next request starts at once. */
  reset(): void {
    this.refreshesByHash.forEach(refresh => clearTimeout(refresh.timerId));
    this.refreshesByHash.clear();
  }

  private async refreshQueries(queryKey: QueryKey): Promise<void> {
    const hash = hashKey(queryKey);
    const refresh: Refresh = {isRequestedAgain: false};
    this.refreshesByHash.set(hash, refresh);

    // Invalidation alone would join a first fetch, which may predate the change.
    await queryClient.cancelQueries({queryKey, type: 'active'});
    await queryClient.invalidateQueries({queryKey});
    if (this.refreshesByHash.get(hash) !== refresh) {
      return;
    }

    const hasFailed = hasTransientFailure(queryKey);
    refresh.timerId = setTimeout(
      () => {
        this.refreshesByHash.delete(hash);
        if (hasFailed || refresh.isRequestedAgain) {
          void this.refreshQueries(queryKey);
        }
      },
      hasFailed ? RETRY_DELAY_MS : MIN_REFRESH_INTERVAL_MS,
    );
  }
}
