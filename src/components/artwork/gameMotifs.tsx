import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';

import {ARTWORK_COLORS as colors} from '../../constants/colors';
import {Baseball, Sparkle} from './shapes';

const TICKET_PATH =
  'M42 64h76a8 8 0 0 1 8 8v8a8 8 0 0 0 0 16v8a8 8 0 0 1-8 8H42a8 8 0 0 1-8-8v-8a8 8 0 0 0 0-16v-8a8 8 0 0 1 8-8z';

export function CalendarMotif(): ReactElement {
  return (
    <>
      <G transform="rotate(-6 78 84)">
        <Rect
          x={40}
          y={48}
          width={74}
          height={74}
          rx={12}
          fill={colors.white}
        />
        <Path
          d="M40 68v-8a12 12 0 0 1 12-12h50a12 12 0 0 1 12 12v8z"
          fill={colors.pink}
        />
        <Path d="M59 42v12M95 42v12" strokeWidth={5} />
        <Path
          d="M56 83h43M56 96h43M56 109h29"
          stroke={colors.periwinkle}
          strokeWidth={6}
          strokeDasharray="0.1 13.9"
        />
        <Circle cx={84} cy={96} r={8} fill={colors.lime} />
      </G>
      <Baseball x={115} y={116} scale={0.75} />
      <Sparkle x={128} y={54} />
    </>
  );
}

export function TicketsMotif(): ReactElement {
  return (
    <>
      <Path
        d={TICKET_PATH}
        fill={colors.pink}
        transform="translate(-2 -14) rotate(-18 80 88)"
      />
      <G transform="translate(2 10) rotate(6 80 88)">
        <Path d={TICKET_PATH} fill={colors.lime} />
        <Path d="M100 68v42" strokeWidth={2} strokeDasharray="3 6" />
        <Baseball x={70} y={88} scale={0.7} />
      </G>
      <Sparkle x={44} y={44} />
    </>
  );
}

export function ScoreboardMotif(): ReactElement {
  return (
    <>
      <Path d="M54 104v24M106 104v24" strokeWidth={6} />
      <Rect
        x={30}
        y={56}
        width={100}
        height={52}
        rx={10}
        fill={colors.navy}
        stroke={colors.white}
      />
      <Circle cx={46} cy={73} r={5} fill={colors.lime} stroke="none" />
      <Circle cx={46} cy={91} r={5} fill={colors.pink} stroke="none" />
      <Path
        d="M62 73h56M62 91h56"
        stroke={colors.periwinkle}
        strokeWidth={4}
        strokeDasharray="7 9"
      />
      <Path d="M80 54V30" stroke={colors.white} />
      <Path d="m82 29 22 8-22 8z" fill={colors.gold} stroke="none" />
    </>
  );
}
