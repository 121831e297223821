import {useEffect, type ReactElement} from 'react';
import {ErrorState} from '../../components/ErrorState';
import {hasLoadFailed} from '../../components/LoadFallback';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useIsOnline} from '../../components/useIsOnline';
import {
  discardUnavailableConversation,
  isUnavailableError,
} from '../../hooks/chat/unavailableConversation';
import {useConversation} from '../../hooks/chat/useConversations';
import type {ScreenProps} from '../../utils/navigation';
import {ChatRoom} from './components/ChatRoom';
import {RoomSkeleton} from './components/RoomSkeleton';
import {UnavailableRoom} from './components/UnavailableRoom';

export function ChatRoomScreen({route}: ScreenProps<'ChatRoom'>): ReactElement {
  const {conversationId} = route.params;
  const query = useConversation(conversationId);
  const isOnline = useIsOnline();

  // On leaving, so that refused messages have been seen before they are removed.
  useEffect(
    () => (): void => discardUnavailableConversation(conversationId),
    [conversationId],
  );

  if (isUnavailableError(query.error)) {
    return <UnavailableRoom conversationId={conversationId} />;
  }
  if (query.data !== undefined) {
    return <ChatRoom key={conversationId} conversation={query.data} />;
  }
  if (hasLoadFailed(query) || !isOnline) {
    return (
      <Screen header={<StackHeader />}>
        <ErrorState
          onRetry={() => query.refetch()}
          isRetrying={query.isFetching}
        />
      </Screen>
    );
  }
  return <RoomSkeleton />;
}
