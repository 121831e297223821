import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

interface WindowClass {
  isNarrow: boolean;
  isShort: boolean;
}

/** Returns the breakpoints at which layouts switch to their small-phone variant. */
export function useWindowClass(): WindowClass {
  const {width, height} = useWindowDimensions();

  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}
