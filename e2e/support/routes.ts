import type {TestUser} from './fixtures';

export type Route = [name: string, params?: object];

/** Returns the screens that load data from the API, by screenshot name. `user` must be the seeded login. */
export async function listDataRoutes({
  api,
}: TestUser): Promise<Record<string, Route>> {
  const getFirstItem = async (path: string) => (await api.get(path)).items[0];
  const [user, plan, recruitment, post, conversation] = await Promise.all(
    [
      '/users',
      '/attendance-plans',
      '/recruitments',
      '/posts',
      '/conversations',
    ].map(getFirstItem),
  );
  return {
    schedule: ['Games', {section: 'schedule'}],
    recruitments: ['Games', {section: 'recruitments'}],
    timeline: ['Timeline'],
    likes: ['Likes'],
    chats: ['Chats'],
    'chat-room': ['ChatRoom', {conversationId: conversation.id}],
    'user-detail': ['UserDetail', {userId: user.user_id}],
    'player-fans': ['PlayerFans', {playerName: '背番号5'}],
    game: ['Game', {fixtureId: plan.game.fixture_id}],
    attendees: ['Attendees', {planId: plan.id}],
    recruitment: ['RecruitmentDetail', {recruitmentId: recruitment.id}],
    'recruitments-mine': ['MyRecruitments'],
    post: ['PostDetail', {postId: post.id}],
    wallet: ['Wallet'],
    'notification-settings': ['NotificationSettings'],
    'blocked-users': ['BlockedUsers'],
    'ended-chats': ['EndedChats'],
    legal: ['Legal', {document: 'terms'}],
  };
}
