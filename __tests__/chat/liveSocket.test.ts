import {
  getBackoffDelay,
  LiveSocket,
  SOCKET_TIMINGS,
} from '../../src/services/socket/LiveSocket';
import {FakeWebSocket} from './support/FakeWebSocket';

const {connectTimeoutMs, pingIntervalMs, pongTimeoutMs, initialBackoffMs} =
  SOCKET_TIMINGS;

function connectSocket() {
  const onFrame = jest.fn();
  const socket = new LiveSocket({
    url: 'https://api.tonaseki.example/ws',
    token: 'token-1',
    onFrame,
    onDisconnect: jest.fn(),
  });
  socket.connect();
  return {socket, onFrame, connection: FakeWebSocket.getLatest()};
}

function connectReadySocket() {
  const result = connectSocket();
  result.connection.receiveFrame({type: 'ready'});
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.install();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it('sends the token as a subprotocol and not in the URL', () => {
  const {connection} = connectSocket();

  expect(connection.url).toBe('wss://api.tonaseki.example/ws');
  expect(connection.protocols).toEqual(['tonaseki.v1', 'bearer.token-1']);
});

it.each([
  [0, [500, 1000, 2000, 4000, 8000, 15000, 15000]],
  [1, [1000, 2000, 4000, 8000, 16000, 30000, 30000]],
])('doubles the backoff up to its limit with jitter %d', (jitter, expected) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);

  const delays = expected.map((_, failureCount) =>
    getBackoffDelay(failureCount, SOCKET_TIMINGS),
  );

  expect(delays).toEqual(expected);
});

it('reconnects when the ready frame does not arrive', () => {
  const {connection} = connectSocket();

  jest.advanceTimersByTime(connectTimeoutMs + initialBackoffMs);

  expect(connection.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('keeps a connection that answers the heartbeat', () => {
  const {socket, connection} = connectReadySocket();

  jest.advanceTimersByTime(pingIntervalMs);
  connection.receiveFrame({type: 'pong'});
  jest.advanceTimersByTime(pongTimeoutMs);

  expect(connection.sentFrames).toEqual([{type: 'ping'}]);
  expect(socket.isReady).toBe(true);
});

it('replaces a connection that does not answer the heartbeat', () => {
  const {connection} = connectReadySocket();

  jest.advanceTimersByTime(pingIntervalMs + pongTimeoutMs + initialBackoffMs);

  expect(connection.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('skips the backoff when the connection is verified', () => {
  const {socket, connection} = connectReadySocket();
  connection.disconnect();

  socket.verifyConnection();

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('ignores a frame that is not a JSON object', () => {
  const {socket, onFrame, connection} = connectReadySocket();
  onFrame.mockClear();

  ['<html>', 'null', '{}'].forEach(data => connection.onmessage({data}));

  expect(onFrame).not.toHaveBeenCalled();
  expect(socket.isReady).toBe(true);
});

it('does not reconnect after close', () => {
  const {socket} = connectReadySocket();

  socket.close();
  socket.verifyConnection();
  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});
