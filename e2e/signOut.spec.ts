import type {Page} from '@playwright/test';
import {
  expect,
  getVisibleText,
  navigateTo,
  pressButton,
  test,
  type ApiClient,
  type TestUser,
} from './support';
import {
  createChat,
  expectBodies,
  fetchStoredBodies,
  getComposer,
  postMessages,
  sendMessage,
  waitUntilCached,
} from './support/chat';
import {signInWithPassword} from './support/onboarding';

async function signOut(page: Page) {
  await navigateTo(page, 'Account');
  await pressButton(page, 'ログアウト');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'ログアウト'})
    .click();
  await page.getByRole('button', {name: 'ログイン', exact: true}).waitFor();
}

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify({...localStorage}));
}

function waitForDeviceRegistration(page: Page) {
  return page.waitForResponse(
    response =>
      response.url().endsWith('/me/device-token') &&
      response.request().method() === 'PUT',
  );
}

async function fetchPushTypes(api: ApiClient, user: TestUser) {
  const {items} = await api.get(`/dev/push?user_id=${user.user_id}`);
  return items.map(push => push.notification_type);
}

test('the next user of the device finds nothing of the previous one', async ({
  createUser,
  openApp,
  apiProxy,
}) => {
  const {mio, natsuki, conversationId, path} = await createChat(createUser);
  const nextUser = await createUser();
  await postMessages(natsuki, conversationId, ['ないしょの受信']);
  const page = await openApp(mio, {path, apiUrl: apiProxy.url});
  await waitUntilCached(page, 'ないしょの受信');
  apiProxy.disconnect();
  await sendMessage(page, 'ないしょの送信待ち');
  await getComposer(page).fill('ないしょの下書き');

  await signOut(page);
  apiProxy.reconnect();
  const secrets = new RegExp(
    `ないしょ|${mio.email}|${mio.token}|${conversationId}`,
  );
  await expect.poll(() => readStorage(page)).not.toMatch(secrets);
  await signInWithPassword(page, nextUser.email, nextUser.password);
  await page.getByRole('tab', {name: 'トーク'}).click();

  await expect(getVisibleText(page, 'トークはまだありません')).toBeVisible();
  await waitUntilCached(page, nextUser.email);
  expect(await readStorage(page)).not.toMatch(secrets);
  expect(await fetchStoredBodies(natsuki, conversationId)).toEqual([
    'ないしょの受信',
  ]);
});

test('no push is recorded for the previous user after sign-out', async ({
  createUser,
  openApp,
  api,
}) => {
  const {mio, natsuki, conversationId} = await createChat(createUser);
  const nextUser = await createUser();
  const page = await openApp(mio);
  await Promise.all([waitForDeviceRegistration(page), page.reload()]);
  await postMessages(natsuki, conversationId, ['1']);
  await expect.poll(() => fetchPushTypes(api, mio)).toEqual(['message']);

  await signOut(page);
  await Promise.all([
    waitForDeviceRegistration(page),
    signInWithPassword(page, nextUser.email, nextUser.password),
  ]);
  await postMessages(natsuki, conversationId, ['2']);
  // This later push shows that the job for the message has run.
  await natsuki.api.post('/likes', {user_id: nextUser.user_id});

  await expect.poll(() => fetchPushTypes(api, nextUser)).toEqual(['like']);
  expect(await fetchPushTypes(api, mio)).toEqual(['message']);
});

test('a sign-out while offline ends the server session after a reconnect', async ({
  createUser,
  openApp,
  apiProxy,
}) => {
  const user = await createUser();
  const page = await openApp(user, {apiUrl: apiProxy.url});
  await page.getByTestId('like-balance').waitFor();
  apiProxy.disconnect();
  await signOut(page);
  expect(await user.api.get('/me')).toMatchObject({user_id: user.user_id});

  apiProxy.reconnect();

  await expect.poll(() => readStorage(page)).not.toContain(user.token);
  await expect(user.api.get('/me')).rejects.toThrow(/401/);
});

test('a queued message is sent after a 401 and a new sign-in', async ({
  createUser,
  openApp,
  apiProxy,
}) => {
  const {mio, natsuki, path} = await createChat(createUser);
  const page = await openApp(mio, {path, apiUrl: apiProxy.url});
  await getComposer(page).waitFor();
  apiProxy.disconnect();
  await sendMessage(page, '遅れます');
  await mio.api.post('/auth/logout');

  apiProxy.reconnect();
  await signInWithPassword(page, mio.email, mio.password);

  await expectBodies(await openApp(natsuki, {path}), ['遅れます']);
});
