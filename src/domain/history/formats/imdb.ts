import type { FileRow } from '../../../types/history';
import { hasColumns, type GetCell, type TableFormat } from './tableFormat';

/** IMDb translates `Title Type` into the account's language. */
const KIND_PATTERNS = [
  ['episode', /[eé]pis[oó]d|folge|エピソード|एपिसोड/i],
  ['series', /s[eé]rie|シリーズ/i],
  ['film', /movie|film|pel[ií]cula|short|映画/i],
] as const;

function readRating(getCell: GetCell): FileRow {
  const titleType = getCell('title type');
  return {
    name: getCell('title'),
    target: 'watched',
    year: getCell('year'),
    imdbId: getCell('const'),
    kind: KIND_PATTERNS.find(([, pattern]) => pattern.test(titleType))?.[0],
    rating: getCell('your rating'),
    ratedAt: getCell('date rated'),
  };
}

export const IMDB_FORMATS: TableFormat[] = [
  {
    source: 'imdb',
    isHeader: columns => hasColumns(columns, 'const', 'title', 'position'),
    readRow: getCell => ({ ...readRating(getCell), target: 'watchlist' }),
  },
  {
    source: 'imdb',
    isHeader: columns => hasColumns(columns, 'const', 'title', 'your rating'),
    readRow: readRating,
  },
];
