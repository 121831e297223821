import AsyncStorage from '@react-native-async-storage/async-storage';
import {getLocales} from 'expo-localization';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {ThemePreference} from '../components/theme/ThemeProvider';
import {i18n, LANGUAGES, type Language} from '../i18n';

interface Preferences {
  language: Language;
  theme: ThemePreference;
  setLanguage: (language: Language) => void;
  setTheme: (theme: ThemePreference) => void;
}

/** Japanese, unless the device lists English before Japanese. */
function getDefaultLanguage(): Language {
  const supportedLanguages = getLocales().flatMap(({languageCode}) =>
    LANGUAGES.filter(language => language === languageCode),
  );
  return supportedLanguages[0] ?? 'ja';
}

/** Settings of the device, kept across sign-out. */
export const usePreferencesStore = create<Preferences>()(
  persist(
    (set): Preferences => ({
      language: getDefaultLanguage(),
      theme: 'system',
      setLanguage: language => set({language}),
      setTheme: theme => set({theme}),
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

usePreferencesStore.subscribe(({language}) => {
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
});

export async function restorePreferences(): Promise<void> {
  await usePreferencesStore.persist.rehydrate();
}
