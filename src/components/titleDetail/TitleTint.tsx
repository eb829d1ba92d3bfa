import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { colors } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import { darkenColor, getTitleGradient } from '../../utils/titleGradient';
import { Gradient } from '../common/Gradient';

interface TitleTintProps {
  title: Title;
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the gradient starts to appear. */
  startOffset: number;
}

const HEIGHT = 400;
const BRIGHTNESS = 0.6;
const FADE_DISTANCE = 80;

/** A gradient of the title's tint, fixed to the top of its parent. */
export function TitleTint({
  title,
  scrollOffset,
  startOffset,
}: TitleTintProps) {
  const tint = darkenColor(getTitleGradient(title)[0], BRIGHTNESS);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [startOffset, startOffset + FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <Animated.View style={[styles.tint, fadeStyle]}>
      <Gradient
        colors={[tint, colors.background]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: HEIGHT,
    pointerEvents: 'none',
  },
});
