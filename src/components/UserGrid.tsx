import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';

import {PagedList, type PagedListProps} from './PagedList';
import {UserCard, type CardUser} from './UserCard';
import {UserGridSkeleton} from './UserGridSkeleton';

type UserGridProps = Pick<
  PagedListProps<CardUser>,
  'query' | 'items' | 'empty' | 'header' | 'onRefresh' | 'testID'
>;

/** Memoized, so that loading a page renders only the cards that it adds. */
const LinkedUserCard = memo(function LinkedUserCardContent({
  user,
}: {
  user: CardUser;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <UserCard
      user={user}
      onPress={() => navigation.navigate('UserDetail', {userId: user.user_id})}
    />
  );
});

/** A paged grid of cards, each of which opens its user's profile. */
export function UserGrid(props: UserGridProps): ReactElement {
  return (
    <PagedList
      {...props}
      layout="grid"
      getKey={user => user.user_id}
      renderItem={user => <LinkedUserCard user={user} />}
      skeleton={<UserGridSkeleton />}
    />
  );
}
