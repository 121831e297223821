import type {AppServices} from '../../src/services/appServices';
import {unavailablePushService} from '../../src/services/push';

export function createServices(
  overrides: Partial<AppServices> = {},
): AppServices {
  let storedToken: string | null = null;
  return {
    billing: null,
    push: unavailablePushService,
    tokenStorage: {
      readToken: async () => storedToken,
      writeToken: async token => {
        storedToken = token;
      },
      deleteToken: async () => {
        storedToken = null;
      },
    },
    deviceSettings: {openSettings: jest.fn()},
    photoLibrary: {pickPhoto: async () => ({outcome: 'cancelled'})},
    shareJsonFile: jest.fn(),
    clearCachedFiles: jest.fn(),
    setSystemTheme: jest.fn(),
    renderPhrases: phrases => phrases.join(''),
    DatePicker: () => null,
    ...overrides,
  };
}
