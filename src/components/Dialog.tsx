import {useEffect, type ReactElement, type ReactNode} from 'react';
import {BackHandler, Keyboard, View} from 'react-native';

interface DialogProps {
  label: string;
  /** Called on Android back and on VoiceOver's escape gesture. Without it, both are ignored. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A modal layer that fills its parent. */
export function Dialog({
  label,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onDismiss?.();
        return true;
      },
    );
    return (): void => subscription.remove();
  }, [onDismiss]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      className="absolute inset-0">
      {children}
    </View>
  );
}
