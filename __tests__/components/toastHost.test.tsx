import {act, screen, within} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {showToast} from '../../src/components/showToast';
import {renderScreen} from '../support';

it('shows a toast above native modals on iOS, without trapping VoiceOver', () => {
  renderScreen(() => null);

  act(() => showToast({type: 'info', message: '保存しました'}));

  const overlays = screen.UNSAFE_queryAllByType(FullWindowOverlay);
  expect(screen.getByText('保存しました')).toBeOnTheScreen();
  expect(
    overlays.map(overlay => ({
      isModal: overlay.props.unstable_accessibilityContainerViewIsModal,
      hasToast: within(overlay).queryByText('保存しました') !== null,
    })),
  ).toEqual(Platform.OS === 'ios' ? [{isModal: false, hasToast: true}] : []);
});
