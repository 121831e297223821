import {
  expect,
  getCurrentRouteName,
  getVisibleText,
  navigateTo,
  pressButton,
  restartApp,
  test,
} from './support';
import {sendFirstMessage, signInToConsole, suspendUser} from './support/safety';

const MENU_LABEL = 'その他の操作';

test('acceptance check 11: a block hides both users from each other and refuses messages', async ({
  createUser,
  openApp,
}) => {
  const blocker = await createUser({nickname: 'あおい'});
  const blocked = await createUser({nickname: 'ぶんた', like_balance: 4});
  const {conversationId} = await sendFirstMessage(
    blocked,
    blocker,
    'こんにちは',
  );
  await blocked.api.post('/likes', {user_id: blocker.user_id});
  for (const user of [blocker, blocked]) {
    await user.api.post('/posts', {body: '今日は現地です'});
  }
  const sides = [
    {
      page: await openApp(blocker),
      otherNickname: 'ぶんた',
      tabs: ['Home', 'Timeline', 'Likes', 'Chats'],
    },
    {
      page: await openApp(blocked),
      otherNickname: 'あおい',
      tabs: ['Home', 'Timeline', 'Chats'],
    },
  ];
  const [{page: blockerPage}, {page: blockedPage}] = sides;
  for (const {page, otherNickname, tabs} of sides) {
    for (const tab of tabs) {
      await navigateTo(page, tab);
      await expect(getVisibleText(page, otherNickname).first()).toBeVisible();
    }
  }
  await navigateTo(blockedPage, 'ChatRoom', {conversationId});
  await expect(blockedPage.getByLabel('メッセージを入力')).toBeVisible();

  await navigateTo(blockerPage, 'UserDetail', {userId: blocked.user_id});
  await pressButton(blockerPage, MENU_LABEL);
  await pressButton(blockerPage, /^ブロック おたがい/);
  await pressButton(blockerPage, 'ブロックする');

  await expect.poll(() => getCurrentRouteName(blockerPage)).toBe('Chats');
  await expect(blockedPage.getByLabel('メッセージを入力')).toBeHidden();
  for (const {page, otherNickname, tabs} of sides) {
    for (const tab of tabs) {
      await navigateTo(page, tab);
      await expect(page.getByText(otherNickname)).toHaveCount(0);
    }
  }
  const response = await blocked.api.sendRequest(
    'POST',
    `/conversations/${conversationId}/messages`,
    {
      client_id: crypto.randomUUID(),
      body: '返事して',
    },
  );
  expect(response.status).toBe(404);
});

test('a report from the chat room blocks too and reaches staff with the messages', async ({
  createUser,
  openApp,
  page: staffPage,
  server,
}) => {
  const reporter = await createUser();
  const author = await createUser({nickname: 'ぶんた', like_balance: 3});
  const {conversationId} = await sendFirstMessage(
    author,
    reporter,
    '住所を教えろ',
  );
  const page = await openApp(reporter);
  await navigateTo(page, 'ChatRoom', {conversationId});

  await pressButton(page, MENU_LABEL);
  await pressButton(page, /^このユーザーを通報/);
  await page.getByRole('radio', {name: '脅迫・暴力'}).click();
  await page.getByLabel('くわしい状況（任意）').fill('こわかったです');
  await page.getByRole('checkbox', {name: 'あわせてブロックする'}).click();
  await pressButton(page, '通報する');

  await expect.poll(() => getCurrentRouteName(page)).toBe('Home');
  expect((await reporter.api.get('/blocks')).items).toMatchObject([
    {user_id: author.user_id},
  ]);
  await signInToConsole(staffPage, server.url);
  const card = staffPage
    .getByRole('article')
    .filter({hasText: 'こわかったです'});
  await expect(card.getByText('住所を教えろ')).toBeVisible();
});

