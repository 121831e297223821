import type {Locator, Page} from '@playwright/test';
import {
  expect,
  getCurrentRouteName,
  getVisibleText,
  navigateTo,
  pickDate,
  pressButton,
  restartApp,
  test,
} from './support';
import {
  applyTo,
  createRecruitment,
  OPENING_DATE,
  OPENING_WEEK_NOW,
  openRecruitments,
  waitForCachedText,
} from './support/games';
import {submitWithLostResponse} from './support/lostResponse';

const NOTE = '開幕戦をいっしょに';
const MEETING_NOTE = '17時に北口の時計の前で';

function getCard(page: Page, note: string): Locator {
  return page.getByRole('button', {name: note});
}

async function openDetail(page: Page, recruitmentId: string): Promise<void> {
  await openRecruitments(page);
  await navigateTo(page, 'RecruitmentDetail', {recruitmentId});
}

test.beforeEach(({setClock}) => setClock(OPENING_WEEK_NOW));

test('acceptance check 9: accepting the only applicant fills the recruitment and opens a free chat', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const ownerPage = await openApp(owner);
  await openRecruitments(ownerPage);
  await pressButton(ownerPage, '同行者を募集する');
  await pressButton(ownerPage, /^日付, /);
  await pickDate(ownerPage, OPENING_DATE);
  await ownerPage.getByRole('radio', {name: '阪神 vs 広島'}).click();
  await ownerPage.getByRole('radio', {name: '1人'}).click();
  await ownerPage.getByRole('textbox', {name: /ひとこと/}).fill(NOTE);
  await pressButton(ownerPage, 'この内容で募集する');
  await expect(getVisibleText(ownerPage, 'あなたの募集')).toBeVisible();
  const applicantPage = await openApp(await createUser({nickname: 'なつき'}));
  await openRecruitments(applicantPage);
  await getCard(applicantPage, NOTE).click();
  await pressButton(applicantPage, '応募する');

  await pressButton(ownerPage, 'なつきさんを承認');
  await pressButton(ownerPage, '承認してトークへ');

  await expect.poll(() => getCurrentRouteName(ownerPage)).toBe('ChatRoom');
  await expect(
    applicantPage.getByRole('button', {name: 'トークを開く'}),
  ).toBeVisible();
  await pressButton(ownerPage, '戻る');
  await expect(getVisibleText(ownerPage, '満席')).toBeVisible();
  const {items} = await owner.api.get('/conversations');
  expect(items[0].open_reason).toBe('recruitment');
  expect((await owner.api.get('/me')).like_balance).toBe(0);
});

test('a retry after a lost response opens the stored recruitment', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const page = await openApp(owner);
  await openRecruitments(page);
  await navigateTo(page, 'RecruitmentForm', {
    date: OPENING_DATE,
    venue: '甲子園',
  });
  await submitWithLostResponse(page, 'この内容で募集する', '**/recruitments');

  await pressButton(page, 'この内容で募集する');

  await expect(getVisibleText(page, 'あなたの募集')).toBeVisible();
  const {items} = await owner.api.get('/me/recruitments?role=owner');
  expect(items).toHaveLength(1);
});

test('an edit after a lost response replaces the recruitment', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const page = await openApp(owner);
  await openRecruitments(page);
  await navigateTo(page, 'RecruitmentForm', {
    date: OPENING_DATE,
    venue: '甲子園',
  });
  await submitWithLostResponse(page, 'この内容で募集する', '**/recruitments');

  await page.getByRole('textbox', {name: /ひとこと/}).fill(NOTE);
  await pressButton(page, 'この内容で募集する');
  await pressButton(page, '編集後の内容に置き換える');

  await expect(getVisibleText(page, 'あなたの募集')).toBeVisible();
  const {items} = await owner.api.get('/me/recruitments?role=owner');
  const openItems = items.filter(({state}) => state === 'open');
  expect(openItems.map(({note}) => note)).toEqual([NOTE]);
});

test('at 320 x 568, the empty list has one create button, clear of the tab bar', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await page.setViewportSize({width: 320, height: 568});
  await page.route(/\/recruitments\?/, route =>
    route.fulfill({
      headers: {'Access-Control-Allow-Origin': '*'},
      json: {items: [], next_cursor: null},
    }),
  );

  await openRecruitments(page);

  await expect(getVisibleText(page, '募集はまだありません')).toBeVisible();
  const button = await page
    .getByRole('button', {name: '同行者を募集する'})
    .boundingBox();
  const tab = await page.getByRole('tab', {name: '観戦'}).boundingBox();
  expect(button!.y + button!.height).toBeLessThan(tab!.y);
});

