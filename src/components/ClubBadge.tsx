import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Text as SvgText} from 'react-native-svg';

import {ARTWORK_COLORS} from '../constants/colors';
import {useClub} from './ClubsContext';
import {FONT_FAMILY} from './theme/typography';

const HOME_PLATE_PATH =
  'M7 2h18a4 4 0 0 1 4 4v12.3a4 4 0 0 1-1.4 3l-9 7.9a4 4 0 0 1-5.2 0l-9-7.9a4 4 0 0 1-1.4-3V6a4 4 0 0 1 4-4z';

interface ClubBadgeProps {
  clubId: number;
  size?: number;
}

/** A decorative badge. The enclosing element names the club for screen readers. */
export function ClubBadge({clubId, size = 28}: ClubBadgeProps): ReactElement {
  const {code, colors} = useClub(clubId);
  const hasTwoLetters = code.length > 1;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Path
          d={HOME_PLATE_PATH}
          fill={colors.fill}
          stroke={ARTWORK_COLORS.white}
          strokeWidth={1.5}
        />
        <SvgText
          x={16}
          y={hasTwoLetters ? 19 : 20}
          textAnchor="middle"
          fontFamily={FONT_FAMILY}
          fontWeight="700"
          fontSize={hasTwoLetters ? 12.5 : 15}
          fill={colors.letter}>
          {code}
        </SvgText>
      </Svg>
    </View>
  );
}
