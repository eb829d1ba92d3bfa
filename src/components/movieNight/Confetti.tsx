import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { colors } from '../../constants/theme';

const DURATION_MS = 1200;
const PIECE_COUNT = 48;
const PIECE_COLORS = [
  colors.accent,
  colors.rating,
  colors.playerTwo,
  colors.textPrimary,
];
/** Successive multiples of this angle never repeat, so the pieces look scattered. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const FALL_DISTANCE = 100;

interface ConfettiPieceProps {
  index: number;
  progress: SharedValue<number>;
}

function ConfettiPiece({ index, progress }: ConfettiPieceProps) {
  const { width } = useWindowDimensions();
  // `endX` and `endY` lie beside the poster, outside the text above and below it.
  const side = index % 2 === 0 ? 1 : -1;
  const endX = side * width * (0.4 + 0.1 * Math.cos(index * GOLDEN_ANGLE));
  const endY = width * 0.8 * (index / PIECE_COUNT - 0.6);
  const backgroundColor =
    PIECE_COLORS[Math.floor(index / 2) % PIECE_COLORS.length];
  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = 1 - (1 - time) ** 3;
    return {
      opacity: interpolate(time, [0, 0.75, 1], [1, 1, 0]),
      transform: [
        { translateX: endX * spread },
        { translateY: endY * spread + FALL_DISTANCE * time ** 2 },
        { rotate: `${index + time * ((index % 7) - 3) * 3}rad` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.piece, { backgroundColor }, motionStyle]} />
  );
}

/** One burst from the centre of its parent. Reduce Motion omits it. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DURATION_MS, easing: Easing.linear }),
    );
  }, [progress]);

  if (useReducedMotion()) {
    return null;
  }
  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    top: '42%',
    left: '50%',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
