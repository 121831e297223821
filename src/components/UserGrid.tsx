import type {ReactElement} from 'react';

import {PagedList, type PagedListProps} from './PagedList';
import {UserCard, type CardUser} from './UserCard';
import {UserGridSkeleton} from './UserGridSkeleton';

interface UserGridProps
  extends Pick<
    PagedListProps<CardUser>,
    'query' | 'items' | 'empty' | 'header' | 'onRefresh' | 'testID'
  > {
  onPressUser: (userId: string) => void;
}

export function UserGrid({
  onPressUser,
  ...listProps
}: UserGridProps): ReactElement {
  return (
    <PagedList
      {...listProps}
      layout="grid"
      getKey={user => user.user_id}
      renderItem={user => (
        <UserCard user={user} onPress={() => onPressUser(user.user_id)} />
      )}
      skeleton={<UserGridSkeleton />}
    />
  );
}
