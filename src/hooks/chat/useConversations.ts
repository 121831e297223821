import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {useCursorQuery, type CursorQuery} from '../useCursorQuery';
import {CONVERSATION_LIST_KEY, getConversationKey} from './chatKeys';
import {findListedConversation} from './conversationList';

export type Conversation = Schemas['Conversation'];

export function useConversationList(): CursorQuery<Conversation> {
  return useCursorQuery<Conversation>({
    queryKey: CONVERSATION_LIST_KEY,
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/conversations', {params: {query: {cursor}}, signal}),
      ),
    getItemId: conversation => conversation.id,
  });
}

/** Starts from the list's copy, so a room opens at once and without a network. */
export function getConversationOptions(
  conversationId: string,
): UseQueryOptions<Conversation> {
  return {
    queryKey: getConversationKey(conversationId),
    queryFn: ({signal}) =>
      unwrapResponse(
        api.GET('/conversations/{conversation_id}', {
          params: {path: {conversation_id: conversationId}},
          signal,
        }),
      ),
    initialData: () => findListedConversation(conversationId),
  };
}

export function useConversation(
  conversationId: string,
): UseQueryResult<Conversation> {
  return useQuery(getConversationOptions(conversationId));
}
