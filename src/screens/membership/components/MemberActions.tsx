import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';

interface MemberActionsProps {
  isMember: boolean;
  onOpenStoreSettings: () => void;
}

export function MemberActions({
  isMember,
  onOpenStoreSettings,
}: MemberActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListSection>
      <ListRow
        icon="card"
        tone="secondary"
        title={t('membership.storeSettings.title')}
        description={t('membership.storeSettings.description')}
        trailing={
          <Icon
            name="externalLink"
            variant="Linear"
            size={18}
            color="text-muted"
          />
        }
        onPress={onOpenStoreSettings}
      />
      {isMember && (
        <ListRow
          icon="search"
          tone="premium"
          title={t('membership.openSearch')}
          onPress={() =>
            navigation.navigate('DetailedSearch', undefined, {pop: true})
          }
        />
      )}
    </ListSection>
  );
}
