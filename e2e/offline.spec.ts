import type {Page} from '@playwright/test';
import {
  expect,
  getVisibleText,
  navigateTo,
  pressButton,
  restartApp,
  test,
} from './support';
import {
  createCompanionChat,
  MEETING_NOTE,
  postMessages,
  RECONNECT_TIMEOUT,
  waitUntilCached,
} from './support/chat';

const OFFLINE_BANNER = 'オフラインです。接続を待っています';

interface Visit {
  routeName: string;
  params?: object;
  expectedText: string;
}

async function visitScreens(page: Page, visits: Visit[]) {
  for (const {routeName, params, expectedText} of visits) {
    await navigateTo(page, routeName, params);
    await expect(
      getVisibleText(page, expectedText).last(),
      `${routeName} shows ${expectedText}`,
    ).toBeVisible();
  }
}

test('lists and details already seen open after a cold start without a network', async ({
  createUser,
  openApp,
  apiProxy,
}) => {
  const {mio, natsuki, conversationId} = await createCompanionChat(createUser);
  await postMessages(natsuki, conversationId, ['着きました', '改札にいます']);
  const [recruitment] = (await mio.api.get('/me/recruitments?role=applicant'))
    .items;
  const {date, fixture_id: fixtureId, venue} = recruitment.game;
  await mio.api.post('/attendance-plans', {
    date,
    fixture_id: fixtureId,
    seat_area: 'ライト外野 42段',
  });
  const post = await natsuki.api.post('/posts', {body: '今日は勝つ'});
  await natsuki.api.post(`/posts/${post.id}/comments`, {body: '同感です'});
  const admirer = await createUser({
    nickname: 'あかり',
    bio: '外野席が好きです',
    like_balance: 1,
  });
  await admirer.api.post('/likes', {user_id: mio.user_id});
  const visits: Visit[] = [
    {routeName: 'Home', expectedText: 'あかり'},
    {routeName: 'Games', expectedText: 'ライト外野 42段'},
    {routeName: 'Timeline', expectedText: '今日は勝つ'},
    {routeName: 'Likes', expectedText: 'いいねを返す'},
    {routeName: 'Chats', expectedText: '改札にいます'},
    {
      routeName: 'ChatRoom',
      params: {conversationId},
      expectedText: '着きました',
    },
    {routeName: 'Game', params: {fixtureId}, expectedText: venue},
    {
      routeName: 'RecruitmentDetail',
      params: {recruitmentId: recruitment.id},
      expectedText: MEETING_NOTE,
    },
    {
      routeName: 'PostDetail',
      params: {postId: post.id},
      expectedText: '同感です',
    },
    {routeName: 'Wallet', expectedText: '履歴はまだありません'},
    {
      routeName: 'UserDetail',
      params: {userId: admirer.user_id},
      expectedText: '外野席が好きです',
    },
  ];
  const page = await openApp(mio, {apiUrl: apiProxy.url});
  await visitScreens(page, visits);
  await waitUntilCached(page, '外野席が好きです');

  apiProxy.disconnect();
  await restartApp(page);

  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
  await visitScreens(page, visits);
  await expect(page.getByRole('button', {name: /^いいね（/})).toBeDisabled();
  await expect(
    getVisibleText(page, 'オフラインの間は、いいねを使えません').last(),
  ).toBeVisible();
});

test('the meeting note opens offline in a room that was never opened', async ({
  createUser,
  openApp,
  apiProxy,
}) => {
  const {mio, conversationId} = await createCompanionChat(createUser);
  const page = await openApp(mio, {apiUrl: apiProxy.url});
  await waitUntilCached(page, `"conversation","${conversationId}"`);
  await waitUntilCached(page, '"conversations","list"');

  apiProxy.disconnect();
  await restartApp(page);
  await navigateTo(page, 'Chats');
  await pressButton(page, /なつき/);

  await expect(getVisibleText(page, MEETING_NOTE)).toBeVisible();
});

test('a room that is not cached offers a retry and loads when the server is back', async ({
  createUser,
  openApp,
  apiProxy,
}) => {
  const natsuki = await createUser();
  const page = await openApp(natsuki, {apiUrl: apiProxy.url});
  const stranger = await createUser({like_balance: 3});
  apiProxy.disconnect();
  const {id} = await stranger.api.post('/conversations', {
    user_id: natsuki.user_id,
    expected_cost: 3,
  });
  await postMessages(stranger, id, ['はじめまして']);

  await navigateTo(page, 'ChatRoom', {conversationId: id});
  await expect(page.getByRole('button', {name: 'もう一度試す'})).toBeVisible();
  apiProxy.reconnect();

  await expect(getVisibleText(page, 'はじめまして').last()).toBeVisible(
    RECONNECT_TIMEOUT,
  );
});
