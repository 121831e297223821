import type {ReactElement} from 'react';
import {Switch} from 'react-native';

import {ListRow, type ListRowProps} from './ListRow';
import {applyOpacity} from './theme/applyOpacity';
import {useThemeColors} from './theme/ThemeProvider';

interface SwitchRowProps
  extends Pick<
    ListRowProps,
    'title' | 'description' | 'icon' | 'tone' | 'isDisabled'
  > {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  const offColor = applyOpacity(colors['text-muted'], 0.45);

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={{false: offColor, true: colors.online}}
          thumbColor={colors['on-scrim']}
          ios_backgroundColor={offColor}
        />
      }
    />
  );
}
