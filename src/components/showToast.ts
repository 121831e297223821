import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

import type {IconName} from './Icon';

export interface ToastOptions {
  type: 'success' | 'error' | 'info';
  message: string;
  title?: string;
  /** Replaces the icon of `type`. */
  icon?: IconName;
  onPress?: () => void;
}

export function showToast(options: ToastOptions): void {
  Toast.show({type: 'message', props: options});
  AccessibilityInfo.announceForAccessibility(
    [options.title, options.message].join(' ').trim(),
  );
}
