import type {Page} from '@playwright/test';
import {captureScreen, navigateTo, test} from '../support';
import {OPENING_GAME, OPENING_WEEK_NOW, openSchedule} from '../support/games';

async function scrollDown(page: Page): Promise<void> {
  await page.mouse.move(160, 420);
  await page.mouse.wheel(0, 560);
}

test('schedule, game and plan form', async ({demoUser, openApp}) => {
  const [plan] = (await demoUser.api.get('/attendance-plans')).items;
  const page = await openApp(demoUser);

  await navigateTo(page, 'Games');
  await captureScreen(page, 'schedule');
  await scrollDown(page);
  await captureScreen(page, 'schedule-plan');
  await navigateTo(page, 'Game', {fixtureId: plan.game.fixture_id});
  await captureScreen(page, 'game');
  await navigateTo(page, 'Attendees', {planId: plan.id});
  await captureScreen(page, 'attendees');
  await navigateTo(page, 'PlanForm', {planId: plan.id});
  await captureScreen(page, 'plan-form');
  await scrollDown(page);
  await captureScreen(page, 'plan-form-details');
});

test('without plans', async ({createUser, openApp, setClock}) => {
  await setClock(OPENING_WEEK_NOW);
  const page = await openApp(await createUser());

  await openSchedule(page);
  await captureScreen(page, 'schedule-empty');
  await navigateTo(page, 'Game', {fixtureId: OPENING_GAME.fixture_id});
  await captureScreen(page, 'game-empty');
  await navigateTo(page, 'PlanForm', {date: '2027-03-29'});
  await captureScreen(page, 'plan-form-stadium');
});

test('a postponed game', async ({demoUser, openApp}) => {
  const {items} = await demoUser.api.get('/fixtures');
  const fixture = items.find(
    ({status}: {status: string}) => status === 'postponed',
  );
  const page = await openApp(demoUser);

  await navigateTo(page, 'Game', {fixtureId: fixture.id});
  await captureScreen(page, 'game-postponed');
});
