import type {Page} from '@playwright/test';
import type {TestUser} from './fixtures';
import {navigateTo} from './navigation';

/** The bundled season has this game, and the sample season never replaces it. */
export const OPENING_DATE = '2027-03-26';
export const OPENING_GAME = {date: OPENING_DATE, fixture_id: '20270326-T-C'};
export const OPENING_WEEK_NOW = '2027-03-23T12:00:00+09:00';

/** Sets the device's clock to `now` and opens the Games tab. */
export async function openSchedule(
  page: Page,
  now: string = OPENING_WEEK_NOW,
): Promise<void> {
  await page.clock.setSystemTime(now);
  await navigateTo(page, 'Games');
}

export async function openRecruitments(page: Page): Promise<void> {
  await openSchedule(page);
  await page.getByRole('tab', {name: /同行者募集/}).click();
}

/** Posts a recruitment for one companion on the opening game. Returns its id. */
export async function createRecruitment(
  owner: TestUser,
  fields: object = {},
): Promise<string> {
  const recruitment = await owner.api.post('/recruitments', {
    ...OPENING_GAME,
    capacity: 1,
    ...fields,
  });
  return recruitment.id;
}

/** Returns the application's id. */
export async function applyTo(
  applicant: TestUser,
  recruitmentId: string,
): Promise<string> {
  const application = await applicant.api.post(
    `/recruitments/${recruitmentId}/applications`,
    {},
  );
  return application.id;
}

/** The query cache is written to storage up to a second after it changes. */
export async function waitForCachedText(
  page: Page,
  text: string,
): Promise<void> {
  await page.waitForFunction(
    expectedText => localStorage['query-cache']?.includes(expectedText),
    text,
  );
}
