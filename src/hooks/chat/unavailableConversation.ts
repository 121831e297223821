import {hasErrorCode} from '../../services/api/ApiError';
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

export function isUnavailableError(error: unknown): boolean {
  // A deep link can carry an id that is not a UUID.
  return hasErrorCode(error, 'not_found', 'malformed_request');
}

/** Removes what the device holds of a conversation if the server no longer returns it. */
export function discardUnavailableConversation(conversationId: string): void {
  const state = queryClient.getQueryState(getConversationKey(conversationId));
  if (!isUnavailableError(state?.error)) {
    return;
  }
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
