import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import type {PushService, PushStatus} from '../../src/services/push';

/** Store `denied` or `unavailable` under this key to simulate that state. */
const STATUS_KEY = 'push-status';
const TOKEN_KEY = 'push-token';

async function getStatus(): Promise<PushStatus> {
  const status = await AsyncStorage.getItem(STATUS_KEY);
  return status === 'denied' || status === 'unavailable' ? status : 'granted';
}

/** Keeps one token until `unregister`, as a device does. The dev server records what it sends to it. */
export const fakePushService: PushService = {
  getStatus,
  register: async () => {
    if ((await getStatus()) !== 'granted') {
      return null;
    }
    const token =
      (await AsyncStorage.getItem(TOKEN_KEY)) ?? `dev-${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return {token, platform: 'ios'};
  },
  unregister: () => AsyncStorage.removeItem(TOKEN_KEY),
};
