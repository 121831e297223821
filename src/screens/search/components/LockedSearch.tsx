import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {StackHeader} from '../../../components/StackHeader';
import {FILTER_GROUP_ICONS, FILTER_GROUP_NAMES} from '../filterGroups';

export function LockedSearch(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function openMembership(): void {
    navigation.navigate('Membership');
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('search.title')} />}
      footer={
        <Button
          variant="inverse"
          icon="crown"
          label={t('search.locked.action')}
          onPress={openMembership}
        />
      }>
      <Card glow="premium" className="px-4 py-1">
        <EmptyState
          isCompact
          illustration="lockedSearch"
          title={t('search.locked.title')}
          message={t('search.locked.message')}
        />
      </Card>
      <ListSection>
        {FILTER_GROUP_NAMES.map(name => (
          <ListRow
            key={name}
            icon={FILTER_GROUP_ICONS[name]}
            title={t(`search.groups.${name}`)}
            description={t(`search.locked.examples.${name}`)}
            trailing={<Icon name="lock" size={18} color="premium" />}
            onPress={openMembership}
          />
        ))}
      </ListSection>
    </ScrollScreen>
  );
}
