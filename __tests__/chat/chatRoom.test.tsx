import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getQueuedMessages} from '../../src/store/chat/messageQueue';
import {
  CONVERSATION_ID,
  createMessage,
  createMessages,
  PARTNER_ID,
  USER_ID,
} from './support/factories';
import {FakeWebSocket} from './support/FakeWebSocket';
import {
  CONVERSATION_PATH,
  getComposer,
  receiveFrame,
  renderRoom,
  sendText,
} from './support/renderRoom';

afterEach(() => act(() => focusManager.setFocused(true)));

it('shows a message as pending before its ack and as sent after it', async () => {
  await renderRoom(createMessages(1));

  await sendText(' 了解です！\n');
  expect(screen.getByTestId('message-pending')).toHaveTextContent(/了解です！/);
  const [frame] = FakeWebSocket.getLatest().sentFrames;
  expect(frame.body).toBe('了解です！');

  await receiveFrame({
    type: 'message.ack',
    id: 'message-2',
    client_id: frame.client_id,
    conversation_id: CONVERSATION_ID,
    sequence_number: 2,
    created_at: '2027-04-12T03:01:00Z',
  });
  expect(await screen.findByTestId('message-sent')).toHaveTextContent(
    '12:01了解です！',
  );
  expect(screen.queryByTestId('message-pending')).toBeNull();
});

it('marks own messages as read up to the partner’s marker', async () => {
  const messages = [1, 2].map(sequenceNumber =>
    createMessage(sequenceNumber, {sender_id: USER_ID}),
  );

  await renderRoom(messages, {partner_read_sequence_number: 1});

  expect(screen.getByTestId('message-read')).toHaveTextContent(/メッセージ 1/);
  expect(screen.getAllByText('既読')).toHaveLength(1);
});

it('reports messages as read only in the foreground', async () => {
  focusManager.setFocused(false);
  const requests = await renderRoom(createMessages(2));
  const getReadReports = () =>
    requests.filter(({route}) => route === `POST ${CONVERSATION_PATH}/read`);
  expect(getReadReports()).toEqual([]);

  act(() => focusManager.setFocused(true));

  await waitFor(() =>
    expect(getReadReports()).toMatchObject([{body: {sequence_number: 2}}]),
  );
});

it('starts a new date at midnight in Japan', async () => {
  await renderRoom([
    createMessage(1, {created_at: '2020-04-11T14:59:00Z'}),
    createMessage(2, {created_at: '2020-04-11T15:00:00Z'}),
    createMessage(3, {created_at: '2020-04-12T00:00:00Z'}),
  ]);

  expect(await screen.findByText('2020年4月11日(土)')).toBeOnTheScreen();
  expect(await screen.findByText('2020年4月12日(日)')).toBeOnTheScreen();
  expect(screen.getAllByText(/^2020年/)).toHaveLength(2);
});

it('shows a refusal without a retry button', async () => {
  await renderRoom(createMessages(1));
  await sendText('こんにちは');

  await receiveFrame({
    type: 'error',
    client_id: getQueuedMessages()[0].clientId,
    code: 'validation_failed',
    message: '',
  });

  expect(screen.getByText(/入力内容を確認してください/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /再送/})).toBeNull();
});

it.each([
  ['1,001 characters', 'あ'.repeat(1001)],
  ['invisible characters only', '\u200b\u200b'],
])('keeps text of %s in the composer and queues nothing', async (_, text) => {
  await renderRoom(createMessages(1));

  await sendText(text);

  expect(getComposer()).toHaveDisplayValue(text);
  expect(getQueuedMessages()).toEqual([]);
});

it('adds a conversation starter to the draft without sending it', async () => {
  await renderRoom([]);

  fireEvent.press(screen.getByText('はじめまして！同じ阪神ファンです'));

  expect(getComposer()).toHaveDisplayValue('はじめまして！同じ阪神ファンです');
  expect(getQueuedMessages()).toEqual([]);
});

it('removes the text of a message that staff have hidden', async () => {
  await renderRoom(createMessages(2));

  await receiveFrame({
    type: 'message.updated',
    ...createMessage(1, {body: null}),
  });

  await screen.findByText('このメッセージは表示できません');
  expect(screen.queryByText('メッセージ 1')).toBeNull();
});

it.each([
  ['a received message', PARTNER_ID, 1],
  ['an own message', USER_ID, 0],
])(
  'offers Copy on a long press on %s, and Report only for the partner’s',
  async (_, senderId, expectedReportCount) => {
    await renderRoom([createMessage(1, {sender_id: senderId})]);

    fireEvent(screen.getByText('メッセージ 1'), 'longPress');

    expect(await screen.findByText('コピー')).toBeOnTheScreen();
    expect(screen.queryAllByText('このメッセージを通報')).toHaveLength(
      expectedReportCount,
    );
  },
);
