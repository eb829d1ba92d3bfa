import { colors, fallbackGradients } from '../constants/theme';
import type { Title } from '../types/catalogue';

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1009;

/** Returns the same one of `options` for the same `titleId`. */
export function selectByTitleId<Option>(
  titleId: string,
  options: readonly Option[],
): Option {
  const hash = [...titleId].reduce(
    (sum, character) =>
      (sum * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return options[hash % options.length]!;
}

export function getFallbackGradient(
  titleId: string,
): readonly [string, string] {
  return selectByTitleId(titleId, fallbackGradients);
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
