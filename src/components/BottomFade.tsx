import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {StyleSheet, type ViewStyle} from 'react-native';

import {applyOpacity} from './theme/applyOpacity';
import {useThemeColors} from './theme/ThemeProvider';

/** Fades scrolling content into the background. `style` sets the vertical position and the height. */
export function BottomFade({style}: {style: ViewStyle}): ReactElement {
  const {background} = useThemeColors();

  return (
    <LinearGradient
      pointerEvents="none"
      colors={[applyOpacity(background, 0), background, background]}
      locations={[0, 0.75, 1]}
      style={[styles.fade, style]}
    />
  );
}

const styles = StyleSheet.create({
  fade: {position: 'absolute', left: 0, right: 0},
});
