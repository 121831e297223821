import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {useThemeColors} from './theme/ThemeProvider';
import {TONES, type Tone} from './theme/tones';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = 44,
}: IconCircleProps): ReactElement {
  const colors = useThemeColors();
  const {background, foreground} = TONES[tone];

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, backgroundColor: colors[background]}}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}
