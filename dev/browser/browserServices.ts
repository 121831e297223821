import {showToast} from '../../src/components/showToast';
import type {AppServices} from '../../src/services/appServices';
import {systemPhotoLibrary} from '../../src/services/native/systemPhotoLibrary';
import {devBillingService} from '../billing';
import {fakePushService} from '../push/fakePushService';
import {BrowserDatePicker} from './BrowserDatePicker';
import {downloadJsonFile} from './downloadJsonFile';
import {renderPhrases} from './renderPhrases';
import {PREVIEW_STORAGE_KEYS as KEYS} from './storageKeys';

export const browserServices: AppServices = {
  billing: devBillingService,
  push: fakePushService,
  tokenStorage: {
    readToken: async () => localStorage.getItem(KEYS.token),
    writeToken: async token => localStorage.setItem(KEYS.token, token),
    deleteToken: async () => localStorage.removeItem(KEYS.token),
  },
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
