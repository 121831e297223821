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

  if (!useIsOnline()) {
    return (
      <EmptyState
        illustration="offline"
        title={t('components.offlineTitle')}
        message={t('components.offlineMessage')}
        isCompact={isCompact}
      />
    );
  }

  return (
    <EmptyState
      illustration="error"
      title={t('components.errorTitle')}
      message={message ?? t('components.errorMessage')}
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
