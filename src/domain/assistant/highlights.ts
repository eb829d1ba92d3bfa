import type { ReplyCard } from '../../types/conversation';

interface ReasonSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits `reason` at the first occurrence of each highlight. Of two that overlap, the earlier wins. */
export function splitReason({
  reason,
  highlights = [],
}: ReplyCard): ReasonSegment[] {
  const ranges = highlights
    .map(text => ({ start: reason.indexOf(text), length: text.length }))
    .sort(
      (first, second) =>
        first.start - second.start || second.length - first.length,
    );
  const segments: ReasonSegment[] = [];
  let offset = 0;
  for (const { start, length } of ranges) {
    if (start >= offset) {
      segments.push(
        { text: reason.slice(offset, start), isHighlighted: false },
        { text: reason.slice(start, start + length), isHighlighted: true },
      );
      offset = start + length;
    }
  }
  segments.push({ text: reason.slice(offset), isHighlighted: false });
  return segments.filter(({ text }) => text !== '');
}
