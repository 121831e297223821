import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {CountBadge} from './CountBadge';
import {Text} from './Text';

interface SegmentedControlProps<Value> {
  options: {value: Value; label: string; count?: number}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row rounded-full bg-surface-muted px-1">
      {options.map(option => {
        const isSelected = option.value === value;

        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 py-1 active:opacity-70">
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-full px-2 py-1 ${
                isSelected ? 'bg-inverse' : 'bg-transparent'
              }`}>
              <Text
                variant="label"
                color={isSelected ? 'on-inverse' : 'text-muted'}
                className="shrink text-center">
                {option.label}
              </Text>
              <CountBadge count={option.count ?? 0} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
