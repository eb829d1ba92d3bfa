import type { TitleTotals } from '../../domain/platformValue/platformValue';
import { joinMeta } from '../../utils/formatTitle';
import { formatCount, formatNumber } from '../../utils/text';

/** Returns "12 hours", "12+ hours" when a length is unknown, or `null` when none is known. */
export function formatHours({
  minuteCount,
  hasUnknownLength,
}: TitleTotals): string | null {
  if (minuteCount === 0) {
    return null;
  }
  const hourCount = Math.max(1, Math.round(minuteCount / 60));
  return hasUnknownLength
    ? `${formatNumber(hourCount)}+ hours`
    : formatCount(hourCount, 'hour');
}

export function formatTotals(totals: TitleTotals): string {
  return joinMeta([
    formatCount(totals.titles.length, 'title'),
    formatHours(totals),
  ]);
}
