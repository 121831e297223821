import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';

import {ARTWORK_COLORS as colors} from '../../constants/colors';
import {Baseball, Sparkle} from './shapes';

export function ShieldMotif(): ReactElement {
  return (
    <>
      <Path
        d="M54 44h52a10 10 0 0 1 10 10v38a10 10 0 0 1-3 7l-26 26a10 10 0 0 1-14 0L47 99a10 10 0 0 1-3-7V54a10 10 0 0 1 10-10z"
        fill={colors.white}
      />
      <Circle cx={80} cy={80} r={22} fill={colors.lime} />
      <Path d="m70 80 7 8 13-15" strokeWidth={5} />
      <Sparkle x={130} y={62} />
      <Sparkle x={30} y={80} scale={0.7} />
    </>
  );
}

export function PadlockMotif(): ReactElement {
  const shackle = 'M62 76V62a18 18 0 0 1 36 0v14';

  return (
    <>
      <Path d={shackle} strokeWidth={13} />
      <Path d={shackle} stroke={colors.white} strokeWidth={7} />
      <Rect x={44} y={72} width={72} height={56} rx={14} fill={colors.gold} />
      <Path d="m64 110-3-21 11 8 8-12 8 12 11-8-3 21z" fill={colors.white} />
      <Sparkle x={124} y={54} />
      <Sparkle x={34} y={66} scale={0.7} />
    </>
  );
}

export function LostBallMotif(): ReactElement {
  return (
    <>
      <Rect x={-4} y={98} width={168} height={24} fill={colors.navy} />
      <Path d="M0 98h160" stroke={colors.gold} strokeWidth={4} />
      <Path
        d="M40 132q8-62 50-76"
        stroke={colors.white}
        strokeDasharray="1 8"
      />
      <Baseball x={110} y={54} scale={0.85} />
      <Path
        d="M44 48a9 9 0 1 1 13 8q-4 2-4 7M53 71v.1"
        stroke={colors.lime}
        strokeWidth={5}
      />
    </>
  );
}

export function BrokenBatMotif(): ReactElement {
  return (
    <>
      <G transform="rotate(-38 70 96)">
        <Path d="m26 92 46-3-5 6 8 3-7 5-42-3z" fill={colors.clay} />
        <Rect x={20} y={88} width={8} height={16} rx={4} fill={colors.clay} />
      </G>
      <Path
        transform="rotate(14 84 88)"
        d="m84 79 40-4a12 12 0 0 1 0 24l-43-4 7-5-8-4z"
        fill={colors.gold}
      />
      <Path
        d="m66 68-6-10M80 64V50M93 66l7-10"
        stroke={colors.pink}
        strokeWidth={4}
      />
      <Baseball x={92} y={128} scale={0.6} />
    </>
  );
}

export function RainCloudMotif(): ReactElement {
  return (
    <>
      <Path
        d="M52 86a17 17 0 0 1-1-34 25 25 0 0 1 47-4 19 19 0 1 1 10 38z"
        fill={colors.white}
      />
      <Path d="M66 66q4 4 8 0M88 66q4 4 8 0" />
      <Path
        d="m50 96-4 10M68 96l-3 8M98 96l-3 8M116 96l-4 10"
        stroke={colors.periwinkle}
        strokeWidth={4}
      />
      <Baseball x={80} y={124} scale={0.7} />
    </>
  );
}

export function BarrierMotif(): ReactElement {
  return (
    <>
      <Path d="M50 66v62M110 66v62" strokeWidth={6} />
      <Rect x={30} y={74} width={100} height={28} rx={6} fill={colors.white} />
      <Path
        d="m50 74-12 28h14l12-28zM80 74l-12 28h14l12-28zM110 74l-12 28h14l12-28z"
        fill={colors.pink}
      />
      <Circle cx={50} cy={60} r={8} fill={colors.gold} />
      <Circle cx={110} cy={60} r={8} fill={colors.gold} />
    </>
  );
}
