import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, type ColorName } from '../../constants/theme';
import { AppText } from './AppText';

const TONES = {
  neutral: { label: 'textSecondary', fill: 'controlBackground' },
  success: { label: 'success', fill: 'successSurface' },
  warning: { label: 'rating', fill: 'warningSurface' },
  accent: { label: 'onAccent', fill: 'accent' },
} as const satisfies Record<string, { label: ColorName; fill: ColorName }>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', style }: BadgeProps) {
  const backgroundColor = colors[TONES[tone].fill];

  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      <AppText
        variant="micro"
        color={TONES[tone].label}
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});
