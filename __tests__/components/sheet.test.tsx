import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {BackHandler, Text} from 'react-native';
import {ConfirmSheet} from '../../src/components/ConfirmSheet';
import {renderScreen} from '../support';

/** Renders an open sheet, presses Android back, and returns the outcome. */
async function pressBackOnSheet(isPending: boolean) {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderScreen(() => (
    <ConfirmSheet
      isOpen
      title="削除しますか？"
      confirmLabel="削除"
      isPending={isPending}
      onConfirm={jest.fn()}
      onClose={onClose}
    />
  ));
  await screen.findByText('削除しますか？');
  const [, listener] = addListener.mock.lastCall;
  let isHandled;
  act(() => {
    isHandled = listener();
  });
  return {isHandled, closeCount: onClose.mock.calls.length};
}

it('closes the sheet instead of the screen on Android back', async () => {
  expect(await pressBackOnSheet(false)).toEqual({
    isHandled: true,
    closeCount: 1,
  });
});

it('ignores Android back while the confirmed action is pending', async () => {
  expect(await pressBackOnSheet(true)).toEqual({
    isHandled: true,
    closeCount: 0,
  });
});

it('closes the sheet when another screen opens', async () => {
  const Stack = createNativeStackNavigator();
  const onClose = jest.fn();
  let navigation;
  renderScreen(() => (
    <Stack.Navigator>
      <Stack.Screen name="First">
        {props => {
          navigation = props.navigation;
          return (
            <ConfirmSheet
              isOpen
              title="削除しますか？"
              confirmLabel="削除"
              onConfirm={jest.fn()}
              onClose={onClose}
            />
          );
        }}
      </Stack.Screen>
      <Stack.Screen name="Second">{() => null}</Stack.Screen>
    </Stack.Navigator>
  ));
  await screen.findByText('削除しますか？');

  act(() => navigation.navigate('Second'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('hides the screen from screen readers only while a sheet is open', async () => {
  function SheetScreen() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <>
        <Text>背面の画面</Text>
        <ConfirmSheet
          isOpen={isOpen}
          title="削除しますか？"
          confirmLabel="削除"
          onConfirm={jest.fn()}
          onClose={() => setIsOpen(false)}
        />
      </>
    );
  }
  renderScreen(SheetScreen);
  const cancelButton = await screen.findByText('キャンセル');
  expect(screen.queryByText('背面の画面')).toBeNull();

  fireEvent.press(cancelButton);

  expect(screen.getByText('背面の画面')).toBeOnTheScreen();
});
