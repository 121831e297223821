import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconCircle} from '../../components/IconCircle';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {Text} from '../../components/Text';
import {UserGrid} from '../../components/UserGrid';
import {useUserList} from '../../hooks/discovery/useUserList';
import type {ScreenProps} from '../../utils/navigation';

export function PlayerFansScreen({
  route,
  navigation,
}: ScreenProps<'PlayerFans'>): ReactElement {
  const {t} = useTranslation();
  const {playerName} = route.params;
  const query = useUserList({favourite_player: playerName});

  return (
    <Screen header={<StackHeader title={t('discovery.playerFans.title')} />}>
      <UserGrid
        query={query}
        items={query.data}
        header={
          <Card glow="accent" className="mb-1 flex-row items-center gap-3 p-4">
            <IconCircle icon="star" tone="accent" size={48} />
            <View className="flex-1">
              <Text variant="caption" color="text-muted">
                {t('discovery.detail.favouritePlayer')}
              </Text>
              <Text variant="title" numberOfLines={2}>
                {playerName}
              </Text>
            </View>
          </Card>
        }
        empty={
          <EmptyState
            illustration="noPosts"
            title={t('discovery.playerFans.emptyTitle')}
            message={t('discovery.playerFans.emptyMessage')}
            action={{
              label: t('discovery.playerFans.emptyAction'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Timeline'}),
            }}
          />
        }
      />
    </Screen>
  );
}
