import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from './Card';
import {Skeleton, SkeletonGroup} from './Skeleton';
import {useWindowClass} from './useWindowClass';

export function TicketsSkeleton({
  ticketCount = 3,
}: {
  ticketCount?: number;
}): ReactElement {
  const {isNarrow} = useWindowClass();

  return (
    <SkeletonGroup>
      {Array.from({length: ticketCount}, (_, index) => (
        <Card key={index} className="flex-row">
          <Skeleton className={isNarrow ? 'w-14' : 'w-[72px]'} />
          <View className="flex-1 gap-3 p-4">
            <Skeleton className="h-5 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-4/5 rounded-full" />
            <Skeleton className="h-5 w-1/3 rounded-full" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
