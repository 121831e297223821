import {act, screen, waitFor} from '@testing-library/react-native';
import {ChatRoomScreen} from '../src/screens/chat/ChatRoomScreen';
import {SessionLoadingScreen} from '../src/screens/common/SessionLoadingScreen';
import {UserDetailScreen} from '../src/screens/discovery/UserDetailScreen';
import {WalletScreen} from '../src/screens/wallet/WalletScreen';
import {queryClient} from '../src/store/queryClient';
import {useSessionStore} from '../src/store/session';
import {createErrorResponse, createMe, mockApi, renderScreen} from './support';

const ERROR_TITLE = '読み込めませんでした';

beforeEach(() => {
  useSessionStore.setState({session: {token: 'token-1', userId: 'user-1'}});
});

it.each([
  ['a list', WalletScreen, 'GET /me/ledger', {}],
  ['a profile', UserDetailScreen, 'GET /users/2', {params: {userId: '2'}}],
  [
    'a room',
    ChatRoomScreen,
    'GET /conversations/1',
    {params: {conversationId: '1'}},
  ],
  ['the session', SessionLoadingScreen, 'GET /me', {me: null}],
])(
  'keeps the error of %s during a retry',
  async (_name, Screen, route, options) => {
    let isRetry = false;
    const requests = mockApi({
      'GET /me': () => createMe(),
      [route]: () =>
        isRetry
          ? new Promise(() => {})
          : createErrorResponse(500, {code: 'internal_error'}),
    });
    const countRequests = () =>
      requests.filter(request => request.route === route).length;
    renderScreen(Screen, options);
    await screen.findByText(ERROR_TITLE);
    const initialRequestCount = countRequests();

    isRetry = true;
    act(() => {
      void queryClient.refetchQueries();
    });
    await waitFor(() => expect(countRequests()).toBe(initialRequestCount + 1));

    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
  },
);
