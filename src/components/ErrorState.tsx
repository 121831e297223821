import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';
import {useIsOnline} from './useIsOnline';

interface ErrorStateProps {
  onRetry: () => void;
  /** Replaces the generic explanation while the device is online. */
  message?: string;
  isRetrying?: boolean;
  isCompact?: boolean;
}

export function ErrorState({
  onRetry,
  message,
  isRetrying,
  isCompact,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  return (
    <EmptyState
      illustration={isOnline ? 'error' : 'offline'}
      title={
        isOnline ? t('components.errorTitle') : t('components.offlineTitle')
      }
      message={
        isOnline
          ? message ?? t('components.errorMessage')
          : t('components.offlineMessage')
      }
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        variant: 'inverse',
        isPending: isRetrying,
        onPress: onRetry,
      }}
      isCompact={isCompact}
    />
  );
}
