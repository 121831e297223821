import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {QUERY_ROOTS} from '../queryKeys';
import {useCursorQuery, type CursorQuery} from '../useCursorQuery';

export type EndedConversation = Schemas['EndedConversation'];

export function useEndedConversations(): CursorQuery<EndedConversation> {
  return useCursorQuery({
    queryKey: [...QUERY_ROOTS.blocks, 'ended-conversations'],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/ended-conversations', {params: {query: {cursor}}, signal}),
      ),
    getItemId: conversation => conversation.conversation_id,
    // The other user can end a conversation at any time.
    refetchOnMount: 'always',
  });
}
