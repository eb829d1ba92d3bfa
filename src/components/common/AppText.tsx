import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';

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
  maxFontSizeMultiplier?: number;
}

const DEFAULT_MAX_FONT_SCALE = 2;

/** Large type scales less, so that a word still fits a 320-point line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  title: 1.3,
  titleSmall: 1.5,
  heading: 1.6,
};

function scaleText(style: TextStyle, scale: number): TextStyle {
  const { fontSize, lineHeight } = style;
  return {
    ...style,
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  allowFontScaling = true,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE,
  style,
  ...props
}: AppTextProps) {
  const textStyle = [
    typography[variant],
    { color: colors[color], textAlign: align },
    style,
  ];
  // Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
  const needsManualScale =
    Platform.OS === 'android' &&
    allowFontScaling &&
    PixelRatio.getFontScale() > maxFontSizeMultiplier;

  return (
    <Text
      {...props}
      allowFontScaling={allowFontScaling && !needsManualScale}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={
        needsManualScale
          ? scaleText(StyleSheet.flatten(textStyle), maxFontSizeMultiplier)
          : textStyle
      }
    />
  );
}
