import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {WebSocketServer, type WebSocket} from 'ws';
import type {ErrorCode} from '../../src/services/api/types';
import type {
  ClientFrame,
  FrameOfType,
  ServerFrame,
} from '../../src/services/socket/frames';

type SendFrame = Extract<ClientFrame, {type: 'message.send'}>;

/** `lose-ack` stores the message without replying; `disconnect` closes the socket without storing it. */
export type Fault =
  | 'lose-ack'
  | 'disconnect'
  | {code: ErrorCode; retry_after_seconds?: number};

function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  socket.send(JSON.stringify(frame));
}

/** A stand-in for the chat socket: it acknowledges each `message.send` once per `client_id`. */
export class AckEchoServer {
  /** Every `message.send`, including the duplicates. */
  readonly receivedFrames: SendFrame[] = [];
  readonly storedBodies: string[] = [];
  /** Each `message.send` consumes the first fault, if there is one. */
  readonly faults: Fault[] = [];
  /** While false, handshakes are refused. */
  isAccepting = true;
  handshakeCount = 0;

  private readonly acks = new Map<string, FrameOfType<'message.ack'>>();
  private readonly server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    verifyClient: (): boolean => {
      this.handshakeCount += 1;
      return this.isAccepting;
    },
  });

  /** Returns the server's `http://` address. */
  async start(): Promise<string> {
    this.server.on('connection', socket => {
      socket.on('message', data =>
        this.handleFrame(socket, JSON.parse(String(data))),
      );
      sendFrame(socket, {type: 'ready'});
    });
    await once(this.server, 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.disconnectClients();
    this.server.close();
    await once(this.server, 'close');
  }

  disconnectClients(): void {
    this.server.clients.forEach(socket => socket.terminate());
  }

  private handleFrame(socket: WebSocket, frame: ClientFrame): void {
    if (frame.type === 'ping') {
      sendFrame(socket, {type: 'pong'});
    } else if (frame.type === 'message.send') {
      this.handleSend(socket, frame);
    }
  }

  private handleSend(socket: WebSocket, frame: SendFrame): void {
    this.receivedFrames.push(frame);
    const fault = this.faults.shift();
    if (fault === undefined) {
      sendFrame(socket, this.storeMessage(frame));
    } else if (fault === 'lose-ack') {
      this.storeMessage(frame);
    } else if (fault === 'disconnect') {
      socket.terminate();
    } else {
      sendFrame(socket, {
        type: 'error',
        client_id: frame.client_id,
        message: 'simulated fault',
        ...fault,
      });
    }
  }

  private storeMessage(frame: SendFrame): FrameOfType<'message.ack'> {
    const ack = this.acks.get(frame.client_id) ?? {
      type: 'message.ack',
      id: randomUUID(),
      client_id: frame.client_id,
      conversation_id: frame.conversation_id,
      sequence_number: this.storedBodies.push(frame.body),
      created_at: new Date().toISOString(),
    };
    this.acks.set(frame.client_id, ack);
    return ack;
  }
}
