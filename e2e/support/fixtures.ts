import {test as base, type BrowserContext, type Page} from '@playwright/test';
import {PREVIEW_STORAGE_KEYS} from '../../dev/browser/storageKeys';
import {createApiClient, type ApiClient} from './apiClient';
import {copyDatabase, dropDatabase, getDatabaseUrl} from './database';
import {startDevServer, type DevServer} from './devServer';
import {waitForNavigator} from './navigation';
import {startTcpProxy, type TcpProxy} from './tcpProxy';

export interface TestUser {
  token: string;
  user_id: string;
  email: string;
  password: string;
  /** Calls the API as this user. */
  api: ApiClient;
}

interface AppOptions {
  language?: 'ja' | 'en';
  theme?: 'light' | 'dark';
  /** Defaults to the test's server; pass `apiProxy.url` to interrupt the connection. */
  apiUrl?: string;
  /** The path of a deep link, such as `/user/<id>`. */
  path?: string;
  timezoneId?: string;
  /** Additional `localStorage` entries. */
  storage?: Record<string, string>;
}

interface Fixtures {
  /** This test's own server, on its own copy of the seeded database. */
  server: DevServer;
  /** Calls the API without a token. */
  api: ApiClient;
  apiProxy: TcpProxy;
  /** The seeded test login, with likes, chats and plans. */
  demoUser: TestUser;
  /** Creates a user with a complete profile; `fields` is the body of `POST /dev/users`. */
  createUser: (fields?: Record<string, unknown>) => Promise<TestUser>;
  /** Opens the app on a new device, signed in as `user`, or signed out for null. */
  openApp: (user: TestUser | null, options?: AppOptions) => Promise<Page>;
  /** Sets the server's clock to an RFC 3339 instant. */
  setClock: (now: string) => Promise<void>;
}

const DEMO_LOGIN = {email: 'demo@tonaseki.example', password: 'tonaseki-demo'};

export const test = base.extend<Fixtures>({
  // Playwright reads a fixture's dependencies from this destructuring pattern.
  server: async ({}, provide) => {
    const databaseName = await copyDatabase(process.env.E2E_TEMPLATE_DATABASE!);
    const server = await startDevServer(getDatabaseUrl(databaseName));
    await provide(server);
    await server.stop();
    await dropDatabase(databaseName);
  },

  api: ({server}, provide) => provide(createApiClient(server.url)),

  apiProxy: async ({server}, provide) => {
    const proxy = await startTcpProxy(server.url);
    await provide(proxy);
    proxy.stop();
  },

  demoUser: async ({server, api}, provide) => {
    const session = await api.post('/auth/login', DEMO_LOGIN);
    await provide({
      ...DEMO_LOGIN,
      ...session,
      api: createApiClient(server.url, session.token),
    });
  },

  createUser: ({server, api}, provide) =>
    provide(async (fields = {}) => {
      const user = await api.post('/dev/users', fields);
      return {...user, api: createApiClient(server.url, user.token)};
    }),

  setClock: ({api}, provide) => provide(now => api.put('/dev/clock', {now})),

  openApp: async ({browser, server, api}, provide) => {
    const previewUrl = process.env.E2E_PREVIEW_URL!;
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (user, options = {}) => {
      const entries = {
        [PREVIEW_STORAGE_KEYS.apiUrl]: options.apiUrl ?? server.url,
        ...(user && {
          [PREVIEW_STORAGE_KEYS.token]: user.token,
          'data-owner-id': user.user_id,
        }),
        ...options.storage,
      };
      const localStorage = Object.entries(entries).map(([name, value]) => ({
        name,
        value,
      }));
      const context = await browser.newContext({
        viewport: {width: 390, height: 844},
        locale: options.language === 'en' ? 'en-US' : 'ja-JP',
        colorScheme: options.theme ?? 'light',
        timezoneId: options.timezoneId ?? 'Asia/Tokyo',
        reducedMotion: 'reduce',
        storageState: {
          cookies: [],
          origins: [{origin: previewUrl, localStorage}],
        },
      });
      contexts.push(context);
      if (process.env.E2E_NOW) {
        await context.clock.setSystemTime((await api.get('/dev/clock')).now);
      }
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(previewUrl + (options.path ?? '/'));
      await waitForNavigator(page);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    base.expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
