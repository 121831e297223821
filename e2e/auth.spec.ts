import {
  expect,
  getVisibleText,
  navigateTo,
  pressButton,
  readMailedCode,
  restartApp,
  test,
} from './support';
import {
  confirmAdultAge,
  getField,
  PASSWORD,
  requestCode,
  signInWithPassword,
  signUp,
} from './support/onboarding';

const EMAIL = 'mio@fans.example';

function toFullWidth(digits: string): string {
  return digits.replace(/\d/g, digit => '０１２３４５６７８９'[Number(digit)]);
}

test('sign-up requires the 18-or-over checkbox, which starts unticked', async ({
  openApp,
  api,
}) => {
  const page = await openApp(null);
  await pressButton(page, 'メールアドレスではじめる');
  await requestCode(page, EMAIL);
  await getField(page, '確認コード').fill(await readMailedCode(api, EMAIL));
  await getField(page, 'パスワード').fill(PASSWORD);
  await pressButton(page, 'アカウントを作成');

  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await expect(page.getByRole('alert')).toHaveText(
    '18歳以上であることの確認が必要です',
  );
});

test('a wrong code gets a field error and keeps the typed password', async ({
  openApp,
  api,
}) => {
  const page = await openApp(null);
  await pressButton(page, 'メールアドレスではじめる');
  await requestCode(page, EMAIL);
  const code = await readMailedCode(api, EMAIL);
  await getField(page, '確認コード').fill(
    code === '000000' ? '111111' : '000000',
  );
  await getField(page, 'パスワード').fill(PASSWORD);
  await confirmAdultAge(page);
  await pressButton(page, 'アカウントを作成');

  await expect(page.getByRole('alert')).toHaveText(
    'コードが違うか、有効期限が切れています',
  );
  await expect(getField(page, 'パスワード')).toHaveValue(PASSWORD);
});

test('signing up with a registered address leads to sign-in', async ({
  openApp,
  api,
  createUser,
}) => {
  const user = await createUser();
  const page = await openApp(null);
  await signUp(page, api, user.email);
  await pressButton(page, 'ログイン画面へ');

  await expect(getVisibleText(page, 'おかえりなさい')).toBeVisible();
  await expect(getField(page, 'メールアドレス')).toHaveValue(user.email);
});

test('sign-in by code accepts full-width digits', async ({
  openApp,
  api,
  createUser,
}) => {
  const user = await createUser();
  const page = await openApp(null);
  await pressButton(page, 'ログイン');
  await pressButton(page, '確認コードでログイン');
  await requestCode(page, user.email);
  await getField(page, '確認コード').fill(
    `${toFullWidth(await readMailedCode(api, user.email))} `,
  );
  await confirmAdultAge(page);
  await pressButton(page, 'ログイン');

  await expect(page.getByRole('tab', {name: 'さがす'})).toBeVisible();
});

test('a wrong password is reported and keeps the address', async ({
  openApp,
  createUser,
}) => {
  const user = await createUser();
  const page = await openApp(null);
  await signInWithPassword(page, user.email, 'wrong-password');

  await expect(page.getByRole('alert')).toHaveText(
    'メールアドレスまたはパスワードが違います。',
  );
  await expect(getField(page, 'メールアドレス')).toHaveValue(user.email);
});

test('sign-in reports an unreachable server and succeeds on retry', async ({
  openApp,
  createUser,
  apiProxy,
}) => {
  const user = await createUser();
  const page = await openApp(null, {apiUrl: apiProxy.url});
  apiProxy.disconnect();
  await signInWithPassword(page, user.email, user.password);
  await expect(getVisibleText(page, 'サーバーに接続できません')).toBeVisible();

  apiProxy.reconnect();
  await pressButton(page, 'ログイン');

  await expect(page.getByRole('tab', {name: 'さがす'})).toBeVisible();
});

test('a password reset signs in and replaces the password', async ({
  openApp,
  api,
  createUser,
}) => {
  const user = await createUser();
  const page = await openApp(null);
  await pressButton(page, 'ログイン');
  await pressButton(page, 'パスワードを忘れた方');
  await requestCode(page, user.email);
  await getField(page, '確認コード').fill(
    await readMailedCode(api, user.email),
  );
  await getField(page, '新しいパスワード').fill(PASSWORD);
  await pressButton(page, '再設定してログイン');

  await expect(page.getByRole('tab', {name: 'さがす'})).toBeVisible();
  const session = await api.post('/auth/login', {
    email: user.email,
    password: PASSWORD,
  });
  expect(session.user_id).toBe(user.user_id);
});

test('changing the password requires the current one', async ({
  openApp,
  api,
  createUser,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  await navigateTo(page, 'ChangePassword');
  await getField(page, '現在のパスワード').fill('wrong-password');
  await getField(page, '新しいパスワード').fill(PASSWORD);
  await pressButton(page, '保存する');
  await expect(page.getByRole('alert')).toHaveText('パスワードが違います');

  await getField(page, '現在のパスワード').fill(user.password);
  await pressButton(page, '保存する');

  await expect(getVisibleText(page, 'パスワードを保存しました')).toBeVisible();
  const session = await api.post('/auth/login', {
    email: user.email,
    password: PASSWORD,
  });
  expect(session.user_id).toBe(user.user_id);
});

test('a revoked token returns to Welcome', async ({openApp, createUser}) => {
  const user = await createUser();
  const page = await openApp(user);
  await user.api.post('/auth/logout');
  await restartApp(page);

  await expect(
    getVisibleText(page, 'もう一度ログインしてください'),
  ).toBeVisible();
});

test('sign-out revokes the token and removes the user from storage', async ({
  openApp,
  createUser,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(user.email);

  await pressButton(page, 'マイページ');
  await pressButton(page, 'ログアウト');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'ログアウト'})
    .click();

  await expect(getVisibleText(page, 'メールアドレスではじめる')).toBeVisible();
  await expect.poll(readStorage).not.toContain(user.user_id);
  await expect.poll(readStorage).not.toContain(user.token);
  expect((await user.api.sendRequest('GET', '/me')).status).toBe(401);
});

test('a cold start without a connection opens the cached account', async ({
  openApp,
  createUser,
  apiProxy,
}) => {
  const user = await createUser({nickname: '外野のみお'});
  const page = await openApp(user, {apiUrl: apiProxy.url});
  await page.waitForFunction(() =>
    localStorage['query-cache']?.includes('外野のみお'),
  );
  apiProxy.disconnect();
  await restartApp(page);
  await pressButton(page, 'マイページ');

  await expect(getVisibleText(page, '外野のみお')).toBeVisible();
  await expect(
    getVisibleText(page, 'オフラインです。接続を待っています'),
  ).toBeVisible();
});

test('the terms open from Welcome', async ({openApp, api}) => {
  const page = await openApp(null);
  await page.getByRole('link', {name: '利用規約'}).click();

  const {sections} = await api.get('/legal/terms/content?language=ja');
  await expect(getVisibleText(page, sections[0].paragraphs[0])).toBeVisible();
});

test('the terms link to the contact page', async ({openApp}) => {
  const page = await openApp(null);
  await page.getByRole('link', {name: '利用規約'}).click();

  await pressButton(page, '運営に問い合わせる');

  await expect(getVisibleText(page, 'メールで問い合わせる')).toBeVisible();
});

test("the server's mail follows the app's language", async ({
  openApp,
  createUser,
}) => {
  const user = await createUser();
  await openApp(user, {language: 'en'});

  await expect
    .poll(async () => (await user.api.get('/me')).language)
    .toBe('en');
});
