import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {useWindowClass} from '../../../components/useWindowClass';

export function GameSkeleton(): ReactElement {
  const {isShort} = useWindowClass();

  return (
    <SkeletonGroup className="gap-4">
      <Card className="p-0">
        <Skeleton className={isShort ? 'h-16' : 'h-36'} />
        <View className="gap-3 p-5">
          <View className="flex-row justify-around pb-4">
            <Skeleton className="h-12 w-16 rounded-field" />
            <Skeleton className="h-12 w-16 rounded-field" />
          </View>
          <Skeleton className="h-4 w-2/5 rounded-full" />
          <Skeleton className="h-3 w-3/5 rounded-full" />
        </View>
      </Card>
      <Card className="gap-4 p-4">
        <Skeleton className="h-4 w-2/5 rounded-full" />
        <View className="flex-row gap-3">
          {[0, 1, 2, 3].map(index => (
            <Skeleton key={index} className="h-[52px] w-[52px] rounded-full" />
          ))}
        </View>
      </Card>
    </SkeletonGroup>
  );
}
