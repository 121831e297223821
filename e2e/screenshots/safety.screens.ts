import {
  captureScreen,
  expect,
  getVisibleText,
  navigateTo,
  pressButton,
  test,
} from '../support';
import {signInToConsole, suspendUser} from '../support/safety';

test('settings screens', async ({demoUser, openApp}) => {
  const page = await openApp(demoUser, {storage: {'push-status': 'denied'}});
  await navigateTo(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressButton(page, /^メッセージの受信/);
  await captureScreen(page, 'settings-message-permission');
  await pressButton(page, '閉じる');
  await pressButton(page, /^通知/);
  await captureScreen(page, 'settings-notifications-denied');
  await pressButton(page, '戻る');
  await pressButton(page, 'ブロックしたユーザー');
  await captureScreen(page, 'blocked-users-empty');
  await pressButton(page, '戻る');
  await captureScreen(page, 'settings-account', {isScrolledToEnd: true});
  await pressButton(page, 'アカウントを削除');
  await captureScreen(page, 'delete-account');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'アカウントを削除');
  await captureScreen(page, 'delete-account-confirmation');
});

test('safety screens', async ({
  demoUser,
  createUser,
  openApp,
  page: staffPage,
  server,
}) => {
  const {items: conversations} = await demoUser.api.get('/conversations');
  const longNameUser = await createUser({nickname: 'あ'.repeat(20)});
  for (const {user_id} of [
    longNameUser,
    conversations[1].partner,
    conversations[2].partner,
  ]) {
    await demoUser.api.post('/blocks', {user_id});
  }
  const page = await openApp(demoUser);
  await navigateTo(page, 'ChatRoom', {conversationId: conversations[0].id});
  await captureScreen(page, 'safety-advice');
  await pressButton(page, 'その他の操作');
  await captureScreen(page, 'safety-menu');
  await pressButton(page, /^ブロック おたがい/);
  await captureScreen(page, 'safety-block');
  await pressButton(page, 'キャンセル');
  await pressButton(page, 'その他の操作');
  await pressButton(page, /^このユーザーを通報/);
  await pressButton(page, '通報する');
  await captureScreen(page, 'report');
  await page.getByRole('radio', {name: '脅迫・暴力'}).click();
  await captureScreen(page, 'report-details', {isScrolledToEnd: true});
  await navigateTo(page, 'BlockedUsers');
  await captureScreen(page, 'blocked-users');
  await pressButton(page, /あああ/);
  await captureScreen(page, 'blocked-users-menu');
  await pressButton(page, '閉じる');
  await navigateTo(page, 'EndedChats');
  await captureScreen(page, 'ended-chats');

  await signInToConsole(staffPage, server.url);
  await suspendUser(staffPage, demoUser);
  await expect(getVisibleText(page, '停止の理由')).toBeVisible();
  await captureScreen(page, 'suspended');
  await captureScreen(page, 'suspended-end', {isScrolledToEnd: true});
});
