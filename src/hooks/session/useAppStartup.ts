import {useEffect, useState} from 'react';
import type {ApiError} from '../../services/api/ApiError';
import {configureApi} from '../../services/api/config';
import type {AppServices, TokenStorage} from '../../services/appServices';
import {
  confirmConnectivity,
  monitorConnectivity,
  recheckConnectivity,
} from '../../services/connectivity';
import {startRevocationRetries} from '../../services/sessionRevocation';
import {restorePreferences} from '../../store/preferences';
import {queryClient} from '../../store/queryClient';
import {
  expireSession,
  getSessionToken,
  restoreSession,
  useSessionStore,
} from '../../store/session';
import {invalidateRoots, QUERY_ROOTS} from '../queryKeys';

function handleApiError(
  error: ApiError,
  requestToken: string | null,
  tokenStorage: TokenStorage,
): void {
  if (error.isTransient) {
    recheckConnectivity();
  }
  // A late response to an earlier session says nothing about the current one.
  if (requestToken === null || requestToken !== getSessionToken()) {
    return;
  }
  if (error.code === 'unauthenticated') {
    void expireSession(tokenStorage);
  } else if (error.code === 'account_suspended') {
    void queryClient.invalidateQueries(
      {queryKey: QUERY_ROOTS.me},
      {cancelRefetch: false},
    );
  }
}

async function startApp(
  apiUrl: string,
  tokenStorage: TokenStorage,
): Promise<void> {
  configureApi({
    baseUrl: apiUrl,
    getToken: getSessionToken,
    onSuccess: confirmConnectivity,
    onError: (error, token) => handleApiError(error, token, tokenStorage),
  });
  monitorConnectivity();
  // If the keystore is unreadable, the app starts signed out.
  await Promise.allSettled([
    restorePreferences(),
    restoreSession(tokenStorage),
  ]);
  await invalidateRoots('me');
}

/** Connects the API client and restores stored state. Returns true when done. */
export function useAppStartup(
  apiUrl: string,
  {tokenStorage, revocationStorage, clearCachedFiles}: AppServices,
): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void startApp(apiUrl, tokenStorage).then(() => setIsReady(true));
  }, [apiUrl, tokenStorage]);
  useEffect(
    () => (isReady ? startRevocationRetries(revocationStorage) : undefined),
    [isReady, revocationStorage],
  );
  useEffect(
    () =>
      useSessionStore.subscribe(({session}, previousState) => {
        if (session === null && previousState.session !== null) {
          void clearCachedFiles();
        }
      }),
    [clearCachedFiles],
  );

  return isReady;
}
