import type {ReactElement, Ref} from 'react';
import {LoadFallback} from '../../../components/LoadFallback';
import type {Conversation} from '../../../hooks/chat/useConversations';
import {useRoomHistory} from '../../../hooks/chat/useRoomHistory';
import {ConversationStarters} from './ConversationStarters';
import {MessageList, type MessageListHandle} from './MessageList';
import {MessagesSkeleton} from './MessagesSkeleton';

interface RoomMessagesProps {
  conversation: Conversation;
  listRef: Ref<MessageListHandle>;
}

/** The only subscriber to the history, so a message renders neither the header nor the composer. */
export function RoomMessages({
  conversation,
  listRef,
}: RoomMessagesProps): ReactElement {
  const {rows, query, olderHistory} = useRoomHistory(conversation);

  if (rows === undefined) {
    return <LoadFallback query={query} skeleton={<MessagesSkeleton />} />;
  }
  if (rows.length === 0) {
    return <ConversationStarters conversation={conversation} />;
  }
  return (
    <MessageList
      ref={listRef}
      rows={rows}
      partner={conversation.partner}
      {...olderHistory}
    />
  );
}
