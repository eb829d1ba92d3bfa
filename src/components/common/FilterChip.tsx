import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

interface FilterChipProps extends Omit<ScalePressableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  /** Uses the lighter fill that stands out on a sheet. */
  isOnSheet?: boolean;
  leadingIcon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

/** A 36-point pill inside a 44-point target, so rows of chips need no row gap. */
export function FilterChip({
  label,
  isSelected = false,
  isOnSheet = false,
  leadingIcon,
  trailingIcon,
  style,
  ...props
}: FilterChipProps) {
  const color = isSelected ? 'onAccent' : 'textPrimary';

  return (
    <ScalePressable {...props} style={[styles.target, style]}>
      <View
        style={[
          styles.pill,
          isOnSheet && styles.pillOnSheet,
          isSelected && styles.selectedPill,
        ]}
      >
        {leadingIcon && (
          <Icon icon={leadingIcon} size={sizes.iconSmall} color={color} />
        )}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={[styles.label, !isSelected && styles.unselectedLabel]}
        >
          {label}
        </AppText>
        {trailingIcon && (
          <Icon icon={trailingIcon} size={sizes.iconSmall} color={color} />
        )}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
  pillOnSheet: { backgroundColor: colors.controlBackgroundRaised },
  selectedPill: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  unselectedLabel: { fontFamily: fonts.medium },
});
