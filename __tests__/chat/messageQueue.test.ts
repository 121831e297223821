import AsyncStorage from '@react-native-async-storage/async-storage';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import WebSocket from 'ws';
import {AckEchoServer} from '../../dev/chat/ackEchoServer';
import {startLiveConnection} from '../../src/hooks/live/startLiveConnection';
import {SENDER_TIMINGS} from '../../src/store/chat/MessageSender';
import {SOCKET_TIMINGS} from '../../src/services/socket/LiveSocket';
import {
  enqueueMessage,
  getQueuedMessages,
  MAX_QUEUE_LENGTH,
  retryQueuedMessage,
  useMessageQueueStore,
} from '../../src/store/chat/messageQueue';
import {restoreUserStores} from '../../src/store/createUserStore';
import {endSession, expireSession} from '../../src/store/session';
import {createServices} from '../support';
import {CONVERSATION_ID, SESSION} from './support/factories';
import {signIn} from './support/signIn';

const STORAGE_KEY = 'user:message-queue';
const FAST_TIMINGS = {
  ...SOCKET_TIMINGS,
  ...SENDER_TIMINGS,
  initialBackoffMs: 10,
  maxBackoffMs: 10,
  retryDelayMs: 10,
};
const {tokenStorage} = createServices();

let server: AckEchoServer;
let serverUrl: string;
let stopConnection = () => {};

/** A `ws` socket throws when it is closed during its handshake with no error listener. */
class NodeWebSocket extends WebSocket {
  constructor(url: string, protocols: string[]) {
    super(url, protocols);
    this.on('error', () => {});
  }
}

function connect(timings = {}) {
  stopConnection = startLiveConnection(SESSION, {
    timings: {...FAST_TIMINGS, ...timings},
  });
}

function enqueueBodies(...bodies: string[]) {
  bodies.forEach(body => enqueueMessage(CONVERSATION_ID, body));
}

function waitUntil(assertion: () => void) {
  return waitFor(assertion, {timeout: 20_000, interval: 10});
}

function waitForStatuses(expectedStatuses: string[]) {
  return waitUntil(() =>
    expect(getQueuedMessages().map(({status}) => status)).toEqual(
      expectedStatuses,
    ),
  );
}

async function restartApp() {
  stopConnection();
  const storedQueue = await AsyncStorage.getItem(STORAGE_KEY);
  useMessageQueueStore.setState({messages: []});
  await AsyncStorage.setItem(STORAGE_KEY, storedQueue);
  await restoreUserStores();
}

beforeEach(async () => {
  global.WebSocket = NodeWebSocket;
  onlineManager.setOnline(true);
  server = new AckEchoServer();
  serverUrl = await server.start();
  await signIn(serverUrl);
});

afterEach(async () => {
  stopConnection();
  await server.stop();
});

it('sends the same text typed twice as two messages, in order', async () => {
  connect();
  enqueueBodies('はい', 'はい', '了解です');

  await waitForStatuses([]);

  expect(server.storedBodies).toEqual(['はい', 'はい', '了解です']);
});

it('writes a message to storage before sending it', async () => {
  let finishWrite;
  AsyncStorage.setItem.mockReturnValueOnce(
    new Promise(resolve => (finishWrite = resolve)),
  );
  enqueueBodies('1');
  const onFrame = jest.fn();
  stopConnection = startLiveConnection(SESSION, {onFrame});
  await waitUntil(() => expect(onFrame).toHaveBeenCalledWith({type: 'ready'}));
  // The pong follows any frame that was sent before the ping.
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await waitUntil(() => expect(onFrame).toHaveBeenCalledWith({type: 'pong'}));
  expect(server.receivedFrames).toEqual([]);

  finishWrite();

  await waitUntil(() => expect(server.storedBodies).toEqual(['1']));
});

it('resends with the same client_id when the ack is lost', async () => {
  server.faults.push('lose-ack');
  connect({ackTimeoutMs: 500});
  enqueueBodies('1');

  await waitForStatuses([]);

  expect(server.receivedFrames[1]).toEqual(server.receivedFrames[0]);
  expect(server.storedBodies).toEqual(['1']);
});

