import {focusManager, onlineManager} from '@tanstack/react-query';
import {resolveApiUrl} from '../../services/api/config';
import {recheckConnectivity} from '../../services/connectivity';
import type {ServerFrame} from '../../services/socket/frames';
import {LiveSocket, type SocketTimings} from '../../services/socket/LiveSocket';
import {useMessageQueueStore} from '../../store/chat/messageQueue';
import {
  MessageSender,
  type SenderTimings,
} from '../../store/chat/MessageSender';
import {useSessionStore, type Session} from '../../store/session';
import {QUERY_ROOTS} from '../queryKeys';
import {applyFrame, CATCH_UP_KEYS} from './applyFrame';
import {QueryRefresher} from './QueryRefresher';

interface LiveConnectionOptions {
  /** Receives each frame after the cache and the queue have. */
  onFrame?: (frame: ServerFrame) => void;
  timings?: SocketTimings & SenderTimings;
}

/** Keeps the cache current and sends the queue until `session` ends or the returned function is called. */
export function startLiveConnection(
  session: Session,
  {onFrame, timings}: LiveConnectionOptions = {},
): () => void {
  const socket = new LiveSocket({
    url: resolveApiUrl('/ws'),
    token: session.token,
    onFrame: handleFrame,
    onDisconnect: handleDisconnect,
    timings,
  });
  const sender = new MessageSender(socket, timings);
  const refresher = new QueryRefresher();

  function handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      // The subscription is active, so every later change arrives as a frame.
      refresher.reset();
      refresher.requestRefresh(CATCH_UP_KEYS);
      void sender.sendNextMessage();
    } else if (frame.type === 'error') {
      sender.handleError(frame);
    }
    refresher.requestRefresh(applyFrame(frame, session.userId));
    onFrame?.(frame);
  }

  function handleDisconnect(): void {
    sender.handleDisconnect();
    recheckConnectivity();
    if (onlineManager.isOnline()) {
      // A refused handshake exposes no status; `/me` reveals a 401 or a suspension.
      refresher.requestRefresh([QUERY_ROOTS.me]);
    }
  }

  function resumeIfActive(isActive: boolean): void {
    if (isActive) {
      socket.verifyConnection();
      void sender.sendNextMessage();
    }
  }

  const unsubscribeFunctions = [
    useMessageQueueStore.subscribe(() => sender.sendNextMessage()),
    onlineManager.subscribe(resumeIfActive),
    focusManager.subscribe(resumeIfActive),
    // Synchronous, so that no frame reaches the cache after sign-out has cleared it.
    useSessionStore.subscribe(stopConnection),
  ];

  function stopConnection(): void {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    socket.close();
    sender.reset();
    refresher.reset();
  }

  socket.connect();
  return stopConnection;
}
