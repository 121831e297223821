import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {useCursorQuery} from '../useCursorQuery';
import {NEW_FRIENDS_KEY} from './chatKeys';

export type NewFriend = Schemas['UserSummary'];

export function useNewFriends(): UseInfiniteQueryResult<NewFriend[]> {
  return useCursorQuery<NewFriend>({
    queryKey: NEW_FRIENDS_KEY,
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/friends/new', {params: {query: {cursor}}, signal}),
      ),
    getItemId: friend => friend.user_id,
  });
}
