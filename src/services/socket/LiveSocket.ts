import {SECOND_MS} from '../../utils/dates';
import {parseServerFrame, type ClientFrame, type ServerFrame} from './frames';

export const SOCKET_TIMINGS = {
  /** From the start of a connection to its `ready` frame. */
  connectTimeoutMs: 15 * SECOND_MS,
  /** The idle time after which a `ping` is sent. */
  pingIntervalMs: 25 * SECOND_MS,
  pongTimeoutMs: 10 * SECOND_MS,
  initialBackoffMs: SECOND_MS,
  maxBackoffMs: 30 * SECOND_MS,
};

export type SocketTimings = typeof SOCKET_TIMINGS;

interface LiveSocketOptions {
  /** The `http(s)` address of the WebSocket route. */
  url: string;
  token: string;
  onFrame: (frame: ServerFrame) => void;
  /** Called when a connection is lost or a connection attempt fails. */
  onDisconnect: () => void;
  timings?: SocketTimings;
}

type SocketState =
  | 'closed'
  | 'connecting'
  | 'ready'
  | 'awaitingPong'
  | 'backingOff';

/** Doubles per failure. The jitter spreads the reconnects of clients that were dropped together. */
export function getBackoffDelay(
  failureCount: number,
  {initialBackoffMs, maxBackoffMs}: SocketTimings,
): number {
  const ceilingMs = Math.min(
    maxBackoffMs,
    initialBackoffMs * 2 ** failureCount,
  );
  return (ceilingMs * (1 + Math.random())) / 2;
}

/** A WebSocket that reconnects until `close` is called. Every open state has exactly one timer. */
export class LiveSocket {
  private readonly options: LiveSocketOptions;
  private readonly timings: SocketTimings;
  private state: SocketState = 'closed';
  private socket: WebSocket | null = null;
  private timerId: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(options: LiveSocketOptions) {
    this.options = options;
    this.timings = options.timings ?? SOCKET_TIMINGS;
  }

  /** True from the server's `ready` frame until the connection is lost. */
  get isReady(): boolean {
    return this.state === 'ready' || this.state === 'awaitingPong';
  }

  connect(): void {
    const {url, token} = this.options;
    this.releaseSocket();
    // A subprotocol keeps the token out of the URL, and so out of access logs.
    this.socket = new WebSocket(url.replace(/^http/, 'ws'), [
      'tonaseki.v1',
      `bearer.${token}`,
    ]);
    this.socket.onmessage = (event): void => this.receiveFrame(event.data);
    this.socket.onerror = (): void => this.scheduleReconnect();
    this.socket.onclose = (): void => this.scheduleReconnect();
    this.enterState('connecting', this.timings.connectTimeoutMs, () =>
      this.scheduleReconnect(),
    );
  }

  close(): void {
    this.releaseSocket();
    clearTimeout(this.timerId);
    this.state = 'closed';
  }

  /** Drops `frame` unless the socket is ready. */
  sendFrame(frame: ClientFrame): void {
    if (this.isReady) {
      this.socket?.send(JSON.stringify(frame));
    }
  }

  /** Tests an open connection with a `ping`, or reconnects without waiting for the backoff. */
  verifyConnection(): void {
    if (this.state === 'ready') {
      this.sendPing();
    } else if (this.state === 'backingOff') {
      this.failureCount = 0;
      this.connect();
    }
  }

  /** Abandons the current connection. */
  scheduleReconnect(): void {
    this.releaseSocket();
    this.enterState(
      'backingOff',
      getBackoffDelay(this.failureCount, this.timings),
      () => this.connect(),
    );
    this.failureCount += 1;
    this.options.onDisconnect();
  }

  private receiveFrame(data: unknown): void {
    const frame = parseServerFrame(data);
    if (frame === null) {
      return;
    }
    if (this.isReady || frame.type === 'ready') {
      this.failureCount = 0;
      this.enterState('ready', this.timings.pingIntervalMs, () =>
        this.sendPing(),
      );
    }
    this.options.onFrame(frame);
  }

  private sendPing(): void {
    this.enterState('awaitingPong', this.timings.pongTimeoutMs, () =>
      this.scheduleReconnect(),
    );
    this.sendFrame({type: 'ping'});
  }

  private enterState(
    state: SocketState,
    timeoutMs: number,
    onTimeout: () => void,
  ): void {
    clearTimeout(this.timerId);
    this.state = state;
    this.timerId = setTimeout(onTimeout, timeoutMs);
  }

  /** Detaches the handlers first: a dead connection can take minutes to report its close. */
  private releaseSocket(): void {
    if (this.socket !== null) {
      this.socket.onmessage = null;
      this.socket.onerror = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }
}
