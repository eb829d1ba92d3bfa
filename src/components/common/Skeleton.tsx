import { useEffect } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, gradients, motion, radii } from '../../constants/theme';
import { Gradient } from './Gradient';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

function SkeletonSweep() {
  const offsetPercent = useSharedValue(-100);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));

  useEffect(() => {
    const timing = { duration: motion.skeletonSweepMs, easing: Easing.linear };
    offsetPercent.set(withRepeat(withTiming(100, timing), -1));
    return () => cancelAnimation(offsetPercent);
  }, [offsetPercent]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>
      <Gradient
        colors={gradients.skeleton}
        direction="horizontal"
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

export function Skeleton({
  width = '100%',
  height,
  radius = radii.badge,
  style,
}: SkeletonProps) {
  const isMotionReduced = useReducedMotion();

  return (
    <View
      aria-hidden
      style={[styles.block, { width, height, borderRadius: radius }, style]}
    >
      {!isMotionReduced && <SkeletonSweep />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { overflow: 'hidden', backgroundColor: colors.skeleton },
});
