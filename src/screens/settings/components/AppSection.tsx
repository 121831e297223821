import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {usePushRestriction} from '../../../hooks/settings/useNotificationSettings';
import {LANGUAGES} from '../../../i18n';
import {usePreferencesStore} from '../../../store/preferences';
import {SelectRow} from './SelectRow';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const restriction = usePushRestriction();
  const {language, theme, setLanguage, setTheme} = usePreferencesStore();

  return (
    <ListSection title={t('safety.settings.sections.app')}>
      <ListRow
        icon="bell"
        tone="accent"
        title={t('safety.settings.notifications.title')}
        description={
          restriction === null
            ? undefined
            : t(`safety.settings.notifications.${restriction}Summary`)
        }
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <SelectRow
        icon="globe"
        tone="accent"
        title={t('safety.settings.language.title')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`safety.settings.language.${value}`),
        }))}
        value={language}
        onChange={setLanguage}
      />
      <SelectRow
        icon="moon"
        tone="accent"
        title={t('safety.settings.theme.title')}
        options={THEMES.map(value => ({
          value,
          label: t(`safety.settings.theme.${value}`),
          description:
            value === 'system'
              ? t('safety.settings.theme.systemDescription')
              : undefined,
        }))}
        value={theme}
        onChange={setTheme}
      />
    </ListSection>
  );
}
