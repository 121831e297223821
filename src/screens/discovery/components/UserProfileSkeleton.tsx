import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Screen} from '../../../components/Screen';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {ProfileHeader} from './ProfileHeader';
import {usePhotoHeight} from './usePhotoHeight';

export function UserProfileSkeleton(): ReactElement {
  const photoHeight = usePhotoHeight();

  return (
    <Screen hasOfflineBanner={false}>
      <SkeletonGroup className="">
        <View className="bg-surface-muted" style={{height: photoHeight}} />
        <View className="-mt-7 gap-4 rounded-t-sheet bg-background px-gutter pt-7">
          <Skeleton className="h-8 w-2/5 rounded-full" />
          <Skeleton className="h-3 w-3/5 rounded-full" />
          <View className="flex-row gap-2">
            <Skeleton className="h-6 w-20 rounded-full" />
            <Skeleton className="h-6 w-16 rounded-full" />
          </View>
          <Skeleton className="h-4 w-full rounded-full" />
          <Skeleton className="h-4 w-4/5 rounded-full" />
          <Skeleton className="h-28 w-full rounded-card" />
        </View>
      </SkeletonGroup>
      <ProfileHeader />
    </Screen>
  );
}
