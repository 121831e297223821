import type {ReactElement} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import type {ColorToken} from '../constants/colors';
import {useThemeColors} from './theme/ThemeProvider';
import {
  FONT_FAMILY,
  FONT_WEIGHTS,
  TEXT_VARIANTS,
  type TextVariant,
} from './theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONT_WEIGHTS;
}

/** Size, weight and colour come from props; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useThemeColors();

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles.base,
        TEXT_VARIANTS[variant],
        {color: colors[color]},
        weight && {fontWeight: FONT_WEIGHTS[weight]},
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: {fontFamily: FONT_FAMILY, includeFontPadding: false},
});
