import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {expect, navigateTo, test, type TestUser} from './support';

type Route = [name: string, params?: object];

const EMAIL_PARAMS = {email: 'mio@fans.example'};

const SIGNED_OUT_ROUTES: Route[] = [
  ['Welcome'],
  ['SignIn'],
  ['CodeRequest', {nextRoute: 'SignUp'}],
  ['SignUp', EMAIL_PARAMS],
  ['PasswordReset', EMAIL_PARAMS],
  ['Legal', {document: 'terms'}],
];

async function listSignedInRoutes({api}: TestUser): Promise<Route[]> {
  const getFirstItem = async (path: string) => (await api.get(path)).items[0];
  const recruitment = await getFirstItem('/recruitments');
  return [
    ['Home'],
    ['Games'],
    ['Games', {section: 'recruitments'}],
    ['Timeline'],
    ['Likes'],
    ['Chats'],
    ['UserDetail', {userId: (await getFirstItem('/users')).user_id}],
    ['ChatRoom', {conversationId: (await getFirstItem('/conversations')).id}],
    ['PostDetail', {postId: (await getFirstItem('/posts')).id}],
    ['PostComposer'],
    ['PlanForm'],
    ['RecruitmentDetail', {recruitmentId: recruitment.id}],
    ['RecruitmentForm'],
    ['Wallet'],
    ['Membership'],
    ['DetailedSearch'],
    ['Account'],
    ['EditProfile'],
    ['Settings'],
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
