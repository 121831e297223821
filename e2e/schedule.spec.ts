import type {Page} from '@playwright/test';
import {
  expect,
  getVisibleText,
  navigateTo,
  pickDate,
  pressButton,
  restartApp,
  test,
} from './support';
import {
  OPENING_DATE,
  OPENING_GAME,
  OPENING_WEEK_NOW,
  openSchedule,
  waitForCachedText,
} from './support/games';
import {submitWithLostResponse} from './support/lostResponse';

// 00:30 JST on 26 March is still 25 March in UTC and in Los Angeles.
const HALF_PAST_MIDNIGHT = '2027-03-26T00:30:00+09:00';

async function choosePlanDate(page: Page, date: string): Promise<void> {
  await pressButton(page, /^日付, /);
  await pickDate(page, date);
}

async function savePlan(page: Page): Promise<void> {
  await pressButton(page, '保存する');
  await expect(getVisibleText(page, '予定を保存しました')).toBeVisible();
}

async function addOpeningGamePlan(page: Page): Promise<void> {
  await pressButton(page, '予定を追加');
  await choosePlanDate(page, OPENING_DATE);
  await page.getByRole('radio', {name: '阪神 vs 広島'}).click();
  await savePlan(page);
}

test.beforeEach(({setClock}) => setClock(OPENING_WEEK_NOW));

test('acceptance check 8: a fan who adds the same game sees the other fan', async ({
  createUser,
  openApp,
}) => {
  const pageA = await openApp(await createUser({nickname: '虎キチA'}));
  await openSchedule(pageA);
  await addOpeningGamePlan(pageA);
  const pageB = await openApp(await createUser());
  await openSchedule(pageB);

  await addOpeningGamePlan(pageB);
  await pageB.getByRole('radio', {name: /^3月26日\(金\), 観戦予定/}).click();
  await pressButton(pageB, 'すべて見る');

  await expect(pageB.getByRole('button', {name: /虎キチA.*代/})).toBeVisible();
});

test('a typed alias finds the fans who picked the game at that stadium', async ({
  createUser,
  openApp,
}) => {
  const fan = await createUser({nickname: '虎キチA'});
  await fan.api.post('/attendance-plans', OPENING_GAME);
  const page = await openApp(await createUser());
  await openSchedule(page);

  await pressButton(page, '予定を追加');
  await choosePlanDate(page, OPENING_DATE);
  await page.getByRole('radio', {name: '球場名を入力する'}).click();
  await page.getByRole('textbox', {name: '球場'}).fill('京セラ');
  await savePlan(page);

  await expect(
    page.getByRole('button', {name: '虎キチA', exact: true}),
  ).toBeVisible();
});

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test(`at 00:30 JST in ${timezoneId}, a plan for today is stored on the JST date`, async ({
    createUser,
    openApp,
    setClock,
  }) => {
    await setClock(HALF_PAST_MIDNIGHT);
    const user = await createUser();
    const page = await openApp(user, {timezoneId});
    await openSchedule(page, HALF_PAST_MIDNIGHT);

    await pressButton(page, '予定を追加');
    await page.getByRole('radio', {name: '阪神 vs 広島'}).click();
    await savePlan(page);

    const {items} = await user.api.get('/attendance-plans');
    expect(items[0].game.date).toBe(OPENING_DATE);
  });
}

test('a date picked on a device in Los Angeles is stored as picked', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, {timezoneId: 'America/Los_Angeles'});
  await openSchedule(page);

  await addOpeningGamePlan(page);

  const {items} = await user.api.get('/attendance-plans');
  expect(items[0].game.date).toBe(OPENING_DATE);
});

for (const date of [OPENING_DATE, '2027-03-27']) {
  test(`an edit after a lost response leaves one plan, on ${date}`, async ({
    createUser,
    openApp,
  }) => {
    const user = await createUser();
    const page = await openApp(user);
    await openSchedule(page);
    await navigateTo(page, 'PlanForm', {date: OPENING_DATE, venue: '甲子園'});
    await submitWithLostResponse(page, '保存する', '**/attendance-plans');

    await choosePlanDate(page, date);
    await page.getByRole('checkbox', {name: 'ライト外野'}).click();
    await savePlan(page);

    const {items} = await user.api.get('/attendance-plans');
    expect(items).toMatchObject([{game: {date}, seat_area: 'ライト外野'}]);
  });
}

