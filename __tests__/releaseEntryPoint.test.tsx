import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import {AppRegistry, Linking} from 'react-native';
import {updateMe} from '../src/hooks/session/useMe';
import {navigationRef} from '../src/navigation/navigationRef';
import {parseReleaseApiUrl} from '../src/services/api/config';
import {clearCachedFiles} from '../src/services/native/clearCachedFiles';
import {FakeWebSocket} from './chat/support/FakeWebSocket';
import {API_URL, createErrorResponse, createMe, mockApi} from './support';

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

jest.mock('../src/services/native/clearCachedFiles');

let ReleaseApp;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Tonaseki',
  );
  ReleaseApp = getComponent();
});

async function signIn(respondToMe: () => unknown) {
  const requests = mockApi({
    'POST /auth/login': () => ({token: 'token-1', user_id: 'user-1'}),
    'GET /me': respondToMe,
  });
  render(<ReleaseApp />);
  fireEvent.press(await screen.findByRole('button', {name: 'ログイン'}));
  fireEvent.changeText(
    await screen.findByPlaceholderText('fan@example.com'),
    'mio@fans.example',
  );
  const passwordField = screen.getByLabelText('パスワード');
  fireEvent.changeText(passwordField, 'seventh-inning');
  fireEvent(passwordField, 'submitEditing');
  return requests;
}

it('stores the token in the keystore and opens Profile setup for a new user', async () => {
  await signIn(() => createMe({profile: null}));

  expect(await screen.findByText('プロフィール設定')).toBeOnTheScreen();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'session_token',
    'token-1',
    expect.anything(),
  );
});

it('deletes the token and returns to Welcome on a 401', async () => {
  await signIn(() => createErrorResponse(401, {code: 'unauthenticated'}));

  expect(
    await screen.findByLabelText(/もう一度ログインしてください/),
  ).toBeOnTheScreen();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalled();
});

it('clears cached photos and exports when the session ends', async () => {
  clearCachedFiles.mockClear();

  await signIn(() => createErrorResponse(401, {code: 'unauthenticated'}));
  await screen.findByLabelText(/もう一度ログインしてください/);

  expect(clearCachedFiles).toHaveBeenCalledTimes(1);
});

describe('a link that is opened while signed out', () => {
  beforeEach(() => {
    global.WebSocket = FakeWebSocket;
  });

  async function expectRouteNames(names: string[]) {
    await screen.findByTestId('like-balance', {includeHiddenElements: true});
    await waitFor(() =>
      expect(navigationRef.getRootState().routes.map(({name}) => name)).toEqual(
        names,
      ),
    );
  }

  it('opens above the tabs after sign-in', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('tonaseki://post/post-7');

    await signIn(createMe);

    await expectRouteNames(['Tabs', 'PostDetail']);
    expect(navigationRef.getCurrentRoute().params).toEqual({postId: 'post-7'});
  });

  it('waits for profile setup', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('tonaseki://post/post-7');
    await signIn(() => createMe({profile: null}));
    await screen.findByText('プロフィール設定');

    act(() => updateMe(createMe()));

    await expectRouteNames(['Tabs', 'PostDetail']);
  });

  it.each(['tonaseki://unknown/1', 'tonaseki://post/%E0%A4%A'])(
    'is ignored when it is %s',
    async url => {
      Linking.getInitialURL.mockResolvedValueOnce(url);

      await signIn(createMe);

      await expectRouteNames(['Tabs']);
    },
  );
});

it.each([undefined, '', 'http://api.tonaseki.example', 'https://'])(
  'refuses the API address %p',
  value => {
    expect(() => parseReleaseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
