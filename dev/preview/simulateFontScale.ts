import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

const DEFAULT_FONT_SIZE = 14;

/** The object that `forwardRef` returns, as which react-native-web defines both text components. */
interface TextComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** Returns the factor by which a phone multiplies the font size and line height. */
function getTextScale(
  { allowFontScaling = true, maxFontSizeMultiplier }: TextProps,
  fontScale: number,
): number {
  if (!allowFontScaling) {
    return 1;
  }
  return Math.min(fontScale, maxFontSizeMultiplier || Infinity);
}

function scaleTextComponent(component: TextComponent, fontScale: number): void {
  const { render } = component;
  component.render = (props, ref) => {
    const scale = getTextScale(props, fontScale);
    const { fontSize = DEFAULT_FONT_SIZE, lineHeight } =
      StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
      fontSize: fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return render({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}

/**
 * Applies the system text size, which react-native-web ignores. Call it before
 * the first render. `adjustsFontSizeToFit` is not simulated.
 */
export function simulateFontScale(fontScale: number): void {
  const setWindowFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);
  for (const component of [Text, TextInput]) {
    scaleTextComponent(component as unknown as TextComponent, fontScale);
  }
}
