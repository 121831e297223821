import {onlineManager} from '@tanstack/react-query';
import {act, screen, userEvent} from '@testing-library/react-native';
import {invalidateRoots} from '../../src/hooks/queryKeys';
import {UserDetailScreen} from '../../src/screens/discovery/UserDetailScreen';
import {createErrorResponse, createMe, mockApi, renderScreen} from '../support';

const PROFILE = {
  user_id: 'user-2',
  nickname: 'なつき',
  club_id: 2,
  prefecture_code: 27,
  gender: 'female',
  fan_level: 'regular',
  age_decade: 20,
  last_seen: 'hour',
  thumbnail_url: null,
  bio: '',
  favourite_player: '',
  photos: [],
  attendance_plans: [],
  shared_game: null,
  has_same_favourite_player: false,
  message_cost: 3,
  can_message: true,
  conversation_id: null,
  is_friend: false,
  has_liked: false,
  has_liked_me: false,
};

function renderProfile(handlers = {}, me = createMe()) {
  const requests = mockApi({
    'GET /me': () => me,
    'GET /users/user-2': () => PROFILE,
    ...handlers,
  });
  renderScreen(UserDetailScreen, {params: {userId: 'user-2'}, me});
  return requests;
}

afterEach(() => act(() => onlineManager.setOnline(true)));

it('disables both spends offline and gives the reason', async () => {
  renderProfile();
  await screen.findByText('なつき');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', {name: /^いいね/})).toBeDisabled();
  expect(screen.getByRole('button', {name: /^メッセージ/})).toBeDisabled();
  expect(
    screen.getByText('オフラインの間は、いいねを使えません'),
  ).toBeOnTheScreen();
});

it('sends the displayed cost and shows the new one after cost_changed', async () => {
  let messageCost = 1;
  const requests = renderProfile({
    'GET /users/user-2': () => ({...PROFILE, message_cost: messageCost}),
    'POST /conversations': () => {
      messageCost = 3;
      return createErrorResponse(409, {code: 'cost_changed'});
    },
  });

  await userEvent.press(
    await screen.findByRole('button', {name: 'メッセージ（1個使います）'}),
  );

  expect(
    await screen.findByRole('button', {name: 'メッセージ（3個使います）'}),
  ).toBeOnTheScreen();
  expect(
    requests
      .filter(({route}) => route === 'POST /conversations')
      .map(({body}) => body),
  ).toEqual([{user_id: 'user-2', expected_cost: 1}]);
});

it('shows a like as sent when only its response was lost', async () => {
  let hasLiked = false;
  renderProfile({
    'GET /users/user-2': () => ({...PROFILE, has_liked: hasLiked}),
    'POST /likes': () => {
      hasLiked = true;
      throw new TypeError('Network request failed');
    },
  });

  await userEvent.press(await screen.findByRole('button', {name: /^いいね/}));

  expect(await screen.findByText('いいね済み')).toBeOnTheScreen();
});

it('does not offer Membership to a member whose balance is too low', async () => {
  const me = createMe({like_balance: 0});
  me.membership.has_paid_entitlement = true;
  renderProfile(
    {
      'POST /likes': () =>
        createErrorResponse(402, {code: 'insufficient_likes'}),
    },
    me,
  );

  await userEvent.press(await screen.findByRole('button', {name: /^いいね/}));

  expect(
    await screen.findByText('いいねがあと1個足りません'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('メンバーシップを見る')).toBeNull();
});

it('removes a cached profile when the server answers not_found', async () => {
  renderProfile();
  await screen.findByText('なつき');

  mockApi({});
  await act(() => invalidateRoots('users'));

  expect(
    await screen.findByText('プロフィールが見つかりません'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('なつき')).toBeNull();
});
