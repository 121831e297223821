import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {ARTWORK_COLORS} from '../../../constants/colors';

const PIECE_COUNT = 30;
const PIECE_COLORS = [
  ARTWORK_COLORS.lime,
  ARTWORK_COLORS.pink,
  ARTWORK_COLORS.periwinkle,
  ARTWORK_COLORS.gold,
];
/** Multiples of this ratio, modulo 1, are evenly spread, so the layout needs no randomness. */
const GOLDEN_RATIO = 1.618;

interface PieceProps {
  index: number;
  progress: SharedValue<number>;
}

function Piece({index, progress}: PieceProps): ReactElement {
  // The pieces fan out over the upper half, which keeps them clear of the text.
  const angle = Math.PI * (1 + index / (PIECE_COUNT - 1));
  const distance = 150 + ((index * GOLDEN_RATIO) % 1) * 130;
  const burstStyle = useAnimatedStyle(() => ({
    opacity: progress.value * 0.9,
    transform: [
      {translateX: Math.cos(angle) * distance * progress.value * 0.8},
      {translateY: Math.sin(angle) * distance * progress.value},
      {rotate: `${(index * 47 + 180) * progress.value}deg`},
    ],
  }));

  return (
    <Animated.View
      style={[
        styles.piece,
        index % 3 === 0 && styles.dot,
        {backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length]},
        burstStyle,
      ]}
    />
  );
}

/** Bursts from behind the friend cards and stays in its final position. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.value = withDelay(
      300,
      withTiming(1, {duration: 1100, easing: Easing.out(Easing.exp)}),
    );
  }, [progress]);

  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute left-1/2 top-[36%]">
      {Array.from({length: PIECE_COUNT}, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: {position: 'absolute', width: 6, height: 13, borderRadius: 3},
  dot: {height: 6},
});