it('fails a message after three attempts and sends the next', async () => {
  server.faults.push('disconnect', {code: 'internal_error'}, 'disconnect');
  connect();
  enqueueBodies('1', '2');

  await waitForStatuses(['failed']);

  const sentBodies = server.receivedFrames.map(({body}) => body);
  expect(sentBodies).toEqual(['1', '1', '1', '2']);
});

it('sends one message when retry is tapped during a reconnect', async () => {
  server.faults.push('disconnect', 'disconnect', 'disconnect');
  connect();
  enqueueBodies('1');
  await waitForStatuses(['failed']);
  server.isAccepting = false;
  server.disconnectClients();

  const [{clientId}] = getQueuedMessages();
  retryQueuedMessage(clientId);
  retryQueuedMessage(clientId);
  server.isAccepting = true;

  await waitForStatuses([]);
  expect(server.storedBodies).toEqual(['1']);
});

it('consumes no attempt while the server is unreachable', async () => {
  server.isAccepting = false;
  connect();
  enqueueBodies('1');

  await waitUntil(() => expect(server.handshakeCount).toBeGreaterThan(5));

  expect(getQueuedMessages()).toMatchObject([
    {status: 'pending', failedAttemptCount: 0},
  ]);
});

it('consumes no attempt when the device goes offline in flight', async () => {
  server.faults.push('lose-ack');
  connect();
  enqueueBodies('1');
  await waitUntil(() => expect(server.receivedFrames).toHaveLength(1));

  onlineManager.setOnline(false);
  server.disconnectClients();
  await waitUntil(() => expect(server.handshakeCount).toBe(2));

  expect(getQueuedMessages()).toMatchObject([{failedAttemptCount: 0}]);
});

it('waits out a rate limit without consuming attempts', async () => {
  server.faults.push(...Array(4).fill({code: 'rate_limited'}));
  connect();
  enqueueBodies('1', '2');

  await waitForStatuses([]);

  expect(server.storedBodies).toEqual(['1', '2']);
});

it('never sends a refused message again', async () => {
  server.faults.push({code: 'not_found'});
  connect();
  enqueueBodies('1');
  await waitForStatuses(['refused']);

  retryQueuedMessage(getQueuedMessages()[0].clientId);
  await restartApp();
  connect();
  enqueueBodies('2');

  await waitUntil(() => expect(server.storedBodies).toEqual(['2']));
  expect(server.receivedFrames).toHaveLength(2);
});

it('sends messages queued before a restart ahead of a new one', async () => {
  enqueueBodies('1', '2', '3');

  await restartApp();
  enqueueBodies('4');
  connect();

  await waitForStatuses([]);
  expect(server.storedBodies).toEqual(['1', '2', '3', '4']);
});

it('reconnects on return to the foreground', async () => {
  server.isAccepting = false;
  connect({initialBackoffMs: 600_000, maxBackoffMs: 600_000});
  enqueueBodies('1');
  await waitUntil(() => expect(server.handshakeCount).toBe(1));
  server.isAccepting = true;

  await waitUntil(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    expect(server.storedBodies).toEqual(['1']);
  });
});

it('keeps the queue over a 401 for the same user', async () => {
  enqueueBodies('1');

  await expireSession(tokenStorage);
  await signIn(serverUrl);
  connect();

  await waitUntil(() => expect(server.storedBodies).toEqual(['1']));
});

it('clears the queue when another user signs in after a 401', async () => {
  enqueueBodies('1');

  await expireSession(tokenStorage);
  await signIn(serverUrl, {token: 'token-3', userId: 'user-3'});

  expect(getQueuedMessages()).toEqual([]);
});

it('clears the queue and its storage at sign-out', async () => {
  enqueueBodies('1');

  await endSession(tokenStorage);

  expect(getQueuedMessages()).toEqual([]);
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});

it('refuses a message when the queue is full', () => {
  enqueueBodies(...Array(MAX_QUEUE_LENGTH).fill('1'));

  expect(enqueueMessage(CONVERSATION_ID, '2')).toBe(false);
  expect(getQueuedMessages()).toHaveLength(MAX_QUEUE_LENGTH);
});
