import {useRef, type ReactElement} from 'react';
import {ComposerScreen} from '../../../components/ComposerScreen';
import type {Conversation} from '../../../hooks/chat/useConversations';
import {MessageComposer} from './MessageComposer';
import type {MessageListHandle} from './MessageList';
import {PinnedBars} from './PinnedBars';
import {RoomHeader} from './RoomHeader';
import {RoomMessages} from './RoomMessages';

export function ChatRoom({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const {id, partner} = conversation;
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
      <PinnedBars conversationId={id} />
      <RoomMessages conversation={conversation} listRef={listRef} />
    </ComposerScreen>
  );
}
