import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fonts, sizes, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SegmentedBar } from '../common/SegmentedBar';

/** Indexed by an advisory's level. */
const LEVELS = [
  { name: 'None', color: 'textTertiary' },
  { name: 'Mild', color: 'textBody' },
  { name: 'Moderate', color: 'rating' },
  { name: 'Strong', color: 'dangerText' },
] as const;
const LABEL_WIDTH = 74;
const LEVEL_WIDTH = 64;
const MAX_FONT_SCALE = 1.5;

interface ContentMeterProps {
  icon: LucideIcon;
  label: string;
  level: number;
}

export function ContentMeter({ icon, label, level }: ContentMeterProps) {
  const scale = Math.min(
    Math.max(1, useWindowDimensions().fontScale),
    MAX_FONT_SCALE,
  );
  const { name, color } = LEVELS[level]!;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${name}`}
      style={styles.meter}
    >
      <Icon icon={icon} size={sizes.iconSmall} color="textSecondary" />
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.label, { width: LABEL_WIDTH * scale }]}
      >
        {label}
      </AppText>
      <SegmentedBar
        fractions={LEVELS.map((_level, index) => Number(index <= level))}
        color={color}
        style={styles.bar}
      />
      <AppText
        variant="caption"
        color="textSecondary"
        align="right"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ width: LEVEL_WIDTH * scale }}
      >
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 3.5,
  },
  label: { fontFamily: fonts.medium },
  bar: { flex: 1 },
});
