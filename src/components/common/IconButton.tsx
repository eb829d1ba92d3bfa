import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, type ColorName } from '../../constants/theme';
import { Icon } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

const ICON_COLORS = {
  filled: 'textPrimary',
  overlay: 'textPrimary',
  plain: 'textPrimary',
  tinted: 'accentText',
  primary: 'onAccent',
} as const satisfies Record<string, ColorName>;

export type IconButtonVariant = keyof typeof ICON_COLORS;

interface IconButtonProps extends Omit<ScalePressableProps, 'children'> {
  icon: LucideIcon;
  accessibilityLabel: string;
  variant?: IconButtonVariant;
  size?: number;
  iconColor?: ColorName;
  isIconFilled?: boolean;
}

const ICON_SIZE_RATIO = sizes.icon / sizes.touchTarget;

export function IconButton({
  icon,
  variant = 'filled',
  size = sizes.touchTarget,
  iconColor = ICON_COLORS[variant],
  isIconFilled,
  style,
  ...props
}: IconButtonProps) {
  return (
    <ScalePressable
      {...props}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        style,
      ]}
    >
      <Icon
        icon={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={iconColor}
        isFilled={isIconFilled}
      />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  filled: { backgroundColor: colors.surfaceRaised },
  overlay: { backgroundColor: colors.artworkOverlay },
  plain: { backgroundColor: colors.transparent },
  tinted: {
    backgroundColor: colors.accentSurface,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
  primary: { backgroundColor: colors.accent },
});
