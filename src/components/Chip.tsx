import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Defaults to `checkbox` when `isSelected` is defined, else to `button`. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** Shows only `icon`; `label` remains the accessibility label. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  icon,
  leading,
  trailingIcon,
  isLabelHidden = false,
  isDisabled = false,
}: ChipProps): ReactElement {
  const color = isSelected ? 'on-inverse' : 'text';

  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full justify-center active:opacity-70 ${
        isDisabled ? 'opacity-40' : ''
      }`}>
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border py-1 ${
          isLabelHidden ? '' : 'px-3.5'
        } ${
          isSelected ? 'border-inverse bg-inverse' : 'border-border bg-surface'
        }`}>
        {leading}
        {icon && <Icon name={icon} size={18} color={color} />}
        {!isLabelHidden && (
          <Text variant="label" color={color} className="shrink">
            {label}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}
