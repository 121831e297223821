import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {invalidateRoots, QUERY_ROOTS} from '../queryKeys';
import {useCursorQuery, type CursorQuery} from '../useCursorQuery';

export type BlockedUser = Schemas['BlockedUser'];

/** A block or an unblock changes every query that can show another user. */
export function invalidateOtherUsers(): Promise<void> {
  return invalidateRoots(
    'me',
    'users',
    'likes',
    'ledger',
    'conversations',
    'posts',
    'comments',
    'plans',
    'recruitments',
    'blocks',
  );
}

export function useBlockedUsers(): CursorQuery<BlockedUser> {
  return useCursorQuery({
    queryKey: [...QUERY_ROOTS.blocks, 'users'],
    fetchPage: (cursor, signal) =>
      unwrapResponse(api.GET('/blocks', {params: {query: {cursor}}, signal})),
    getItemId: user => user.user_id,
  });
}

export function useBlockUser(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: userId => api.POST('/blocks', {body: {user_id: userId}}),
    onSuccess: () => {
      void invalidateOtherUsers();
    },
  });
}

/** Stays pending until the list no longer shows the user. */
export function useUnblockUser(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: userId =>
      api.DELETE('/blocks/{user_id}', {params: {path: {user_id: userId}}}),
    onSuccess: invalidateOtherUsers,
  });
}
