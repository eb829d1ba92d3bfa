import type { FileRow } from '../../../types/history';
import { hasColumns, type GetCell, type TableFormat } from './tableFormat';

export const TV_TIME_PATH_PATTERN =
  /(^|\/)(tracking-prod-records(-v2)?|seen_episode)\.csv$/;

/** `key` is "watch-episode-…" or "user-series-…", and `type` is "watch", "towatch" or "follow". */
const WATCH_PATTERN = /^(re)?watch($|-episode)/i;
/** A film without a release date has "0001-01-01". */
const RELEASE_YEAR_PATTERN = /\b(18|19|20)\d{2}\b/;

function readRow(getCell: GetCell): FileRow {
  const filmName = getCell('movie name');
  const eventType = getCell('type', 'key') || 'watch';
  const title = {
    name: filmName || getCell('series name', 'tv show name'),
    kind: filmName ? 'film' : 'series',
    year: RELEASE_YEAR_PATTERN.exec(filmName && getCell('release date'))?.[0],
  } as const;
  if (
    /^towatch$/i.test(eventType) ||
    /^(true|1)$/i.test(getCell('is for later'))
  ) {
    return { ...title, target: 'watchlist' };
  }
  const season = getCell('season number', 's no', 'episode season number');
  const number = getCell('episode number', 'ep no');
  return {
    ...title,
    target: 'watched',
    skipReason: WATCH_PATTERN.test(eventType) ? undefined : 'not-a-viewing',
    episode: filmName
      ? undefined
      : {
          season: /^\d/.test(season) ? parseInt(season, 10) : null,
          number: /^\d/.test(number) ? parseInt(number, 10) : null,
        },
    watchedAt: getCell('created at', 'updated at'),
    isUtc: true,
  };
}

export const TV_TIME_FORMAT: TableFormat = {
  source: 'tv-time',
  isHeader: columns =>
    hasColumns(columns, 'series name', 'key') ||
    hasColumns(columns, 'movie name', 'type') ||
    hasColumns(columns, 'tv show name', 'episode number'),
  readRow,
};
