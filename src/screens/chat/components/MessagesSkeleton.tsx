import type {ReactElement} from 'react';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';

export function MessagesSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-gutter py-4">
      <Skeleton className="h-6 w-14 self-center rounded-full" />
      <Skeleton className="h-11 w-3/5 rounded-card" />
      <Skeleton className="h-11 w-1/2 self-end rounded-card" />
      <Skeleton className="h-16 w-2/3 rounded-card" />
      <Skeleton className="h-11 w-2/5 self-end rounded-card" />
    </SkeletonGroup>
  );
}
