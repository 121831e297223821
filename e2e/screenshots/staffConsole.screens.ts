import type {Page} from '@playwright/test';
import {pressButton, test} from '../support';
import {sendFirstMessage, signInToConsole} from '../support/safety';

test.use({viewport: {width: 1200, height: 1000}});

async function capturePage(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    await page.screenshot({
      path: test.info().outputPath(`${name}.${colorScheme}.png`),
    });
  }
}

test('staff console', async ({page, server, demoUser, createUser}) => {
  const author = await createUser({nickname: 'ぶんた', like_balance: 3});
  await sendFirstMessage(author, demoUser, 'どこに住んでるの？返事して');
  await demoUser.api.post('/reports', {
    target_type: 'user',
    target_id: author.user_id,
    reason: 'harassment',
  });
  await page.goto(`${server.url}/staff`);
  await capturePage(page, 'login');
  await signInToConsole(page, server.url);
  await capturePage(page, 'queue');
  await page
    .getByRole('button', {name: '自己紹介と写真を非表示'})
    .first()
    .click();
  await page.getByText('ユーザーを利用停止').first().click();
  await capturePage(page, 'queue-suspension');

  for (const [name, pagePath] of [
    ['audit-log', 'actions'],
    ['user', `users/${author.user_id}`],
    ['fixtures', 'fixtures'],
    ['import', 'imports'],
  ]) {
    await page.goto(`${server.url}/staff/${pagePath}`);
    await capturePage(page, name);
  }
  await page.getByLabel(/^日程ファイル/).setInputFiles({
    name: 'schedule.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('日付,ホーム,ビジター\n2031/4/17,阪神,巨人'),
  });
  await pressButton(page, '変更内容を確認');
  await capturePage(page, 'import-preview');
});
