import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from './Card';
import {Skeleton, SkeletonGroup} from './Skeleton';

const CARD_COUNT = 6;

export function UserGridSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="flex-row flex-wrap gap-3">
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <Card key={index} className="grow basis-2/5 p-1.5">
          <Skeleton className="aspect-square w-full rounded-field" />
          <View className="gap-2 px-2 pb-2.5 pt-3">
            <Skeleton className="h-4 w-1/2 rounded-full" />
            <Skeleton className="h-3 w-4/5 rounded-full" />
            <Skeleton className="h-3 w-2/5 rounded-full" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
