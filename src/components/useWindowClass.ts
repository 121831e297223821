import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;
const MIN_LARGE_FONT_SCALE = 1.5;

interface WindowClass {
  isNarrow: boolean;
  isShort: boolean;
  hasLargeText: boolean;
}

/** Returns the breakpoints at which layouts switch to their small-phone or large-text variant. */
export function useWindowClass(): WindowClass {
  const {width, height, fontScale} = useWindowDimensions();

  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
