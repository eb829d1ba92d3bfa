import { colors, fallbackGradients } from '../constants/theme';
import type { Title } from '../types/catalogue';

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1009;

/** Returns the same fallback gradient for the same `titleId`. */
export function getFallbackGradient(
  titleId: string,
): readonly [string, string] {
  const hash = [...titleId].reduce(
    (sum, character) =>
      (sum * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return fallbackGradients[hash % fallbackGradients.length]!;
}

/** Returns a gradient from the title's tint, or its fallback colour, to black. */
export function getTitleGradient(
  title: Pick<Title, 'id' | 'tintColor'>,
): readonly [string, string] {
  return [
    title.tintColor ?? getFallbackGradient(title.id)[0],
    colors.background,
  ];
}

/** Multiplies each channel of `color`, which is "#rrggbb", by `brightness`. */
export function darkenColor(color: string, brightness: number): string {
  return color.replace(/[\da-f]{2}/gi, channel =>
    Math.round(parseInt(channel, 16) * brightness)
      .toString(16)
      .padStart(2, '0'),
  );
}
