import {
  captureScreen,
  navigateTo,
  pickDate,
  pressButton,
  test,
} from '../support';
import {
  applyTo,
  createRecruitment,
  OPENING_WEEK_NOW,
  openRecruitments,
} from '../support/games';

test('list, details and form', async ({demoUser, openApp}) => {
  const listRecruitments = async (path: string) =>
    (await demoUser.api.get(path)).items;
  const [open] = await listRecruitments('/recruitments');
  const [own] = await listRecruitments('/me/recruitments?role=owner');
  const [pending, accepted] = await listRecruitments(
    '/me/recruitments?role=applicant',
  );
  const page = await openApp(demoUser);

  await navigateTo(page, 'Games', {section: 'recruitments'});
  await captureScreen(page, 'recruitments');
  await navigateTo(page, 'MyRecruitments');
  await captureScreen(page, 'recruitments-mine');
  await page.getByRole('tab', {name: '応募した'}).click();
  await captureScreen(page, 'recruitments-applied');
  await navigateTo(page, 'RecruitmentForm', {
    date: open.game.date,
    fixtureId: open.game.fixture_id,
  });
  await captureScreen(page, 'recruitment-form');
  await page.getByText('チケットは各自で').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'recruitment-form-notes');
  for (const [name, {id}] of Object.entries({open, pending, accepted, own})) {
    await navigateTo(page, 'Games');
    await navigateTo(page, 'RecruitmentDetail', {recruitmentId: id});
    await captureScreen(page, `recruitment-${name}`);
  }
  await captureScreen(page, 'recruitment-own-end', {isScrolledToEnd: true});
  await pressButton(page, /さんを承認$/);
  await captureScreen(page, 'recruitment-accept');
});

test('empty lists and ended recruitments', async ({
  createUser,
  openApp,
  setClock,
}) => {
  await setClock(OPENING_WEEK_NOW);
  const user = await createUser({gender: 'male'});
  const owner = await createUser({nickname: 'なつき', gender: 'female'});
  const page = await openApp(user);
  await openRecruitments(page);

  await pressButton(page, /自分の募集・応募/);
  await page.getByRole('tab', {name: '応募した'}).click();
  await captureScreen(page, 'recruitments-applied-empty');
  await navigateTo(page, 'Games', {section: 'recruitments'});
  await page.getByRole('checkbox', {name: '日付'}).click();
  await pickDate(page, '2027-12-01');
  await captureScreen(page, 'recruitments-filtered-empty');

  const ids = {
    'no-applicants': await createRecruitment(user, {capacity: 2}),
    declined: await createRecruitment(owner, {note: '開幕戦をいっしょに！'}),
    'women-only': await createRecruitment(owner, {conditions: ['women_only']}),
  };
  const applicationId = await applyTo(user, ids.declined);
  await owner.api.post(`/applications/${applicationId}/decline`, {});
  for (const [name, recruitmentId] of Object.entries(ids)) {
    await navigateTo(page, 'Games');
    await navigateTo(page, 'RecruitmentDetail', {recruitmentId});
    await captureScreen(page, `recruitment-${name}`);
  }
  await navigateTo(page, 'MeetingNoteForm', {
    recruitmentId: ids['no-applicants'],
  });
  await captureScreen(page, 'meeting-note-form');
});
