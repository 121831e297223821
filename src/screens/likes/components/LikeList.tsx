import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {Text} from '../../../components/Text';
import {UserCard} from '../../../components/UserCard';
import {UserGridSkeleton} from '../../../components/UserGridSkeleton';
import {
  useLikeList,
  type LikeDirection,
  type LikedUser,
} from '../../../hooks/likes/useLikeList';
import {invalidateRoots} from '../../../hooks/queryKeys';
import {LikeButton} from './LikeButton';

/** Memoized, so that a refetch renders only the cards that it changes. */
const LikeCard = memo(function LikeCardContent({
  like,
  isReceived,
}: {
  like: LikedUser;
  isReceived: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <UserCard
      user={like}
      tagLabel={like.is_friend ? t('likes.friend') : undefined}
      onPress={() => navigation.navigate('UserDetail', {userId: like.user_id})}
      action={
        isReceived && (
          <LikeButton
            key={like.user_id}
            user={like}
            hasLiked={like.is_friend}
            label={t('likes.likeBack')}
            size="small"
          />
        )
      }
    />
  );
});

export function LikeList({
  direction,
}: {
  direction: LikeDirection;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useLikeList(direction);
  const isReceived = direction === 'received';

  return (
    <PagedList
      layout="grid"
      query={query}
      items={query.data}
      getKey={like => like.user_id}
      renderItem={like => <LikeCard like={like} isReceived={isReceived} />}
      onRefresh={() => invalidateRoots('likes', 'me')}
      skeleton={<UserGridSkeleton />}
      header={
        query.data?.length ? (
          <Text
            variant="label"
            weight="regular"
            color="text-muted"
            className="px-1 py-1">
            {t(`likes.${direction}.hint`)}
          </Text>
        ) : null
      }
      empty={
        <EmptyState
          illustration={isReceived ? 'noLikes' : 'noSentLikes'}
          title={t(`likes.${direction}.emptyTitle`)}
          message={t(`likes.${direction}.emptyMessage`)}
          action={
            isReceived
              ? {
                  label: t('discovery.detail.editProfile'),
                  onPress: () => navigation.navigate('EditProfile'),
                }
              : {
                  label: t('discovery.findFans'),
                  onPress: () => navigation.navigate('Tabs', {screen: 'Home'}),
                }
          }
        />
      }
    />
  );
}
