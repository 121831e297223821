import type {Page} from '@playwright/test';
import {captureScreen, navigateTo, pressButton, test} from '../support';
import {OPENING_GAME, OPENING_WEEK_NOW, openSchedule} from '../support/games';

async function scrollDown(page: Page): Promise<void> {
  await page.mouse.move(160, 420);
  await page.mouse.wheel(0, 560);
}

test('schedule, game and plan form', async ({demoUser, openApp}) => {
  const [plan] = (await demoUser.api.get('/attendance-plans')).items;
  const page = await openApp(demoUser);

  await navigateTo(page, 'Games');
  await page.getByRole('button', {name: 'すべて見る'}).waitFor();
  await captureScreen(page, 'schedule');
  await scrollDown(page);
  await captureScreen(page, 'schedule-plan');
  await pressButton(page, '予定を削除');
  await captureScreen(page, 'plan-delete');
  await pressButton(page, 'キャンセル');
  await navigateTo(page, 'Game', {fixtureId: plan.game.fixture_id});
  await captureScreen(page, 'game');
  await captureScreen(page, 'game-recruitments', {isScrolledToEnd: true});
  await navigateTo(page, 'Attendees', {planId: plan.id});
  await captureScreen(page, 'attendees');
  await navigateTo(page, 'PlanForm', {planId: plan.id});
  await captureScreen(page, 'plan-form');
  await captureScreen(page, 'plan-form-visibility', {isScrolledToEnd: true});
  await pressButton(page, 'ほかの試合を選ぶ');
  await captureScreen(page, 'plan-form-games');
});

test('without plans', async ({createUser, openApp, setClock}) => {
  await setClock(OPENING_WEEK_NOW);
  const page = await openApp(await createUser());

  await openSchedule(page);
  await captureScreen(page, 'schedule-empty');
  await scrollDown(page);
  await captureScreen(page, 'schedule-day-games');
  await navigateTo(page, 'Attendees', {fixtureId: OPENING_GAME.fixture_id});
  await captureScreen(page, 'attendees-empty');
  await navigateTo(page, 'Game', {fixtureId: OPENING_GAME.fixture_id});
  await captureScreen(page, 'game-empty');
  await navigateTo(page, 'PlanForm', {date: '2027-03-29'});
  await captureScreen(page, 'plan-form-stadium');
  await pressButton(page, '保存する');
  await captureScreen(page, 'plan-form-invalid');
});

test('postponed, past and unknown games', async ({demoUser, openApp}) => {
  const {items} = await demoUser.api.get('/fixtures');
  const fixture = items.find(
    ({status}: {status: string}) => status === 'postponed',
  );
  const page = await openApp(demoUser);

  await navigateTo(page, 'Game', {fixtureId: fixture.id});
  await captureScreen(page, 'game-postponed');
  await page.clock.setSystemTime('2027-04-13T12:00:00+09:00');
  await navigateTo(page, 'Game', {fixtureId: OPENING_GAME.fixture_id});
  await captureScreen(page, 'game-past');
  await navigateTo(page, 'Game', {fixtureId: '20270101-G-T'});
  await captureScreen(page, 'game-not-found');
});
