import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';

interface ExpandableFieldProps {
  icon: LucideIcon;
  label: string;
  value: string;
  isExpanded: boolean;
  onToggle: () => void;
  /** Shown in a wrapping row while expanded. */
  chips: ReactNode;
  /** Follows the chips. */
  children?: ReactNode;
}

export function ExpandableField({
  icon,
  label,
  value,
  isExpanded,
  onToggle,
  chips,
  children,
}: ExpandableFieldProps) {
  function toggleChips() {
    Keyboard.dismiss();
    onToggle();
  }

  return (
    <View style={styles.field}>
      <ScalePressable
        aria-expanded={isExpanded}
        onPress={toggleChips}
        style={styles.summary}
      >
        <Icon icon={icon} size={18} color="textSecondary" />
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="label" color="accentText">
          {value}
        </AppText>
      </ScalePressable>
      {isExpanded && <View style={styles.chips}>{chips}</View>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gridGap,
    paddingHorizontal: 14,
    paddingVertical: 13,
  },
  label: { flexGrow: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: spacing.sm,
  },
});
