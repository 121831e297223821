import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from './Text';
import {COMPACT_FONT_SCALE} from './theme/typography';

const MAX_COUNT = 99;

/** An unread count. Renders nothing when `count` is 0. */
export function CountBadge({count}: {count: number}): ReactElement | null {
  if (count === 0) {
    return null;
  }

  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1">
      <Text
        variant="caption"
        weight="bold"
        color="on-accent"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
