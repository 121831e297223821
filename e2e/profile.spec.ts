import type {Page} from '@playwright/test';
import {
  createPhotoFile,
  expect,
  getVisibleText,
  navigateTo,
  pickPhoto,
  pickProfilePhoto,
  pressButton,
  restartApp,
  test,
  type TestUser,
} from './support';
import {
  chooseOption,
  fillBasicsStep,
  getField,
  signUp,
} from './support/onboarding';

function getAddPhotoButton(page: Page) {
  return page.getByRole('button', {name: '写真を追加'}).first();
}

async function addPhoto(
  page: Page,
  position: number,
  size = {width: 900, height: 600},
) {
  await pickProfilePhoto(
    getAddPhotoButton(page),
    await createPhotoFile(page, size),
  );
  await page
    .getByRole('button', {name: `写真${position}`, exact: true})
    .waitFor();
}

async function saveProfile(page: Page, user: TestUser) {
  await pressButton(page, '保存する');
  await getVisibleText(page, 'プロフィールを保存しました').waitFor();
  return (await user.api.get('/me')).profile;
}

function measureImage(page: Page, url: string) {
  return page.evaluate(async src => {
    const image = Object.assign(document.createElement('img'), {src});
    await image.decode();
    return `${image.naturalWidth}x${image.naturalHeight}`;
  }, url);
}

/** Returns the RGBA values. */
async function readCentrePixel(page: Page, url: string): Promise<number[]> {
  const bytes = Buffer.from(await (await fetch(url)).arrayBuffer());
  return page.evaluate(async src => {
    const image = Object.assign(document.createElement('img'), {src});
    await image.decode();
    const context = document.createElement('canvas').getContext('2d')!;
    context.drawImage(image, -image.width / 2, -image.height / 2);
    return Array.from(context.getImageData(0, 0, 1, 1).data);
  }, `data:image/jpeg;base64,${bytes.toString('base64')}`);
}

test('setup keeps a 21-character nickname and clears the error when it is corrected', async ({
  openApp,
  api,
}) => {
  const page = await openApp(null);
  await signUp(page, api, 'mio@fans.example');
  await fillBasicsStep(page, 'あ'.repeat(21));
  await pressButton(page, '次へ');
  await expect(page.getByRole('alert')).toHaveText(
    '文字数の上限を超えています',
  );
  await expect(getField(page, 'ニックネーム')).toHaveValue('あ'.repeat(21));

  await getField(page, 'ニックネーム').fill('あ'.repeat(20));

  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('setup keeps its answers across a restart', async ({openApp, api}) => {
  const page = await openApp(null);
  await signUp(page, api, 'mio@fans.example');
  await fillBasicsStep(page, 'みお');
  await restartApp(page);

  await expect(getField(page, 'ニックネーム')).toHaveValue('みお');
  await expect(page.getByRole('button', {name: /兵庫県/})).toBeVisible();
});

test('the server stores a nickname of 20 family emoji', async ({
  openApp,
  createUser,
}) => {
  const nickname = '👨‍👩‍👧‍👦'.repeat(20);
  const user = await createUser();
  const page = await openApp(user);
  await navigateTo(page, 'EditProfile');
  await getField(page, 'ニックネーム').fill(nickname);

  expect((await saveProfile(page, user)).nickname).toBe(nickname);
});

test('photos are cropped square and saved in the chosen order', async ({
  openApp,
  createUser,
  server,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  await navigateTo(page, 'EditProfile');
  await addPhoto(page, 1, {width: 900, height: 600});
  await addPhoto(page, 2, {width: 400, height: 700});
  await pressButton(page, '写真2');
  await pressButton(page, 'メイン写真にする');
  await page.getByRole('dialog').waitFor({state: 'detached'});

  const {photos} = await saveProfile(page, user);

  const sizes = await Promise.all(
    photos.map(photo => measureImage(page, server.url + photo.url)),
  );
  expect(sizes).toEqual(['400x400', '600x600']);
});

test('the saved photo is the part that the user dragged into the frame', async ({
  openApp,
  createUser,
  server,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  await navigateTo(page, 'EditProfile');
  const file = await createPhotoFile(page, {
    width: 1800,
    color: '#0000ff',
    leftSquareColor: '#ff0000',
  });
  await pickPhoto(getAddPhotoButton(page), file);
  const viewport = page.getByTestId('crop-viewport');
  await viewport.locator('img').waitFor();
  await page.mouse.move(10, 300);
  await page.mouse.down();
  await page.mouse.move(385, 300, {steps: 20});
  await page.mouse.up();
  await pressButton(page, 'この写真を使う');
  await page.getByRole('button', {name: '写真1', exact: true}).waitFor();

  const {photos} = await saveProfile(page, user);

  const [red, , blue] = await readCentrePixel(page, server.url + photos[0].url);
  expect(red).toBeGreaterThan(blue);
});

test('a failed upload blocks saving until it is retried', async ({
  openApp,
  createUser,
  apiProxy,
}) => {
  const user = await createUser();
  const page = await openApp(user, {apiUrl: apiProxy.url});
  await navigateTo(page, 'EditProfile');
  apiProxy.disconnect();
  await pickProfilePhoto(getAddPhotoButton(page), await createPhotoFile(page));
  await pressButton(page, '写真1、アップロード失敗');
  await expect(page.getByRole('button', {name: '保存する'})).toBeDisabled();

  apiProxy.reconnect();
  await pressButton(page, 'もう一度アップロード');

  expect((await saveProfile(page, user)).photos).toHaveLength(1);
});

test('a file that is not an image is reported and takes no slot', async ({
  openApp,
  createUser,
}) => {
  const page = await openApp(await createUser());
  await navigateTo(page, 'EditProfile');
  await pickPhoto(getAddPhotoButton(page), {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });

  await expect(
    getVisibleText(page, '写真を読み込めませんでした'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: '写真を追加'})).toHaveCount(4);
});

test('leaving Edit profile with changes asks first', async ({
  openApp,
  createUser,
}) => {
  const page = await openApp(await createUser({nickname: '外野のみお'}));
  await pressButton(page, 'マイページ');
  await pressButton(page, 'プロフィールを編集');
  await getField(page, 'ニックネーム').fill('内野のみお');
  await pressButton(page, '戻る');
  await pressButton(page, '編集を続ける');
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await expect(getField(page, 'ニックネーム')).toHaveValue('内野のみお');

  await pressButton(page, '戻る');
  await pressButton(page, '破棄する');

  await expect(page.getByRole('heading', {name: '外野のみお'})).toBeVisible();
});

test('gender is locked after a change', async ({openApp, createUser}) => {
  const user = await createUser({gender: 'female'});
  const page = await openApp(user);
  await navigateTo(page, 'EditProfile');
  await chooseOption(page, '回答しない');
  await saveProfile(page, user);
  await navigateTo(page, 'EditProfile');

  await expect(page.getByRole('radio', {name: '女性'})).toBeDisabled();
  await expect(getVisibleText(page, '次に変更できるのは')).toBeVisible();
});
