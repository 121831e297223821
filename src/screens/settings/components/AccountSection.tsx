import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {useThemeColors} from '../../../components/theme/ThemeProvider';
import {useMe} from '../../../hooks/session/useMe';
import {useExportData} from '../../../hooks/settings/useExportData';
import {AccountExitSection} from './AccountExitSection';

export function AccountSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const colors = useThemeColors();
  const {data: me} = useMe();
  const exportData = useExportData();

  return (
    <>
      <ListSection
        title={t('safety.settings.sections.account')}
        footnote={me && t('account.signedInAs', {email: me.email})}>
        <ListRow
          icon="key"
          title={t(
            me?.has_password
              ? 'safety.settings.password.change'
              : 'safety.settings.password.set',
          )}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="download"
          title={t('safety.settings.export.title')}
          description={t('safety.settings.export.description')}
          trailing={
            exportData.isPending ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.text}
              />
            ) : null
          }
          isDisabled={exportData.isPending}
          onPress={exportData.mutate}
        />
      </ListSection>
      <AccountExitSection />
    </>
  );
}
