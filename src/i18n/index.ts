import 'intl-pluralrules';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from '../../translations/en.json';
import ja from '../../translations/ja.json';

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof ja};
  }
}

i18next.use(initReactI18next).init({
  resources: {ja: {translation: ja}, en: {translation: en}},
  lng: 'ja',
  fallbackLng: 'ja',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: {escapeValue: false},
});

export const i18n = i18next;

/** Returns the language that the app currently displays. */
export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'ja';
}
