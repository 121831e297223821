import {
  expect,
  getCurrentRouteName,
  getVisibleText,
  navigateTo,
  pressButton,
  startDevServer,
  test,
} from './support';
import {
  connectLive,
  createChat,
  createCompanionChat,
  createNumberedBodies,
  expectBodies,
  getBubble,
  getComposer,
  MEETING_NOTE,
  openMessageMenu,
  postMessages,
  readBodiesFrom,
  sendMessage,
} from './support/chat';

test('the latest message stays visible when the keyboard shortens the room', async ({
  createUser,
  openApp,
}) => {
  const {mio, natsuki, conversationId, path} = await createChat(createUser);
  const bodies = createNumberedBodies(30);
  await postMessages(natsuki, conversationId, bodies);
  const page = await openApp(mio, {path});
  const latestBubble = getBubble(page, bodies.at(-1));
  await expect(latestBubble).toBeInViewport();

  await page.setViewportSize({width: 390, height: 500});

  await expect(latestBubble).toBeInViewport();
});

test('two users on two server instances chat live, with read markers', async ({
  createUser,
  openApp,
  server,
}) => {
  const {mio, natsuki, path} = await createChat(createUser);
  const secondServer = await startDevServer(server.databaseUrl);
  try {
    const mioPage = await connectLive(await openApp(mio, {path}));
    const natsukiPage = await connectLive(
      await openApp(natsuki, {path, apiUrl: secondServer.url}),
    );

    await sendMessage(mioPage, '<b>こんにちは</b>');
    await expectBodies(natsukiPage, ['<b>こんにちは</b>']);
    await expect(getVisibleText(mioPage, '既読')).toBeVisible();
    await sendMessage(natsukiPage, 'よろしく！');

    await expectBodies(mioPage, ['<b>こんにちは</b>', 'よろしく！']);
  } finally {
    await secondServer.stop();
  }
});

test('two devices of one user stay in step', async ({createUser, openApp}) => {
  const {mio, natsuki, conversationId} = await createChat(createUser);
  const [phone, tablet] = [await openApp(mio), await openApp(mio)];
  await navigateTo(tablet, 'Chats');

  await postMessages(natsuki, conversationId, ['1', '2']);
  await expect(tablet.getByLabel('トーク、新着2件')).toBeVisible();
  await expect(tablet.getByLabel('未読2件')).toBeVisible();

  await navigateTo(phone, 'ChatRoom', {conversationId});
  await expect(tablet.getByLabel('トーク、新着2件')).toBeHidden();
  await expect(tablet.getByLabel('未読2件')).toBeHidden();

  await sendMessage(phone, '別の端末から');
  await expect(getVisibleText(tablet, '別の端末から')).toBeVisible();
});

test('a new friend moves from the top row to the list with the first message', async ({
  createUser,
  openApp,
}) => {
  const {mio} = await createChat(createUser);
  const page = await openApp(mio);
  await navigateTo(page, 'Chats');

  await pressButton(page, 'なつきさんとトークをはじめる');
  await pressButton(page, 'はじめまして！同じ阪神ファンです');
  await pressButton(page, '送信');
  await pressButton(page, '戻る');

  await expect(
    page.getByRole('button', {name: /なつき.*同じ阪神ファンです/}),
  ).toBeVisible();
  await expect(getVisibleText(page, '新しい友だち')).toBeHidden();
});

test('older history loads while scrolling up', async ({
  createUser,
  openApp,
}) => {
  const {mio, natsuki, conversationId, path} = await createChat(createUser);
  const bodies = createNumberedBodies(115);
  await postMessages(natsuki, conversationId, bodies);
  const page = await openApp(mio, {path});
  await expect(getBubble(page, '第115球')).toBeInViewport();

  expect(await readBodiesFrom(page, '第1球')).toEqual(bodies);

  await pressButton(page, '最新のメッセージへ');
  await expect(getBubble(page, '第115球')).toBeInViewport();
});

test('a draft survives a restart', async ({createUser, openApp}) => {
  const {mio, path} = await createChat(createUser);
  const page = await openApp(mio, {path});

  await getComposer(page).fill('書きかけです');
  await page.reload();

  await expect(getComposer(page)).toHaveValue('書きかけです');
});

test('the menu of a received message opens the report form', async ({
  createUser,
  openApp,
}) => {
  const {mio, natsuki, conversationId, path} = await createChat(createUser);
  await postMessages(natsuki, conversationId, ['チケット売ります']);
  const page = await openApp(mio, {path});

  await openMessageMenu(page, 'チケット売ります');
  await pressButton(page, /^このメッセージを通報/);

  await expect.poll(() => getCurrentRouteName(page)).toBe('Report');
});

test('the menu of a message copies its exact text', async ({
  createUser,
  openApp,
}) => {
  const body = '12時半に駅の東改札で待っています';
  const {mio, natsuki, conversationId, path} = await createChat(createUser);
  await postMessages(natsuki, conversationId, [body]);
  const page = await openApp(mio, {path});
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await openMessageMenu(page, body);
  await pressButton(page, 'コピー');

  await expect(getVisibleText(page, 'コピーしました')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(body);
});

test('the safety advice is in view at the end of a long room', async ({
  createUser,
  openApp,
}) => {
  const {mio, natsuki, conversationId, path} = await createChat(createUser);
  await postMessages(natsuki, conversationId, createNumberedBodies(30));

  const page = await openApp(mio, {path});

  await expect(getBubble(page, '第30球')).toBeInViewport();
  await expect(
    getVisibleText(page, '安心してトークするために'),
  ).toBeInViewport();
});

test('the ticket of a companion room stays compact with the longest venue and note', async ({
  createUser,
  openApp,
}) => {
  const {mio, path} = await createCompanionChat(createUser, {
    fixture_id: null,
    venue: '市民球場'.repeat(15),
    meeting_note: '正面ゲート'.repeat(60),
  });
  const page = await openApp(mio, {path});

  await page.setViewportSize({width: 320, height: 568});

  const {height} = await page.getByTestId('compact-ticket').boundingBox();
  expect(height).toBeLessThan(64);
});

test('the ticket of a companion room leads to the meeting note and the recruitment', async ({
  createUser,
  openApp,
}) => {
  const {mio, path} = await createCompanionChat(createUser);
  const page = await openApp(mio, {path});

  await page.getByTestId('compact-ticket').click();
  await expect(page.getByRole('dialog').getByText(MEETING_NOTE)).toBeVisible();
  await pressButton(page, '募集を見る');

  await expect.poll(() => getCurrentRouteName(page)).toBe('RecruitmentDetail');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an open room disappears when the partner blocks the user', async ({
  createUser,
  openApp,
}) => {
  const {mio, natsuki, conversationId, path} = await createChat(createUser);
  await postMessages(natsuki, conversationId, ['こんにちは']);
  const page = await openApp(mio, {path});
  await expectBodies(page, ['こんにちは']);

  await natsuki.api.post('/blocks', {user_id: mio.user_id});

  await expect(
    getVisibleText(page, 'このトークは表示できません'),
  ).toBeVisible();
  await pressButton(page, 'トーク一覧へ');
  await expect(getVisibleText(page, 'トークはまだありません')).toBeVisible();
});
