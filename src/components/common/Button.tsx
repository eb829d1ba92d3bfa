import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  colors,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  tinted: 'accentText',
  light: 'onAccent',
  destructive: 'textPrimary',
  link: 'accentText',
  plain: 'textSecondary',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<ScalePressableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isIconFilled,
  isLoading = false,
  maxFontSizeMultiplier,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const labelColor = LABEL_COLORS[variant];
  const isCompact = size === 'compact';

  return (
    <ScalePressable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      {...props}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      )}
      {!isLoading && icon && (
        <Icon
          icon={icon}
          size={isCompact ? sizes.iconSmall : 18}
          color={labelColor}
          isFilled={isIconFilled}
        />
      )}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  regular: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gridGap,
    gap: 6,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.controlBackground },
  tinted: {
    backgroundColor: colors.accentSurface,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
  light: { backgroundColor: colors.textPrimary },
  destructive: { backgroundColor: colors.dangerFill },
  link: { paddingHorizontal: 0 },
  plain: { paddingHorizontal: 0 },
});
