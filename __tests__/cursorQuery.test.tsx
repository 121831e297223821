import {focusManager, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {useCursorQuery} from '../src/hooks/useCursorQuery';
import {queryClient} from '../src/store/queryClient';
import './support';

const fetchPage = jest.fn(async (cursor = '0') => ({
  items: [cursor],
  next_cursor: String(Number(cursor) + 1),
}));

function renderList() {
  return renderHook(
    ({name}) =>
      useCursorQuery({queryKey: [name], fetchPage, getItemId: String}),
    {
      initialProps: {name: 'first'},
      wrapper: ({children}) => (
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      ),
    },
  );
}

function waitForFetches() {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

async function renderLoadedList(pageCount: number) {
  const list = renderList();
  await waitForFetches();
  for (let index = 1; index < pageCount; index += 1) {
    await act(() => list.result.current.fetchNextPage());
  }
  fetchPage.mockClear();
  return list;
}

it.each([
  [3, 3],
  [4, 0],
])(
  'with %i pages loaded, refetches %i on return to the foreground',
  async (pageCount, expectedRequestCount) => {
    await renderLoadedList(pageCount);

    await act(async () => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });
    await waitForFetches();

    expect(fetchPage).toHaveBeenCalledTimes(expectedRequestCount);
  },
);

it('refetches 3 of 10 cached pages when the list is mounted again', async () => {
  const list = await renderLoadedList(10);

  list.unmount();
  renderList();
  await waitForFetches();

  expect(fetchPage).toHaveBeenCalledTimes(3);
});

it('keeps 3 of 10 cached pages when the query key changes', async () => {
  const list = await renderLoadedList(10);

  list.rerender({name: 'second'});
  await waitForFetches();

  expect(queryClient.getQueryData(['first']).pages).toHaveLength(3);
});

it('keeps every page while another screen shows the list', async () => {
  await renderLoadedList(10);

  renderList().unmount();
  await waitForFetches();

  expect(queryClient.getQueryData(['first']).pages).toHaveLength(10);
});
