import {
  captureScreen,
  createPhotoFile,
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
  await getField(page, '確認コード').fill(await readMailedCode(api, EMAIL));
  await pressButton(page, 'アカウントを作成');
  await captureScreen(page, 'sign-up-errors');
  await getField(page, 'パスワード').fill(PASSWORD);
  await confirmAdultAge(page);
  await pressButton(page, 'アカウントを作成');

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
});

test('account and profile editing', async ({openApp, demoUser, apiProxy}) => {
  const page = await openApp(demoUser, {apiUrl: apiProxy.url});
  await navigateTo(page, 'Account');
  await captureScreen(page, 'account');
  await navigateTo(page, 'ChangePassword');
  await captureScreen(page, 'change-password');
  await navigateTo(page, 'EditProfile');
  await captureScreen(page, 'edit-profile');

  const addPhotoButton = page.getByRole('button', {name: '写真を追加'}).first();
  apiProxy.disconnect();
  await pickPhoto(addPhotoButton, await createPhotoFile(page));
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
