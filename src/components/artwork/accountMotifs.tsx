import type {ReactElement} from 'react';
import {G, Path, Rect} from 'react-native-svg';

import {ARTWORK_COLORS as colors} from '../../constants/colors';
import {Baseball, Sparkle} from './shapes';

export function EnvelopeMotif(): ReactElement {
  return (
    <>
      <G transform="rotate(-8 80 86)">
        <Rect x={34} y={54} width={92} height={64} rx={10} fill={colors.lime} />
        <Path
          d="M44 54h72a10 10 0 0 1 8 4L80 94 36 58a10 10 0 0 1 8-4z"
          fill={colors.pink}
        />
        <Baseball x={80} y={91} scale={0.7} />
      </G>
      <Sparkle x={40} y={44} />
      <Sparkle x={136} y={92} scale={0.7} />
    </>
  );
}

export function KeyMotif(): ReactElement {
  return (
    <>
      <Path
        transform="rotate(38 60 68)"
        d="M76 61h56a7 7 0 0 1 7 7v22h-12V75h-8v11h-11V75H76z"
        fill={colors.gold}
      />
      <Baseball x={60} y={68} scale={1.25} />
      <Sparkle x={114} y={54} />
      <Sparkle x={40} y={108} scale={0.7} />
    </>
  );
}
