import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {QUERY_ROOTS} from '../queryKeys';
import {useCursorQuery, type CursorQuery} from '../useCursorQuery';

export type LikeDirection = 'received' | 'sent';
export type LikedUser = Schemas['LikedUser'];

export function useLikeList(direction: LikeDirection): CursorQuery<LikedUser> {
  return useCursorQuery({
    queryKey: [...QUERY_ROOTS.likes, direction],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET(`/likes/${direction}`, {params: {query: {cursor}}, signal}),
      ),
    getItemId: like => like.user_id,
  });
}
