import {expect, type Page} from '@playwright/test';
import {getVisibleText, pressButton} from './interactions';

/** Presses `buttonName`, lets its POST to `urlPattern` reach the server, and drops the response. */
export async function submitWithLostResponse(
  page: Page,
  buttonName: string,
  urlPattern: string,
): Promise<void> {
  await page.route(urlPattern, async route => {
    if (route.request().method() === 'POST') {
      await route.fetch();
      await route.abort();
    } else {
      await route.continue();
    }
  });
  await pressButton(page, buttonName);
  await expect(getVisibleText(page, /サーバーに接続できません/)).toBeVisible();
  await page.unrouteAll({behavior: 'wait'});
}
