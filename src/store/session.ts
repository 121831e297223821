import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import type {TokenStorage} from '../services/appServices';
import {clearUserStores, restoreUserStores} from './createUserStore';
import {clearQueryCache, restoreQueryCache} from './queryPersistence';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
}

/** Holds the id of the user whose data is on this device. It outlives an expired token. */
const DATA_OWNER_KEY = 'data-owner-id';

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  hasExpired: false,
}));

export function getSessionToken(): string | null {
  return useSessionStore.getState().session?.token ?? null;
}

async function clearUserData(): Promise<void> {
  await Promise.all([clearQueryCache(), clearUserStores()]);
  await AsyncStorage.removeItem(DATA_OWNER_KEY);
}

export async function restoreSession(
  tokenStorage: TokenStorage,
): Promise<void> {
  const [token, userId] = await Promise.all([
    tokenStorage.readToken(),
    AsyncStorage.getItem(DATA_OWNER_KEY),
    restoreQueryCache(),
    restoreUserStores(),
  ]);
  // The iOS keychain survives an uninstall, so a token without an owner is ignored.
  useSessionStore.setState({
    session: token !== null && userId !== null ? {token, userId} : null,
  });
}

export async function startSession(
  session: Session,
  tokenStorage: TokenStorage,
): Promise<void> {
  if ((await AsyncStorage.getItem(DATA_OWNER_KEY)) !== session.userId) {
    await clearUserData();
  }
  await tokenStorage.writeToken(session.token);
  await AsyncStorage.setItem(DATA_OWNER_KEY, session.userId);
  useSessionStore.setState({session, hasExpired: false});
}

/** Drops a token that the server refused. The user's queue, drafts and cache remain. */
export async function expireSession(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.setState({session: null, hasExpired: true});
  await tokenStorage.deleteToken();
}

/** Removes the token and all of the user's data from this device. */
export async function endSession(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.setState({session: null, hasExpired: false});
  try {
    await tokenStorage.deleteToken();
  } finally {
    await clearUserData();
  }
}
