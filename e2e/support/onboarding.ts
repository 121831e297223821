import type {Page} from '@playwright/test';
import type {ApiClient} from './apiClient';
import {pressButton, readMailedCode} from './interactions';

export const PASSWORD = 'seventh-inning';

export function getField(page: Page, label: string) {
  return page.getByLabel(label, {exact: true}).filter({visible: true});
}

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', {name, exact: true}).click();
}

export async function selectFromSheet(
  page: Page,
  fieldLabel: string,
  optionName: string,
) {
  await pressButton(page, new RegExp(`^${fieldLabel}, `));
  await chooseOption(page, optionName);
  await page.getByRole('dialog').waitFor({state: 'detached'});
}

/** Submits the address on the screen that sends a code, and waits for the code's field. */
export async function requestCode(page: Page, email: string) {
  await getField(page, 'メールアドレス').fill(email);
  await pressButton(page, '確認コードを送る');
  await getField(page, '確認コード').waitFor();
}

export async function confirmAdultAge(page: Page) {
  await page.getByRole('checkbox', {name: /18歳以上/}).click();
}

/** From Welcome to the first step of Profile setup. */
export async function signUp(page: Page, api: ApiClient, email: string) {
  await pressButton(page, 'メールアドレスではじめる');
  await requestCode(page, email);
  await getField(page, '確認コード').fill(await readMailedCode(api, email));
  await getField(page, 'パスワード').fill(PASSWORD);
  await confirmAdultAge(page);
  await pressButton(page, 'アカウントを作成');
}

/** From Welcome. */
export async function signInWithPassword(
  page: Page,
  email: string,
  password: string,
) {
  await pressButton(page, 'ログイン');
  await getField(page, 'メールアドレス').fill(email);
  await getField(page, 'パスワード').fill(password);
  await pressButton(page, 'ログイン');
}

export async function fillBasicsStep(page: Page, nickname: string) {
  await getField(page, 'ニックネーム').fill(nickname);
  await chooseOption(page, '女性');
  await selectFromSheet(page, '生まれた年', '1999年');
  await selectFromSheet(page, '住んでいる都道府県', '兵庫県');
}

/** From the first step of Profile setup to its last, which has the photos. */
export async function completeRequiredSteps(page: Page, nickname: string) {
  await fillBasicsStep(page, nickname);
  await pressButton(page, '次へ');
  await chooseOption(page, '阪神');
  await pressButton(page, '次へ');
  await chooseOption(page, '初心者');
  await pressButton(page, '次へ');
}
