import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {expect, navigateTo, test, type TestUser} from './support';
import {listDataRoutes, type Route} from './support/routes';

const EMAIL_PARAMS = {email: 'mio@fans.example'};

const SIGNED_OUT_ROUTES: Route[] = [
  ['Welcome'],
  ['SignIn'],
  ['CodeRequest', {nextRoute: 'SignUp'}],
  ['SignUp', EMAIL_PARAMS],
  ['PasswordReset', EMAIL_PARAMS],
  ['Legal', {document: 'terms'}],
];

async function listSignedInRoutes(user: TestUser): Promise<Route[]> {
  return [
    ['Home'],
    ...Object.values(await listDataRoutes(user)),
    ['PostComposer'],
    ['PlanForm'],
    ['RecruitmentForm'],
    ['Membership'],
    ['DetailedSearch'],
    ['Account'],
    ['EditProfile'],
    ['ChangePassword'],
    ['Settings'],
    ['DeleteAccount'],
  ];
}

/** Returns one line per element with a serious or critical violation. */
async function findViolations(page: Page, routes: Route[]): Promise<string[]> {
  const findings: string[] = [];
  for (const [name, params] of routes) {
    await navigateTo(page, name, params);
    await expect(
      page.getByRole('progressbar', {name: '読み込み中'}),
    ).toHaveCount(0);
    const {violations} = await new AxeBuilder({page}).analyze();
    findings.push(
      ...violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) =>
          nodes.map(node => `${name} ${id}: ${node.html}`),
        ),
    );
  }
  return findings;
}

for (const theme of ['light', 'dark'] as const) {
  test(`signed-out screens have no serious violation in the ${theme} theme`, async ({
    openApp,
  }) => {
    const page = await openApp(null, {theme});

    expect(await findViolations(page, SIGNED_OUT_ROUTES)).toEqual([]);
  });

  test(`signed-in screens have no serious violation in the ${theme} theme`, async ({
    openApp,
    demoUser,
  }) => {
    test.slow();
    const page = await openApp(demoUser, {theme});

    expect(
      await findViolations(page, await listSignedInRoutes(demoUser)),
    ).toEqual([]);
  });
}
