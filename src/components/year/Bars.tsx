import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, type ColorName } from '../../constants/theme';

interface BarsProps {
  counts: readonly number[];
  height: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export const BAR_GAP = 3;
const MIN_BAR_HEIGHT = 3;

/** Decorative columns, the tallest in full colour. */
export function Bars({ counts, height, color = 'accent', style }: BarsProps) {
  const maxCount = Math.max(1, ...counts);

  return (
    <View aria-hidden style={[styles.bars, { height }, style]}>
      {counts.map((count, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height:
                MIN_BAR_HEIGHT + ((height - MIN_BAR_HEIGHT) * count) / maxCount,
              backgroundColor: colors[count === 0 ? 'emptyStar' : color],
            },
            count < maxCount && styles.dimmedBar,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: BAR_GAP },
  bar: { flex: 1, borderRadius: 3 },
  dimmedBar: { opacity: 0.55 },
});
