import {fireEvent, screen} from '@testing-library/react-native';
import {EditProfileScreen} from '../../src/screens/profile/EditProfileScreen';
import {createErrorResponse, mockApi, renderScreen} from '../support';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function submitNickname(nickname: string): void {
  fireEvent.changeText(screen.getByLabelText('ニックネーム'), nickname);
  fireEvent.press(screen.getByRole('button', {name: '保存する'}));
}

it('sends a nickname of 20 family emoji and keeps it when the request fails', async () => {
  const requests = mockApi({
    'PUT /me/profile': () => Promise.reject(new TypeError('connection reset')),
  });
  renderScreen(EditProfileScreen);

  submitNickname(FAMILY_EMOJI.repeat(20));

  await screen.findAllByText(/サーバーに接続できません/);
  expect(requests[0].body).toMatchObject({nickname: FAMILY_EMOJI.repeat(20)});
  expect(screen.getByDisplayValue(FAMILY_EMOJI.repeat(20))).toBeOnTheScreen();
});

it('rejects a nickname of 21 family emoji without a request', async () => {
  const requests = mockApi({});
  renderScreen(EditProfileScreen);

  submitNickname(FAMILY_EMOJI.repeat(21));

  expect(
    await screen.findByText('文字数の上限を超えています'),
  ).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it("shows the server's field error at its field", async () => {
  mockApi({
    'PUT /me/profile': () =>
      createErrorResponse(422, {
        code: 'validation_failed',
        field_errors: {gender: 'gender_change_too_soon'},
      }),
  });
  renderScreen(EditProfileScreen);

  submitNickname('さくら');

  expect(
    await screen.findByText('性別を変更できるのは30日に1回です'),
  ).toBeOnTheScreen();
});

it('offers the device settings when photo access is denied', async () => {
  const openSettings = jest.fn();
  renderScreen(EditProfileScreen, {
    services: {
      photoLibrary: {pickPhoto: async () => ({outcome: 'denied'})},
      deviceSettings: {openSettings},
    },
  });

  fireEvent.press(screen.getAllByRole('button', {name: '写真を追加'})[0]);
  fireEvent.press(await screen.findByText('端末の設定を開く'));

  expect(openSettings).toHaveBeenCalledTimes(1);
});
