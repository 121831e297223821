import {NavigationContext} from '@react-navigation/native';
import {focusManager, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {updateCachedPages} from '../src/hooks/cachedPages';
import {useCursorQuery} from '../src/hooks/useCursorQuery';
import {queryClient} from '../src/store/queryClient';
import './support';

const fetchPage = jest.fn(async (cursor = '0') => ({
  items: [cursor],
  next_cursor: String(Number(cursor) + 1),
}));

const focusListeners = new Set<() => void>();
let isScreenFocused = true;

const navigation = {
  isFocused: () => isScreenFocused,
  addListener: (_: 'focus', listener: () => void) => {
    focusListeners.add(listener);
    return () => focusListeners.delete(listener);
  },
};

beforeEach(() => {
  isScreenFocused = true;
});

async function focusScreen() {
  isScreenFocused = true;
  await act(async () => focusListeners.forEach(listener => listener()));
  await waitForFetches();
}

function invalidateList() {
  return act(() => queryClient.invalidateQueries({queryKey: ['first']}));
}

function renderList() {
  return renderHook(
    ({name}) =>
      useCursorQuery({queryKey: [name], fetchPage, getItemId: String}),
    {
      initialProps: {name: 'first'},
      wrapper: ({children}) => (
        <QueryClientProvider client={queryClient}>
          <NavigationContext value={navigation}>{children}</NavigationContext>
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

it.each([
  [10, true, 10],
  [10, false, 0],
  [3, false, 3],
])(
  'with %i pages loaded and screen focus %s, refetches %i on invalidation',
  async (pageCount, isFocused, expectedRequestCount) => {
    await renderLoadedList(pageCount);
    isScreenFocused = isFocused;

    await invalidateList();

    expect(fetchPage).toHaveBeenCalledTimes(expectedRequestCount);
  },
);

it('refetches a long list once on focus after several invalidations', async () => {
  await renderLoadedList(10);
  isScreenFocused = false;
  await invalidateList();
  await invalidateList();

  await focusScreen();

  expect(fetchPage).toHaveBeenCalledTimes(10);
});

it('refetches an invalidated long list on focus after an edit of its cache', async () => {
  await renderLoadedList(10);
  isScreenFocused = false;
  await invalidateList();
  act(() => updateCachedPages(['first'], items => items));

  await focusScreen();

  expect(fetchPage).toHaveBeenCalledTimes(10);
});

it('requests nothing on focus without an invalidation', async () => {
  await renderLoadedList(10);

  await focusScreen();

  expect(fetchPage).not.toHaveBeenCalled();
});
