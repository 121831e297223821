import {act, screen, waitFor} from '@testing-library/react-native';
import {RefreshControl, View} from 'react-native';
import {PagedList} from '../../src/components/PagedList';
import {useCursorQuery} from '../../src/hooks/useCursorQuery';
import {queryClient} from '../../src/store/queryClient';
import {renderScreen} from '../support';

const QUERY_KEY = ['list'];
const PAGE_COUNT = 10;

function createPage(index: number) {
  return {items: [String(index)], next_cursor: String(index + 1)};
}

const fetchPage = jest.fn(async (cursor = '0') => createPage(Number(cursor)));

function List({onRefresh}: {onRefresh?: () => Promise<unknown>}) {
  const query = useCursorQuery({
    queryKey: QUERY_KEY,
    fetchPage,
    getItemId: String,
    staleTime: Infinity,
  });
  return (
    <PagedList
      // Without a next page, every request belongs to the refresh.
      query={{...query, hasNextPage: false}}
      items={query.data}
      getKey={String}
      renderItem={() => <View />}
      skeleton={<View testID="skeleton" />}
      empty={<View />}
      onRefresh={onRefresh}
    />
  );
}

it.each([
  ['the default handler', undefined],
  ['onRefresh', () => queryClient.invalidateQueries({queryKey: QUERY_KEY})],
])(
  'a pull to refresh with %s refetches 3 of 10 loaded pages',
  async (_, onRefresh) => {
    const indexes = Array.from({length: PAGE_COUNT}, (__, index) => index);
    queryClient.setQueryData(QUERY_KEY, {
      pages: indexes.map(createPage),
      pageParams: indexes.map(String),
    });
    renderScreen(() => <List onRefresh={onRefresh} />);
    fetchPage.mockClear();

    await act(async () =>
      screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
    );
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(fetchPage).toHaveBeenCalledTimes(3);
  },
);

it('keeps the error state while a failed first load is refetched', async () => {
  fetchPage.mockRejectedValueOnce(new Error('first load failed'));
  fetchPage.mockReturnValueOnce(new Promise(() => {}));
  renderScreen(() => <List />);
  await screen.findByRole('button', {busy: false});

  act(() => {
    queryClient.invalidateQueries({queryKey: QUERY_KEY});
  });

  expect(await screen.findByRole('button', {busy: true})).toBeTruthy();
  expect(screen.queryByTestId('skeleton')).toBeNull();
});
