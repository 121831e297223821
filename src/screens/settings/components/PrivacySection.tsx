import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {useMe} from '../../../hooks/session/useMe';
import {useSaveMessagePermission} from '../../../hooks/settings/useSaveMessagePermission';
import {SelectRow} from './SelectRow';

const MESSAGE_PERMISSIONS = ['everyone', 'women', 'friends'] as const;

export function PrivacySection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: me} = useMe();
  const savePermission = useSaveMessagePermission();

  return (
    <ListSection title={t('safety.settings.sections.privacy')}>
      <SelectRow
        icon="mail"
        tone="secondary"
        title={t('safety.settings.messagePermission.title')}
        options={MESSAGE_PERMISSIONS.map(value => ({
          value,
          label: t(`safety.settings.messagePermission.${value}.label`),
          description: t(
            `safety.settings.messagePermission.${value}.description`,
          ),
        }))}
        value={
          savePermission.isPending
            ? savePermission.variables
            : me?.message_permission
        }
        onChange={savePermission.mutate}
      />
      <ListRow
        icon="block"
        tone="secondary"
        title={t('safety.blockedUsers.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <ListRow
        icon="flag"
        tone="secondary"
        title={t('safety.endedChats.title')}
        onPress={() => navigation.navigate('EndedChats')}
      />
      <ListRow
        icon="shield"
        tone="secondary"
        title={t('safety.settings.documents.safety')}
        onPress={() => navigation.navigate('Legal', {document: 'safety'})}
      />
    </ListSection>
  );
}