test('a declined application leads to the other recruitments', async ({
  createUser,
  openApp,
}) => {
  const [owner, applicant] = [await createUser(), await createUser()];
  const recruitmentId = await createRecruitment(owner);
  const applicationId = await applyTo(applicant, recruitmentId);
  await owner.api.post(`/applications/${applicationId}/decline`, {});
  const page = await openApp(applicant);
  await openDetail(page, recruitmentId);

  await pressButton(page, '募集をさがす');

  await expect(
    page.getByRole('tab', {name: /同行者募集/, selected: true}),
  ).toBeVisible();
});

test('club, date and condition filters narrow the list', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  await createRecruitment(owner, {
    note: NOTE,
    conditions: ['beginners_welcome'],
  });
  await createRecruitment(owner, {note: '条件なしの募集'});
  await createRecruitment(owner, {
    note: 'ほかの球団の募集',
    fixture_id: '20270326-M-L',
    conditions: ['beginners_welcome'],
  });
  const page = await openApp(await createUser());
  await openRecruitments(page);

  await page.getByRole('checkbox', {name: '日付'}).click();
  await pickDate(page, OPENING_DATE);
  await page.getByRole('checkbox', {name: '球団'}).click();
  await page.getByRole('radio', {name: '阪神タイガース'}).click();
  await page.getByRole('checkbox', {name: '初心者歓迎'}).click();

  await expect(getCard(page, 'vs')).toHaveText([new RegExp(NOTE)]);
});

test('giving up a seat reopens the recruitment and hides the meeting note', async ({
  createUser,
  openApp,
}) => {
  const [owner, applicant] = [await createUser(), await createUser()];
  const recruitmentId = await createRecruitment(owner, {
    meeting_note: MEETING_NOTE,
  });
  await owner.api.post(
    `/applications/${await applyTo(applicant, recruitmentId)}/accept`,
    {},
  );
  const page = await openApp(applicant);
  await openDetail(page, recruitmentId);
  await expect(getVisibleText(page, MEETING_NOTE)).toBeVisible();

  await pressButton(page, '同行をキャンセルする');
  await pressButton(page, '同行をやめる');

  await expect(page.getByRole('button', {name: '応募する'})).toBeVisible();
  await expect(getVisibleText(page, MEETING_NOTE)).toHaveCount(0);
});

test('the owner declines an applicant', async ({createUser, openApp}) => {
  const owner = await createUser();
  const recruitmentId = await createRecruitment(owner);
  await applyTo(await createUser({nickname: 'なつき'}), recruitmentId);
  const page = await openApp(owner);
  await openDetail(page, recruitmentId);

  await pressButton(page, 'なつきさんを見送る');
  await pressButton(page, '見送る');

  await expect(getVisibleText(page, '見送り済み')).toBeVisible();
});

test('the owner closes a recruitment from the own list', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  await createRecruitment(owner, {note: NOTE});
  const page = await openApp(owner);
  await openRecruitments(page);
  await pressButton(page, /自分の募集・応募/);
  await getCard(page, NOTE).last().click();

  await pressButton(page, '募集を締め切る');
  await pressButton(page, '締め切る');
  await pressButton(page, '戻る');

  await expect(getCard(page, NOTE)).toContainText('締め切り');
});

test('the owner writes the meeting note', async ({createUser, openApp}) => {
  const owner = await createUser();
  const recruitmentId = await createRecruitment(owner);
  const page = await openApp(owner);
  await openDetail(page, recruitmentId);

  await pressButton(page, '書く');
  await page.getByRole('textbox', {name: /待ち合わせメモ/}).fill(MEETING_NOTE);
  await pressButton(page, '保存する');

  await expect.poll(() => getCurrentRouteName(page)).toBe('RecruitmentDetail');
  await expect(getVisibleText(page, MEETING_NOTE)).toBeVisible();
});

test('the meeting note is cached on acceptance and opens offline', async ({
  createUser,
  openApp,
  apiProxy,
}) => {
  const [owner, applicant] = [await createUser(), await createUser()];
  const recruitmentId = await createRecruitment(owner, {
    meeting_note: MEETING_NOTE,
  });
  const applicationId = await applyTo(applicant, recruitmentId);
  const page = await openApp(applicant, {apiUrl: apiProxy.url});
  await page.clock.setSystemTime(OPENING_WEEK_NOW);
  await owner.api.post(`/applications/${applicationId}/accept`, {});
  await waitForCachedText(page, MEETING_NOTE);

  apiProxy.disconnect();
  await restartApp(page);
  await navigateTo(page, 'RecruitmentDetail', {recruitmentId});

  await expect(getVisibleText(page, MEETING_NOTE)).toBeVisible();
});

test('a link to a women-only recruitment explains the refusal to a man', async ({
  createUser,
  openApp,
}) => {
  const recruitmentId = await createRecruitment(await createUser(), {
    conditions: ['women_only'],
  });
  const page = await openApp(await createUser({gender: 'male'}));

  await navigateTo(page, 'RecruitmentDetail', {recruitmentId});

  await expect(getVisibleText(page, '女性限定の募集です')).toBeVisible();
});
