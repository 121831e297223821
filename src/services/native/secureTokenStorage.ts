import * as SecureStore from 'expo-secure-store';
import type {TokenStorage} from '../appServices';

const OPTIONS: SecureStore.SecureStoreOptions = {
  // Excludes the token from backups that are restored to another device.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Stores a token under `key` in the iOS keychain or with the Android keystore. */
export function createSecureTokenStorage(key: string): TokenStorage {
  return {
    readToken: () => SecureStore.getItemAsync(key, OPTIONS),
    writeToken: token => SecureStore.setItemAsync(key, token, OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
