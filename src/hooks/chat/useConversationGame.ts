import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {getConversationGameKey} from './chatKeys';

type Recruitment = Schemas['Recruitment'];

export function getConversationGameOptions(
  conversationId: string,
): UseQueryOptions<Recruitment | null> {
  return {
    queryKey: getConversationGameKey(conversationId),
    queryFn: async ({signal}): Promise<Recruitment | null> => {
      const {recruitment} = await unwrapResponse(
        api.GET('/conversations/{conversation_id}/game', {
          params: {path: {conversation_id: conversationId}},
          signal,
        }),
      );
      return recruitment;
    },
    meta: {persistence: 'pinned'},
  };
}

/** The recruitment through which the two users attend a game together, or null. */
export function useConversationGame(
  conversationId: string,
): UseQueryResult<Recruitment | null> {
  return useQuery(getConversationGameOptions(conversationId));
}
