import {useCallback, useMemo} from 'react';
import type {LoadState} from '../../components/LoadFallback';
import {buildMessageRows, type MessageRowData} from './messageRows';
import type {Conversation} from './useConversations';
import {useOlderMessages, useRecentMessages} from './useMessages';
import {useQueuedMessages} from './useQueuedMessages';
import {useReadMarker} from './useReadMarker';

export interface OlderHistory {
  hasMore: boolean;
  isError: boolean;
  loadMore: () => void;
}

interface RoomHistory {
  /** Undefined during the first load. */
  rows: MessageRowData[] | undefined;
  query: LoadState;
  olderHistory: OlderHistory;
}

/** The rows of an open room. The partner's messages are reported as read. */
export function useRoomHistory(conversation: Conversation): RoomHistory {
  const {id, partner, last_message: lastMessage} = conversation;
  const partnerReadSequenceNumber = conversation.partner_read_sequence_number;
  const queuedMessages = useQueuedMessages(id);
  const recentQuery = useRecentMessages(id);
  const olderQuery = useOlderMessages(
    id,
    recentQuery.data?.[0]?.sequence_number ?? 1,
  );
  const hasFailedToLoad = recentQuery.errorUpdateCount > 0;

  const messages = useMemo(() => {
    if (recentQuery.data !== undefined) {
      return [...(olderQuery.data ?? []), ...recentQuery.data];
    }
    // Without a network, a room that was never opened shows the list's preview.
    const previewMessages = lastMessage ? [lastMessage] : [];
    return hasFailedToLoad ? previewMessages : undefined;
  }, [recentQuery.data, olderQuery.data, hasFailedToLoad, lastMessage]);

  const rows = useMemo(
    () =>
      messages === undefined && queuedMessages.length === 0
        ? undefined
        : buildMessageRows({
            messages: messages ?? [],
            queuedMessages,
            partnerId: partner.user_id,
            partnerReadSequenceNumber,
          }),
    [messages, queuedMessages, partner.user_id, partnerReadSequenceNumber],
  );

  const lastUnreadMessage = messages
    ?.filter(
      message =>
        message.sender_id === partner.user_id &&
        message.sequence_number > conversation.read_sequence_number,
    )
    .at(-1);
  useReadMarker(id, lastUnreadMessage?.sequence_number);

  const hasMore = (messages?.[0]?.sequence_number ?? 1) > 1;
  const hasRecentMessages = recentQuery.data !== undefined;
  const {refetch: refetchRecentMessages} = recentQuery;
  const {fetchNextPage: fetchOlderPage} = olderQuery;

  const loadMore = useCallback((): void => {
    if (!hasRecentMessages) {
      void refetchRecentMessages({cancelRefetch: false});
    } else if (hasMore) {
      void fetchOlderPage({cancelRefetch: false});
    }
  }, [hasRecentMessages, hasMore, refetchRecentMessages, fetchOlderPage]);

  const {isError, isFetching} = hasRecentMessages ? olderQuery : recentQuery;
  return {
    rows,
    query: recentQuery,
    olderHistory: {hasMore, isError: isError && !isFetching, loadMore},
  };
}
