import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {paths} from '../../services/api/schema';
import type {Schemas} from '../../services/api/types';
import {QUERY_ROOTS} from '../queryKeys';
import {useCursorQuery} from '../useCursorQuery';

export type UserListFilters = Omit<
  NonNullable<paths['/users']['get']['parameters']['query']>,
  'cursor'
>;

export function useUserList(
  filters: UserListFilters,
): UseInfiniteQueryResult<Schemas['DiscoveredUser'][]> {
  return useCursorQuery({
    queryKey: [...QUERY_ROOTS.users, 'list', filters],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/users', {params: {query: {...filters, cursor}}, signal}),
      ),
    getItemId: user => user.user_id,
  });
}
