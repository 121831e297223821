import AsyncStorage from '@react-native-async-storage/async-storage';
import {dehydrate} from '@tanstack/react-query';
import {createUserStore} from '../src/store/createUserStore';
import {queryClient} from '../src/store/queryClient';
import {MAX_CACHE_LENGTH, serializeCache} from '../src/store/queryPersistence';
import {
  endSession,
  expireSession,
  restoreSession,
  startSession,
  useSessionStore,
} from '../src/store/session';
import {createServices} from './support';

const FIRST_SESSION = {token: 'token-1', userId: 'user-1'};
const {tokenStorage} = createServices();
const useDraftStore = createUserStore('draft', () => ({text: ''}));

function getUserData() {
  return {
    draft: useDraftStore.getState().text,
    posts: queryClient.getQueryData(['posts']),
  };
}

describe('user data', () => {
  beforeEach(async () => {
    await startSession(FIRST_SESSION, tokenStorage);
    useDraftStore.setState({text: 'draft'});
    queryClient.setQueryData(['posts'], ['post']);
  });

  it('survives an expired token for the same user', async () => {
    await expireSession(tokenStorage);
    await startSession({token: 'token-2', userId: 'user-1'}, tokenStorage);

    expect(getUserData()).toEqual({draft: 'draft', posts: ['post']});
  });

  it('is cleared when another user signs in after an expired token', async () => {
    await expireSession(tokenStorage);
    await startSession({token: 'token-2', userId: 'user-2'}, tokenStorage);

    expect(getUserData()).toEqual({draft: '', posts: undefined});
  });

  it('is removed from memory and storage at sign-out', async () => {
    await endSession(tokenStorage);

    expect(getUserData()).toEqual({draft: '', posts: undefined});
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await tokenStorage.readToken()).toBeNull();
  });
});

describe('stored cache', () => {
  function readStoredQueries() {
    const clientState = dehydrate(queryClient, {
      shouldDehydrateQuery: () => true,
    });
    return JSON.parse(serializeCache({buster: '', timestamp: 0, clientState}))
      .clientState.queries;
  }

  it('keeps pinned and then recent queries when over the size limit', async () => {
    const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
    queryClient.setQueryDefaults(['pinned'], {meta: {persistence: 'pinned'}});
    ['pinned', 'old', 'recent'].forEach((name, index) =>
      queryClient.setQueryData([name], data, {updatedAt: index + 1}),
    );

    expect(readStoredQueries().map(query => query.queryKey[0])).toEqual([
      'pinned',
      'recent',
    ]);
  });

  it('keeps the first three pages of a list', () => {
    queryClient.setQueryData(['posts'], {
      pages: [1, 2, 3, 4],
      pageParams: ['a', 'b', 'c', 'd'],
    });

    expect(readStoredQueries()[0].state.data).toEqual({
      pages: [1, 2, 3],
      pageParams: ['a', 'b', 'c'],
    });
  });

  it('keeps the data of a query whose refetch failed', async () => {
    queryClient.setQueryData(['posts'], ['post']);
    await queryClient.prefetchQuery({
      queryKey: ['posts'],
      queryFn: () => Promise.reject(new Error('offline')),
    });

    expect(readStoredQueries()[0].state).toMatchObject({
      status: 'success',
      data: ['post'],
      error: null,
    });
  });
});

it('ignores a keychain token left by an earlier installation', async () => {
  await tokenStorage.writeToken('token-1');
  await restoreSession(tokenStorage);

  expect(useSessionStore.getState().session).toBeNull();
});
