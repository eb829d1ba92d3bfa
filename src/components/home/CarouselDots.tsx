import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { colors, motion, radii, sizes } from '../../constants/theme';

interface CarouselDotsProps {
  count: number;
  activeIndex: number;
  onNext: () => void;
}

const DOT_SIZE = 6;
const ACTIVE_DOT_WIDTH = 20;

function Dot({ isActive }: { isActive: boolean }) {
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isActive ? ACTIVE_DOT_WIDTH : DOT_SIZE, {
      duration: motion.collapseMs,
    }),
  }));

  return (
    <Animated.View
      style={[styles.dot, isActive && styles.activeDot, widthStyle]}
    />
  );
}

/** The page indicator, which is also the accessible alternative to a swipe. */
export function CarouselDots({
  count,
  activeIndex,
  onNext,
}: CarouselDotsProps) {
  return (
    <Pressable
      role="button"
      aria-label={`Next featured title. Showing ${activeIndex + 1} of ${count}`}
      onPress={() => onNext()}
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, index) => (
        <Dot key={index} isActive={index === activeIndex} />
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: DOT_SIZE,
    width: 120,
    height: sizes.touchTarget,
  },
  dot: {
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.inactiveIndicator,
  },
  activeDot: { backgroundColor: colors.textPrimary },
});
