import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';

import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';

/** Lets the sheet finish opening first. */
const START_DELAY_MS = 240;

/** Final offsets from the centre in points, and rotations in degrees. */
const PARTICLES = [
  {icon: 'heart', x: -104, y: -30, size: 28, rotation: -18},
  {icon: 'heart', x: -86, y: 42, size: 18, rotation: -8},
  {icon: 'heart', x: 100, y: -40, size: 22, rotation: 16},
  {icon: 'heart', x: 92, y: 36, size: 30, rotation: 22},
  {icon: 'star', x: -62, y: -62, size: 16, rotation: -20},
  {icon: 'star', x: -126, y: 16, size: 12, rotation: 10},
  {icon: 'star', x: 62, y: -66, size: 12, rotation: 24},
  {icon: 'star', x: 128, y: -2, size: 16, rotation: -12},
] as const;

interface ParticleProps {
  particle: (typeof PARTICLES)[number];
  progress: SharedValue<number>;
}

function Particle({
  particle: {icon, x, y, size, rotation},
  progress,
}: ParticleProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    transform: [
      {translateX: x * progress.value},
      {translateY: y * progress.value},
      {rotate: `${rotation}deg`},
      {scale: progress.value},
    ],
  }));

  return (
    <Animated.View style={[styles.particle, style]}>
      <Icon
        name={icon}
        size={size}
        color={icon === 'heart' ? 'like' : 'premium'}
      />
    </Animated.View>
  );
}

/** Decorative. With reduced motion, Reanimated shows the final frame at once. */
export function LikeBurst({count}: {count: number}): ReactElement {
  const progress = useSharedValue(0);
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [{scale: 0.6 + 0.4 * progress.value}],
  }));

  useEffect(() => {
    progress.value = withDelay(
      START_DELAY_MS,
      withSpring(1, {duration: 800, dampingRatio: 0.55}),
    );
  }, [progress]);

  return (
    <View aria-hidden className="h-44 items-center justify-center">
      {PARTICLES.map(particle => (
        <Particle key={particle.x} particle={particle} progress={progress} />
      ))}
      <Animated.View style={badgeStyle}>
        <View className="h-32 w-32 items-center justify-center rounded-full bg-like-soft">
          <Icon name="heart" size={48} color="like" />
          <Text variant="display" color="like" allowFontScaling={false}>
            +{count}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({particle: {position: 'absolute'}});
