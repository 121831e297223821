import type {Page} from '@playwright/test';
import {PREVIEW_STORAGE_KEYS} from '../../dev/browser/storageKeys';
import {
  captureScreen,
  expect,
  getVisibleText,
  navigateTo,
  pressButton,
  restartApp,
  test,
} from '../support';
import {purchasePlan} from '../support/membership';

const BUY_LABEL = '3か月 ¥2,400ではじめる';

/** The dev store's button becomes transparent, but still takes presses. */
async function openMembership(page: Page): Promise<void> {
  await navigateTo(page, 'Membership');
  await page.addStyleTag({content: '[aria-label="Dev store"] {opacity: 0}'});
}

test('membership', async ({createUser, openApp}) => {
  const user = await createUser({like_balance: 4});
  const page = await openApp(user);
  await openMembership(page);
  await captureScreen(page, 'membership-none');
  await pressButton(page, 'Dev store');
  await page.getByRole('radio', {name: 'Fails'}).click();
  await pressButton(page, BUY_LABEL);
  await captureScreen(page, 'membership-failed');
  await pressButton(page, BUY_LABEL);
  await expect(getVisibleText(page, 'メンバーになりました')).toBeVisible();
  await captureScreen(page, 'membership-welcome');
  await pressButton(page, 'はじめる');
  await captureScreen(page, 'membership-active');
  for (const event of ['cancel', 'grace', 'expire']) {
    await user.api.post('/dev/store/events', {event});
    await restartApp(page);
    await openMembership(page);
    await captureScreen(page, `membership-${event}`);
  }
});

test('unsettled purchases', async ({createUser, openApp}) => {
  const page = await openApp(await createUser());
  await openMembership(page);
  await pressButton(page, 'Dev store');
  await page.getByRole('radio', {name: 'Awaits approval'}).click();
  await pressButton(page, BUY_LABEL);
  await captureScreen(page, 'membership-pending');
  await page.route('**/membership/purchases', route => route.abort());
  await pressButton(page, BUY_LABEL);
  await expect(getVisibleText(page, 'お支払いは完了しています')).toBeVisible();
  await captureScreen(page, 'membership-unfinished');
});

test('without a store', async ({createUser, openApp}) => {
  const user = await createUser();
  const page = await openApp(user, {
    storage: {[PREVIEW_STORAGE_KEYS.billing]: 'none'},
  });
  await openMembership(page);
  await captureScreen(page, 'membership-unavailable');
  await purchasePlan(user);
  await restartApp(page);
  await openMembership(page);
  await captureScreen(page, 'membership-unavailable-member');
});

test('detailed search', async ({createUser, openApp}) => {
  const user = await createUser();
  const page = await openApp(user);
  await navigateTo(page, 'DetailedSearch');
  await captureScreen(page, 'search-locked');
  await purchasePlan(user);
  await restartApp(page);
  await navigateTo(page, 'DetailedSearch');
  await page.getByRole('radio', {name: '7日以内'}).click();
  await pressButton(page, /^推し球団/);
  await page.getByRole('checkbox', {name: '阪神'}).click();
  await page.getByRole('checkbox', {name: '広島', exact: true}).click();
  await captureScreen(page, 'search-clubs');
  await pressButton(page, 'この条件でさがす');
  await captureScreen(page, 'search-results');
  await pressButton(page, '条件を変える');
  await page.getByRole('radio', {name: '1時間以内'}).click();
  await pressButton(page, /^都道府県/);
  await page.getByRole('checkbox', {name: '秋田県'}).click();
  await captureScreen(page, 'search-prefectures');
  await pressButton(page, 'この条件でさがす');
  await captureScreen(page, 'search-empty');
});
