import type {Page} from '@playwright/test';
import {
  expect,
  getCurrentRouteName,
  getVisibleText,
  pressButton,
  test,
} from './support';
import {
  connectLive,
  createChat,
  createRecruitment,
  expectBodies,
  postMessages,
} from './support/chat';

async function pressToast(page: Page, text: string) {
  await page.getByTestId('toast').filter({hasText: text}).click();
}

test('a message toast opens its room', async ({createUser, openApp}) => {
  const {mio, natsuki, conversationId} = await createChat(createUser);
  const page = await connectLive(await openApp(mio));

  await postMessages(natsuki, conversationId, ['着きました']);
  await pressToast(page, 'なつき');

  await expectBodies(page, ['着きました']);
});

test('a message in the open room shows no toast', async ({
  createUser,
  openApp,
}) => {
  const {mio, natsuki, conversationId, path} = await createChat(createUser);
  const page = await connectLive(await openApp(mio, {path}));

  await postMessages(natsuki, conversationId, ['着きました']);

  await expectBodies(page, ['着きました']);
  expect(await page.getByTestId('toast').count()).toBe(0);
});

test('a disabled notification type shows no toast but updates the badge', async ({
  createUser,
  openApp,
}) => {
  const {mio, natsuki, conversationId} = await createChat(createUser);
  await mio.api.put('/me/notification-settings', {
    notification_type: 'message',
    is_enabled: false,
  });
  const page = await connectLive(await openApp(mio));

  await postMessages(natsuki, conversationId, ['着きました']);

  await expect(page.getByLabel('トーク、新着1件')).toBeVisible();
  expect(await page.getByTestId('toast').count()).toBe(0);
});

test('with push denied, a like updates the badge and its toast opens the sender', async ({
  createUser,
  openApp,
  api,
}) => {
  const user = await createUser();
  const sender = await createUser({bio: '外野席が好きです', like_balance: 1});
  const page = await connectLive(
    await openApp(user, {storage: {'push-status': 'denied'}}),
  );

  await sender.api.post('/likes', {user_id: user.user_id});
  await expect(page.getByLabel('いいね、新着1件')).toBeVisible();
  await pressToast(page, 'いいねが届きました');

  await expect(getVisibleText(page, '外野席が好きです')).toBeVisible();
  const pushes = await api.get(`/dev/push?user_id=${user.user_id}`);
  expect(pushes.items).toEqual([]);
});

test('the user who liked first sees the new-friend celebration', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser({like_balance: 1});
  const friend = await createUser({nickname: 'なつき', like_balance: 1});
  await user.api.post('/likes', {user_id: friend.user_id});
  const page = await connectLive(await openApp(user));

  await friend.api.post('/likes', {user_id: user.user_id});

  await expect(getVisibleText(page, /なつきさんとのトークは/)).toBeVisible();
});

test('application and acceptance toasts open the recruitment', async ({
  createUser,
  openApp,
}) => {
  const [owner, applicant] = [await createUser(), await createUser()];
  const recruitment = await createRecruitment(owner);
  const ownerPage = await connectLive(await openApp(owner));
  const applicantPage = await connectLive(await openApp(applicant));

  const application = await applicant.api.post(
    `/recruitments/${recruitment.id}/applications`,
  );
  await pressToast(ownerPage, '募集に応募がありました');
  await owner.api.post(`/applications/${application.id}/accept`);
  await pressToast(applicantPage, '応募が承認されました');

  for (const page of [ownerPage, applicantPage]) {
    await expect(page).toHaveURL(new RegExp(`/recruitment/${recruitment.id}`));
  }
});

test('a comment toast opens the post', async ({createUser, openApp}) => {
  const [author, reader] = [await createUser(), await createUser()];
  const post = await author.api.post('/posts', {body: '今日は勝つ'});
  const page = await connectLive(await openApp(author));

  await reader.api.post(`/posts/${post.id}/comments`, {body: '同感です'});
  await pressToast(page, '投稿にコメントがつきました');

  await expect(getVisibleText(page, '同感です')).toBeVisible();
});

test('a deep link opens its screen, and Back leads to the tabs', async ({
  createUser,
  openApp,
}) => {
  const {mio, natsuki, conversationId, path} = await createChat(createUser);
  await postMessages(natsuki, conversationId, ['着きました']);
  const post = await natsuki.api.post('/posts', {body: '今日は勝つ'});
  const {id: recruitmentId, game, note} = await createRecruitment(natsuki);
  const expectedTextsByPath = {
    [path]: '着きました',
    [`/user/${natsuki.user_id}`]: '友だちとのトークは、ずっと無料です。',
    [`/post/${post.id}`]: post.body,
    [`/game/${game.fixture_id}`]: game.venue,
    [`/recruitment/${recruitmentId}`]: note,
    '/chat/not-an-id': 'このトークは表示できません',
  };
  const page = await openApp(mio);

  for (const [linkPath, expectedText] of Object.entries(expectedTextsByPath)) {
    await page.goto(new URL(linkPath, page.url()).href);
    await expect(getVisibleText(page, expectedText).last()).toBeVisible();
    await pressButton(page, '戻る');
    await expect.poll(() => getCurrentRouteName(page)).toBe('Home');
  }
});
