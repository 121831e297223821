import type {Page} from '@playwright/test';
import {
  expect,
  getVisibleText,
  navigateTo,
  pressButton,
  restartApp,
  test,
} from './support';
import type {TestUser} from './support/fixtures';
import {purchasePlan} from './support/membership';

const BUY_LABEL = '3か月 ¥2,400ではじめる';

async function runDevStoreAction(page: Page, label: string): Promise<void> {
  await pressButton(page, 'Dev store');
  await page.getByRole('dialog').getByLabel(label, {exact: true}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function listDeltas(user: TestUser, reason: string): Promise<number[]> {
  const {items} = await user.api.get('/me/ledger');
  return items
    .filter(entry => entry.reason === reason)
    .map(entry => entry.delta);
}

test('acceptance check 4: a paid member opens a conversation for 1 like', async ({
  createUser,
  openApp,
}) => {
  const member = await createUser();
  await purchasePlan(member);
  for (let spentCount = 0; spentCount < 25; spentCount++) {
    await member.api.post('/likes', {user_id: (await createUser()).user_id});
  }
  const recipient = await createUser();
  const page = await openApp(member);
  await expect(page.getByLabel('残りのいいね 5個').first()).toBeVisible();

  await navigateTo(page, 'UserDetail', {userId: recipient.user_id});
  await pressButton(page, /^メッセージ/);

  await expect.poll(() => listDeltas(member, 'message_open')).toEqual([-1]);
  await navigateTo(page, 'Home');
  await expect(page.getByLabel('残りのいいね 4個').first()).toBeVisible();
});

test('acceptance check 6: a 3-month plan grants 30 at purchase and 30 once after a month', async ({
  createUser,
  openApp,
  api,
  setClock,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  await navigateTo(page, 'Membership');

  await page.getByRole('radio', {name: /^3か月/}).click();
  await pressButton(page, BUY_LABEL);
  await expect(page.getByRole('dialog')).toContainText(
    'いいねが30個届きました',
  );
  await expect(page.getByRole('dialog')).toContainText('残りのいいね 30個');
  await pressButton(page, 'はじめる');
  await expect(getVisibleText(page, '次回の更新日')).toBeVisible();
  expect(await listDeltas(user, 'join_grant')).toEqual([30]);

  await runDevStoreAction(page, 'Advance one month');
  await expect.poll(() => listDeltas(user, 'monthly_grant')).toEqual([30]);
  await setClock((await api.get('/dev/clock')).now);
  await restartApp(page);

  // 30 at purchase, 30 for the second month and the new day's like.
  await expect(page.getByLabel('残りのいいね 61個').first()).toBeVisible();
  expect(await listDeltas(user, 'monthly_grant')).toEqual([30]);
});

for (const [outcome, expectedMessage] of [
  ['Fails', '購入できませんでした'],
  ['Is cancelled', '購入をキャンセルしました'],
]) {
  test(`a purchase that ${outcome.toLowerCase()} changes nothing and says so`, async ({
    createUser,
    openApp,
  }) => {
    const user = await createUser();
    const page = await openApp(user);
    await navigateTo(page, 'Membership');
    await runDevStoreAction(page, outcome);

    await pressButton(page, BUY_LABEL);

    await expect(getVisibleText(page, expectedMessage)).toBeVisible();
    expect(await user.api.get('/me')).toMatchObject({
      like_balance: 0,
      membership: {state: 'none'},
    });
  });
}

test('a paid purchase that missed the server is applied after a restart', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  await navigateTo(page, 'Membership');
  await page.route('**/membership/purchases', route => route.abort());
  await pressButton(page, BUY_LABEL);
  await expect(getVisibleText(page, 'お支払いは完了しています')).toBeVisible();
  await page.unrouteAll();

  await restartApp(page);
  await navigateTo(page, 'Membership');
  await pressButton(page, '購入を反映する');

  await expect(page.getByRole('dialog')).toContainText('残りのいいね 30個');
});

test('a restore grants nothing more', async ({createUser, openApp}) => {
  const member = await createUser();
  await purchasePlan(member);
  const page = await openApp(member);
  await navigateTo(page, 'Membership');

  await pressButton(page, '購入を復元');

  await expect(getVisibleText(page, '購入を復元しました')).toBeVisible();
  expect((await member.api.get('/me')).like_balance).toBe(30);
});

test('the screen follows cancellation, grace and expiry, after which search locks', async ({
  createUser,
  openApp,
}) => {
  const member = await createUser();
  await purchasePlan(member);
  const page = await openApp(member);
  await navigateTo(page, 'Membership');

  for (const [event, expectedText] of [
    ['Cancel renewal', '解約済み'],
    ['Enter grace', 'お支払い確認中'],
    ['Expire', 'メンバーシップは終了しました'],
  ]) {
    await runDevStoreAction(page, event);
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  }

  await navigateTo(page, 'DetailedSearch');
  await expect(
    getVisibleText(page, 'くわしく検索はメンバー限定です'),
  ).toBeVisible();
});
