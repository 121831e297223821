import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** A placeholder block. `className` sets its size and radius. */
export function Skeleton({className}: {className: string}): ReactElement {
  return <View className={`bg-surface-muted ${className}`} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  className?: string;
}

/** Pulses its children and announces them as one loading indicator. */
export function SkeletonGroup({
  children,
  className = 'gap-3',
}: SkeletonGroupProps): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.55, {duration: 800}), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
