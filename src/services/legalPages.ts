import {Linking} from 'react-native';
import {getLanguage} from '../i18n';
import {resolveApiUrl} from './api/config';

export type LegalPage = 'terms' | 'privacy' | 'safety' | 'contact';

/** Opens one of the server's public pages in the browser, in the app's language. */
export function openLegalPage(page: LegalPage): Promise<void> {
  return Linking.openURL(resolveApiUrl(`/legal/${page}?lang=${getLanguage()}`));
}
