import {expect, type Page} from '@playwright/test';
import type {TestUser} from './fixtures';
import {pressButton} from './interactions';

const STAFF_LOGIN = {
  email: 'staff@tonaseki.example',
  password: 'tonaseki-demo',
};

export async function signInToConsole(
  page: Page,
  serverUrl: string,
  password = STAFF_LOGIN.password,
): Promise<void> {
  await page.goto(`${serverUrl}/staff`);
  await page.getByLabel('メールアドレス').fill(STAFF_LOGIN.email);
  await page.getByLabel('パスワード').fill(password);
  await pressButton(page, 'ログイン');
}

/** `page` is signed in to the console. */
export async function suspendUser(page: Page, user: TestUser): Promise<void> {
  await page.goto(new URL(`/staff/users/${user.user_id}`, page.url()).href);
  await page.getByText('ユーザーを利用停止').click();
  await page.getByLabel('本人に表示する理由').selectOption('harassment');
  await pressButton(page, '利用停止を確定');
  await expect(page.getByRole('status')).toContainText('利用停止にしました');
}

/** Opens a conversation, which costs `sender` 3 likes. Returns its id and the message's id. */
export async function sendFirstMessage(
  sender: TestUser,
  recipient: TestUser,
  body: string,
) {
  const {id: conversationId} = await sender.api.post('/conversations', {
    user_id: recipient.user_id,
    expected_cost: 3,
  });
  const {id: messageId} = await sender.api.post(
    `/conversations/${conversationId}/messages`,
    {client_id: crypto.randomUUID(), body},
  );
  return {conversationId, messageId};
}
