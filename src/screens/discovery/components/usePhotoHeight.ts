import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Leaves room for the name and the tags above the footer. */
const MAX_WINDOW_HEIGHT_RATIO = 0.57;

/** Returns the height of the profile photo: square on a phone, so that a face is not cropped. */
export function usePhotoHeight(): number {
  const {width, height} = useWindowDimensions();
  const {top} = useSafeAreaInsets();

  return Math.min(width, height * MAX_WINDOW_HEIGHT_RATIO) + top / 2;
}
