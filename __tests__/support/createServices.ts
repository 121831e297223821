import type {AppServices, TokenStorage} from '../../src/services/appServices';
import {unavailablePushService} from '../../src/services/push';

function createTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    writeToken: async token => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

export function createServices(
  overrides: Partial<AppServices> = {},
): AppServices {
  return {
    billing: null,
    push: unavailablePushService,
    tokenStorage: createTokenStorage(),
    revocationStorage: createTokenStorage(),
    deviceSettings: {openSettings: jest.fn()},
    photoLibrary: {
      pickPhoto: async () => ({outcome: 'cancelled'}),
      deleteCopy: jest.fn(),
    },
    shareJsonFile: jest.fn(),
    clearCachedFiles: jest.fn(),
    setSystemTheme: jest.fn(),
    renderPhrases: phrases => phrases.join(''),
    DatePicker: () => null,
    ...overrides,
  };
}
