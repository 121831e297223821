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

export function CapsMotif(): ReactElement {
  const crown = 'M-24 8a24 26 0 0 1 48 0z';
  const brim = 'M-24 8h48q16 0 20 10-22 2-36-2h-32z';

  return (
    <>
      {[
        {
          transform: 'translate(96 70) scale(-1 1) rotate(-10)',
          fill: colors.pink,
        },
        {transform: 'translate(64 108) rotate(-6)', fill: colors.lime},
      ].map(({transform, fill}) => (
        <G key={fill} transform={transform}>
          <Circle cy={-19} r={3} fill={colors.white} />
          <Path d={crown} fill={fill} />
          <Path d="M0-18q-9 10-8 26" strokeWidth={2} />
          <Path d={brim} fill={colors.white} />
        </G>
      ))}
      <Sparkle x={42} y={56} />
      <Sparkle x={126} y={102} scale={0.7} />
    </>
  );
}

export function UmbrellaMotif(): ReactElement {
  return (
    <>
      <G transform="rotate(12 80 84)">
        <Path d="M80 34v82a8 8 0 0 0 16 0" strokeWidth={4} />
        <Path
          d="M36 82a44 42 0 0 1 88 0q-14-10-28 0-16-10-32 0-14-10-28 0z"
          fill={colors.pink}
        />
        <Path
          d="M64 82q0-30 16-42 16 12 16 42-16-10-32 0z"
          fill={colors.white}
        />
      </G>
      <Path
        d="m36 44-3 8M24 82l-3 8M126 46l-3 8M138 92l-3 8M116 104l-3 8"
        stroke={colors.white}
      />
      <Baseball x={52} y={116} scale={0.7} />
    </>
  );
}

export function PlacardMotif(): ReactElement {
  return (
    <>
      <G transform="rotate(-8 80 84)">
        <Rect x={75} y={92} width={10} height={44} rx={4} fill={colors.clay} />
        <Rect
          x={36}
          y={42}
          width={88}
          height={58}
          rx={10}
          fill={colors.white}
        />
        <Path d="M52 86V70a12 12 0 0 1 24 0v16z" fill={colors.lime} />
        <Path d="M84 86V70a12 12 0 0 1 24 0v16z" strokeDasharray="3 6" />
      </G>
      <Sparkle x={132} y={100} />
      <Sparkle x={28} y={72} scale={0.7} />
    </>
  );
}

export function PaperPlaneMotif(): ReactElement {
  return (
    <>
      <Path
        d="M24 112q20 12 36-8"
        stroke={colors.white}
        strokeDasharray="1 8"
      />
      <Path d="m70 90 4 26 20-20z" fill={colors.periwinkle} />
      <Path d="M128 44 38 74l32 16z" fill={colors.white} />
      <Path d="M128 44 70 90l40 20z" fill={colors.lime} />
      <Sparkle x={54} y={46} />
    </>
  );
}

export function TicketSearchMotif(): ReactElement {
  return (
    <>
      <G transform="translate(-4 -10) rotate(-10 80 88)">
        <Path d={TICKET_PATH} fill={colors.lime} />
        <Path d="M58 68v42" strokeWidth={2} strokeDasharray="3 6" />
      </G>
      <Path d="m108 108 14 16" strokeWidth={13} />
      <Path d="m108 108 14 16" stroke={colors.pink} strokeWidth={7} />
      <Circle cx={92} cy={90} r={23} fill={colors.white} />
      <Circle cx={92} cy={90} r={15} fill={colors.periwinkle} />
      <Path d="M84 89a9 9 0 0 1 8-8" stroke={colors.white} />
    </>
  );
}

export function MailboxMotif(): ReactElement {
  return (
    <>
      <Rect x={74} y={98} width={12} height={36} rx={3} fill={colors.clay} />
      <Path d="M58 58h44a20 20 0 0 1 20 20v24H58z" fill={colors.lime} />
      <Path d="M38 102V78a20 20 0 0 1 40 0v24z" fill={colors.white} />
      <Path d="M50 80h16" strokeWidth={4} />
      <Path d="M100 82V36h20v14h-20" fill={colors.pink} />
      <Sparkle x={46} y={44} />
    </>
  );
}

export function TicketBoothMotif(): ReactElement {
  return (
    <>
      <Rect x={44} y={62} width={72} height={66} rx={6} fill={colors.white} />
      <Rect
        x={56}
        y={78}
        width={48}
        height={32}
        rx={3}
        fill={colors.periwinkle}
      />
      <Path d="M56 89h48M56 99h48" strokeWidth={2} />
      <Path
        d="M48 44h64l12 20a11 8 0 0 1-22 0 11 8 0 0 1-22 0 11 8 0 0 1-22 0 11 8 0 0 1-22 0z"
        fill={colors.pink}
      />
      <Path d="m64 44-6 20M80 44v20M96 44l6 20" strokeWidth={2} />
    </>
  );
}
