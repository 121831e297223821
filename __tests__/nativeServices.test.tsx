import DateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent, screen} from '@testing-library/react-native';
import {File} from 'expo-file-system';
import {Appearance, Linking, Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {nativeServices} from '../src/services/native';
import {renderScreen} from './support';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('expo-file-system', () => ({File: jest.fn()}));
jest.mock('@react-native-community/datetimepicker', () => () => null);

it.each([
  [
    {assets: [{uri: 'file:///photo.heic'}]},
    {outcome: 'selected', uri: 'file:///photo.heic'},
  ],
  [{didCancel: true}, {outcome: 'cancelled'}],
  [{errorCode: 'permission'}, {outcome: 'denied'}],
  [{errorCode: 'others'}, {outcome: 'failed'}],
])('maps the picker response %j', async (response, expectedSelection) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await nativeServices.photoLibrary.pickPhoto()).toEqual(
    expectedSelection,
  );
});

it("deletes the picker's copy of a photo", () => {
  const deletedUris: string[] = [];
  File.mockImplementation(uri => ({delete: () => deletedUris.push(uri)}));

  nativeServices.photoLibrary.deleteCopy('file:///tmp/photo.jpg');

  expect(deletedUris).toEqual(['file:///tmp/photo.jpg']);
});

it('opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');

  await nativeServices.deviceSettings.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the theme %s to system dialogs', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeServices.setSystemTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('has no store adapter and reports push as unavailable', async () => {
  expect(nativeServices.billing).toBeNull();
  expect(await nativeServices.push.getStatus()).toBe('unavailable');
});

it.each([0, 23])(
  "returns the picked calendar date at %i:30 in the device's time zone",
  hour => {
    const onSelect = jest.fn();
    renderScreen(() => (
      <nativeServices.DatePicker
        isOpen
        title="日付"
        value="2027-04-10"
        onSelect={onSelect}
        onClose={() => {}}
      />
    ));

    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date(2027, 3, 17, hour, 30),
    );
    if (Platform.OS === 'ios') {
      fireEvent.press(screen.getByText('完了'));
    }

    expect(onSelect).toHaveBeenCalledWith('2027-04-17');
  },
);
