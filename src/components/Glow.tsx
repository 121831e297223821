import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

import {ARTWORK_COLORS} from '../constants/colors';

const GLOW_COLORS = {
  accent: ARTWORK_COLORS.lime,
  secondary: '#7C80F2',
  like: ARTWORK_COLORS.pink,
  premium: '#F0B63F',
};

/** Gradient centres as percentages of the parent's width and height. */
const ORIGINS = {
  top: {cx: 50, cy: 0},
  topLeft: {cx: 0, cy: 0},
  topRight: {cx: 100, cy: 0},
  left: {cx: 0, cy: 35},
  right: {cx: 100, cy: 42},
  bottomLeft: {cx: 0, cy: 100},
  bottomRight: {cx: 100, cy: 100},
};

export type GlowTone = keyof typeof GLOW_COLORS;

interface GlowProps {
  tone: GlowTone;
  origin?: keyof typeof ORIGINS;
  /** A percentage of the parent's size. */
  radius?: number;
  opacity?: number;
}

/** A radial gradient that fills its parent. Render it before the content. */
export function Glow({
  tone,
  origin = 'topRight',
  radius = 75,
  opacity = 0.4,
}: GlowProps): ReactElement {
  const gradientId = useId();
  const color = GLOW_COLORS[tone];

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            r={radius}
            {...ORIGINS[origin]}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.38} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
