import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import {ARTWORK_COLORS as colors} from '../../constants/colors';

interface ShapeProps {
  /** The centre of the shape on the 160 x 160 canvas. */
  x: number;
  y: number;
  scale?: number;
}

export function Baseball({x, y, scale = 1}: ShapeProps): ReactElement {
  const seams = 'M-12-14q10 14 0 28M12-14q-10 14 0 28';

  return (
    <G transform={`translate(${x} ${y}) scale(${scale}) rotate(24)`}>
      <Circle r={20} fill={colors.white} strokeWidth={3 / scale} />
      <Path d={seams} stroke={colors.pink} strokeWidth={1.6} />
      <Path
        d={seams}
        stroke={colors.pink}
        strokeWidth={6}
        strokeDasharray="1.4 4"
        strokeLinecap="butt"
      />
    </G>
  );
}

export function Heart({x, y, scale = 1}: ShapeProps): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0 18C-12 11-20 3-20-6c0-13 15-15 20-5 5-10 20-8 20 5C20 3 12 11 0 18z"
      fill={colors.pink}
      strokeWidth={3 / scale}
    />
  );
}

export function Sparkle({x, y, scale = 1}: ShapeProps): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-7q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7z"
      fill={colors.gold}
      stroke="none"
    />
  );
}
