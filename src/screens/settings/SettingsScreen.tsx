import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StackHeader} from '../../components/StackHeader';
import type {ScreenProps} from '../../utils/navigation';
import {AccountSection} from './components/AccountSection';
import {AppSection} from './components/AppSection';
import {PrivacySection} from './components/PrivacySection';

const SUPPORT_DOCUMENTS = [
  {document: 'contact', icon: 'help'},
  {document: 'terms', icon: 'document'},
  {document: 'privacy', icon: 'lock'},
] as const;

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();

  return (
    <ScrollScreen header={<StackHeader title={t('safety.settings.title')} />}>
      <AppSection />
      <PrivacySection />
      <ListSection title={t('safety.settings.sections.support')}>
        {SUPPORT_DOCUMENTS.map(({document, icon}) => (
          <ListRow
            key={document}
            icon={icon}
            title={t(`safety.settings.documents.${document}`)}
            onPress={() => navigation.navigate('Legal', {document})}
          />
        ))}
      </ListSection>
      <AccountSection />
    </ScrollScreen>
  );
}
