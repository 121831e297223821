import type {Page} from '@playwright/test';
import {
  createPhotoFile,
  expect,
  pickProfilePhoto,
  pressButton,
  test,
  type ApiClient,
} from './support';
import {expectBodies, sendMessage} from './support/chat';
import {completeRequiredSteps, signUp} from './support/onboarding';

async function registerFan(
  page: Page,
  api: ApiClient,
  email: string,
  nickname: string,
) {
  await signUp(page, api, email);
  await completeRequiredSteps(page, nickname);
  await pickProfilePhoto(
    page.getByRole('button', {name: '写真を追加'}).first(),
    await createPhotoFile(page),
  );
  await page.getByRole('button', {name: '写真1', exact: true}).waitFor();
  await pressButton(page, 'Tonasekiをはじめる');
  await expect(page.getByTestId('like-balance')).toHaveText('1');
}

test('two people register, find and like each other, and chat live', async ({
  openApp,
  api,
}) => {
  test.slow();
  const mioPage = await openApp(null);
  const renPage = await openApp(null);

  await test.step('both register with a photo', async () => {
    await registerFan(mioPage, api, 'mio@fans.example', '外野のみお');
    await registerFan(renPage, api, 'ren@fans.example', '内野のれん');
  });

  await test.step('Ren finds Mio on Home and likes her', async () => {
    const card = renPage
      .getByTestId('user-card')
      .filter({hasText: '外野のみお'});
    await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 600);
    await card.click();
    await pressButton(renPage, 'いいね（1個使います）');
  });

  await test.step('Mio sees the like arrive and likes back', async () => {
    await mioPage.getByRole('tab', {name: 'いいね、新着1件'}).click();
    await pressButton(mioPage, 'お返し（1個使います）');
  });

  await test.step('both open the free chat', async () => {
    await pressButton(mioPage, 'メッセージを送る');
    await pressButton(renPage, 'メッセージを送る');
  });

  await test.step('each message arrives without a reload', async () => {
    await sendMessage(mioPage, 'はじめまして！');
    await expectBodies(renPage, ['はじめまして！']);
    await sendMessage(renPage, '甲子園で会いましょう');
    await expectBodies(mioPage, ['はじめまして！', '甲子園で会いましょう']);
  });
});
