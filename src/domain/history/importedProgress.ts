import type { Title } from '../../types/catalogue';
import type { HistoryRow } from '../../types/history';
import type { Episode } from '../../types/records';
import { groupBy } from '../../utils/groupBy';
import type { SeriesPosition } from '../series/seriesStatus';

export interface ImportedProgress extends SeriesPosition {
  watchedOn: string | null;
  isComplete: boolean;
}

export function compareEpisodes(first: Episode, second: Episode): number {
  return first.season - second.season || first.number - second.number;
}

/** Where the file has no episode numbers, the distinct names are counted. */
function findLastNumber(seasonRows: readonly HistoryRow[]): number {
  return seasonRows.reduce(
    (last, row) => Math.max(last, row.episode!.number ?? 0),
    new Set(seasonRows.map(({ text }) => text)).size,
  );
}

/**
 * Returns the furthest episode of `rows`, which are episodes of one series.
 * Each finished season is taken to end at its furthest episode.
 */
export function computeProgress(
  rows: readonly HistoryRow[],
  title: Title | null,
): ImportedProgress {
  const lastNumbers = [...groupBy(rows, row => row.episode!.season ?? 1)]
    .map(([key, seasonRows]) => ({
      season: key,
      number: findLastNumber(seasonRows),
    }))
    .sort(compareEpisodes);
  const { season, number } = lastNumbers.at(-1)!;
  const isLimitedSeries = rows.some(row => row.episode!.isLimitedSeries);
  const seasonCount = title?.seasons ?? (isLimitedSeries ? 1 : Infinity);
  const episodeCount = title?.episodeCounts?.[season - 1] ?? 0;
  const isComplete = season >= seasonCount && number >= episodeCount;
  const seasonEnds = isComplete ? lastNumbers : lastNumbers.slice(0, -1);
  return {
    // Season 0 holds the specials, which come before no episode.
    episode: season > 0 ? { season, number } : { season: 1, number: 0 },
    seasonLengths: Object.fromEntries(
      seasonEnds.map(end => [end.season, end.number]),
    ),
    watchedOn: rows.reduce<string | null>(
      (latest, { watchedOn }) =>
        (watchedOn ?? '') > (latest ?? '') ? watchedOn : latest,
      null,
    ),
    isComplete,
  };
}
