import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {QUERY_ROOTS} from '../queryKeys';

export type UserDetail = Schemas['UserDetail'];

export function getUserDetailKey(userId: string): QueryKey {
  return [...QUERY_ROOTS.users, 'detail', userId];
}

export function useUserDetail(userId: string): UseQueryResult<UserDetail> {
  return useQuery({
    queryKey: getUserDetailKey(userId),
    queryFn: ({signal}) =>
      unwrapResponse(
        api.GET('/users/{user_id}', {
          params: {path: {user_id: userId}},
          signal,
        }),
      ),
  });
}
