import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';
import {useIsOnline} from './useIsOnline';
import {useWindowClass} from './useWindowClass';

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
  // In a short window, the offline banner leaves no room for both the message and the button.
  const offlineMessage = useWindowClass().isShort
    ? undefined
    : t('components.offlineMessage');

  return (
    <EmptyState
      illustration={isOnline ? 'error' : 'offline'}
      title={
        isOnline ? t('components.errorTitle') : t('components.offlineTitle')
      }
      message={
        isOnline ? message ?? t('components.errorMessage') : offlineMessage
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
