import {readFile} from 'node:fs/promises';
import {
  expect,
  getCurrentRouteName,
  getVisibleText,
  navigateTo,
  pressButton,
  restartApp,
  test,
} from './support';

test('a notification switch and the message permission are stored on the server', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  await navigateTo(page, 'Settings');

  await pressButton(page, /^メッセージの受信/);
  await page.getByRole('radio', {name: '友だちのみ'}).click();
  await pressButton(page, /^通知/);
  await page.getByRole('switch', {name: 'いいね'}).click();
  await page.getByRole('switch', {name: 'コメント'}).click();

  await expect
    .poll(async () =>
      (await user.api.get('/me/notification-settings')).disabled_types.sort(),
    )
    .toEqual(['comment', 'like']);
  expect((await user.api.get('/me')).message_permission).toBe('friends');
});

test('the language and the theme survive a restart', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await navigateTo(page, 'Settings');

  await pressButton(page, /^テーマ/);
  await page.getByRole('radio', {name: 'ダーク'}).click();
  await pressButton(page, /^言語/);
  await page.getByRole('radio', {name: 'English'}).click();
  await expect(getVisibleText(page, 'Blocked users')).toBeVisible();
  await restartApp(page);
  await navigateTo(page, 'Settings');

  await expect(page.getByRole('button', {name: 'Theme Dark'})).toBeVisible();
});

test('the export is a JSON file with the profile', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser({nickname: 'あおい'}));
  await navigateTo(page, 'Settings');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^データを書き出す/),
  ]);

  const data = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(data.profile.nickname).toBe('あおい');
});

test('deleting the account signs out and leaves nothing of the user on the device', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser({nickname: 'あおい'});
  const page = await openApp(user);
  await navigateTo(page, 'Settings');
  await pressButton(page, 'アカウントを削除');
  await expect(getVisibleText(page, '定期購入は解約されません')).toBeVisible();

  await page.getByRole('checkbox', {name: '上の内容を確認しました'}).click();
  await pressButton(page, 'アカウントを削除');
  await pressButton(page, '完全に削除する');

  await expect(getVisibleText(page, /^アカウントを削除しました/)).toBeVisible();
  expect(await getCurrentRouteName(page)).toBe('Welcome');
  expect((await user.api.sendRequest('GET', '/me')).status).toBe(401);
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  for (const text of [user.token, user.email, 'あおい']) {
    expect(storedData).not.toContain(text);
  }
});
