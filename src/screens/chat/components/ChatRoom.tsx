import {useRef, type ReactElement} from 'react';
import {ComposerScreen} from '../../../components/ComposerScreen';
import {LoadFallback} from '../../../components/LoadFallback';
import type {Conversation} from '../../../hooks/chat/useConversations';
import {useRoomHistory} from '../../../hooks/chat/useRoomHistory';
import {ConversationGame} from './ConversationGame';
import {ConversationStarters} from './ConversationStarters';
import {MessageComposer} from './MessageComposer';
import {MessageList, type MessageListHandle} from './MessageList';
import {MessagesSkeleton} from './MessagesSkeleton';
import {RoomHeader} from './RoomHeader';

export function ChatRoom({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const {id, partner} = conversation;
  const {rows, query, olderHistory} = useRoomHistory(conversation);
  const listRef = useRef<MessageListHandle>(null);

  return (
    <ComposerScreen
      testID="chat-room"
      header={<RoomHeader partner={partner} />}
      hasOfflineBanner={false}
      footer={
        <MessageComposer
          conversationId={id}
          onQueued={() => listRef.current?.scrollToLatest()}
        />
      }>
      <ConversationGame conversationId={id} />
      {rows === undefined && (
        <LoadFallback query={query} skeleton={<MessagesSkeleton />} />
      )}
      {rows?.length === 0 && (
        <ConversationStarters conversation={conversation} />
      )}
      {rows !== undefined && rows.length > 0 && (
        <MessageList
          ref={listRef}
          conversationId={id}
          rows={rows}
          partner={partner}
          {...olderHistory}
        />
      )}
    </ComposerScreen>
  );
}
