import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {LoadFallback} from '../../components/LoadFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StackHeader} from '../../components/StackHeader';
import {usePost} from '../../hooks/timeline/usePost';
import {hasErrorCode} from '../../services/api/ApiError';
import type {ScreenProps} from '../../utils/navigation';
import {PostsSkeleton} from './components/PostsSkeleton';
import {PostThread} from './components/PostThread';

export function PostDetailScreen({
  navigation,
  route,
}: ScreenProps<'PostDetail'>): ReactElement {
  const {t} = useTranslation();
  const query = usePost(route.params.postId);
  const header = <StackHeader title={t('timeline.post.title')} />;

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration="notFound"
          title={t('timeline.post.unavailableTitle')}
          message={t('timeline.post.unavailableMessage')}
          action={{
            label: t('timeline.post.backToTimeline'),
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'Timeline'}, {pop: true}),
          }}
        />
      </ScrollScreen>
    );
  }
  if (query.data === undefined) {
    return (
      <ScrollScreen header={header}>
        <LoadFallback query={query} skeleton={<PostsSkeleton count={1} />} />
      </ScrollScreen>
    );
  }
  return (
    <PostThread
      key={query.data.id}
      post={query.data}
      header={header}
      refetchPost={query.refetch}
    />
  );
}
