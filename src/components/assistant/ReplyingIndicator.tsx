import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LoadingView } from '../common/LoadingView';
import { LogoMark } from '../common/LogoMark';
import { Skeleton } from '../common/Skeleton';
import { SUGGESTION_POSTER_WIDTH } from './SuggestionCard';

const LABEL = 'Checking your platforms';
const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_TIMING = { duration: 480 };

function PulsingDot({ delayMs }: { delayMs: number }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(0.3, PULSE_TIMING), -1, true);
    opacity.set(withDelay(delayMs, pulse));
    return () => cancelAnimation(opacity);
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

export function ReplyingIndicator() {
  return (
    <LoadingView label={LABEL} style={styles.indicator}>
      <View style={styles.status}>
        <LogoMark />
        <View style={styles.dots}>
          {DOT_DELAYS_MS.map(delayMs => (
            <PulsingDot key={delayMs} delayMs={delayMs} />
          ))}
        </View>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {LABEL}
        </AppText>
      </View>
      <Card style={styles.card}>
        <Skeleton
          width={SUGGESTION_POSTER_WIDTH}
          height={SUGGESTION_POSTER_WIDTH / sizes.posterAspectRatio}
          radius={radii.thumbnail}
        />
        <View style={styles.lines}>
          <Skeleton width="65%" height={16} />
          <Skeleton width="46%" height={12} />
          <Skeleton width="78%" height={12} />
        </View>
      </Card>
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  indicator: { gap: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.gridGap },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  label: { flexShrink: 1 },
  card: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.gridGap, paddingTop: spacing.xs },
});
