import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from './Text';
import type {DisplayUser} from './useUserLabels';

export function LastSeen({
  band,
}: {
  band: DisplayUser['last_seen'];
}): ReactElement {
  const {t} = useTranslation();

  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className={`h-2 w-2 rounded-full ${
          band === 'hour' ? 'bg-online' : 'bg-text-muted opacity-60'
        }`}
      />
      <Text variant="caption" color="text-muted" className="shrink">
        {t(`components.lastSeen.${band}`)}
      </Text>
    </View>
  );
}
