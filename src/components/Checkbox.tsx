import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {FieldError} from './Field';
import {SelectionMark} from './SelectionMark';
import {Text} from './Text';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  error,
}: CheckboxProps): ReactElement {
  return (
    <View>
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={label}
        onPress={() => onChange(!isChecked)}
        className="min-h-11 flex-row items-center gap-3 px-1 py-2 active:opacity-70">
        <SelectionMark shape="checkbox" isSelected={isChecked} />
        <Text className="flex-1">{label}</Text>
      </Pressable>
      {error ? (
        <View className="pl-9">
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}
