import type {
  ClientFrame,
  ServerFrame,
} from '../../../src/services/socket/frames';

/** An in-memory `WebSocket` whose server side is driven by the test. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  static install() {
    FakeWebSocket.instances = [];
    global.WebSocket = FakeWebSocket;
  }

  static getLatest(): FakeWebSocket {
    return FakeWebSocket.instances.at(-1);
  }

  url: string;
  protocols: string[];
  sentFrames: ClientFrame[] = [];
  isClosed = false;
  onmessage: ((event: {data: string}) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(url: string, protocols: string[]) {
    this.url = url;
    this.protocols = protocols;
    FakeWebSocket.instances.push(this);
  }

  send(data: string) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  receiveFrame(frame: ServerFrame) {
    this.onmessage?.({data: JSON.stringify(frame)});
  }

  disconnect() {
    this.isClosed = true;
    this.onclose?.();
  }
}
