import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {useThemeColors} from './theme/ThemeProvider';

const LAYOUTS = {
  horizontal: {
    className: 'h-0.5',
    line: {x1: 0, x2: '100%', y1: 1, y2: 1},
    notchClassNames: ['-left-2.5 -top-[9px]', '-right-2.5 -top-[9px]'],
  },
  vertical: {
    className: 'absolute inset-y-0 -right-px w-0.5',
    line: {x1: 1, x2: 1, y1: 0, y2: '100%'},
    notchClassNames: ['-left-[9px] -top-2.5', '-bottom-2.5 -left-[9px]'],
  },
};

/** A ticket's dashed line and notches. The vertical one lies on its parent's right edge. */
export function Perforation({
  direction,
}: {
  direction: keyof typeof LAYOUTS;
}): ReactElement {
  const colors = useThemeColors();
  const {className, line, notchClassNames} = LAYOUTS[direction];

  return (
    <View aria-hidden className={className}>
      <Svg width="100%" height="100%">
        <Line
          {...line}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="5 4"
        />
      </Svg>
      {notchClassNames.map(notchClassName => (
        <View
          key={notchClassName}
          className={`absolute h-5 w-5 rounded-full border border-border bg-background ${notchClassName}`}
        />
      ))}
    </View>
  );
}