for (const [distance, expectedDate] of [
  [-120, /^4月1日/],
  [120, /^2月1日/],
] as const) {
  test(`a swipe of ${distance} points on the calendar changes the month`, async ({
    createUser,
    openApp,
  }) => {
    const page = await openApp(await createUser());
    await openSchedule(page);
    const day = (await page
      .getByRole('radio', {name: /^3月17日/})
      .boundingBox())!;

    await page.mouse.move(day.x + 20, day.y + 20);
    await page.mouse.down();
    await page.mouse.move(day.x + 20 + distance, day.y + 20, {steps: 10});
    await page.mouse.up();

    await expect(page.getByRole('radio', {name: expectedDate})).toBeChecked();
  });
}

for (const [now, expectedLabel] of [
  [OPENING_WEEK_NOW, 'あと3日'],
  ['2027-03-25T23:30:00+09:00', '明日'],
  [HALF_PAST_MIDNIGHT, '今日'],
]) {
  test(`at ${now}, the ticket counts down to its game`, async ({
    createUser,
    openApp,
  }) => {
    const user = await createUser();
    await user.api.post('/attendance-plans', OPENING_GAME);
    const page = await openApp(user);

    await openSchedule(page, now);

    await expect(page.getByRole('button', {name: /阪神.*広島/})).toContainText(
      expectedLabel,
    );
  });
}

test('at 320 x 568, pressing a day brings its plan into view', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await user.api.post('/attendance-plans', OPENING_GAME);
  const page = await openApp(user);
  await page.setViewportSize({width: 320, height: 568});
  await openSchedule(page);

  await page.getByRole('radio', {name: /^3月26日/}).click();

  const tab = (await page.getByRole('tab', {name: '観戦'}).boundingBox())!;
  const venue = getVisibleText(page, '京セラドーム大阪');
  await expect
    .poll(async () => (await venue.boundingBox())!.y)
    .toBeLessThan(tab.y - 24);
});

test('an edit shows on the ticket', async ({createUser, openApp}) => {
  const user = await createUser();
  await user.api.post('/attendance-plans', OPENING_GAME);
  const page = await openApp(user);
  await openSchedule(page);

  await pressButton(page, '予定を編集');
  await page.getByRole('checkbox', {name: 'ライト外野'}).click();
  await page.getByRole('radio', {name: '友だちのみ'}).click();
  await savePlan(page);

  await expect(
    page.getByRole('button', {name: /阪神.*ライト外野.*友だちのみ/}),
  ).toBeVisible();
});

test('removing the only plan shows the empty state', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await user.api.post('/attendance-plans', OPENING_GAME);
  const page = await openApp(user);
  await openSchedule(page);

  await pressButton(page, '予定を削除');
  await pressButton(page, '削除する');

  await expect(getVisibleText(page, '観戦予定はまだありません')).toBeVisible();
});

test('the game page adds a plan for its game', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await openSchedule(page);
  await navigateTo(page, 'Game', {fixtureId: OPENING_GAME.fixture_id});

  await pressButton(page, 'この試合に行く');
  await savePlan(page);

  await expect(getVisibleText(page, '行く予定')).toBeVisible();
});

test('a plan opens from the cache after a restart without a connection', async ({
  createUser,
  openApp,
  apiProxy,
}) => {
  const user = await createUser();
  await user.api.post('/attendance-plans', {
    ...OPENING_GAME,
    seat_area: '三塁側 上段',
  });
  const page = await openApp(user, {apiUrl: apiProxy.url});
  await openSchedule(page);
  await waitForCachedText(page, '三塁側 上段');

  apiProxy.disconnect();
  await restartApp(page);
  await navigateTo(page, 'Games');

  await expect(getVisibleText(page, '三塁側 上段')).toBeVisible();
});

test('an empty attendee list leads to the recruitments', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await navigateTo(page, 'Attendees', {fixtureId: OPENING_GAME.fixture_id});

  await pressButton(page, '募集をさがす');

  await expect(
    page.getByRole('tab', {name: /同行者募集/, selected: true}),
  ).toBeVisible();
});
