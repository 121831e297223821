import type {ReactElement} from 'react';
import {LoadFallback} from '../../components/LoadFallback';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useConversation} from '../../hooks/chat/useConversations';
import {hasErrorCode} from '../../services/api/ApiError';
import type {ScreenProps} from '../../utils/navigation';
import {ChatRoom} from './components/ChatRoom';
import {MessagesSkeleton} from './components/MessagesSkeleton';
import {UnavailableRoom} from './components/UnavailableRoom';

export function ChatRoomScreen({route}: ScreenProps<'ChatRoom'>): ReactElement {
  const {conversationId} = route.params;
  const query = useConversation(conversationId);

  // A deep link can carry an id that is not a UUID.
  if (hasErrorCode(query.error, 'not_found', 'malformed_request')) {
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
