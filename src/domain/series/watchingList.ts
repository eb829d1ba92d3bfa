import type { Title } from '../../types/catalogue';
import type { Library, SeriesProgress } from '../../types/library';
import { addDays } from '../../utils/calendarDate';
import { getTitleKey } from '../library/titleReference';
import { compareByWatchedDate } from '../library/viewings';
import { getSeasonCount, getSeriesStatus } from './seriesStatus';

/** "Continue watching" holds the series that were touched within this many days. */
const RECENT_DAY_COUNT = 90;

function hasNextEpisode(title: Title, progress: SeriesProgress): boolean {
  return getSeriesStatus(title, progress).nextEpisode !== null;
}

/**
 * True while `progress` has an episode left. Without `title` or its season count,
 * a viewing is the only sign that the series is over.
 */
export function isInProgress(
  progress: SeriesProgress,
  title: Title | undefined,
  isWatched: boolean,
): boolean {
  return title && getSeasonCount(title) !== null
    ? hasNextEpisode(title, progress)
    : !isWatched;
}

/**
 * Returns the Watching list, most recently touched first. A finished series comes
 * last, and only while it is missing from the journal or its alert is on.
 */
export function listWatchingEntries(
  entries: readonly SeriesProgress[],
  findTitle: (titleId: string) => Title | undefined,
  isWatched: (titleKey: string) => boolean,
): SeriesProgress[] {
  const unfinished: SeriesProgress[] = [];
  const finished: SeriesProgress[] = [];
  for (const entry of [...entries].sort(compareByWatchedDate)) {
    const titleKey = getTitleKey(entry.title);
    if (isInProgress(entry, findTitle(titleKey), isWatched(titleKey))) {
      unfinished.push(entry);
    } else if (entry.alertOn || !isWatched(titleKey)) {
      finished.push(entry);
    }
  }
  return [...unfinished, ...finished];
}

/** Returns the entries of the last `RECENT_DAY_COUNT` days by title id, most recent first. */
export function selectRecentProgress(
  progress: Library['progress'],
  today: string,
): Library['progress'] {
  const startDate = addDays(today, -RECENT_DAY_COUNT);
  return new Map(
    [...progress]
      .filter(
        ([, { watchedOn }]) => watchedOn !== null && watchedOn >= startDate,
      )
      .sort(([, first], [, second]) => compareByWatchedDate(first, second)),
  );
}
