import {act, fireEvent, screen} from '@testing-library/react-native';
import {CodeSignInScreen} from '../../src/screens/auth/CodeSignInScreen';
import {useSentCodeStore} from '../../src/store/sentCode';
import {mockApi, renderScreen} from '../support';

const EMAIL = 'mio@fans.example';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('offers to resend the code only after the countdown', async () => {
  const requests = mockApi({'POST /auth/code/request': () => ({})});
  useSentCodeStore.setState({
    sentCode: {email: EMAIL, resendAtMs: Date.now() + 60_000},
  });
  renderScreen(CodeSignInScreen, {me: null, params: {email: EMAIL}});

  await act(() => jest.advanceTimersByTimeAsync(59_000));
  expect(screen.getByText('再送まで あと1秒')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  fireEvent.press(screen.getByRole('button', {name: 'コードを再送する'}));

  await screen.findByText('再送まで あと60秒');
  expect(requests).toMatchObject([{body: {email: EMAIL}}]);
});
