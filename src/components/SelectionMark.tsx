import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useThemeColors} from './theme/ThemeProvider';

interface SelectionMarkProps {
  isSelected: boolean;
  shape: 'checkbox' | 'radio';
}

export function SelectionMark({
  isSelected,
  shape,
}: SelectionMarkProps): ReactElement {
  const colors = useThemeColors();

  return (
    <View
      aria-hidden
      className={`h-6 w-6 items-center justify-center border-[1.5px] ${
        shape === 'radio' ? 'rounded-full' : 'rounded-lg'
      } ${
        isSelected
          ? 'border-inverse bg-inverse'
          : 'border-text-muted bg-transparent'
      }`}>
      {isSelected && (
        <Svg width={14} height={14} viewBox="0 0 14 14">
          <Path
            d="m2.5 7.5 3 3 6-7"
            fill="none"
            stroke={colors['on-inverse']}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
