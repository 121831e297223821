import {useWindowDimensions, type ViewStyle} from 'react-native';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

interface PhotoZoom {
  gesture: ComposedGesture;
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Fades the backdrop during a swipe that would dismiss. */
  backdropStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Toggles between the fitted and the enlarged size, around the centre. */
  toggleZoom: () => void;
}

/** Pinch, pan and double tap for a view that fills the window. A vertical swipe at the fitted size dismisses. */
export function usePhotoZoom(onDismiss: () => void): PhotoZoom {
  const {width, height} = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Clamps the offsets so that the view still covers the window. */
  function animateTo(nextScale: number, x: number, y: number): void {
    'worklet';
    const maxX = (width * (nextScale - 1)) / 2;
    const maxY = (height * (nextScale - 1)) / 2;
    scale.value = withTiming(nextScale);
    offsetX.value = withTiming(clamp(x, -maxX, maxX));
    offsetY.value = withTiming(clamp(y, -maxY, maxY));
  }

  function toggleZoomAt(x: number, y: number): void {
    'worklet';
    const nextScale = scale.value > 1 ? 1 : DOUBLE_TAP_SCALE;
    animateTo(
      nextScale,
      (width / 2 - x) * (nextScale - 1),
      (height / 2 - y) * (nextScale - 1),
    );
  }

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange, focalX, focalY}) => {
      const nextScale = clamp(scale.value * scaleChange, 1, MAX_SCALE);
      const growth = nextScale / scale.value - 1;
      // Keeps the point between the fingers stationary.
      offsetX.value += (offsetX.value + width / 2 - focalX) * growth;
      offsetY.value += (offsetY.value + height / 2 - focalY) * growth;
      scale.value = nextScale;
    })
    .onEnd(() => animateTo(scale.value, offsetX.value, offsetY.value));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({changeX, changeY}) => {
      offsetX.value += changeX;
      offsetY.value += changeY;
    })
    .onEnd(({translationY}, isCompleted) => {
      if (
        isCompleted &&
        scale.value === 1 &&
        Math.abs(translationY) > DISMISS_DISTANCE
      ) {
        scheduleOnRN(onDismiss);
      } else {
        animateTo(scale.value, offsetX.value, offsetY.value);
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({x, y}) => toggleZoomAt(x, y));

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      {translateX: offsetX.value},
      {translateY: offsetY.value},
      {scale: scale.value},
    ],
  }));

  const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: scale.value === 1 ? 1 - Math.abs(offsetY.value) / height : 1,
  }));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    zoomStyle,
    backdropStyle,
    toggleZoom: () => toggleZoomAt(width / 2, height / 2),
  };
}