test('closing the safety menu returns to a usable screen', async ({
  createUser,
  openApp,
}) => {
  const otherUser = await createUser();
  const page = await openApp(await createUser());
  await navigateTo(page, 'UserDetail', {userId: otherUser.user_id});

  await pressButton(page, MENU_LABEL);
  await pressButton(page, '閉じる');
  await expect.poll(() => getCurrentRouteName(page)).toBe('UserDetail');
  await pressButton(page, MENU_LABEL);
  await pressButton(page, /^ブロック おたがい/);
  await pressButton(page, 'キャンセル');

  await expect.poll(() => getCurrentRouteName(page)).toBe('UserDetail');
});

test('a chat with a deleted user can be reported anonymously', async ({
  createUser,
  openApp,
  page: staffPage,
  server,
}) => {
  const reporter = await createUser();
  const author = await createUser({like_balance: 3});
  await sendFirstMessage(author, reporter, 'ひどい言葉');
  await author.api.delete('/me');
  const page = await openApp(reporter);

  await navigateTo(page, 'Settings');
  await pressButton(page, '終了したトークの通報');
  await pressButton(page, /からのトーク/);
  await page.getByRole('radio', {name: '嫌がらせ'}).click();
  await pressButton(page, '通報する');

  await expect(getVisibleText(page, /^通報しました/)).toBeVisible();
  await signInToConsole(staffPage, server.url);
  await expect(staffPage.getByText('ひどい言葉')).toBeVisible();
});

test('unblocking removes the user from the list and shows the profile again', async ({
  createUser,
  openApp,
}) => {
  const blocker = await createUser();
  const blocked = await createUser({nickname: 'ぶんた'});
  await blocker.api.post('/blocks', {user_id: blocked.user_id});
  const page = await openApp(blocker);
  await navigateTo(page, 'BlockedUsers');

  await pressButton(page, /ぶんた/);
  await pressButton(page, 'ブロックを解除');
  await pressButton(page, '解除する');

  await expect(
    getVisibleText(page, 'ブロックしている人はいません'),
  ).toBeVisible();
  await navigateTo(page, 'Home');
  await expect(getVisibleText(page, 'ぶんた')).toBeVisible();
});

test('a blocked user can be reported from the list', async ({
  createUser,
  openApp,
}) => {
  const blocker = await createUser();
  const blocked = await createUser({nickname: 'ぶんた'});
  await blocker.api.post('/blocks', {user_id: blocked.user_id});
  const page = await openApp(blocker);
  await navigateTo(page, 'BlockedUsers');

  await pressButton(page, /ぶんた/);
  await pressButton(page, 'このユーザーを通報');
  await page.getByRole('radio', {name: '嫌がらせ'}).click();
  await pressButton(page, '通報する');

  await expect(getVisibleText(page, /^通報しました/)).toBeVisible();
});

test('a connected user sees the suspension at once and returns after the undo', async ({
  createUser,
  openApp,
  page: staffPage,
  server,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  await signInToConsole(staffPage, server.url);

  await suspendUser(staffPage, user);

  await expect(getVisibleText(page, /嫌がらせが確認された/)).toBeVisible();
  await expect(getVisibleText(page, 'support@tonaseki.example')).toBeVisible();
  await pressButton(staffPage, '取り消す');
  await expect(staffPage.getByRole('status')).toContainText('取り消しました');
  await pressButton(page, '状態を確認する');
  await expect.poll(() => getCurrentRouteName(page)).toBe('Home');
});

test('the safety advice of a first chat stays dismissed after a restart', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const {conversationId} = await sendFirstMessage(
    await createUser({like_balance: 3}),
    user,
    'こんにちは',
  );
  const page = await openApp(user);
  await navigateTo(page, 'ChatRoom', {conversationId});

  await pressButton(page, '安心してトークするために');
  await pressButton(page, 'わかりました');
  await restartApp(page);
  await navigateTo(page, 'ChatRoom', {conversationId});

  await expect(page.getByLabel('メッセージを入力')).toBeVisible();
  await expect(page.getByText('安心してトークするために')).toHaveCount(0);
});
