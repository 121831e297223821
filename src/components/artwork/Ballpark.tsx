import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import {ARTWORK_COLORS as colors} from '../../constants/colors';
import {FONT_FAMILY} from '../theme/typography';

const LABEL_PROPS = {
  textAnchor: 'middle',
  fontFamily: FONT_FAMILY,
  fontWeight: '700',
} as const;
const CROWD_COLORS = [
  colors.lime,
  colors.pink,
  colors.white,
  colors.periwinkle,
  colors.gold,
];
const CROWD_ROW_OFFSETS = [0, 10, 20, 30];
const VIEW_BOXES = {field: '0 0 390 400', stands: '0 0 390 250'};

/** Each row of spectators is a dotted curve per colour, shifted so that the colours interleave. */
function Crowd(): ReactElement {
  return (
    <G opacity={0.85} fill="none" strokeWidth={4.6} strokeLinecap="round">
      {CROWD_ROW_OFFSETS.flatMap((rowOffset, rowIndex) =>
        CROWD_COLORS.map((color, colorIndex) => (
          <Path
            key={`${rowOffset}-${color}`}
            d={`M0 ${205 + rowOffset}q195 44 390 0`}
            stroke={color}
            strokeDasharray="0.1 49.9"
            strokeDashoffset={((colorIndex + rowIndex * 2) % 5) * 10 + 5}
          />
        )),
      )}
    </G>
  );
}

function Floodlight({
  x,
  gradientId,
}: {
  x: number;
  gradientId: string;
}): ReactElement {
  return (
    <G transform={`translate(${x} 112)`}>
      <Circle r={78} fill={`url(#${gradientId})`} />
      <Rect x={-2} y={8} width={4} height={110} fill={colors.navy} />
      <Rect x={-24} y={-14} width={48} height={28} rx={6} fill={colors.navy} />
      <Path
        d="M-15-5h31M-15 5h31"
        stroke={colors.white}
        strokeWidth={6.6}
        strokeLinecap="round"
        strokeDasharray="0.1 9.9"
      />
    </G>
  );
}

function Seat({
  x,
  fill,
  label,
}: {
  x: number;
  fill: string;
  label: string;
}): ReactElement {
  return (
    <G transform={`translate(${x} 356)`}>
      <Path
        d="M0 0a34 30 0 0 1 68 0v48H0z"
        fill={fill}
        stroke={colors.night}
        strokeWidth={4}
      />
      <SvgText {...LABEL_PROPS} x={34} y={4} fontSize={17} fill={colors.night}>
        {label}
      </SvgText>
    </G>
  );
}

/** The night ballpark, cropped to fill the box that `className` sizes. */
export function Ballpark({
  className = 'flex-1',
  crop = 'field',
}: {
  className?: string;
  /** The part at the bottom of the box. */
  crop?: keyof typeof VIEW_BOXES;
}): ReactElement {
  const skyId = useId();
  const lightId = useId();

  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <View className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox={VIEW_BOXES[crop]}
          preserveAspectRatio="xMidYMax slice">
          <Defs>
            <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.night} />
              <Stop offset={0.55} stopColor={colors.indigo} />
              <Stop offset={0.72} stopColor={colors.sunset} />
            </LinearGradient>
            <RadialGradient id={lightId}>
              <Stop offset={0} stopColor={colors.white} stopOpacity={0.47} />
              <Stop offset={1} stopColor={colors.white} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={390} height={400} fill={`url(#${skyId})`} />
          <Floodlight x={58} gradientId={lightId} />
          <Floodlight x={332} gradientId={lightId} />
          <Path d="M0 196Q195 240 390 196V290H0z" fill={colors.navy} />
          <Crowd />
          <Rect
            x={156}
            y={186}
            width={78}
            height={34}
            rx={6}
            fill={colors.night}
          />
          <SvgText
            {...LABEL_PROPS}
            x={195}
            y={208}
            fontSize={12}
            fill={colors.lime}>
            PLAY BALL
          </SvgText>
          <Path d="M0 274Q195 256 390 274V400H0z" fill={colors.grass} />
          <Path
            d="M0 292Q195 268 390 292v16Q195 280 0 308z"
            fill={colors.grassLight}
          />
          <Path d="M195 352 84 308Q195 268 306 308z" fill={colors.clay} />
          <Path d="M195 340 124 311l71-17 71 17z" fill={colors.grassLight} />
          <Path
            d="M0 274 195 350 390 274"
            fill="none"
            stroke={colors.white}
            strokeWidth={2}
            opacity={0.9}
          />
          <Ellipse cx={195} cy={314} rx={10} ry={4} fill={colors.clay} />
          <Seat x={122} fill={colors.lime} label="17" />
          <Seat x={200} fill={colors.pink} label="18" />
        </Svg>
      </View>
    </View>
  );
}
