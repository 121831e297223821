import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {hasLoadFailed} from '../../components/LoadFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StackHeader} from '../../components/StackHeader';
import {useUserDetail} from '../../hooks/discovery/useUserDetail';
import {hasErrorCode} from '../../services/api/ApiError';
import type {ScreenProps} from '../../utils/navigation';
import {UserProfile} from './components/UserProfile';
import {UserProfileSkeleton} from './components/UserProfileSkeleton';

export function UserDetailScreen({
  route,
  navigation,
}: ScreenProps<'UserDetail'>): ReactElement {
  const {t} = useTranslation();
  const query = useUserDetail(route.params.userId);

  // A cached profile must not outlive a block, a suspension or a deletion.
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <EmptyState
          illustration="notFound"
          title={t('discovery.detail.notFoundTitle')}
          message={t('discovery.detail.notFoundMessage')}
          action={{
            label: t('discovery.findFans'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Home'}),
          }}
        />
      </ScrollScreen>
    );
  }
  if (query.data) {
    return <UserProfile user={query.data} onRefresh={query.refetch} />;
  }
  if (hasLoadFailed(query)) {
    return (
      <ScrollScreen header={<StackHeader />} hasOfflineBanner={false}>
        <ErrorState
          onRetry={() => query.refetch()}
          isRetrying={query.isFetching}
        />
      </ScrollScreen>
    );
  }
  return <UserProfileSkeleton />;
}
