import type {Page} from '@playwright/test';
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
  await navigateTo(page, 'Tabs', {screen: 'Games'});
}
