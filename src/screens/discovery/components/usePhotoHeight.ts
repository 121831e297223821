import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWindowClass} from '../../../components/useWindowClass';

/** Returns the height of the profile photo: about square, but lower in a short window so that the bio stays in view. */
export function usePhotoHeight(): number {
  const {width, height} = useWindowDimensions();
  const {top} = useSafeAreaInsets();
  const heightRatio = useWindowClass().isShort ? 0.4 : 0.46;

  return Math.min(width, height * heightRatio) + top / 2;
}
