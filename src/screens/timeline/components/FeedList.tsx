import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {FloatingButton} from '../../../components/FloatingButton';
import {PagedList, type PagedListHandle} from '../../../components/PagedList';
import {usePostDeletion} from '../../../hooks/timeline/useDeletion';
import {useFeed} from '../../../hooks/timeline/useFeed';
import {DeleteSheet} from './DeleteSheet';
import {NewPostsPill} from './NewPostsPill';
import {PostCard} from './PostCard';
import {PostsSkeleton} from './PostsSkeleton';

interface FeedListProps {
  clubId: number | null;
  onCompose: () => void;
}

export function FeedList({clubId, onCompose}: FeedListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {query, newPosts, showNewPosts, refreshFeed} = useFeed(clubId);
  const deletion = usePostDeletion();
  const listRef = useRef<PagedListHandle>(null);
  const [postIdToDelete, setPostIdToDelete] = useState<string | null>(null);

  function scrollToNewPosts(): void {
    showNewPosts();
    listRef.current?.scrollToTop();
  }

  return (
    <View className="flex-1">
      <PagedList
        ref={listRef}
        testID="feed"
        query={query}
        items={query.data}
        getKey={post => post.id}
        renderItem={post => (
          <PostCard
            post={post}
            onOpen={() => navigation.navigate('PostDetail', {postId: post.id})}
            onDelete={() => setPostIdToDelete(post.id)}
          />
        )}
        skeleton={<PostsSkeleton count={3} />}
        empty={
          <EmptyState
            illustration="noPosts"
            title={t(
              clubId === null
                ? 'timeline.empty.allClubsTitle'
                : 'timeline.empty.clubTitle',
            )}
            message={t('timeline.empty.message')}
            action={{label: t('timeline.empty.action'), onPress: onCompose}}
          />
        }
        onRefresh={refreshFeed}
        hasFloatingButton
      />
      {newPosts.length > 0 && (
        <NewPostsPill posts={newPosts} onPress={scrollToNewPosts} />
      )}
      {query.data?.length !== 0 && (
        <FloatingButton
          icon="edit"
          label={t('timeline.composer.title')}
          onPress={onCompose}
        />
      )}
      <DeleteSheet
        targetType="post"
        targetId={postIdToDelete}
        deletion={deletion}
        onClose={() => setPostIdToDelete(null)}
      />
    </View>
  );
}
