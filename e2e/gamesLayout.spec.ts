import type {Locator} from '@playwright/test';
import {expect, navigateTo, test} from './support';
import {purchasePlan} from './support/membership';

const SMALL_VIEWPORT = {width: 320, height: 568};

async function expectAbove(upper: Locator, lower: Locator): Promise<void> {
  await expect(async () => {
    const upperBox = (await upper.boundingBox())!;
    const lowerBox = (await lower.boundingBox())!;
    expect(upperBox.y + upperBox.height).toBeLessThanOrEqual(lowerBox.y);
  }).toPass({timeout: 5_000});
}

test('an expired member sees every plan without scrolling', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await purchasePlan(user);
  await user.api.post('/dev/store/events', {event: 'expire'});
  const page = await openApp(user);
  await page.setViewportSize(SMALL_VIEWPORT);

  await navigateTo(page, 'Membership');

  await expect(page.getByRole('radio', {name: /^12か月/})).toBeInViewport({
    ratio: 1,
  });
});

test('the club filter of recruitments is in view', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await page.setViewportSize(SMALL_VIEWPORT);

  await navigateTo(page, 'Games', {section: 'recruitments'});

  await expect(page.getByRole('checkbox', {name: '球団'})).toBeInViewport({
    ratio: 1,
  });
});

test('the offline retry button of recruitments is above the tab bar', async ({
  createUser,
  openApp,
  apiProxy,
}) => {
  const page = await openApp(await createUser(), {apiUrl: apiProxy.url});
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.getByTestId('user-card').first().waitFor();
  apiProxy.disconnect();
  await page.getByText('接続を待っています').waitFor();

  await navigateTo(page, 'Games', {section: 'recruitments'});

  await expectAbove(
    page.getByRole('button', {name: 'もう一度試す'}),
    page.getByRole('tab', {name: '観戦'}),
  );
});

test('the retry button of the wallet history is in view', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.route('**/me/ledger*', route => route.abort());

  await navigateTo(page, 'Wallet');

  await expect(page.getByRole('button', {name: 'もう一度試す'})).toBeInViewport(
    {ratio: 1},
  );
});
