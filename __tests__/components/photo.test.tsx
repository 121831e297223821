import {screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {Photo} from '../../src/components/Photo';
import {renderScreen} from '../support';

it.each([
  ['/photos/key', 'memory-disk'],
  ['file:///cache/original.jpg', 'memory'],
])('loads %s with the cache policy %s', (url, expectedPolicy) => {
  renderScreen(() => <Photo url={url} />);

  expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe(expectedPolicy);
});
