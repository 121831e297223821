import type {Schemas} from '../../services/api/types';
import {queryClient} from '../../store/queryClient';
import {listCachedItems, updateCachedPages} from '../cachedPages';
import {CONVERSATION_LIST_KEY} from './chatKeys';

type Conversation = Schemas['Conversation'];

export function findListedConversation(
  conversationId: string,
): Conversation | undefined {
  return listCachedItems<Conversation>(CONVERSATION_LIST_KEY).find(
    conversation => conversation.id === conversationId,
  );
}

/** A fetch in flight would overwrite an edit, and an invalidated list may lack earlier changes. */
function findEditableConversation(
  conversationId: string,
): Conversation | undefined {
  const state = queryClient.getQueryState(CONVERSATION_LIST_KEY);
  return state?.fetchStatus === 'idle' && !state.isInvalidated
    ? findListedConversation(conversationId)
    : undefined;
}

/** Moves the conversation to the top with `message`. Returns false when the list must be refetched instead. */
export function addMessageToList(message: Schemas['Message']): boolean {
  const conversation = findEditableConversation(message.conversation_id);
  if (conversation === undefined) {
    return false;
  }
  if (message.sequence_number !== conversation.last_sequence_number + 1) {
    return message.sequence_number <= conversation.last_sequence_number;
  }
  const isReceived = message.sender_id === conversation.partner.user_id;
  const updatedConversation = {
    ...conversation,
    last_message: message,
    last_message_at: message.created_at,
    last_sequence_number: message.sequence_number,
    unread_count: conversation.unread_count + Number(isReceived),
  };
  updateCachedPages<Conversation>(CONVERSATION_LIST_KEY, (items, pageIndex) => [
    ...(pageIndex === 0 ? [updatedConversation] : []),
    ...items.filter(item => item.id !== conversation.id),
  ]);
  return true;
}

/** Applies a marker that is at the last message. Returns false when the list must be refetched instead. */
export function addReadMarkerToList(marker: Schemas['ReadMarker']): boolean {
  const conversation = findEditableConversation(marker.conversation_id);
  if (conversation?.last_sequence_number !== marker.sequence_number) {
    return false;
  }
  const changes =
    marker.reader_id === conversation.partner.user_id
      ? {partner_read_sequence_number: marker.sequence_number}
      : {read_sequence_number: marker.sequence_number, unread_count: 0};
  updateCachedPages<Conversation>(CONVERSATION_LIST_KEY, items =>
    items.map(item =>
      item.id === conversation.id ? {...item, ...changes} : item,
    ),
  );
  return true;
}
