import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {NotificationSettingsScreen} from '../../src/screens/settings/NotificationSettingsScreen';
import {unavailablePushService, type PushStatus} from '../../src/services/push';
import {createErrorResponse, mockApi, renderScreen} from '../support';

// The native switch has a different prop on each platform.
const VALUE_PROP = Platform.OS === 'ios' ? 'value' : 'on';

function renderSettings(
  status: PushStatus,
  isPushAvailable: boolean,
  handlers = {},
) {
  const openSettings = jest.fn();
  mockApi({
    'GET /me/notification-settings': () => ({
      is_push_available: isPushAvailable,
      disabled_types: [],
    }),
    ...handlers,
  });
  renderScreen(NotificationSettingsScreen, {
    services: {
      push: {...unavailablePushService, getStatus: async () => status},
      deviceSettings: {openSettings},
    },
  });
  return openSettings;
}

it('opens the device settings when notifications are denied', async () => {
  const openSettings = renderSettings('denied', true);

  await userEvent.press(
    await screen.findByRole('button', {name: '端末の設定を開く'}),
  );

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['unavailable', true],
  ['denied', false],
] as const)(
  'reports push as unavailable when the device is %s and is_push_available is %s',
  async (status, isPushAvailable) => {
    renderSettings(status, isPushAvailable);

    expect(
      await screen.findByText('プッシュ通知は利用できません'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: '端末の設定を開く'})).toBeNull();
  },
);

it('restores a switch when saving fails', async () => {
  let sendResponse: (response: Response) => void;
  const response = new Promise(resolve => {
    sendResponse = resolve;
  });
  renderSettings('granted', true, {
    'PUT /me/notification-settings': () => response,
  });
  const getSwitch = () => screen.getByLabelText('いいね');

  fireEvent(await screen.findByLabelText('いいね'), 'valueChange', false);
  await waitFor(() => expect(getSwitch()).toHaveProp(VALUE_PROP, false));
  sendResponse(createErrorResponse(503, {code: 'service_unavailable'}));

  await waitFor(() => expect(getSwitch()).toHaveProp(VALUE_PROP, true));
});
