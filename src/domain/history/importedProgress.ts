import type { Title } from '../../types/catalogue';
import type { HistoryRow } from '../../types/history';
import type { Episode } from '../../types/records';

export interface ImportedProgress {
  episode: Episode;
  watchedOn: string | null;
  isComplete: boolean;
}

export function compareEpisodes(first: Episode, second: Episode): number {
  return first.season - second.season || first.number - second.number;
}

/**
 * Returns the furthest episode of `rows`, which are episodes of one series.
 * Where the file has no episode numbers, the season's distinct names are counted.
 */
export function computeProgress(
  rows: readonly HistoryRow[],
  title: Title | null,
): ImportedProgress {
  const getSeason = (row: HistoryRow): number => row.episode!.season ?? 1;
  const season = rows.reduce((last, row) => Math.max(last, getSeason(row)), 0);
  const seasonRows = rows.filter(row => getSeason(row) === season);
  const number = seasonRows.reduce(
    (last, row) => Math.max(last, row.episode!.number ?? 0),
    new Set(seasonRows.map(({ text }) => text)).size,
  );
  const isLimitedSeries = rows.some(row => row.episode!.isLimitedSeries);
  const seasonCount = title?.seasons ?? (isLimitedSeries ? 1 : Infinity);
  const episodeCount = title?.episodeCounts?.[season - 1] ?? 0;
  return {
    // Season 0 holds the specials, which come before no episode.
    episode: season > 0 ? { season, number } : { season: 1, number: 0 },
    watchedOn: rows.reduce<string | null>(
      (latest, { watchedOn }) =>
        (watchedOn ?? '') > (latest ?? '') ? watchedOn : latest,
      null,
    ),
    isComplete: season >= seasonCount && number >= episodeCount,
  };
}
