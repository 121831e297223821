import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Returns the height of the profile photo: about square, but at most half of a short screen. */
export function usePhotoHeight(): number {
  const {width, height} = useWindowDimensions();
  const {top} = useSafeAreaInsets();

  return Math.min(width, height * 0.46) + top / 2;
}
