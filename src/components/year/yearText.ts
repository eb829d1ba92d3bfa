import type { SummaryYear } from '../../domain/year/yearSummary';
import { STAR_STEP } from '../../types/records';
import { getMonthName, toCalendarDate } from '../../utils/calendarDate';
import { formatCount, formatNumber } from '../../utils/text';

export function formatYear(year: SummaryYear): string {
  return year === null ? 'All time' : `${year}`;
}

/** `monthIndex` is 0 for January. */
export function getMonthNameAt(monthIndex: number): string {
  return getMonthName(toCalendarDate(new Date(2000, monthIndex, 1)));
}

/** Returns the index of the largest count. The last one wins a tie. */
export function findPeakIndex(counts: readonly number[]): number {
  return counts.lastIndexOf(Math.max(...counts));
}

function hasTiedPeak(counts: readonly number[]): boolean {
  return counts.indexOf(Math.max(...counts)) !== findPeakIndex(counts);
}

export function describePeakMonth(monthCounts: readonly number[]): string {
  const index = findPeakIndex(monthCounts);
  const month = getMonthNameAt(index);
  return hasTiedPeak(monthCounts)
    ? `${month} tied for top`
    : `${month} led, with ${formatNumber(monthCounts[index]!)}`;
}

export function formatRatingAt(ratingIndex: number): string {
  return formatCount((ratingIndex + 1) * STAR_STEP, 'star');
}

export function describePeakRating(ratingCounts: readonly number[]): string {
  const rating = formatRatingAt(findPeakIndex(ratingCounts));
  return `${rating} ${hasTiedPeak(ratingCounts) ? 'tied for top' : 'came top'}`;
}
