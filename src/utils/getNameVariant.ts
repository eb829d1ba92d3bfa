import type { TextVariant } from '../constants/theme';

/** Steps down for a long name, or a long word, which a column beside a picture would break. */
export function getNameVariant(name: string): TextVariant {
  const longestWordLength = Math.max(
    ...name.split(' ').map(word => word.length),
  );
  if (name.length > 44 || longestWordLength > 13) {
    return 'heading';
  }
  return name.length > 24 || longestWordLength > 10 ? 'titleSmall' : 'title';
}
