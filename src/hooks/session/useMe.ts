import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Me} from '../../services/api/types';
import {queryClient} from '../../store/queryClient';
import {useSessionStore} from '../../store/session';
import {SECOND_MS} from '../../utils/dates';
import {QUERY_ROOTS} from '../queryKeys';

/**
 * The signed-in user. `data` is defined on every screen after sign-in.
 * With `select`, the caller renders again only when the selected value changes.
 */
export function useMe<Selected = Me>(
  select?: (me: Me) => Selected,
): UseQueryResult<Selected> {
  const isSignedIn = useSessionStore(state => state.session !== null);
  return useQuery({
    queryKey: QUERY_ROOTS.me,
    queryFn: ({signal}) => unwrapResponse(api.GET('/me', {signal})),
    select,
    enabled: isSignedIn,
    // Most screens mount this query; they must not each refetch it.
    staleTime: 30 * SECOND_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    meta: {persistence: 'pinned'},
  });
}

/** Writes values that a response or an event reported, such as the new balance. */
export function updateMe(changes: Partial<Me>): void {
  queryClient.setQueryData<Me>(QUERY_ROOTS.me, me => me && {...me, ...changes});
}
