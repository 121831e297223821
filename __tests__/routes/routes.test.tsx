import {act, render, screen, waitFor} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {App} from '../../App';
import clubs from '../../server/data/clubs.json';
import {THEME_COLORS} from '../../src/constants/colors';
import {navigationRef} from '../../src/navigation/navigationRef';
import {nativeServices} from '../../src/services/native';
import {queryClient} from '../../src/store/queryClient';
import {startSession} from '../../src/store/session';
import {FakeWebSocket} from '../chat/support/FakeWebSocket';
import {API_URL, createMe, createServices, mockApi} from '../support';
import {registerNativeStyles} from './nativeStyles';
import {createSampleHandlers, SAMPLE_ID} from './sampleApi';

jest.mock('@react-native-community/datetimepicker', () => () => null);

const REPORT_TARGET = {
  targetType: 'user',
  targetId: SAMPLE_ID,
  userId: SAMPLE_ID,
  nickname: 'なつき',
};

/** The union of the parameters that routes require. */
const ROUTE_PARAMS = {
  ...REPORT_TARGET,
  conversationId: SAMPLE_ID,
  document: SAMPLE_ID,
  email: 'mio@tonaseki.example',
  fixtureId: SAMPLE_ID,
  nextRoute: 'SignUp',
  photoUrl: '/photos/sample',
  playerName: '山田',
  postId: SAMPLE_ID,
  recruitmentId: SAMPLE_ID,
  subject: REPORT_TARGET,
};

const TAB_PARAMS = [
  {screen: 'Games', params: {section: 'schedule'}},
  {screen: 'Games', params: {section: 'recruitments'}},
  {screen: 'Timeline'},
  {screen: 'Likes'},
  {screen: 'Chats'},
];

const MEMBER = createMe();
MEMBER.membership.has_paid_entitlement = true;

/** Queries update outside `act`, and Jest gives a sheet's scroll view no native handle. */
const TEST_ENVIRONMENT_WARNING = /act\(|scrollable node handle/;

let consoleSpies: jest.SpyInstance[];

beforeEach(() => {
  registerNativeStyles();
  FakeWebSocket.install();
  // NativeWind reports a class that remounts its component with console.log.
  consoleSpies = ['error', 'warn', 'log'].map(method =>
    jest.spyOn(console, method).mockImplementation(),
  );
});

afterEach(() => consoleSpies.forEach(spy => spy.mockRestore()));

/** Starts the app with the release build's services, signed out when `me` is null. */
async function startApp(me: ReturnType<typeof createMe> | null) {
  const {tokenStorage, clearCachedFiles} = createServices();
  mockApi({
    ...createSampleHandlers(),
    'GET /clubs': () => ({items: clubs}),
    'GET /me': () => me,
  });
  if (me !== null) {
    await startSession({token: 'token-1', userId: me.user_id}, tokenStorage);
  }
  render(
    <App
      apiUrl={API_URL}
      services={{...nativeServices, tokenStorage, clearCachedFiles}}
    />,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Shows only the route `name`, and waits until it has loaded. */
async function openRoute(name: string, params?: object) {
  await act(async () => navigationRef.reset({routes: [{name, params}]}));
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByRole('progressbar').length).toBe(0);
  });
}

function listRenderErrors(): string[] {
  const consoleMessages = consoleSpies
    .flatMap(spy => spy.mock.calls)
    .map(call => call.join(' '))
    .filter(message => !TEST_ENVIRONMENT_WARNING.test(message));
  const failedQueryHashes = queryClient
    .getQueryCache()
    .findAll({predicate: query => query.state.status === 'error'})
    .map(query => query.queryHash);
  return [...consoleMessages, ...failedQueryHashes];
}

it.each([
  ['signed out', null],
  ['without a profile', createMe({profile: null})],
  ['suspended', createMe({status: 'suspended'})],
  ['a member', MEMBER],
])(
  'renders every route of a user who is %s',
  async (_description, me) => {
    await startApp(me);

    for (const name of navigationRef.getRootState().routeNames) {
      await openRoute(name, name === 'Tabs' ? undefined : ROUTE_PARAMS);

      expect([name, listRenderErrors()]).toEqual([name, []]);
    }
  },
  300_000,
);

it.each(TAB_PARAMS)('renders the tab %j', async params => {
  await startApp(MEMBER);

  await openRoute('Tabs', params);

  expect(navigationRef.getCurrentRoute().name).toBe(params.screen);
  expect(listRenderErrors()).toEqual([]);
});

it('resolves a colour class through the theme variables', async () => {
  await startApp(null);

  const button = screen.getByRole('button', {name: 'ログイン'});

  expect(StyleSheet.flatten(button.props.style)).toMatchObject({
    backgroundColor: THEME_COLORS.dark['surface-muted'],
    minHeight: 52,
  });
});
