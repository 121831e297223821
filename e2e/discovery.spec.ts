import AxeBuilder from '@axe-core/playwright';
import {expect, getVisibleText, navigateTo, pressButton, test} from './support';
import {connectLive} from './support/chat';

test('the quick filters combine', async ({createUser, openApp}) => {
  const page = await openApp(await createUser({club_id: 4}));
  await createUser({nickname: 'こいのぼり', club_id: 4, fan_level: 'beginner'});
  await createUser({nickname: 'ベテラン', club_id: 4, fan_level: 'devoted'});
  await createUser({nickname: 'とらきち', club_id: 2, fan_level: 'beginner'});

  await page.getByRole('checkbox', {name: '同じ球団'}).click();
  await expect(getVisibleText(page, 'ベテラン')).toBeVisible();
  await page.getByRole('checkbox', {name: '初心者'}).click();

  await expect(getVisibleText(page, 'こいのぼり')).toBeVisible();
  await expect(getVisibleText(page, 'ベテラン')).toBeHidden();
  await expect(getVisibleText(page, 'とらきち')).toBeHidden();
});

test('scrolling Home requests the next page', async ({demoUser, openApp}) => {
  const page = await openApp(demoUser);
  await page.getByTestId('user-card').first().hover();
  const nextPageResponse = page.waitForResponse(/\/users\?cursor=/);

  await page.mouse.wheel(0, 10_000);

  expect((await nextPageResponse).ok()).toBe(true);
});

test('a favourite player lists fans who typed the name differently', async ({
  createUser,
  openApp,
}) => {
  const fan = await createUser({favourite_player: '架空 太郎'});
  await createUser({nickname: 'もうひとり', favourite_player: '架空太郎'});
  const page = await openApp(await createUser());
  await navigateTo(page, 'UserDetail', {userId: fan.user_id});

  await page.getByRole('button', {name: /架空 太郎/}).click();

  await expect(
    page.getByRole('heading', {name: 'この選手のファン'}),
  ).toBeVisible();
  await expect(getVisibleText(page, 'もうひとり')).toBeVisible();
  await expect(
    page.getByTestId('user-card').filter({visible: true}),
  ).toHaveCount(2);
});

test('the header of a profile shows the name once the photo has scrolled away', async ({
  createUser,
  openApp,
}) => {
  const other = await createUser({
    nickname: 'なつき',
    bio: '外野席が好きです。'.repeat(30),
  });
  const page = await openApp(await createUser());
  await page.setViewportSize({width: 320, height: 568});
  await navigateTo(page, 'UserDetail', {userId: other.user_id});
  const header = page.getByTestId('profile-header');
  await expect(page.getByRole('heading', {name: 'なつき'})).toBeInViewport();
  await expect(header).toHaveText('');

  await page.getByText('推し球団').scrollIntoViewIfNeeded();

  await expect(header).toHaveText('なつき');
});

test('a profile photo is square on a small phone', async ({
  createUser,
  demoUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await page.setViewportSize({width: 320, height: 568});

  await navigateTo(page, 'UserDetail', {userId: demoUser.user_id});

  const photo = page.getByRole('button', {name: /^写真 1/});
  await expect
    .poll(() => photo.boundingBox())
    .toMatchObject({width: 320, height: 320});
});

test('a long Home list applies a block that arrived while it was covered', async ({
  createUser,
  openApp,
}) => {
  await Promise.all(Array.from({length: 80}, () => createUser()));
  const viewer = await createUser();
  const blocker = await createUser({nickname: 'ぶろっく'});
  const page = await connectLive(await openApp(viewer));
  const blockerCard = page.getByRole('button', {name: /^ぶろっく/});
  const cursors = new Set<string>();
  page.on('response', response => {
    const url = new URL(response.url());
    if (url.pathname === '/users' && url.searchParams.has('cursor')) {
      cursors.add(url.searchParams.get('cursor'));
    }
  });
  await blockerCard.hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 3000);
        return cursors.size;
      },
      {intervals: [200]},
    )
    .toBeGreaterThanOrEqual(3);
  await page.mouse.wheel(0, -50_000);
  await blockerCard.click();
  await blocker.api.post('/blocks', {user_id: viewer.user_id});
  await expect(
    getVisibleText(page, 'プロフィールが見つかりません'),
  ).toBeVisible();

  await pressButton(page, '戻る');

  await expect(page.getByTestId('user-card').first()).toBeVisible();
  await expect(blockerCard).toBeHidden();
});

test('axe finds no serious violation from Home to the low-balance sheet', async ({
  createUser,
  demoUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), {theme: 'dark'});
  async function expectNoSeriousViolation() {
    const {violations} = await new AxeBuilder({page}).analyze();
    const seriousViolations = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .map(({id, nodes}) => ({id, html: nodes[0].html}));
    expect.soft(seriousViolations).toEqual([]);
  }

  await page.getByTestId('user-card').first().waitFor();
  await expectNoSeriousViolation();

  await navigateTo(page, 'UserDetail', {userId: demoUser.user_id});
  await page.getByText('推し球団').waitFor();
  await expectNoSeriousViolation();

  await pressButton(page, /^いいね/);
  await page.getByText('メンバーシップを見る').waitFor();
  await expectNoSeriousViolation();
});
