import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {Language} from '../../i18n';
import {api} from '../../services/api/client';
import type {Me} from '../../services/api/types';
import {usePreferencesStore} from '../../store/preferences';
import {queryClient} from '../../store/queryClient';
import {QUERY_ROOTS} from '../queryKeys';
import {updateMe} from './useMe';

/** Keeps the language of the server's mail equal to the app's, while `isEnabled`. */
export function useLanguageSync(isEnabled: boolean): void {
  const language = usePreferencesStore(state => state.language);
  const {mutate: saveLanguage} = useMutation({
    mutationFn: (value: Language) =>
      api.PUT('/me/preferences', {body: {language: value}}),
    onSuccess: (_response, value) => updateMe({language: value}),
    // Unlike a user's action, this one can wait for a connection.
    networkMode: 'online',
  });

  // The server's value is not a dependency, or two devices would overwrite each other forever.
  useEffect(() => {
    if (
      isEnabled &&
      queryClient.getQueryData<Me>(QUERY_ROOTS.me)?.language !== language
    ) {
      saveLanguage(language);
    }
  }, [isEnabled, language, saveLanguage]);
}
