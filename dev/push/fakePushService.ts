import {randomUUID} from 'expo-crypto';
import type {PushService} from '../../src/services/push';

const deviceToken = `dev-${randomUUID()}`;

/** Grants permission and issues a token; the dev server records what it sends to it. */
export const fakePushService: PushService = {
  getStatus: async () => 'granted',
  register: async () => ({token: deviceToken, platform: 'ios'}),
  unregister: async () => {},
};
