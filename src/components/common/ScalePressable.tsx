import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DISABLED_OPACITY, motion } from '../../constants/theme';
import { guardPress } from '../../utils/repeatPress';

export interface ScalePressableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;
const PRESS_TIMING = {
  duration: motion.pressMs,
  reduceMotion: ReduceMotion.Never,
};

/** A button that shrinks while pressed, or only fades under Reduce Motion. It obeys `blockRepeatPress`. */
export function ScalePressable({
  style,
  disabled,
  onPress,
  onPressIn,
  onPressOut,
  ...props
}: ScalePressableProps) {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      style={[style, pressStyle]}
      onPress={guardPress(onPress)}
      onPressIn={event => {
        pressProgress.set(withTiming(1, PRESS_TIMING));
        onPressIn?.(event);
      }}
      onPressOut={event => {
        pressProgress.set(withTiming(0, PRESS_TIMING));
        onPressOut?.(event);
      }}
    />
  );
}
