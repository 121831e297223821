import {useEffect, type ReactElement, type ReactNode} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

interface PopInProps {
  delayMs?: number;
  children: ReactNode;
}

/** Scales its children up with a spring when it mounts. */
export function PopIn({delayMs = 0, children}: PopInProps): ReactElement {
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));

  useEffect(() => {
    scale.value = withDelay(
      delayMs,
      withSpring(1, {duration: 450, dampingRatio: 0.55}),
    );
  }, [delayMs, scale]);

  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
