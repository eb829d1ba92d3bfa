import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { colors, fonts, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

interface PromptChipProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

export function PromptChip({ label, icon, onPress }: PromptChipProps) {
  return (
    <ScalePressable onPress={onPress} style={styles.chip}>
      <Icon icon={icon} size={sizes.iconSmall} color="accentText" />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1, fontFamily: fonts.medium },
});
