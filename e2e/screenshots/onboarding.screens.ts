import {
  captureScreen,
  navigateTo,
  pickPhoto,
  pressButton,
  readMailedCode,
  test,
} from '../support';
import {
  chooseOption,
  confirmAdultAge,
  fillBasicsStep,
  getField,
  PASSWORD,
  requestCode,
  signInWithPassword,
} from '../support/onboarding';

const EMAIL = 'mio@fans.example';

test('sign-up and profile setup', async ({openApp, api}) => {
  const page = await openApp(null);
  await captureScreen(page, 'welcome');
  await pressButton(page, 'メールアドレスではじめる');
  await captureScreen(page, 'code-request');
  await requestCode(page, EMAIL);
  await getField(page, '確認コード').fill('247');
  await captureScreen(page, 'sign-up');
  await getField(page, '確認コード').fill(await readMailedCode(api, EMAIL));
  await pressButton(page, 'アカウントを作成');
  await captureScreen(page, 'sign-up-errors');
  await getField(page, 'パスワード').fill(PASSWORD);
  await confirmAdultAge(page);
  await pressButton(page, 'アカウントを作成');

  await pressButton(page, '次へ');
  await captureScreen(page, 'setup-basics-errors');
  await pressButton(page, '戻る');
  await captureScreen(page, 'setup-leave');
  await pressButton(page, '閉じる');
  await pressButton(page, /^住んでいる都道府県, /);
  await captureScreen(page, 'setup-prefecture');
  await pressButton(page, '閉じる');
  await fillBasicsStep(page, 'みお');
  await captureScreen(page, 'setup-basics');
  await pressButton(page, '次へ');
  await chooseOption(page, '阪神');
  await captureScreen(page, 'setup-club');
  await pressButton(page, '次へ');
  await chooseOption(page, '初心者');
  await captureScreen(page, 'setup-fan');
  await pressButton(page, '次へ');
  await captureScreen(page, 'setup-photos');
});

test('sign-in and legal text', async ({openApp}) => {
  const page = await openApp(null);
  await signInWithPassword(page, EMAIL, PASSWORD);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-failed');
  await navigateTo(page, 'Legal', {document: 'safety'});
  await captureScreen(page, 'legal');
  await navigateTo(page, 'Legal', {document: 'contact'});
  await captureScreen(page, 'contact');
  await navigateTo(page, 'Legal', {document: 'terms'});
  await captureScreen(page, 'terms');
  await navigateTo(page, 'Legal', {document: 'privacy'});
  await captureScreen(page, 'privacy');
  await captureScreen(page, 'privacy-end', {isScrolledToEnd: true});
});

test('expired session', async ({openApp, createUser}) => {
  const user = await createUser();
  await user.api.post('/auth/logout');
  const page = await openApp(user);
  await page.getByText(/もう一度ログイン/).waitFor();
  await captureScreen(page, 'welcome-expired');
});

test('session that cannot be loaded', async ({openApp, server, createUser}) => {
  const user = await createUser();
  const page = await openApp(null);
  await page.route(`${server.url}/me`, route => route.abort());
  await signInWithPassword(page, user.email, user.password);
  await page.getByRole('button', {name: 'もう一度試す'}).waitFor();
  await captureScreen(page, 'session-error');
});

test('rendering error', async ({openApp, server}) => {
  const page = await openApp(null);
  // React throws on an object as a child.
  await page.route(`${server.url}/legal/**`, route =>
    route.fulfill({
      json: {title: 'Terms', sections: [{heading: {}, paragraphs: []}]},
      headers: {'Access-Control-Allow-Origin': '*'},
    }),
  );
  await page.getByRole('link', {name: '利用規約'}).click();
  await page.getByRole('button', {name: /開き直す/}).waitFor();
  await captureScreen(page, 'error-boundary');
});

test('account of a new user', async ({openApp, createUser}) => {
  const page = await openApp(await createUser({nickname: 'みお'}));
  await navigateTo(page, 'Account');
  await captureScreen(page, 'account-new');
  await pressButton(page, 'ログアウト');
  await captureScreen(page, 'sign-out');
});

test('account and profile editing', async ({
  openApp,
  demoUser,
  apiProxy,
  server,
}) => {
  const page = await openApp(demoUser, {apiUrl: apiProxy.url});
  await navigateTo(page, 'Account');
  await captureScreen(page, 'account');
  await navigateTo(page, 'ChangePassword');
  await captureScreen(page, 'change-password');
  await navigateTo(page, 'EditProfile');
  await captureScreen(page, 'edit-profile');

  const addPhotoButton = page.getByRole('button', {name: '写真を追加'}).first();
  const {profile} = await demoUser.api.get('/me');
  const photoResponse = await fetch(server.url + profile.photos[1].url);
  await pickPhoto(addPhotoButton, {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await photoResponse.arrayBuffer()),
  });
  await pressButton(page, '拡大');
  await captureScreen(page, 'edit-profile-crop');
  apiProxy.disconnect();
  await pressButton(page, 'この写真を使う');
  await page.getByRole('button', {name: /アップロード失敗/}).waitFor();
  await captureScreen(page, 'edit-profile-upload-failed');

  await page.evaluate(() =>
    localStorage.setItem('preview-photo-permission', 'denied'),
  );
  await pressButton(page, /アップロード失敗/);
  await captureScreen(page, 'edit-profile-photo-menu');
  await pressButton(page, '削除する');
  await addPhotoButton.click();
  await captureScreen(page, 'edit-profile-photos-denied');
  await pressButton(page, 'あとで');
  await captureScreen(page, 'edit-profile-end', {isScrolledToEnd: true});
});

test('account with the longest text', async ({openApp, createUser}) => {
  const user = await createUser({
    nickname: '虎'.repeat(20),
    favourite_player: 'W'.repeat(40),
    bio: '応援'.repeat(150),
    like_balance: 1200,
  });
  const page = await openApp(user);
  await navigateTo(page, 'Account');
  await captureScreen(page, 'account-longest');
});
