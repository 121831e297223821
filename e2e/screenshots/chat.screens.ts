import {
  captureScreen,
  expect,
  getVisibleText,
  navigateTo,
  pressButton,
  test,
} from '../support';
import {
  connectLive,
  createChat,
  createCompanionChat,
  getBubble,
  interruptSends,
  OFFLINE_NOTICE,
  postMessages,
  RECONNECT_TIMEOUT,
  sendMessage,
} from '../support/chat';

test('chat list and seeded room', async ({demoUser, openApp}) => {
  const page = await connectLive(await openApp(demoUser));
  await navigateTo(page, 'Chats');
  await expect(getVisibleText(page, '新しい友だち')).toBeVisible();
  await captureScreen(page, 'chats');

  const {items} = await demoUser.api.get('/conversations');
  await navigateTo(page, 'ChatRoom', {conversationId: items[0].id});
  await expect(page.getByTestId('message-list')).toBeVisible();
  await pressButton(page, 'わかりました');
  await captureScreen(page, 'chat-room');
});

test('companion room with unsent messages', async ({
  createUser,
  openApp,
  apiProxy,
}) => {
  const {mio, natsuki, conversationId, path} = await createCompanionChat(
    createUser,
  );
  await postMessages(natsuki, conversationId, ['応募ありがとうございます！']);
  await postMessages(mio, conversationId, ['はじめての外野なので楽しみです']);
  await postMessages(natsuki, conversationId, [
    '12時半に駅の改札でどうですか？',
  ]);
  await natsuki.api.post(`/conversations/${conversationId}/read`, {
    sequence_number: 2,
  });
  const page = await openApp(mio, {path, apiUrl: apiProxy.url});
  await pressButton(page, 'わかりました');
  await interruptSends(page);
  await sendMessage(page, '了解です！');
  await expect(getVisibleText(page, /再送/)).toBeVisible(RECONNECT_TIMEOUT);
  apiProxy.disconnect();
  await expect(getVisibleText(page, OFFLINE_NOTICE)).toBeVisible();
  await sendMessage(page, '黄色いタオルが目印です');
  await captureScreen(page, 'chat-room-offline');

  await pressButton(page, '戻る');
  await navigateTo(page, 'Chats');
  await captureScreen(page, 'chats-offline');
});

test('empty, long and unavailable rooms', async ({createUser, openApp}) => {
  const {mio, natsuki, conversationId, path} = await createChat(createUser);
  const page = await openApp(mio, {path});
  await expect(getVisibleText(page, /あいさつしましょう/)).toBeVisible();
  await captureScreen(page, 'chat-room-empty');

  await postMessages(natsuki, conversationId, [
    '昨日の試合、九回裏の逆転は本当にしびれましたね。'.repeat(4),
    `https://tonaseki.example/${'a'.repeat(80)}`,
  ]);
  await postMessages(mio, conversationId, ['w'.repeat(90), '⚾️']);
  await expect(getBubble(page, '⚾️')).toBeVisible();
  await captureScreen(page, 'chat-room-long');

  await natsuki.api.post('/blocks', {user_id: mio.user_id});
  await expect(getVisibleText(page, /表示できません/)).toBeVisible();
  await captureScreen(page, 'chat-room-unavailable');

  await pressButton(page, 'トーク一覧へ');
  await captureScreen(page, 'chats-empty');
});
