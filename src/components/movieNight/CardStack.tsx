import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors, motion, radii } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import { Poster } from '../title/Poster';
import { ChoiceStamp } from './ChoiceStamp';
import { COMMIT_FRACTION, type CardSwipe } from './useCardSwipe';

interface CardStackProps {
  title: Title;
  nextTitle?: Title;
  width: number;
  swipe: CardSwipe;
}

const MAX_TILT_DEGREES = 12;
const TILT_RANGE = [-2 * COMMIT_FRACTION, 2 * COMMIT_FRACTION];
const ENTRY_SCALE = 0.92;
const ENTRY_TIMING = {
  duration: motion.collapseMs,
  reduceMotion: ReduceMotion.Never,
};

export function CardStack({
  title,
  nextTitle,
  width,
  swipe: { offset, gesture },
}: CardStackProps) {
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const maxTilt = isMotionReduced ? 0 : MAX_TILT_DEGREES;
  const entryScale = isMotionReduced ? 1 : ENTRY_SCALE;
  const entry = useSharedValue(0);
  useEffect(() => entry.set(withTiming(1, ENTRY_TIMING)), [entry]);

  const cardStyle = useAnimatedStyle(() => {
    const tilts = [-maxTilt, maxTilt];
    return {
      opacity: entry.get(),
      transform: [
        { translateX: offset.get() * windowWidth },
        {
          rotate: `${interpolate(offset.get(), TILT_RANGE, tilts, 'clamp')}deg`,
        },
        { scale: interpolate(entry.get(), [0, 1], [entryScale, 1]) },
      ],
    };
  });

  return (
    <View style={styles.stack}>
      {nextTitle && (
        <View style={styles.nextCard}>
          <Poster title={nextTitle} width={width} radius={radii.dialog} />
          <View style={styles.dim} />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View testID="movie-night-card" style={cardStyle}>
          <Poster
            title={title}
            width={width}
            radius={radii.dialog}
            style={styles.poster}
          />
          <ChoiceStamp accepted offset={offset} />
          <ChoiceStamp accepted={false} offset={offset} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'center' },
  nextCard: {
    position: 'absolute',
    transform: [{ translateX: -14 }, { rotate: '-5deg' }, { scale: 0.92 }],
  },
  dim: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.dialog,
    backgroundColor: colors.sheetScrim,
  },
  poster: { pointerEvents: 'none' },
});
