import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';
import {useIsOnline} from './useIsOnline';

interface OfflineBannerProps {
  message?: string;
  className?: string;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({
  message,
  className = '',
}: OfflineBannerProps): ReactElement | null {
  const {t} = useTranslation();

  if (useIsOnline()) {
    return null;
  }

  return (
    <View
      role="status"
      aria-live="polite"
      className={`flex-row items-center justify-center gap-2 rounded-2xl bg-premium-soft px-4 py-2 ${className}`}>
      <Icon name="offline" size={16} color="premium" />
      <Text
        variant="caption"
        weight="semibold"
        color="premium"
        className="shrink">
        {message ?? t('components.offlineBanner')}
      </Text>
    </View>
  );
}
