import {captureScreen, navigateTo, test} from '../support';
import {
  applyTo,
  createRecruitment,
  OPENING_DATE,
  OPENING_WEEK_NOW,
  openSchedule,
} from '../support/games';
import type {Route} from '../support/routes';

function createText(characterCount: number): string {
  return '甲子園のライトスタンドで応援します。'
    .repeat(characterCount)
    .slice(0, characterCount);
}

test('longest text in plans, recruitments and chats', async ({
  createUser,
  openApp,
  setClock,
}) => {
  await setClock(OPENING_WEEK_NOW);
  const createFan = () =>
    createUser({nickname: createText(20), gender: 'female', like_balance: 1});
  const [owner, companion, applicant] = await Promise.all(
    Array.from({length: 3}, createFan),
  );
  const game = {date: OPENING_DATE, fixture_id: null, venue: createText(60)};
  await owner.api.post('/attendance-plans', {
    ...game,
    seat_area: createText(40),
    visibility: 'everyone',
  });
  const recruitmentId = await createRecruitment(owner, {
    ...game,
    capacity: 5,
    conditions: ['women_only', 'beginners_welcome', 'late_arrival_allowed'],
    note: createText(300),
    meeting_note: createText(300),
  });
  const applicationId = await applyTo(companion, recruitmentId);
  const {conversation_id: conversationId} = await owner.api.post(
    `/applications/${applicationId}/accept`,
    {},
  );
  await applyTo(applicant, recruitmentId);
  await applicant.api.post('/likes', {user_id: owner.user_id});
  const routes: Record<string, Route> = {
    likes: ['Likes'],
    chats: ['Chats'],
    'chat-room': ['ChatRoom', {conversationId}],
    'recruitments-mine': ['MyRecruitments'],
    recruitment: ['RecruitmentDetail', {recruitmentId}],
    'meeting-note-form': ['MeetingNoteForm', {recruitmentId}],
  };

  const page = await openApp(owner);
  await openSchedule(page);
  await captureScreen(page, 'schedule-longest');
  for (const [name, route] of Object.entries(routes)) {
    await navigateTo(page, ...route);
    await captureScreen(page, `${name}-longest`);
  }
});
