import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {expect, pressButton, test} from './support';
import {sendFirstMessage, signInToConsole} from './support/safety';

const SCHEDULE =
  '日付,開始,ホーム,ビジター,球場\n2031/4/17,14:00,阪神,巨人,甲子園';

test.use({viewport: {width: 1280, height: 900}});

async function uploadSchedule(page: Page, content: string): Promise<void> {
  await page.goto(new URL('/staff/imports', page.url()).href);
  await page.getByLabel(/^日程ファイル/).setInputFiles({
    name: 'schedule.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
  await pressButton(page, '変更内容を確認');
}

async function expectAccessible(page: Page): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    const {violations} = await new AxeBuilder({page}).analyze();
    expect(violations, `${page.url()} in ${colorScheme}`).toEqual([]);
  }
}

test('sign-in refuses a wrong password, and sign-out ends the session', async ({
  page,
  server,
}) => {
  await signInToConsole(page, server.url, 'wrong-password');
  await expect(page.getByRole('alert')).toContainText('パスワードが違います');

  await signInToConsole(page, server.url);
  await pressButton(page, 'ログアウト');
  await page.goto(`${server.url}/staff/reports`);

  await expect(page).toHaveURL(/\/staff\/login$/);
});

test('hiding a post shows markup as text, and the undo reopens the report', async ({
  page,
  server,
  createUser,
}) => {
  const markup = '<script>1</script>';
  const reporter = await createUser();
  const author = await createUser({nickname: markup});
  const post = await author.api.post('/posts', {body: markup});
  await reporter.api.post('/reports', {
    target_type: 'post',
    target_id: post.id,
    reason: 'spam',
    note: markup,
  });
  const getPostStatus = async () =>
    (await reporter.api.sendRequest('GET', `/posts/${post.id}`)).status;
  await signInToConsole(page, server.url);
  const card = page.getByRole('article').filter({hasText: markup});
  await expect(card.getByText(markup, {exact: true})).toHaveCount(4);

  await card.getByRole('button', {name: '投稿を非表示'}).click();
  await expect(card).toHaveCount(0);
  expect(await getPostStatus()).toBe(404);

  await page.getByRole('link', {name: '操作履歴を見る'}).click();
  await pressButton(page, '取り消す');
  await expect(page.getByText(/取り消し済み/)).toBeVisible();
  expect(await getPostStatus()).toBe(200);
  await page.getByRole('link', {name: /^通報/}).click();
  await expect(card).toHaveCount(1);
});

test('the second of two moderators is told that the report is handled', async ({
  page,
  context,
  server,
}) => {
  await signInToConsole(page, server.url);
  const secondPage = await context.newPage();
  await secondPage.goto(`${server.url}/staff`);

  const card = page.getByRole('article').first();
  await card.getByText('ユーザーを利用停止').click();
  await card.getByRole('button', {name: '利用停止を確定'}).click();
  await expect(page.getByRole('status')).toContainText('利用停止にしました');
  await secondPage.getByRole('button', {name: '却下'}).first().click();

  await expect(secondPage.getByRole('status')).toContainText(
    'すでに処理されていた',
  );
});

test('a schedule is previewed, imported, edited and postponed', async ({
  page,
  server,
  demoUser,
}) => {
  const listFixtures = async () =>
    (await demoUser.api.get('/fixtures?from=2031-04-17&to=2031-04-17')).items;
  await signInToConsole(page, server.url);
  await uploadSchedule(page, SCHEDULE.replace('巨人', '不明球団'));
  await expect(page.getByRole('alert')).toContainText('不明球団');

  await uploadSchedule(page, SCHEDULE);
  await expect(page.getByText(/阪神 対 巨人：14:00/)).toBeVisible();
  expect(await listFixtures()).toEqual([]);
  await pressButton(page, 'この内容で取り込む');

  await page.getByLabel('この日から7日間').fill('2031-04-17');
  await pressButton(page, '表示');
  await page.getByLabel('阪神 対 巨人 の開始時刻').fill('18時');
  await pressButton(page, '時刻を保存');
  await page.getByText('中止にする').click();
  await pressButton(page, '中止を確定');

  await expect(page.getByRole('button', {name: '開催に戻す'})).toBeVisible();
  expect(await listFixtures()).toMatchObject([
    {start_time: '18:00', status: 'postponed'},
  ]);
});

test('every page passes axe in both themes', async ({
  page,
  server,
  createUser,
}) => {
  test.slow();
  const reporter = await createUser();
  const author = await createUser({nickname: 'ぶんた', like_balance: 3});
  await sendFirstMessage(author, reporter, 'ひどい言葉');
  await reporter.api.post('/reports', {
    target_type: 'user',
    target_id: author.user_id,
    reason: 'harassment',
  });
  await page.goto(`${server.url}/staff/login`);
  await expectAccessible(page);
  await signInToConsole(page, server.url);
  await pressButton(page, '却下');

  for (const path of [
    'reports',
    'actions',
    'users?search=ぶんた',
    `users/${author.user_id}`,
    'users/unknown',
    'fixtures',
    'imports',
  ]) {
    await page.goto(`${server.url}/staff/${path}`);
    await expectAccessible(page);
  }
  await uploadSchedule(page, SCHEDULE);
  await expectAccessible(page);
});
