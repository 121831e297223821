import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';

export function PostsSkeleton({count}: {count: number}): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({length: count}, (_, index) => (
        <Card key={index} className="gap-3 p-4">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-11 w-11 rounded-full" />
            <View className="gap-2">
              <Skeleton className="h-3.5 w-24 rounded-full" />
              <Skeleton className="h-3 w-16 rounded-full" />
            </View>
          </View>
          <Skeleton className="h-3.5 rounded-full" />
          <Skeleton
            className={
              index === 0 ? 'h-44 rounded-field' : 'h-3.5 w-2/3 rounded-full'
            }
          />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
