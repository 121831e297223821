import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Message} from '../../../src/hooks/chat/messageHistory';
import type {Conversation} from '../../../src/hooks/chat/useConversations';
import {startLiveConnection} from '../../../src/hooks/live/startLiveConnection';
import {ChatRoomScreen} from '../../../src/screens/chat/ChatRoomScreen';
import type {ServerFrame} from '../../../src/services/socket/frames';
import {createMe, mockApi, renderScreen} from '../../support';
import {
  CONVERSATION_ID,
  createConversation,
  createMessagePage,
  SESSION,
} from './factories';
import {FakeWebSocket} from './FakeWebSocket';

export const CONVERSATION_PATH = `/conversations/${CONVERSATION_ID}`;

export async function receiveFrame(frame: ServerFrame) {
  await act(async () => FakeWebSocket.getLatest().receiveFrame(frame));
}

export function getComposer() {
  return screen.getByLabelText('メッセージを入力');
}

export async function sendText(text: string) {
  fireEvent.changeText(getComposer(), text);
  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: '送信'})),
  );
}

/** Renders the room on a ready socket. Returns the request log. */
export async function renderRoom(
  messages: Message[],
  conversation: Partial<Conversation> = {},
) {
  FakeWebSocket.install();
  const requests = mockApi({
    'GET /me': () => createMe(),
    [`GET ${CONVERSATION_PATH}`]: () => createConversation(conversation),
    [`GET ${CONVERSATION_PATH}/game`]: () => ({recruitment: null}),
    [`GET ${CONVERSATION_PATH}/messages`]: ({query}) =>
      createMessagePage(messages, query),
    [`POST ${CONVERSATION_PATH}/read`]: () => ({}),
  });
  renderScreen(ChatRoomScreen, {params: {conversationId: CONVERSATION_ID}});
  startLiveConnection(SESSION);
  await receiveFrame({type: 'ready'});
  await screen.findByText(
    messages.at(-1)?.body ?? /あいさつしましょう/,
    undefined,
    {
      timeout: 20_000,
    },
  );
  return requests;
}
