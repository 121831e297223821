import type {Page} from '@playwright/test';
import {captureScreen, expect, navigateTo, test} from '../support';
import {listDataRoutes, type Route} from '../support/routes';

/** The requests that keep the app signed in and online, and photos. */
const UNINTERCEPTED_PATH_PATTERN = /^\/(me|health|photos\/.+)$/;

/** A chat room that has its last message cached offers the older ones instead. */
const RETRY_LABEL_PATTERN = /もう一度試す|以前のメッセージを読み込む/;

const EMPTY_ROUTES: Record<string, Route> = {
  'likes-sent': ['Likes', {section: 'sent'}],
  'player-fans': ['PlayerFans', {playerName: '背番号999'}],
  'recruitments-mine': ['MyRecruitments'],
  'ended-chats': ['EndedChats'],
};

function createDataUrlFilter(apiUrl: string): (url: URL) => boolean {
  return url =>
    url.origin === apiUrl && !UNINTERCEPTED_PATH_PATTERN.test(url.pathname);
}

async function captureRoutes(
  page: Page,
  routes: Record<string, Route>,
  state: 'loading' | 'error' | 'offline-uncached' | 'empty',
): Promise<void> {
  for (const [name, route] of Object.entries(routes)) {
    await navigateTo(page, 'Home');
    await navigateTo(page, ...route);
    if (state === 'error') {
      await page
        .getByRole('button', {name: RETRY_LABEL_PATTERN})
        .first()
        .waitFor();
    }
    if (state === 'error' || state === 'empty') {
      await expect(
        page.getByRole('progressbar', {name: '読み込み中'}),
      ).toHaveCount(0);
    }
    await captureScreen(page, `${name}-${state}`);
  }
}

test('code sign-in and password reset', async ({demoUser, openApp}) => {
  const signedOutPage = await openApp(null);
  const params = {email: demoUser.email};
  await navigateTo(signedOutPage, 'CodeSignIn', params);
  await captureScreen(signedOutPage, 'code-sign-in');
  await navigateTo(signedOutPage, 'PasswordReset', params);
  await captureScreen(signedOutPage, 'password-reset');
});

test('loading states', async ({demoUser, openApp, server}) => {
  const routes = await listDataRoutes(demoUser);
  const page = await openApp(demoUser);
  await page.route(createDataUrlFilter(server.url), () => {});
  await captureRoutes(page, routes, 'loading');
});

test('error states', async ({demoUser, openApp, server}) => {
  const routes = await listDataRoutes(demoUser);
  const page = await openApp(demoUser);
  await page.route(createDataUrlFilter(server.url), route =>
    route.fulfill({
      status: 500,
      headers: {'Access-Control-Allow-Origin': '*'},
      json: {code: 'internal_error'},
    }),
  );
  await captureRoutes(page, routes, 'error');
});

test('offline states', async ({demoUser, openApp, apiProxy}) => {
  const routes = await listDataRoutes(demoUser);
  const page = await openApp(demoUser, {apiUrl: apiProxy.url});
  await page.getByTestId('user-card').first().waitFor();
  apiProxy.disconnect();
  await page.getByText('接続を待っています').waitFor();
  await captureScreen(page, 'home-offline');
  await captureRoutes(page, routes, 'offline-uncached');
});

test('empty states', async ({createUser, openApp}) => {
  const page = await openApp(await createUser());
  await captureRoutes(page, EMPTY_ROUTES, 'empty');

  await page.route(/\/(recruitments|ledger)(\?|$)/, route =>
    route.fulfill({
      headers: {'Access-Control-Allow-Origin': '*'},
      json: {items: [], next_cursor: null},
    }),
  );
  await captureRoutes(
    page,
    {recruitments: ['Games', {section: 'recruitments'}], wallet: ['Wallet']},
    'empty',
  );
});
