import {api, unwrapResponse} from '../../services/api/client';
import type {paths} from '../../services/api/schema';
import type {Schemas} from '../../services/api/types';
import {QUERY_ROOTS} from '../queryKeys';
import {useCursorQuery, type CursorQuery} from '../useCursorQuery';

export type UserListFilters = Omit<
  NonNullable<paths['/users']['get']['parameters']['query']>,
  'cursor'
>;

export function useUserList(
  filters: UserListFilters,
): CursorQuery<Schemas['DiscoveredUser']> {
  return useCursorQuery({
    queryKey: [...QUERY_ROOTS.users, 'list', filters],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/users', {params: {query: {...filters, cursor}}, signal}),
      ),
    getItemId: user => user.user_id,
  });
}
