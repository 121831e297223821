import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ListSection} from './ListSection';
import {Skeleton, SkeletonGroup} from './Skeleton';

/** The loading state of a grouped list whose rows have an avatar or an icon. */
export function RowsSkeleton({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <SkeletonGroup>
      <ListSection>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 py-3.5">
            <Skeleton className="h-12 w-12 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-2/5 rounded-full" />
              <Skeleton className="h-3 w-3/4 rounded-full" />
            </View>
          </View>
        ))}
      </ListSection>
    </SkeletonGroup>
  );
}
