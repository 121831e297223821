import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {useThemeColors} from './theme/ThemeProvider';
import {useIsOnline} from './useIsOnline';

/** Returns a `refreshControl` that spins for a pull, but not for a background refetch. */
export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) {
    return undefined;
  }

  return (
    <RefreshControl
      // A refetch stays pending while the device is offline.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors['text-muted']}
      colors={[colors['accent-text']]}
      progressBackgroundColor={colors.surface}
    />
  );
}
