import type { Title } from '../../types/catalogue';
import type { WatchedEntry } from '../../types/library';
import {
  getMonthStart,
  parseCalendarDate,
  toCalendarDate,
} from '../../utils/calendarDate';
import { getTotalRuntime } from '../catalogue/titleLength';

const MONTH_COUNT = 12;

export interface MonthlyCount {
  /** The month's first day. */
  startDate: string;
  titleCount: number;
}

export interface JournalTotals {
  titleCount: number;
  hourCount: number;
  /** `null` when no entry is rated. */
  averageStars: number | null;
  /** The last twelve months, ending with the current one. */
  months: MonthlyCount[];
}

function listRecentMonthStarts(today: string): string[] {
  const date = parseCalendarDate(today);
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const month = date.getMonth() - (MONTH_COUNT - 1) + index;
    return toCalendarDate(new Date(date.getFullYear(), month, 1, 12));
  });
}

export function computeJournalTotals(
  entries: readonly WatchedEntry[],
  findTitle: (titleId: string) => Title | undefined,
  today: string,
): JournalTotals {
  const monthStarts = listRecentMonthStarts(today);
  const countByMonth = new Map<string, number>();
  let minuteCount = 0;
  let starSum = 0;
  let ratedCount = 0;
  for (const {
    title: { id },
    viewings,
    viewingCount,
    stars,
  } of entries) {
    const title = id === null ? undefined : findTitle(id);
    minuteCount += viewingCount * ((title && getTotalRuntime(title)) ?? 0);
    if (stars !== null) {
      starSum += stars;
      ratedCount += 1;
    }
    for (const { watchedOn } of viewings) {
      if (watchedOn !== null && watchedOn >= monthStarts[0]!) {
        const startDate = getMonthStart(watchedOn);
        countByMonth.set(startDate, (countByMonth.get(startDate) ?? 0) + 1);
      }
    }
  }
  return {
    titleCount: entries.length,
    hourCount: Math.round(minuteCount / 60),
    averageStars: ratedCount > 0 ? starSum / ratedCount : null,
    months: monthStarts.map(startDate => ({
      startDate,
      titleCount: countByMonth.get(startDate) ?? 0,
    })),
  };
}
