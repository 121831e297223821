import {Appearance, Linking} from 'react-native';
import {joinWithWordJoiners} from '../../utils/phrases';
import type {AppServices} from '../appServices';
import {unavailablePushService} from '../push';
import {clearCachedFiles} from './clearCachedFiles';
import {createSecureTokenStorage} from './secureTokenStorage';
import {shareJsonFile} from './shareJsonFile';
import {SystemDatePicker} from './SystemDatePicker';
import {systemPhotoLibrary} from './systemPhotoLibrary';

export const nativeServices: AppServices = {
  billing: null,
  push: unavailablePushService,
  tokenStorage: createSecureTokenStorage('session_token'),
  revocationStorage: createSecureTokenStorage('pending_revocations'),
  deviceSettings: {openSettings: () => Linking.openSettings()},
  photoLibrary: systemPhotoLibrary,
  shareJsonFile,
  clearCachedFiles,
  setSystemTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  renderPhrases: joinWithWordJoiners,
  DatePicker: SystemDatePicker,
};
