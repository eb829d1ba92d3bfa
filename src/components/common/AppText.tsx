import { Text, type TextProps } from 'react-native';

import {
  colors,
  typography,
  type ColorName,
  type TextVariant,
} from '../../constants/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const DEFAULT_MAX_FONT_SCALE = 2;

/** Large type scales less, so that a word still fits a 320-point line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  title: 1.3,
  titleSmall: 1.5,
  heading: 1.6,
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
