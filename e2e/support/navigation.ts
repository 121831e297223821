import type {Page} from '@playwright/test';

const TAB_NAMES = ['Home', 'Games', 'Timeline', 'Likes', 'Chats'];

export async function waitForNavigator(page: Page): Promise<void> {
  await page.waitForFunction(() => window.navigationRef?.isReady(), null, {
    timeout: 60_000,
  });
}

/** Opens a stack route or a tab by its route name. */
export async function navigateTo(
  page: Page,
  routeName: string,
  params?: object,
): Promise<void> {
  await waitForNavigator(page);
  const route = TAB_NAMES.includes(routeName)
    ? {name: 'Tabs', params: {screen: routeName, params}}
    : {name: routeName, params};
  await page.evaluate(
    target =>
      window.navigationRef.navigate(target.name, target.params, {
        pop: target.name === 'Tabs',
      }),
    route,
  );
}

export function getCurrentRouteName(page: Page): Promise<string | undefined> {
  return page.evaluate(() => window.navigationRef.getCurrentRoute()?.name);
}

/** Restarts the app on its first screen; stored data remains. */
export async function restartApp(page: Page): Promise<void> {
  await page.goto(new URL(page.url()).origin);
  await waitForNavigator(page);
}
