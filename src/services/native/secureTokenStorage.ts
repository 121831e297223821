import * as SecureStore from 'expo-secure-store';
import type {TokenStorage} from '../appServices';

const TOKEN_KEY = 'session_token';
const OPTIONS: SecureStore.SecureStoreOptions = {
  // Excludes the token from backups that are restored to another device.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Stores the token in the iOS keychain or with the Android keystore. */
export const secureTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: token => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
