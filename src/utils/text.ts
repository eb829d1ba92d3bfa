const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** Returns `text` without case, accents and punctuation, for filtering. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘.]/g, '')
    .replace(/[æđıłøœß]/g, letter => LETTERS_WITHOUT_DECOMPOSITION[letter]!)
    .replace(/[\s\-–—·:,!?()]+/g, ' ')
    .trim();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "1,200". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** Returns "1 title" or "1,200 titles". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "A", "A and B" or "A, B and C". */
export function joinWords(
  words: readonly string[],
  conjunction: 'and' | 'or' = 'and',
): string {
  return words.length > 1
    ? `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`
    : words.join('');
}
