import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import {ARTWORK_COLORS} from '../constants/colors';

const {lime, ink} = ARTWORK_COLORS;

export function Logo({size = 40}: {size?: number}): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={14} fill={lime} />
        <Path
          d="M10 16.5a5 5 0 0 1 5-5h2.5a5 5 0 0 1 5 5V25H10zM25.5 16.5a5 5 0 0 1 5-5H33a5 5 0 0 1 5 5V25H25.5z"
          fill={ink}
        />
        <Rect x={7} y={27} width={34} height={5} rx={2.5} fill={ink} />
        <Path
          d="M11.5 31v5M24 31v5M36.5 31v5"
          stroke={ink}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
