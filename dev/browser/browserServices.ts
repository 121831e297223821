import {showToast} from '../../src/components/showToast';
import type {AppServices, TokenStorage} from '../../src/services/appServices';
import {systemPhotoLibrary} from '../../src/services/native/systemPhotoLibrary';
import {devBillingService} from '../billing';
import {fakePushService} from '../push/fakePushService';
import {BrowserDatePicker} from './BrowserDatePicker';
import {downloadJsonFile} from './downloadJsonFile';
import {renderPhrases} from './renderPhrases';
import {PREVIEW_STORAGE_KEYS as KEYS} from './storageKeys';

function createTokenStorage(key: string): TokenStorage {
  return {
    readToken: async () => localStorage.getItem(key),
    writeToken: async token => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}

export const browserServices: AppServices = {
  billing: devBillingService,
  push: fakePushService,
  tokenStorage: createTokenStorage(KEYS.token),
  revocationStorage: createTokenStorage(KEYS.pendingRevocations),
  deviceSettings: {
    openSettings: async () => {
      localStorage.removeItem(KEYS.photoPermission);
      showToast({type: 'info', message: 'A phone opens its settings here.'});
    },
  },
  photoLibrary: {
    pickPhoto: async () =>
      localStorage.getItem(KEYS.photoPermission) === 'denied'
        ? {outcome: 'denied'}
        : systemPhotoLibrary.pickPhoto(),
    // The browser's picker returns a data URI and creates no file.
    deleteCopy: () => {},
  },
  shareJsonFile: downloadJsonFile,
  // A page cannot clear the browser's HTTP cache.
  clearCachedFiles: async () => {},
  setSystemTheme: theme => {
    document.documentElement.style.colorScheme =
      theme === 'system' ? 'light dark' : theme;
  },
  renderPhrases,
  DatePicker: BrowserDatePicker,
};
