import {expect, getVisibleText, navigateTo, pressButton, test} from './support';
import {
  connectLive,
  createChat,
  createNumberedBodies,
  expectBodies,
  fetchStoredBodies,
  getBubble,
  interruptSends,
  OFFLINE_NOTICE,
  postMessages,
  readBodiesFrom,
  RECONNECT_TIMEOUT,
  sendMessage,
  waitUntilCached,
} from './support/chat';

const chatTest = test.extend({
  /** みお's open room with one received message, connected through the proxy. */
  room: async ({createUser, openApp, apiProxy}, provide) => {
    const chat = await createChat(createUser);
    await postMessages(chat.natsuki, chat.conversationId, ['着きました']);
    const page = await connectLive(
      await openApp(chat.mio, {path: chat.path, apiUrl: apiProxy.url}),
    );
    await expectBodies(page, ['着きました']);
    await provide({
      ...chat,
      page,
      fetchBodies: () => fetchStoredBodies(chat.natsuki, chat.conversationId),
    });
  },
});

chatTest(
  'acceptance check 12: an offline message is queued, sent once online and appears once',
  async ({room, apiProxy, openApp}) => {
    const {page, natsuki, path, fetchBodies} = room;
    const expectedBodies = ['着きました', '改札にいます'];
    apiProxy.disconnect();
    await expect(getVisibleText(page, OFFLINE_NOTICE)).toBeVisible();

    await sendMessage(page, '改札にいます');
    await expect(page.getByLabel('送信待ち')).toBeVisible();
    expect(await fetchBodies()).toEqual(['着きました']);

    apiProxy.reconnect();
    await expect(page.getByLabel('送信待ち')).toBeHidden(RECONNECT_TIMEOUT);
    await expectBodies(page, expectedBodies);
    await expectBodies(await openApp(natsuki, {path}), expectedBodies);
    expect(await fetchBodies()).toEqual(expectedBodies);
  },
);

chatTest(
  'a message whose ack is lost is stored once and shown as sent',
  async ({room: {page, fetchBodies}, apiProxy}) => {
    const expectedBodies = ['着きました', '向かいます'];
    apiProxy.dropResponses();
    await sendMessage(page, '向かいます');
    await expect.poll(fetchBodies).toEqual(expectedBodies);
    await expect(page.getByLabel('送信待ち')).toBeVisible();

    apiProxy.reconnect();

    await expect(page.getByTestId('message-sent')).toBeVisible(
      RECONNECT_TIMEOUT,
    );
    await expectBodies(page, expectedBodies);
    expect(await fetchBodies()).toEqual(expectedBodies);
  },
);

chatTest(
  'retry tapped during a reconnect sends one message',
  async ({room: {page, fetchBodies}, apiProxy}) => {
    const stopInterrupting = await interruptSends(page);
    await sendMessage(page, '了解です');
    const retryButton = page.getByRole('button', {name: /再送/});
    await expect(retryButton).toBeVisible(RECONNECT_TIMEOUT);
    apiProxy.disconnect();
    stopInterrupting();

    await retryButton.click();
    apiProxy.reconnect();

    await expect(page.getByTestId('message-sent')).toBeVisible(
      RECONNECT_TIMEOUT,
    );
    expect(await fetchBodies()).toEqual(['着きました', '了解です']);
  },
);

chatTest('a failed message can be deleted', async ({room: {page}}) => {
  await interruptSends(page);
  await sendMessage(page, '了解です');

  await page
    .getByRole('button', {name: '未送信のメッセージを削除'})
    .click(RECONNECT_TIMEOUT);
  await pressButton(page, '削除');

  await expectBodies(page, ['着きました']);
});

chatTest(
  'the same text typed twice is two messages',
  async ({room: {page, fetchBodies}}) => {
    await sendMessage(page, 'はい');
    await sendMessage(page, 'はい');

    await expect.poll(fetchBodies).toEqual(['着きました', 'はい', 'はい']);
    await expectBodies(page, ['着きました', 'はい', 'はい']);
  },
);

chatTest(
  'messages queued before a restart precede one sent after it',
  async ({room: {page, natsuki, path}, apiProxy, openApp}) => {
    await waitUntilCached(page, '着きました');
    apiProxy.disconnect();
    for (const body of ['1', '2', '3']) {
      await sendMessage(page, body);
    }

    await page.reload();
    await sendMessage(page, '4');
    apiProxy.reconnect();

    const expectedBodies = ['着きました', '1', '2', '3', '4'];
    await expectBodies(await openApp(natsuki, {path}), expectedBodies);
    await expect(page.getByLabel('送信待ち')).toHaveCount(0);
    await expectBodies(page, expectedBodies);
  },
);

chatTest(
  '60 messages sent during a disconnection appear in order in the open room',
  async ({room: {page, natsuki, conversationId}, apiProxy}) => {
    const bodies = createNumberedBodies(60);
    apiProxy.disconnect();
    await postMessages(natsuki, conversationId, bodies);

    apiProxy.reconnect();

    await expect(getBubble(page, '第60球')).toBeInViewport(RECONNECT_TIMEOUT);
    expect(await readBodiesFrom(page, '着きました')).toEqual([
      '着きました',
      ...bodies,
    ]);
  },
);

chatTest(
  'the chat list, badges and balance catch up after a reconnect',
  async ({
    room: {page, mio, natsuki, conversationId},
    apiProxy,
    createUser,
  }) => {
    const admirer = await createUser({like_balance: 1});
    const stranger = await createUser();
    await expect
      .poll(async () => (await mio.api.get('/me')).unread_message_count)
      .toBe(0);
    await navigateTo(page, 'Chats');
    apiProxy.disconnect();
    await postMessages(natsuki, conversationId, ['どこですか？']);
    await admirer.api.post('/likes', {user_id: mio.user_id});
    await mio.api.post('/likes', {user_id: stranger.user_id});

    apiProxy.reconnect();

    await expect(getVisibleText(page, 'どこですか？')).toBeVisible(
      RECONNECT_TIMEOUT,
    );
    await expect(page.getByLabel('トーク、新着1件')).toBeVisible();
    await expect(page.getByLabel('いいね、新着1件')).toBeVisible();
    await expect(
      page.getByRole('button', {name: '残りのいいね 3個'}),
    ).toBeVisible();
  },
);

chatTest(
  'a message queued for a user who has since blocked the sender is shown as refused',
  async ({room: {page, mio, natsuki}, apiProxy}) => {
    apiProxy.disconnect();
    await sendMessage(page, 'まだですか？');
    await natsuki.api.post('/blocks', {user_id: mio.user_id});

    apiProxy.reconnect();

    await expect(
      getVisibleText(page, 'このトークは表示できません'),
    ).toBeVisible(RECONNECT_TIMEOUT);
    await expect(getVisibleText(page, 'まだですか？')).toBeVisible();
    await expect(
      getVisibleText(page, 'この相手には送信できません'),
    ).toBeVisible();
  },
);
