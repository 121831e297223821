import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {HeaderSurface} from '../../../components/HeaderSurface';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {MessagesSkeleton} from './MessagesSkeleton';

/** A room whose partner is not known yet, as after a link or a push notification. */
export function RoomSkeleton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  const header = (
    <HeaderSurface>
      <View className="flex-row items-center gap-2.5">
        <IconButton
          icon="back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <Skeleton className="h-10 w-10 rounded-full" />
        <View className="gap-2">
          <Skeleton className="h-4 w-24 rounded-full" />
          <Skeleton className="h-3 w-16 rounded-full" />
        </View>
      </View>
    </HeaderSurface>
  );
  const footer = (
    <View className="flex-row gap-2">
      <Skeleton className="h-[52px] flex-1 rounded-full" />
      <Skeleton className="h-[52px] w-[52px] rounded-full" />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <MessagesSkeleton />
    </Screen>
  );
}
