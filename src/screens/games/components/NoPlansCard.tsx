import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Illustration} from '../../../components/artwork/Illustration';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';

/** A horizontal empty state, which fits on the first screen below the calendar. */
export function NoPlansCard({onPress}: {onPress: () => void}): ReactElement {
  const {t} = useTranslation();

  return (
    <Card
      glow="accent"
      onPress={onPress}
      className="flex-row items-center gap-3 p-3">
      <Illustration name="noPlans" size={88} />
      <View className="flex-1 gap-1">
        <Text weight="bold">{t('games.schedule.emptyTitle')}</Text>
        <Text variant="caption" color="text-muted">
          {t('games.schedule.emptyMessage')}
        </Text>
        <Text variant="label" color="accent-text">
          {t('games.schedule.emptyAction')}
        </Text>
      </View>
    </Card>
  );
}
