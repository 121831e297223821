import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';

import {ARTWORK_COLORS as colors} from '../../constants/colors';
import {Baseball, Heart, Sparkle} from './shapes';

export function BinocularsMotif(): ReactElement {
  return (
    <>
      <Path
        d="M50 56a10 10 0 0 1 20 0l6 38H34zM90 56a10 10 0 0 1 20 0l16 38H84z"
        fill={colors.lime}
      />
      <Rect x={71} y={66} width={18} height={16} rx={4} fill={colors.pink} />
      {[55, 105].map(x => (
        <G key={x}>
          <Circle cx={x} cy={98} r={22} fill={colors.white} />
          <Circle cx={x} cy={98} r={14} fill={colors.indigo} />
          <Path d={`M${x - 7} 97a8 8 0 0 1 7-7`} stroke={colors.white} />
        </G>
      ))}
      <Sparkle x={126} y={48} />
    </>
  );
}

export function GloveMotif(): ReactElement {
  return (
    <>
      <Path
        d="M56 122 38 88c-5-12 9-18 15-8l3 5-3-20c-1-12 14-13 16-2l1-5c1-11 16-10 16 1l1 3c3-10 17-7 15 4l-2 22 8-8c9-8 20 2 12 12l-20 30z"
        fill={colors.clay}
      />
      <Path d="m69 63 2 17M87 62l-1 17" />
      <Rect x={53} y={118} width={50} height={14} rx={6} fill={colors.gold} />
      <Heart x={79} y={98} scale={0.75} />
      <Heart x={116} y={48} scale={0.5} />
      <Sparkle x={42} y={50} />
    </>
  );
}

export function FlyingHeartMotif(): ReactElement {
  return (
    <>
      <Path
        d="M44 118q4-34 34-50"
        stroke={colors.white}
        strokeDasharray="1 8"
      />
      <Heart x={102} y={62} scale={1.25} />
      <Path d="m48 128 54-30c12-6 20 8 8 14l-59 22z" fill={colors.gold} />
      <Path d="m46 125 6 12" strokeWidth={5} />
      <Sparkle x={52} y={54} />
    </>
  );
}

export function SeatsMotif(): ReactElement {
  return (
    <>
      <Path d="M42 122v12M80 122v12M118 122v12" strokeWidth={5} />
      <Path d="M36 100a20 18 0 0 1 40 0v16H36z" fill={colors.lime} />
      <Path d="M84 100a20 18 0 0 1 40 0v16H84z" fill={colors.pink} />
      <Rect x={30} y={114} width={100} height={10} rx={5} fill={colors.white} />
      <Path
        d="M66 34h30a16 16 0 0 1 0 32H78L64 76l1-10a16 16 0 0 1 1-32z"
        fill={colors.white}
      />
      <Path d="M68 50h27" strokeWidth={6} strokeDasharray="0.1 12.9" />
    </>
  );
}

export function MegaphoneMotif(): ReactElement {
  return (
    <>
      <G transform="rotate(-22 76 92)">
        <Path d="M36 86 98 64v56L36 98z" fill={colors.lime} />
        <Path d="m66 75.5 12-4.5v42l-12-4.5z" fill={colors.white} />
        <Rect x={28} y={82} width={11} height={20} rx={4} fill={colors.pink} />
        <Rect x={94} y={59} width={12} height={66} rx={6} fill={colors.pink} />
        <Path
          d="m116 74 11-6M118 92h14M116 110l11 6"
          stroke={colors.white}
          strokeWidth={4}
        />
      </G>
      <Sparkle x={46} y={52} />
    </>
  );
}

export function SpeechBubblesMotif(): ReactElement {
  return (
    <>
      <Path
        d="M50 42h34a18 18 0 0 1 18 18v6a18 18 0 0 1-18 18H58L42 96l2-13a18 18 0 0 1-12-17v-6a18 18 0 0 1 18-18z"
        fill={colors.white}
      />
      <Path d="M48 57h38M48 69h22" stroke={colors.periwinkle} strokeWidth={5} />
      <Path
        d="M92 76h22a16 16 0 0 1 16 16v6a16 16 0 0 1-10 15l2 13-16-12H92a16 16 0 0 1-16-16v-6a16 16 0 0 1 16-16z"
        fill={colors.lime}
      />
      <Baseball x={103} y={95} scale={0.6} />
      <Sparkle x={120} y={52} />
    </>
  );
}

export function WalletMotif(): ReactElement {
  return (
    <>
      <Heart x={72} y={62} scale={1.05} />
      <Heart x={106} y={48} scale={0.5} />
      <Rect x={38} y={70} width={84} height={56} rx={14} fill={colors.lime} />
      <Path d="M104 87h22v22h-22a11 11 0 0 1 0-22z" fill={colors.white} />
      <Circle cx={105} cy={98} r={2} fill={colors.night} />
      <Sparkle x={38} y={52} />
    </>
  );
}
