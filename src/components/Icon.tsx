import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ColorToken} from '../constants/colors';
import {ICONS, LINEAR_ICONS, type IconName} from '../constants/icons';
import {useThemeColors} from './theme/ThemeProvider';

export type {IconName};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  variant?: 'Bold' | 'Linear';
}

/** A decorative icon. The enclosing control carries the accessibility label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
  variant = LINEAR_ICONS.includes(name) ? 'Linear' : 'Bold',
}: IconProps): ReactElement {
  const colors = useThemeColors();
  const Glyph = ICONS[name];

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} variant={variant} />
    </View>
  );
}
