import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';
import {hasLoadFailed} from '../../components/LoadFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useMe} from '../../hooks/session/useMe';
import {useSignOut} from '../../hooks/session/useSignOut';
import {LaunchScreen} from './LaunchScreen';

/** Shown while there is a token but no user yet, cached or fetched. */
export function SessionLoadingScreen(): ReactElement {
  const {t} = useTranslation();
  const meQuery = useMe();
  const signOut = useSignOut();

  if (!hasLoadFailed(meQuery)) {
    return <LaunchScreen />;
  }
  return (
    <ScrollScreen
      hasOfflineBanner={false}
      footer={
        <Button
          variant="text"
          label={t('common.signOut')}
          isPending={signOut.isPending}
          onPress={signOut.mutate}
        />
      }>
      <ErrorState
        onRetry={() => meQuery.refetch()}
        isRetrying={meQuery.isFetching}
      />
    </ScrollScreen>
  );
}
