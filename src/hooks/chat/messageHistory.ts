import type {InfiniteData} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {removeQueuedMessages} from '../../store/chat/messageQueue';
import {queryClient} from '../../store/queryClient';
import {useSessionStore} from '../../store/session';
import {getMessagesKey, getRecentMessagesKey} from './chatKeys';

export type Message = Schemas['Message'];

/** The number of messages that a closed room keeps for offline reading. */
export const RETAINED_MESSAGE_COUNT = 50;
/** A catch-up stops here; earlier messages are then loaded by scrolling up. */
export const MAX_CATCH_UP_COUNT = 300;

function getRecentMessages(conversationId: string): Message[] | undefined {
  return queryClient.getQueryData(getRecentMessagesKey(conversationId));
}

/** Returns the union in sequence order. `incoming` replaces a message that both contain. */
function mergeMessages(existing: Message[], incoming: Message[]): Message[] {
  const messagesById = new Map(
    [...existing, ...incoming].map(message => [message.id, message]),
  );
  return [...messagesById.values()].sort(
    (first, second) => first.sequence_number - second.sequence_number,
  );
}

/** Returns the last message before the first gap in the sequence numbers. */
function findLastContiguousMessage(messages: Message[]): Message | undefined {
  return messages.find(
    (message, index) =>
      messages[index + 1]?.sequence_number !== message.sequence_number + 1,
  );
}

/** A stored copy of a queued message is as good as its ack, which may have been lost. */
function dequeueStoredMessages(messages: Message[]): void {
  const userId = useSessionStore.getState().session?.userId;
  removeQueuedMessages(
    messages
      .filter(message => message.sender_id === userId)
      .map(message => message.client_id),
  );
}

/** Returns one page in sequence order: the latest, or the one that precedes `beforeSequenceNumber`. */
export async function fetchMessagePage(
  conversationId: string,
  beforeSequenceNumber: number | undefined,
  signal: AbortSignal,
): Promise<Message[]> {
  const {items} = await unwrapResponse(
    api.GET('/conversations/{conversation_id}/messages', {
      params: {
        path: {conversation_id: conversationId},
        query: {before_sequence_number: beforeSequenceNumber},
      },
      signal,
    }),
  );
  return items.reverse();
}

/**
 * Fetches the latest page, and earlier ones until they adjoin the cached
 * messages. The latest page also updates a message that staff have hidden.
 */
export async function catchUpMessages(
  conversationId: string,
  signal: AbortSignal,
): Promise<Message[]> {
  const lastCachedNumber =
    findLastContiguousMessage(getRecentMessages(conversationId) ?? [])
      ?.sequence_number ?? Infinity;
  let fetched = await fetchMessagePage(conversationId, undefined, signal);
  const hasGap = (): boolean =>
    fetched.length > 0 && fetched[0].sequence_number > lastCachedNumber + 1;

  while (hasGap() && fetched.length < MAX_CATCH_UP_COUNT) {
    const page = await fetchMessagePage(
      conversationId,
      fetched[0].sequence_number,
      signal,
    );
    fetched = [...page, ...fetched];
  }

  // The cache is read again because frames can arrive during the requests.
  const messages = mergeMessages(
    getRecentMessages(conversationId) ?? [],
    fetched,
  );
  dequeueStoredMessages(fetched);
  return hasGap() ? messages.slice(messages.indexOf(fetched[0])) : messages;
}

/** Cuts the history of a closed room to `RETAINED_MESSAGE_COUNT`. */
export function trimRecentMessages(conversationId: string): void {
  const queryKey = getRecentMessagesKey(conversationId);
  if (!queryClient.getQueryCache().find({queryKey})?.isActive()) {
    queryClient.setQueryData<Message[]>(queryKey, messages =>
      messages?.slice(-RETAINED_MESSAGE_COUNT),
    );
  }
}

/** Adds a message from a frame. Returns true when earlier messages are missing. */
export function storeMessage(message: Message): boolean {
  const conversationId = message.conversation_id;
  const messages = mergeMessages(getRecentMessages(conversationId) ?? [], [
    message,
  ]);
  queryClient.setQueryData(getRecentMessagesKey(conversationId), messages);
  trimRecentMessages(conversationId);
  dequeueStoredMessages([message]);
  return findLastContiguousMessage(messages) !== messages.at(-1);
}

/** Updates `message` where it is cached: in the recent messages or in an older page. */
export function replaceMessage(message: Message): void {
  const replaceIn = (messages: Message[]): Message[] =>
    messages.map(cached => (cached.id === message.id ? message : cached));

  queryClient.setQueriesData<Message[] | InfiniteData<Message[]>>(
    {queryKey: getMessagesKey(message.conversation_id)},
    data =>
      Array.isArray(data)
        ? replaceIn(data)
        : data && {...data, pages: data.pages.map(replaceIn)},
  );
}
