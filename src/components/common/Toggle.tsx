import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { colors, motion, radii } from '../../constants/theme';

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const THUMB_INSET = 2;
const THUMB_MAX_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

/** A decorative switch. Its parent row handles the press. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_MAX_OFFSET : 0, {
          duration: motion.pressMs,
        }),
      },
    ],
  }));

  return (
    <View aria-hidden style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radii.full,
    backgroundColor: colors.controlBackgroundRaised,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
});
