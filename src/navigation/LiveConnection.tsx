import {useEffect} from 'react';
import {useCompanionRoomPrefetch} from '../hooks/chat/useCompanionRoomPrefetch';
import {useConversationList} from '../hooks/chat/useConversations';
import {startLiveConnection} from '../hooks/live/startLiveConnection';
import {usePushRegistration} from '../hooks/notifications/usePushRegistration';
import {useSessionStore} from '../store/session';
import {presentFrame} from './inAppNotifications';

/** Mounted while an active user with a profile is signed in. */
export function LiveConnection(): null {
  const session = useSessionStore(state => state.session);

  usePushRegistration();
  // Keeps the list, and with it every room's header, available offline.
  useConversationList();
  useCompanionRoomPrefetch();
  useEffect(
    () =>
      session === null
        ? undefined
        : startLiveConnection(session, {onFrame: presentFrame}),
    [session],
  );
  return null;
}
