import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';

export function PhotoFallback(): ReactElement {
  const {t} = useTranslation();

  return (
    <View className="flex-1 items-center justify-center gap-2 px-4">
      <Icon name="image" size={32} color="text-muted" />
      <Text variant="label" color="text-muted" className="text-center">
        {t('timeline.photo.unavailable')}
      </Text>
    </View>
  );
}
