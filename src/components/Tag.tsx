import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useThemeColors} from './theme/ThemeProvider';
import {TONES, type Tone} from './theme/tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  maxFontSizeMultiplier?: number;
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
  maxFontSizeMultiplier = 2,
}: TagProps): ReactElement {
  const colors = useThemeColors();
  const {background, foreground} = TONES[tone];

  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-xl px-2.5 py-1"
      style={{backgroundColor: colors[background]}}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink">
        {label}
      </Text>
    </View>
  );
}
