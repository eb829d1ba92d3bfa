import {
  getSeasonCount,
  type SeriesStatus,
} from '../../domain/series/seriesStatus';
import type { Title } from '../../types/catalogue';
import type { Episode } from '../../types/records';
import { formatCount } from '../../utils/text';

/** Returns "S3 E5", with a no-break space. */
export function formatEpisode({ season, number }: Episode): string {
  return `S${season}\u00a0E${number}`;
}

/** Returns the screen-reader form of `formatEpisode`. */
export function describeEpisode({ season, number }: Episode): string {
  return `season ${season}, episode ${number}`;
}

/** Returns "21 episodes left", or "Season 3 of 5" when a season's length is unknown. */
export function formatRemainder(
  title: Title,
  { nextEpisode, watchedCount, totalCount }: SeriesStatus,
): string | null {
  if (!nextEpisode) {
    return null;
  }
  if (totalCount !== null) {
    return `${formatCount(totalCount - watchedCount, 'episode')} left`;
  }
  const seasonCount = getSeasonCount(title) ?? 0;
  return seasonCount > 1 && nextEpisode.season <= seasonCount
    ? `Season ${nextEpisode.season} of ${seasonCount}`
    : null;
}
