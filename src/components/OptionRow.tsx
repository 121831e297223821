import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {SelectionMark} from './SelectionMark';
import {Text} from './Text';

interface OptionRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function OptionRow({
  label,
  description,
  leading,
  isSelected,
  onPress,
  role = 'radio',
}: OptionRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onPress()}
      className="min-h-control flex-row items-center gap-3 py-2.5 active:opacity-70">
      {leading}
      <View className="flex-1 gap-0.5">
        <Text weight={isSelected ? 'bold' : 'regular'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="text-muted">
            {description}
          </Text>
        )}
      </View>
      <SelectionMark shape={role} isSelected={isSelected} />
    </Pressable>
  );
}
