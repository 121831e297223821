import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {paths} from '../../services/api/schema';
import type {Schemas} from '../../services/api/types';
import {trimCachedPages} from '../cachedPages';
import {invalidateRoots, QUERY_ROOTS} from '../queryKeys';
import {useCursorQuery} from '../useCursorQuery';

export type UserListFilters = Omit<
  NonNullable<paths['/users']['get']['parameters']['query']>,
  'cursor'
>;

const USER_LISTS_KEY = [...QUERY_ROOTS.users, 'list'];

/** For a pull to refresh, which starts at the top of the list. */
export function refreshUserLists(): Promise<void> {
  trimCachedPages(USER_LISTS_KEY);
  return invalidateRoots('users', 'me');
}

export function useUserList(
  filters: UserListFilters,
): UseInfiniteQueryResult<Schemas['DiscoveredUser'][]> {
  return useCursorQuery({
    queryKey: [...USER_LISTS_KEY, filters],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/users', {params: {query: {...filters, cursor}}, signal}),
      ),
    getItemId: user => user.user_id,
  });
}
