import type {Page} from '@playwright/test';
import {
  expect,
  getVisibleText,
  navigateTo,
  pressButton,
  restartApp,
  test,
  type TestUser,
} from './support';

const PAID_MESSAGE_BUTTON = 'メッセージ（3個使います）';
const LIKE_BUTTON = 'いいね（1個使います）';

async function getBalance(user: TestUser): Promise<number> {
  return (await user.api.get('/me')).like_balance;
}

function openProfile(page: Page, user: TestUser): Promise<void> {
  return navigateTo(page, 'UserDetail', {userId: user.user_id});
}

test('acceptance check 1: the first open of the day grants 1 like, once', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser({is_daily_like_pending: true});
  const page = await openApp(user);

  await expect(page.getByText('いいね +1')).toBeVisible();
  await pressButton(page, '残りのいいね 1個');
  await expect(page.getByTestId('wallet-balance')).toHaveText('1');
  await expect(page.getByText('ログインボーナス', {exact: true})).toHaveCount(
    1,
  );

  await restartApp(page);
  await expect(page.getByTestId('user-card').first()).toBeVisible();
  await expect(page.getByTestId('like-balance')).toHaveText('1');
  await expect(page.getByText('いいね +1')).toBeHidden();
  expect((await user.api.get('/me/ledger')).items).toMatchObject([
    {delta: 1, reason: 'daily_login'},
  ]);
});

test('acceptance check 2: with 2 likes, Message offers Membership and opens nothing', async ({
  createUser,
  openApp,
}) => {
  const sender = await createUser({like_balance: 2});
  const page = await openApp(sender);
  await openProfile(page, await createUser());

  await pressButton(page, PAID_MESSAGE_BUTTON);

  await expect(
    page.getByRole('dialog', {name: 'いいねがあと1個足りません'}),
  ).toBeVisible();
  expect((await sender.api.get('/conversations')).items).toEqual([]);
  expect(await getBalance(sender)).toBe(2);
  await pressButton(page, 'メンバーシップを見る');
  await expect(
    page.getByRole('heading', {name: 'メンバーシップ', exact: true}),
  ).toBeVisible();
});

test('acceptance check 3: with 3 likes, Message opens the chat and spends them', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser({like_balance: 3}));
  await openProfile(page, await createUser({nickname: 'なつき'}));

  await pressButton(page, PAID_MESSAGE_BUTTON);

  await expect(page.getByLabel('メッセージを入力')).toBeVisible();
  await navigateTo(page, 'Wallet');
  await expect(page.getByTestId('wallet-balance')).toHaveText('0');
  await expect(getVisibleText(page, 'なつきさんにメッセージ')).toBeVisible();
  await expect(getVisibleText(page, '−3')).toBeVisible();
});

test('acceptance check 5: two fans like each other and message at no cost', async ({
  createUser,
  openApp,
}) => {
  const mio = await createUser({nickname: 'みお', like_balance: 1});
  const ren = await createUser({nickname: 'れん', like_balance: 2});
  const mioPage = await openApp(mio);
  await openProfile(mioPage, ren);
  await pressButton(mioPage, LIKE_BUTTON);
  await expect(mioPage.getByText('いいね済み')).toBeVisible();

  const renPage = await openApp(ren);
  await renPage.getByRole('tab', {name: 'いいね、新着1件'}).click();
  await pressButton(renPage, 'お返し（1個使います）');
  await expect(renPage.getByText('みおさんとのトークは')).toBeVisible();
  await pressButton(renPage, 'メッセージを送る');
  await renPage.getByLabel('メッセージを入力').fill('よろしくお願いします');
  await pressButton(renPage, '送信');

  await expect
    .poll(async () => (await mio.api.get('/conversations')).items)
    .toMatchObject([{open_reason: 'friends', unread_count: 1}]);
  expect(await getBalance(ren)).toBe(1);
});

test('a like with no balance shows the low-balance sheet and sends nothing', async ({
  createUser,
  openApp,
}) => {
  const sender = await createUser();
  const page = await openApp(sender);
  await openProfile(page, await createUser());

  await pressButton(page, LIKE_BUTTON);

  await expect(page.getByText('メンバーなら今すぐ30個')).toBeVisible();
  expect((await sender.api.get('/likes/sent')).items).toEqual([]);
});

test('a restriction set after the profile loaded is refused without a charge', async ({
  createUser,
  openApp,
}) => {
  const sender = await createUser({like_balance: 3});
  const recipient = await createUser();
  const page = await openApp(sender);
  await openProfile(page, recipient);
  const messageButton = page.getByRole('button', {name: PAID_MESSAGE_BUTTON});
  await expect(messageButton).toBeEnabled();
  await recipient.api.put('/me/preferences', {message_permission: 'friends'});

  await messageButton.click();

  await expect(page.getByText('友だちになると送れます。')).toBeVisible();
  await expect(messageButton).toBeDisabled();
  expect(await getBalance(sender)).toBe(3);
});
