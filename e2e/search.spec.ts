import {
  expect,
  getVisibleText,
  navigateTo,
  pressButton,
  restartApp,
  test,
} from './support';
import {purchasePlan} from './support/membership';

const DAY_MS = 24 * 60 * 60 * 1000;
const SUBMIT_LABEL = 'この条件でさがす';

test('acceptance check 7: search is locked for a free user and unlocks through Membership', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await navigateTo(page, 'DetailedSearch');
  await expect(
    getVisibleText(page, 'くわしく検索はメンバー限定です'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: SUBMIT_LABEL})).toBeHidden();

  await pressButton(page, 'メンバーシップを見る');
  await pressButton(page, '3か月 ¥2,400ではじめる');
  await pressButton(page, 'はじめる');
  await pressButton(page, 'くわしく検索する');

  await expect(page.getByRole('button', {name: SUBMIT_LABEL})).toBeVisible();
});

test('acceptance check 7: a member finds only fans of one club who logged in within 24 hours', async ({
  createUser,
  openApp,
  setClock,
}) => {
  await createUser({nickname: 'おととい鯉', club_id: 4});
  await setClock(new Date(Date.now() + 2 * DAY_MS).toISOString());
  await createUser({nickname: 'きょう鯉', club_id: 4});
  await createUser({nickname: 'きょう虎', club_id: 2});
  const member = await createUser();
  await purchasePlan(member);
  const page = await openApp(member);
  await navigateTo(page, 'DetailedSearch');

  await page.getByRole('radio', {name: '24時間以内'}).click();
  await pressButton(page, /^推し球団/);
  await page.getByRole('checkbox', {name: '広島', exact: true}).click();
  await pressButton(page, SUBMIT_LABEL);

  await expect(
    page.getByTestId('search-results').getByTestId('user-card'),
  ).toHaveText([/きょう鯉/]);
});

test('filters survive a restart until they are reset', async ({
  createUser,
  openApp,
}) => {
  const member = await createUser();
  await purchasePlan(member);
  const page = await openApp(member);
  const prefectureGroup = page.getByRole('button', {name: /^都道府県/});
  await navigateTo(page, 'DetailedSearch');
  await prefectureGroup.click();
  await page.getByRole('checkbox', {name: '関東'}).click();

  await restartApp(page);
  await navigateTo(page, 'DetailedSearch');
  await expect(prefectureGroup).toContainText('関東');

  await pressButton(page, 'リセット');
  await expect(prefectureGroup).toContainText('指定なし');
});
