import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {CodeSignInScreen} from '../../src/screens/auth/CodeSignInScreen';
import {renderScreen} from '../support';

beforeEach(() => {
  renderScreen(CodeSignInScreen, {
    me: null,
    params: {email: 'mio@fans.example'},
  });
});

it.each([
  ['確認コード：123 456', '123456'],
  ['１２３４５６', '123456'],
  ['1234567', '123456'],
])('reads the input %s as %s', (text, expectedCode) => {
  fireEvent.changeText(screen.getByLabelText('確認コード'), text);

  expect(screen.getByLabelText('確認コード')).toHaveDisplayValue(expectedCode);
});

it('announces a field error on iOS, which has no live regions', async () => {
  const announce = jest.mocked(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  );

  fireEvent.press(screen.getByRole('button', {name: 'ログイン'}));

  await screen.findByText('6桁の数字を入力してください');
  const isAnnounced = announce.mock.calls.some(
    ([message]) => message === '6桁の数字を入力してください',
  );
  expect(isAnnounced).toBe(Platform.OS === 'ios');
});
