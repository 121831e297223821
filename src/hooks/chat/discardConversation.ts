import {setDraft} from '../../store/chat/drafts';
import {
  getQueuedMessages,
  removeQueuedMessages,
} from '../../store/chat/messageQueue';
import {queryClient} from '../../store/queryClient';
import {
  getConversationGameKey,
  getConversationKey,
  getRecentMessagesKey,
} from './chatKeys';

/** Removes what the device holds of a conversation that the server no longer returns. */
export function discardConversation(conversationId: string): void {
  for (const queryKey of [
    getConversationKey(conversationId),
    getRecentMessagesKey(conversationId),
    getConversationGameKey(conversationId),
  ]) {
    queryClient.removeQueries({queryKey});
  }
  removeQueuedMessages(
    getQueuedMessages()
      .filter(message => message.conversationId === conversationId)
      .map(message => message.clientId),
  );
  setDraft(conversationId, '');
}
