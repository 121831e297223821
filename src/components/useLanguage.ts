import {useTranslation} from 'react-i18next';

import {getLanguage, type Language} from '../i18n';

/** Returns the displayed language and re-renders the caller when it changes. */
export function useLanguage(): Language {
  useTranslation();
  return getLanguage();
}
