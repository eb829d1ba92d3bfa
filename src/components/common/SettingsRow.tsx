import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import {
  colors,
  DISABLED_OPACITY,
  sizes,
  spacing,
} from '../../constants/theme';
import { guardPress } from '../../utils/repeatPress';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Toggle } from './Toggle';

interface SettingsRowProps {
  label: string;
  icon?: LucideIcon;
  description?: string;
  /** Beside the label, or under it where both don't fit. */
  value?: ReactNode;
  /** A view before the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the whole row a switch. */
  toggle?: { isOn: boolean; onChange: (isOn: boolean) => void };
  /** Defaults to true for a pressable row that is not destructive. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function SettingsRow({
  label,
  icon,
  description,
  value,
  trailing,
  onPress,
  toggle,
  isDestructive = false,
  hasChevron = onPress !== undefined && !isDestructive,
  disabled,
  accessibilityLabel,
}: SettingsRowProps) {
  const content = (
    <>
      {icon && (
        <Icon icon={icon} color={isDestructive ? 'dangerText' : 'accentText'} />
      )}
      <View style={styles.text}>
        <View style={styles.labelLine}>
          <AppText
            variant="bodyMedium"
            color={isDestructive ? 'dangerText' : 'textPrimary'}
          >
            {label}
          </AppText>
          {typeof value === 'string' ? (
            <AppText color="textSecondary" style={styles.value}>
              {value}
            </AppText>
          ) : (
            value
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
      {toggle && <Toggle isOn={toggle.isOn} />}
      {hasChevron && (
        <Icon icon={ChevronRight} size={sizes.iconSmall} color="textTertiary" />
      )}
    </>
  );

  if (!onPress && !toggle) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role={toggle ? 'switch' : 'button'}
      aria-checked={toggle?.isOn}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={guardPress(() =>
        toggle ? toggle.onChange(!toggle.isOn) : onPress?.(),
      )}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressedRow,
        disabled && styles.disabledRow,
      ]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  pressedRow: { backgroundColor: colors.surfaceRaised },
  disabledRow: { opacity: DISABLED_OPACITY },
  text: { flex: 1 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexShrink: 1, fontSize: 14 },
});
