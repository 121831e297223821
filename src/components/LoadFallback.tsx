import type {ReactElement} from 'react';

import {ErrorState} from './ErrorState';
import {useIsOnline} from './useIsOnline';

/** The subset of a TanStack Query result that describes a first load. */
export interface LoadState {
  isError: boolean;
  isFetching: boolean;
  isFetchedAfterMount?: boolean;
  refetch: () => Promise<unknown>;
}

interface LoadFallbackProps {
  query: LoadState;
  skeleton: ReactElement;
  isCompact?: boolean;
}

/** For a query without data. A refetch resets `isError`, so it would swap the error for the skeleton. */
export function hasLoadFailed(query: LoadState): boolean {
  return query.isError || query.isFetchedAfterMount === true;
}

/** Stands in for content that has no data yet: the skeleton, or the error or offline state. */
export function LoadFallback({
  query,
  skeleton,
  isCompact,
}: LoadFallbackProps): ReactElement {
  const isOnline = useIsOnline();

  if (isOnline && !hasLoadFailed(query)) {
    return skeleton;
  }

  return (
    <ErrorState
      onRetry={() => query.refetch()}
      isRetrying={query.isFetching}
      isCompact={isCompact}
    />
  );
}
