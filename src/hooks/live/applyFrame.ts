import type {QueryKey} from '@tanstack/react-query';
import type {Schemas} from '../../services/api/types';
import type {FrameOfType, ServerFrame} from '../../services/socket/frames';
import {findQueuedMessage} from '../../store/chat/messageQueue';
import {
  CONVERSATION_LIST_KEY,
  getConversationKey,
  getRecentMessagesKey,
  NEW_FRIENDS_KEY,
} from '../chat/chatKeys';
import {addMessageToList, addReadMarkerToList} from '../chat/conversationList';
import {
  replaceMessage,
  storeMessage,
  type Message,
} from '../chat/messageHistory';
import {QUERY_ROOTS} from '../queryKeys';

const KEYS_BY_RESOURCE: Record<Schemas['Resource'], QueryKey[]> = {
  me: [QUERY_ROOTS.me, QUERY_ROOTS.ledger, QUERY_ROOTS.membership],
  likes: [QUERY_ROOTS.likes, QUERY_ROOTS.me, NEW_FRIENDS_KEY],
  conversations: [
    QUERY_ROOTS.conversations,
    QUERY_ROOTS.messages,
    QUERY_ROOTS.me,
  ],
  plans: [QUERY_ROOTS.plans, QUERY_ROOTS.fixtures],
  recruitments: [QUERY_ROOTS.recruitments],
  timeline: [QUERY_ROOTS.posts, QUERY_ROOTS.comments],
  users: [QUERY_ROOTS.users, QUERY_ROOTS.posts, QUERY_ROOTS.comments],
};

/** What can have changed while no socket was subscribed. */
export const CATCH_UP_KEYS: QueryKey[] = [
  QUERY_ROOTS.me,
  QUERY_ROOTS.ledger,
  QUERY_ROOTS.conversations,
  QUERY_ROOTS.messages,
  QUERY_ROOTS.likes,
  QUERY_ROOTS.recruitments,
];

function applyMessage(message: Message, userId: string): QueryKey[] {
  const hasGap = storeMessage(message);
  const isListCurrent = addMessageToList(message);
  return [
    ...(isListCurrent ? [] : [CONVERSATION_LIST_KEY]),
    ...(hasGap ? [getRecentMessagesKey(message.conversation_id)] : []),
    ...(message.sender_id === userId ? [] : [QUERY_ROOTS.me]),
    ...(message.sequence_number === 1 ? [NEW_FRIENDS_KEY] : []),
  ];
}

function applyAck(ack: FrameOfType<'message.ack'>, userId: string): QueryKey[] {
  const queuedMessage = findQueuedMessage(ack.client_id);
  if (queuedMessage === undefined) {
    return [];
  }
  return applyMessage(
    {...ack, sender_id: userId, body: queuedMessage.body},
    userId,
  );
}

function applyReadMarker(
  marker: Schemas['ReadMarker'],
  userId: string,
): QueryKey[] {
  const isListCurrent = addReadMarkerToList(marker);
  return [
    ...(isListCurrent ? [] : [CONVERSATION_LIST_KEY]),
    marker.reader_id === userId
      ? QUERY_ROOTS.me
      : getConversationKey(marker.conversation_id),
  ];
}

/** Writes the content of `frame` to the cache. Returns the keys of the queries that it made stale. */
export function applyFrame(frame: ServerFrame, userId: string): QueryKey[] {
  switch (frame.type) {
    case 'message.ack':
      return applyAck(frame, userId);
    case 'message.new':
      return applyMessage(frame, userId);
    case 'message.updated':
      replaceMessage(frame);
      return [CONVERSATION_LIST_KEY];
    case 'message.read':
      return applyReadMarker(frame, userId);
    case 'state.changed':
      // A newer server can name a resource that this build does not have.
      return frame.resources.flatMap(name => KEYS_BY_RESOURCE[name] ?? []);
    case 'error':
      return frame.code === 'not_found' ? KEYS_BY_RESOURCE.conversations : [];
    default:
      return [];
  }
}
