import type {QueryKey} from '@tanstack/react-query';
import {QUERY_ROOTS} from '../queryKeys';

export const CONVERSATION_LIST_KEY = [...QUERY_ROOTS.conversations, 'list'];
export const NEW_FRIENDS_KEY = [...QUERY_ROOTS.conversations, 'new-friends'];

export function getConversationKey(conversationId: string): QueryKey {
  return [...QUERY_ROOTS.conversations, 'detail', conversationId];
}

export function getMessagesKey(conversationId: string): QueryKey {
  return [...QUERY_ROOTS.messages, conversationId];
}

export function getRecentMessagesKey(conversationId: string): QueryKey {
  return [...getMessagesKey(conversationId), 'recent'];
}

/** Under the recruitments root, so that a change of the recruitment refetches it. */
export function getConversationGameKey(conversationId: string): QueryKey {
  return [...QUERY_ROOTS.recruitments, 'conversation', conversationId];
}
