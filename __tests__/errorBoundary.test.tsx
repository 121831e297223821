import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ErrorBoundary} from '../src/screens/common/ErrorBoundary';
import {queryClient} from '../src/store/queryClient';
import {renderScreen} from './support';

function CachedPosts() {
  const posts = queryClient.getQueryData<string[]>(['posts']) ?? ['recovered'];
  return <Text>{posts.join()}</Text>;
}

it('recovers from a rendering error that cached data caused', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  queryClient.setQueryData(['posts'], {obsolete: true});
  renderScreen(() => (
    <ErrorBoundary>
      <CachedPosts />
    </ErrorBoundary>
  ));

  fireEvent.press(screen.getByRole('button', {name: 'アプリを開き直す'}));

  expect(await screen.findByText('recovered')).toBeOnTheScreen();
});
