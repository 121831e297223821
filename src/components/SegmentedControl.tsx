import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {CountBadge} from './CountBadge';
import {Text} from './Text';
import {COMPACT_FONT_SCALE} from './theme/typography';

const SLIDE_CONFIG = {duration: 200};

interface SegmentedControlProps<Value> {
  options: {value: Value; label: string; count?: number}[];
  value: Value;
  onChange: (value: Value) => void;
}

function Indicator({
  index,
  count,
}: {
  index: number;
  count: number;
}): ReactElement {
  const widthPercent = 100 / count;
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(`${index * widthPercent}%`, SLIDE_CONFIG),
  }));

  return (
    <View aria-hidden className="absolute inset-1">
      <Animated.View
        style={[styles.indicator, {width: `${widthPercent}%`}, slideStyle]}>
        <View className="flex-1 rounded-full bg-inverse" />
      </Animated.View>
    </View>
  );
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
      <Indicator
        index={options.findIndex(option => option.value === value)}
        count={options.length}
      />
      {options.map(option => {
        const isSelected = option.value === value;

        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 py-1 active:opacity-70">
            <View className="grow flex-row items-center justify-center gap-1.5 px-2 py-1">
              <Text
                variant="label"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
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

const styles = StyleSheet.create({
  indicator: {position: 'absolute', top: 0, bottom: 0},
});
