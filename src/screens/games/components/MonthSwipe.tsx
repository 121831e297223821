import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {IsoDate} from '../../../utils/dates';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
const SWIPE_VELOCITY = 500;
/** The fraction of the finger's movement that the content follows. */
const DRAG_RATIO = 0.4;
const SLIDE_DISTANCE = 64;
/** The offset at which the content is transparent. */
const FADE_DISTANCE = 120;
const SLIDE_CONFIG = {duration: 200};

interface MonthSwipeProps {
  /** A change slides `children` in from the side of the new month. */
  monthStart: IsoDate;
  onSwipe: (monthOffset: 1 | -1) => void;
  children: ReactNode;
}

export function MonthSwipe({
  monthStart,
  onSwipe,
  children,
}: MonthSwipeProps): ReactElement {
  const offsetX = useSharedValue(0);
  const previousMonthStartRef = useRef(monthStart);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offsetX.value) / FADE_DISTANCE),
    transform: [{translateX: offsetX.value}],
  }));

  useEffect(() => {
    if (monthStart !== previousMonthStartRef.current) {
      const direction = monthStart > previousMonthStartRef.current ? 1 : -1;
      previousMonthStartRef.current = monthStart;
      offsetX.value = withSequence(
        withTiming(direction * SLIDE_DISTANCE, {duration: 0}),
        withTiming(0, SLIDE_CONFIG),
      );
    }
  }, [monthStart, offsetX]);

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({translationX}) => {
      offsetX.value = translationX * DRAG_RATIO;
    })
    .onEnd(({translationX, velocityX}, isCompleted) => {
      offsetX.value = withTiming(0, SLIDE_CONFIG);
      const isSwipe =
        Math.abs(translationX) > SWIPE_DISTANCE ||
        Math.abs(velocityX) > SWIPE_VELOCITY;
      if (isCompleted && isSwipe) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={slideStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
