import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {getMessagesKey, getRecentMessagesKey} from './chatKeys';
import {
  catchUpMessages,
  fetchMessagePage,
  trimRecentMessages,
  type Message,
} from './messageHistory';

/** The latest messages in sequence order. Frames append to them. */
export function useRecentMessages(
  conversationId: string,
): UseQueryResult<Message[]> {
  const query = useQuery({
    queryKey: getRecentMessagesKey(conversationId),
    queryFn: ({signal}) => catchUpMessages(conversationId, signal),
  });
  useEffect(
    () => (): void => trimRecentMessages(conversationId),
    [conversationId],
  );
  return query;
}

function joinOlderPages({pages}: {pages: Message[][]}): Message[] {
  return [...pages].reverse().flat();
}

/** The messages before `beforeSequenceNumber`, in sequence order. Only `fetchNextPage` loads them. */
export function useOlderMessages(
  conversationId: string,
  beforeSequenceNumber: number,
): UseInfiniteQueryResult<Message[]> {
  return useInfiniteQuery({
    queryKey: [...getMessagesKey(conversationId), beforeSequenceNumber],
    queryFn: ({pageParam, signal}) =>
      fetchMessagePage(conversationId, pageParam, signal),
    initialPageParam: beforeSequenceNumber,
    getNextPageParam: page => page[0]?.sequence_number,
    select: joinOlderPages,
    enabled: false,
    gcTime: 0,
    meta: {persistence: 'none'},
  });
}
