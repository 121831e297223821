import type {ReactElement} from 'react';
import {Platform, Pressable, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import {IconCircle} from './IconCircle';
import type {ToastOptions} from './showToast';
import {Text} from './Text';
import {FLOATING_SHADOW} from './theme/shadows';

const APPEARANCES = {
  success: {icon: 'check', tone: 'accent'},
  error: {icon: 'warning', tone: 'danger'},
  info: {icon: 'info', tone: 'secondary'},
} as const;

function renderToast({
  props,
  hide,
  isVisible,
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  const {icon, tone} = APPEARANCES[props.type];

  return (
    <View className="w-full px-4">
      <Pressable
        role="button"
        testID="toast"
        onPress={() => {
          hide();
          props.onPress?.();
        }}
        className="flex-row items-center gap-3 rounded-card bg-inverse py-2.5 pl-2.5 pr-4 active:opacity-90"
        style={FLOATING_SHADOW}>
        <IconCircle icon={props.icon ?? icon} tone={tone} size={36} />
        <View className="flex-1">
          {props.title !== undefined && (
            <Text weight="bold" color="on-inverse" numberOfLines={1}>
              {props.title}
            </Text>
          )}
          <Text
            variant="label"
            weight={props.title ? 'regular' : 'semibold'}
            color="on-inverse"
            numberOfLines={props.title ? 2 : undefined}>
            {props.message}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {message: renderToast};
const NO_ANIMATION = {type: 'timing', duration: 0} as const;

export function ToastHost(): ReactElement {
  const {top} = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const toast = (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + 8}
      visibilityTime={3500}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );

  // iOS presents a modal route above the root view. An overlay that is modal
  // for accessibility, the default, would hide the entire app from VoiceOver.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}
