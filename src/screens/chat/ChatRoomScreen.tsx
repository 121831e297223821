import {useEffect, type ReactElement} from 'react';
import {LoadFallback} from '../../components/LoadFallback';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {
  discardUnavailableConversation,
  isUnavailableError,
} from '../../hooks/chat/unavailableConversation';
import {useConversation} from '../../hooks/chat/useConversations';
import type {ScreenProps} from '../../utils/navigation';
import {ChatRoom} from './components/ChatRoom';
import {MessagesSkeleton} from './components/MessagesSkeleton';
import {UnavailableRoom} from './components/UnavailableRoom';

export function ChatRoomScreen({route}: ScreenProps<'ChatRoom'>): ReactElement {
  const {conversationId} = route.params;
  const query = useConversation(conversationId);

  // On leaving, so that refused messages have been seen before they are removed.
  useEffect(
    () => (): void => discardUnavailableConversation(conversationId),
    [conversationId],
  );

  if (isUnavailableError(query.error)) {
    return <UnavailableRoom conversationId={conversationId} />;
  }
  if (query.data === undefined) {
    return (
      <Screen header={<StackHeader />}>
        <LoadFallback query={query} skeleton={<MessagesSkeleton />} />
      </Screen>
    );
  }
  return <ChatRoom key={conversationId} conversation={query.data} />;
}
