import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, type ColorName } from '../../constants/theme';

interface SegmentedBarProps {
  /** How full each segment is, from 0 to 1. */
  fractions: readonly number[];
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** More segments than this would be dots, so they merge into one. */
const MAX_SEGMENT_COUNT = 16;

/** Decorative: state the amount in text beside it. */
export function SegmentedBar({
  fractions,
  color = 'accent',
  height = 6,
  style,
}: SegmentedBarProps) {
  const segments =
    fractions.length > MAX_SEGMENT_COUNT
      ? [fractions.reduce((sum, fraction) => sum + fraction) / fractions.length]
      : fractions;

  return (
    <View aria-hidden style={[styles.bar, { height }, style]}>
      {segments.map((fraction, index) => (
        <View key={index} style={styles.segment}>
          <View
            style={{
              width: `${fraction * 100}%`,
              height,
              backgroundColor: colors[color],
            }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.barTrack,
  },
});
