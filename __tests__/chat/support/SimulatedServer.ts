import type {Message} from '../../../src/hooks/chat/messageHistory';
import type {ServerFrame} from '../../../src/services/socket/frames';
import {createMe, mockApi, type RecordedRequest} from '../../support';
import {
  CONVERSATION_ID,
  createConversation,
  createMessage,
  createMessagePage,
  PARTNER_ID,
  USER_ID,
} from './factories';
import {FakeWebSocket} from './FakeWebSocket';

const RESPONSE_DELAY_MS = 200;

/** One conversation behind a network that the test drives frame by frame. */
export class SimulatedServer {
  messages: Message[] = [];
  /** The number of upcoming HTTP requests that fail. */
  failingRequestCount = 0;
  private readNumbers = {[USER_ID]: 0, [PARTNER_ID]: 0};
  private subscriber: FakeWebSocket | null = null;
  private outboundFrames: ServerFrame[] = [];

  constructor() {
    FakeWebSocket.install();
    const path = `/conversations/${CONVERSATION_ID}`;
    mockApi({
      'GET /me': this.delayResponse(() => this.getMe()),
      'GET /conversations': this.delayResponse(() => ({
        items: [this.getConversation()],
      })),
      [`GET ${path}`]: this.delayResponse(() => this.getConversation()),
      [`GET ${path}/messages`]: this.delayResponse(({query}) =>
        createMessagePage(this.messages, query),
      ),
    });
  }

  getConversation() {
    return createConversation({
      last_message: this.messages.at(-1) ?? null,
      unread_count: this.messages
        .slice(this.readNumbers[USER_ID])
        .filter(message => message.sender_id === PARTNER_ID).length,
      last_sequence_number: this.messages.length,
      read_sequence_number: this.readNumbers[USER_ID],
      partner_read_sequence_number: this.readNumbers[PARTNER_ID],
    });
  }

  getMe() {
    return createMe({
      unread_message_count: this.getConversation().unread_count,
    });
  }

  storeMessage(fields: Partial<Message>): Message {
    const message = createMessage(this.messages.length + 1, fields);
    this.messages.push(message);
    this.outboundFrames.push({
      type: 'message.new',
      ...message,
      should_notify: false,
    });
    return message;
  }

  markAsRead(readerId: string) {
    this.readNumbers[readerId] = this.messages.length;
    this.outboundFrames.push({
      type: 'message.read',
      conversation_id: CONVERSATION_ID,
      reader_id: readerId,
      sequence_number: this.messages.length,
      unread_count: 0,
    });
  }

  /** Subscribes a new connection, then handles the frames that the client has sent. */
  processInboundFrames() {
    const socket = FakeWebSocket.getLatest();
    if (socket !== this.subscriber) {
      this.subscriber = socket;
      this.outboundFrames = [{type: 'ready'}];
    }
    for (const frame of socket.sentFrames.splice(0)) {
      if (frame.type === 'message.send') {
        this.acknowledgeMessage(frame.client_id, frame.body);
      } else {
        this.outboundFrames.push({type: 'pong'});
      }
    }
  }

  deliverFrames({frameCount = Infinity, isDuplicated = false} = {}) {
    for (const frame of this.outboundFrames.splice(0, frameCount)) {
      this.subscriber?.receiveFrame(frame);
      if (isDuplicated) {
        this.subscriber?.receiveFrame(frame);
      }
    }
  }

  /** Loses every frame in transit. */
  disconnect() {
    const socket = FakeWebSocket.getLatest();
    socket.sentFrames = [];
    socket.disconnect();
  }

  private acknowledgeMessage(clientId: string, body: string) {
    const {id, sequence_number, created_at} =
      this.messages.find(message => message.client_id === clientId) ??
      this.storeMessage({sender_id: USER_ID, client_id: clientId, body});
    this.outboundFrames.push({
      type: 'message.ack',
      id,
      client_id: clientId,
      conversation_id: CONVERSATION_ID,
      sequence_number,
      created_at,
    });
  }

  /** The body is read when the request arrives, so it can be stale when it is delivered. */
  private delayResponse(getBody: (request: RecordedRequest) => unknown) {
    return async (request: RecordedRequest) => {
      const body = getBody(request);
      await new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
      if (this.failingRequestCount > 0) {
        this.failingRequestCount -= 1;
        throw new TypeError('Network request failed');
      }
      return body;
    };
  }
}
