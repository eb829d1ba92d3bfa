import type { Title } from '../../types/catalogue';
import type { TitleCollections } from '../../types/library';
import { getTotalRuntime } from '../catalogue/titleLength';
import { getSeriesStatus, type SeriesPosition } from './seriesStatus';

function isInYear(date: string | null, year: number | undefined): boolean {
  return year === undefined || (date?.startsWith(`${year}-`) ?? false);
}

/** A season that was skipped over, and whose length is unknown, adds nothing. */
function getTickedMinutes(title: Title, position: SeriesPosition): number {
  const { runtimeMin, totalRuntimeMin } = title;
  const { nextEpisode, watchedCount, totalCount } = getSeriesStatus(
    title,
    position,
  );
  if (totalRuntimeMin && totalCount) {
    return (totalRuntimeMin * watchedCount) / totalCount;
  }
  return totalRuntimeMin && !nextEpisode
    ? totalRuntimeMin
    : (runtimeMin ?? 0) * watchedCount;
}

/**
 * Returns the minutes watched in `year`, or in all. A series with progress counts
 * only its ticked episodes, all in the year of the last tick, because an episode
 * has no date of its own. A title that `findTitle` lacks adds nothing.
 */
export function computeWatchedMinutes(
  { watched, progress }: Pick<TitleCollections, 'watched' | 'progress'>,
  findTitle: (titleId: string) => Title | undefined,
  year?: number,
): number {
  let minuteCount = 0;
  for (const [titleId, entry] of progress) {
    const title = findTitle(titleId);
    if (title && isInYear(entry.watchedOn, year)) {
      minuteCount += getTickedMinutes(title, entry);
    }
  }
  for (const [titleId, { viewings, viewingCount }] of watched) {
    const title = findTitle(titleId);
    const position = progress.get(titleId);
    if (title) {
      // `viewings` has the latest first. With progress, the first viewing is the ticked episodes.
      const countedViewings = viewings.slice(
        0,
        position ? viewingCount - 1 : viewingCount,
      );
      minuteCount +=
        countedViewings.filter(({ watchedOn }) => isInYear(watchedOn, year))
          .length *
        (position
          ? getTickedMinutes(title, position)
          : (getTotalRuntime(title) ?? 0));
    }
  }
  return Math.round(minuteCount);
}
