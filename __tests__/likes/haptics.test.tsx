import {screen, userEvent} from '@testing-library/react-native';
import {LikeButton} from '../../src/screens/likes/components/LikeButton';
import {NewFriendScreen} from '../../src/screens/likes/NewFriendScreen';
import {playLikeHaptic, playSuccessHaptic} from '../../src/services/haptics';
import {createErrorResponse, createMe, mockApi, renderScreen} from '../support';

jest.mock('../../src/services/haptics');

beforeEach(() => jest.clearAllMocks());

async function pressLike(respond: () => unknown) {
  mockApi({'GET /me': () => createMe(), 'POST /likes': respond});
  renderScreen(() => (
    <LikeButton user={{user_id: 'user-2'}} hasLiked={false} label="いいね" />
  ));
  await userEvent.press(screen.getByRole('button', {name: /^いいね/}));
}

it('plays a haptic when a like is sent', async () => {
  await pressLike(() => ({is_friend: false, like_balance: 3}));

  await screen.findByText('いいね済み');
  expect(playLikeHaptic).toHaveBeenCalledTimes(1);
});

it('plays no haptic when a like is refused', async () => {
  await pressLike(() => createErrorResponse(402, {code: 'insufficient_likes'}));

  await screen.findByText(/足りません/);
  expect(playLikeHaptic).not.toHaveBeenCalled();
});

it('plays a haptic for a new friendship', async () => {
  mockApi({'GET /me': () => createMe()});

  renderScreen(NewFriendScreen, {params: {userId: 'user-2'}});

  await screen.findByText('友だちになりました！');
  expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
});
