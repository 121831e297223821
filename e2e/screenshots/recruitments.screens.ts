import {captureScreen, navigateTo, pressButton, test} from '../support';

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
  await navigateTo(page, 'RecruitmentForm', {
    date: open.game.date,
    fixtureId: open.game.fixture_id,
  });
  await page.mouse.move(160, 420);
  await page.mouse.wheel(0, 520);
  await captureScreen(page, 'recruitment-form');
  for (const [name, {id}] of Object.entries({open, pending, accepted, own})) {
    await navigateTo(page, 'Games');
    await navigateTo(page, 'RecruitmentDetail', {recruitmentId: id});
    await captureScreen(page, `recruitment-${name}`);
  }
  await pressButton(page, /さんを承認$/);
  await captureScreen(page, 'recruitment-accept');
});
