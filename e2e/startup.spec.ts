import type {Page} from '@playwright/test';
import {expect, restartApp, test} from './support';
import {waitUntilCached} from './support/chat';

function getUserCards(page: Page) {
  return page.getByTestId('user-card');
}

/** Leaves every API request pending, as a stalled connection does. */
async function holdRequests(page: Page, apiUrl: string) {
  await page.route(`${apiUrl}/**`, () => {});
}

test('a warm start shows the cached Home while no request is answered', async ({
  demoUser,
  openApp,
  server,
}) => {
  const [firstUser] = (await demoUser.api.get('/users')).items;
  const page = await openApp(demoUser);
  await waitUntilCached(page, '["users","list"');

  await holdRequests(page, server.url);
  await restartApp(page);

  await expect(getUserCards(page).first()).toContainText(firstUser.nickname);
});

test('a cold Home needs only /me and then /users', async ({
  demoUser,
  openApp,
  server,
}) => {
  const page = await openApp(demoUser);
  await page.goto('about:blank');
  await holdRequests(page, server.url);
  const answeredPaths: string[] = [];
  await page.route(
    url => url.origin === server.url && /^\/(me|users)$/.test(url.pathname),
    route => {
      const {pathname} = new URL(route.request().url());
      // A repeated request stays unanswered, so Home cannot depend on it.
      if (answeredPaths.includes(pathname)) {
        return route.fallback();
      }
      answeredPaths.push(pathname);
      return route.continue();
    },
  );
  await page.addInitScript(() => localStorage.removeItem('query-cache'));

  await page.goto(process.env.E2E_PREVIEW_URL);

  await expect(getUserCards(page).first()).toBeVisible();
  expect(answeredPaths).toEqual(['/me', '/users']);
});

test('Home mounts a bounded number of cards and loads only thumbnails', async ({
  demoUser,
  openApp,
}) => {
  const page = await openApp(demoUser);
  const loadedUsers = (await demoUser.api.get('/users')).items;
  page.on('response', async response => {
    if (/\/users\?.*cursor=/.test(response.url())) {
      loadedUsers.push(...(await response.json()).items);
    }
  });
  await getUserCards(page).nth(2).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(loadedUsers.length).toBeGreaterThanOrEqual(80);
  }).toPass({intervals: [250]});

  expect(await getUserCards(page).count()).toBeLessThan(40);
  const thumbnailPaths = loadedUsers.map(user => user.thumbnail_url);
  const imagePaths = await getUserCards(page)
    .filter({visible: true})
    .locator('img')
    .evaluateAll(images => images.map(image => new URL(image.src).pathname));
  expect(imagePaths.length).toBeGreaterThan(0);
  expect(thumbnailPaths).toEqual(expect.arrayContaining(imagePaths));
});
