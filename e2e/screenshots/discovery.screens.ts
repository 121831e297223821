import {randomUUID} from 'node:crypto';
import {
  captureScreen,
  expect,
  navigateTo,
  pressButton,
  restartApp,
  test,
} from '../support';
import {purchasePlan} from '../support/membership';

const headers = {'Access-Control-Allow-Origin': '*'};
const ERROR_RESPONSE = {status: 500, headers, json: {code: 'internal_error'}};
const EMPTY_PAGE_RESPONSE = {headers, json: {items: [], next_cursor: null}};

test('Home, profiles, likes and the wallet', async ({demoUser, openApp}) => {
  const {items: users} = await demoUser.api.get('/users');
  const sharedGameUser = users.find(user => user.shared_game) ?? users[0];
  const page = await openApp(demoUser);
  await page.getByTestId('user-card').first().waitFor();
  await captureScreen(page, 'home');

  await navigateTo(page, 'UserDetail', {userId: sharedGameUser.user_id});
  await captureScreen(page, 'user-detail');
  await page.getByText('推し球団').evaluate(label => label.scrollIntoView());
  await captureScreen(page, 'user-detail-scrolled');
  await navigateTo(page, 'PlayerFans', {
    playerName: (await demoUser.api.get('/me')).profile.favourite_player,
  });
  await captureScreen(page, 'player-fans');

  await navigateTo(page, 'Likes', {section: 'sent'});
  await captureScreen(page, 'likes-sent');
  const {items: likes} = await demoUser.api.get('/likes/received');
  await navigateTo(page, 'UserDetail', {userId: likes[0].user_id});
  await captureScreen(page, 'user-detail-likes-you');
  await navigateTo(page, 'UserDetail', {userId: demoUser.user_id});
  await captureScreen(page, 'user-detail-own');
  await navigateTo(page, 'Likes', {section: 'received'});
  await captureScreen(page, 'likes-received');
  await page
    .getByRole('button', {name: /^お返し/})
    .first()
    .click();
  await expect(page.getByText('友だちになりました！')).toBeVisible();
  await captureScreen(page, 'new-friend');
  await pressButton(page, 'あとで');
  await navigateTo(page, 'Wallet');
  await captureScreen(page, 'wallet');
});

test('longest text, refusals and empty lists', async ({
  createUser,
  openApp,
  apiProxy,
}) => {
  const playerName = 'ながいなまえのせんしゅ'.repeat(4).slice(0, 40);
  const other = await createUser({
    nickname: '甲子園のライトスタンドで毎週叫んでいる人',
    favourite_player: playerName,
    bio: '今年こそ全球場を制覇したいです。'.repeat(19).slice(0, 300),
    club_id: 7,
    prefecture_code: 46,
  });
  const page = await openApp(await createUser({like_balance: 2}), {
    apiUrl: apiProxy.url,
  });
  await page.getByTestId('user-card').first().waitFor();
  await captureScreen(page, 'home-longest');
  await navigateTo(page, 'Likes');
  await captureScreen(page, 'likes-empty');
  await navigateTo(page, 'UserDetail', {userId: randomUUID()});
  await captureScreen(page, 'user-detail-not-found');

  await navigateTo(page, 'UserDetail', {userId: other.user_id});
  await pressButton(page, /^メッセージ/);
  await captureScreen(page, 'low-balance');
  await pressButton(page, 'あとで');
  await pressButton(page, /^いいね/);
  await captureScreen(page, 'user-detail-longest');

  await navigateTo(page, 'PlayerFans', {playerName});
  await captureScreen(page, 'player-fans-longest');
  await navigateTo(page, 'NewFriend', {userId: other.user_id});
  await captureScreen(page, 'new-friend-longest');
  await navigateTo(page, 'UserDetail', {userId: other.user_id});

  apiProxy.disconnect();
  await page.getByText('オフラインの間は').last().waitFor();
  await captureScreen(page, 'user-detail-offline');
  await navigateTo(page, 'Wallet');
  await captureScreen(page, 'wallet-offline');
  await navigateTo(page, 'Likes');
  await captureScreen(page, 'likes-offline');
});

test('Home while loading, failed and without matches', async ({
  demoUser,
  openApp,
}) => {
  const page = await openApp(demoUser);
  const listUrl = /\/users\?/;

  await page.route(listUrl, () => {});
  await page.getByRole('checkbox', {name: '同じ球団'}).click();
  await captureScreen(page, 'home-loading');

  await page.route(listUrl, route => route.fulfill(ERROR_RESPONSE));
  await page.getByRole('checkbox', {name: '初心者'}).click();
  await page.getByText('読み込めませんでした').waitFor();
  await captureScreen(page, 'home-error');

  await page.route(listUrl, route => route.fulfill(EMPTY_PAGE_RESPONSE));
  await pressButton(page, 'もう一度試す');
  await captureScreen(page, 'home-empty');
});

test('a profile that limits messages, and Home without other users', async ({
  createUser,
  openApp,
}) => {
  const other = await createUser({nickname: 'なつき'});
  await other.api.put('/me/preferences', {message_permission: 'friends'});
  const page = await openApp(await createUser({like_balance: 4}));
  await navigateTo(page, 'UserDetail', {userId: other.user_id});
  await captureScreen(page, 'user-detail-restricted');

  await page.route(/\/users(\?|$)/, route =>
    route.fulfill(EMPTY_PAGE_RESPONSE),
  );
  await restartApp(page);
  await page.getByText('あなたが一番乗りです').waitFor();
  await captureScreen(page, 'home-no-users');
});

test('search results while loading and failed', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await purchasePlan(user);
  const page = await openApp(user);
  const searchUrl = /\/users\/search/;
  await navigateTo(page, 'DetailedSearch');
  await captureScreen(page, 'search');

  await page.route(searchUrl, () => {});
  await pressButton(page, 'この条件でさがす');
  await captureScreen(page, 'search-results-loading');

  await pressButton(page, '条件を変える');
  await page.route(searchUrl, route => route.fulfill(ERROR_RESPONSE));
  await pressButton(page, 'この条件でさがす');
  await page.getByText('読み込めませんでした').waitFor();
  await captureScreen(page, 'search-results-error');
});
