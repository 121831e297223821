import {randomUUID} from 'node:crypto';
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
  createNumberedBodies,
  dismissAdvice,
  getBubble,
  getComposer,
  interruptSends,
  OFFLINE_NOTICE,
  openMessageMenu,
  postMessages,
  readBodiesFrom,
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
  await captureScreen(page, 'chat-room-first-visit');
  await pressButton(page, 'はじめて会う前に');
  await captureScreen(page, 'chat-room-advice');
  await pressButton(page, 'わかりました');
  await captureScreen(page, 'chat-room');

  await page.getByTestId('compact-ticket').click();
  await captureScreen(page, 'chat-room-game');
  await pressButton(page, '閉じる');
  await openMessageMenu(page, items[0].last_message.body);
  await captureScreen(page, 'chat-room-menu');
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
  await dismissAdvice(page);
  await interruptSends(page);
  await sendMessage(page, '了解です！');
  await expect(getVisibleText(page, /再送/)).toBeVisible(RECONNECT_TIMEOUT);
  apiProxy.disconnect();
  await expect(getVisibleText(page, OFFLINE_NOTICE)).toBeVisible();
  await sendMessage(page, '黄色いタオルが目印です');
  await captureScreen(page, 'chat-room-offline');

  await pressButton(page, '未送信のメッセージを削除');
  await captureScreen(page, 'chat-room-delete');
  await pressButton(page, 'キャンセル');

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

  await getComposer(page).fill('九回裏の逆転劇。'.repeat(126));
  await captureScreen(page, 'chat-room-over-limit');

  await natsuki.api.post('/blocks', {user_id: mio.user_id});
  await expect(getVisibleText(page, /表示できません/)).toBeVisible();
  await captureScreen(page, 'chat-room-unavailable');

  await pressButton(page, 'トーク一覧へ');
  await captureScreen(page, 'chats-empty');
});

test('a new friend without a chat', async ({createUser, openApp}) => {
  const mio = await createUser({nickname: 'みお', like_balance: 1});
  const natsuki = await createUser({nickname: 'なつき', like_balance: 1});
  await mio.api.post('/likes', {user_id: natsuki.user_id});
  await natsuki.api.post('/likes', {user_id: mio.user_id});
  const page = await openApp(mio);
  await navigateTo(page, 'Chats');
  await expect(getVisibleText(page, '新しい友だち')).toBeVisible();
  await captureScreen(page, 'chats-new-friend-only');
});

test('a room scrolled back', async ({createUser, openApp}) => {
  const {mio, natsuki, conversationId, path} = await createChat(createUser);
  await postMessages(natsuki, conversationId, createNumberedBodies(40));
  const page = await openApp(mio, {path});
  await expect(getBubble(page, '第40球')).toBeInViewport();
  await readBodiesFrom(page, '第1球');
  await captureScreen(page, 'chat-room-scrolled');
});

test('longest text in the game sheet', async ({createUser, openApp}) => {
  const {mio, path} = await createCompanionChat(createUser, {
    fixture_id: null,
    venue: '河川敷の市民球場'.repeat(8).slice(0, 60),
    meeting_note: '正面ゲートの時計の下に集合です'.repeat(20),
  });
  const page = await openApp(mio, {path});
  await page.getByTestId('compact-ticket').click();
  await captureScreen(page, 'chat-room-game-longest');
});

test('a room opened from a link, while loading', async ({
  createUser,
  openApp,
}) => {
  const conversationId = randomUUID();
  const page = await openApp(await createUser());
  await page.route(`**/conversations/${conversationId}`, () => {});
  await navigateTo(page, 'ChatRoom', {conversationId});
  await captureScreen(page, 'chat-room-link-loading');
});
