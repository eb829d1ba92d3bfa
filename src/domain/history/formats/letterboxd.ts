import type { ImportedList, RowTarget } from '../../../types/history';
import {
  hasColumns,
  type GetCell,
  type TableContext,
  type TableFormat,
} from './tableFormat';

export const LETTERBOXD_LIKES: ImportedList = {
  name: 'Liked on Letterboxd',
  note: null,
};

export const LETTERBOXD_PATH_PATTERN =
  /(^|\/)(diary|ratings|reviews|watched|watchlist|likes\/films|lists\/[^/]+)\.csv$/;

/** A second download of a file is named "watched (1).csv" or "watched 2.csv". */
const NAMED_FILE_PATTERN =
  /(?:^|\/)(watched|watchlist|likes\/films)(?:\s?\(\d+\)|[\s-]\d+)?\.csv$/;
const TARGETS_BY_FILE_NAME: Record<string, RowTarget> = {
  watched: 'watched',
  watchlist: 'watchlist',
  'likes/films': LETTERBOXD_LIKES,
};
const HTML_TAG_PATTERN = /<\/?(a|b|blockquote|em|i|p|strong)(\s[^<>]*)?>/gi;

function removeMarkup(text: string): string {
  return text.replace(HTML_TAG_PATTERN, '');
}

function readFilm(getCell: GetCell) {
  return {
    name: getCell('name'),
    year: getCell('year'),
    kind: 'film' as const,
    entryId: getCell('letterboxd uri').split('/').filter(Boolean).at(-1),
  };
}

/** The rows above a list's header are `Date,Name,Tags,URL,Description` and their values. */
function readListDetails({ path, preamble }: TableContext): ImportedList {
  const index = preamble.findIndex(([, name]) =>
    /^name$/i.test(name?.trim() ?? ''),
  );
  const [, name, , , description] = (index >= 0 && preamble[index + 1]) || [];
  return {
    name:
      name?.trim() || path.replace(/^.*\/|\.csv$/g, '') || 'Letterboxd list',
    note: removeMarkup(description ?? '').trim() || null,
  };
}

const isFilmHeader = (columns: readonly string[]): boolean =>
  hasColumns(columns, 'name', 'year', 'letterboxd uri');

export const LETTERBOXD_FORMATS: TableFormat[] = [
  {
    source: 'letterboxd',
    isHeader: columns =>
      isFilmHeader(columns) &&
      (columns.includes('rating') || columns.includes('watched date')),
    readRow: getCell => ({
      ...readFilm(getCell),
      target: 'watched',
      rating: getCell('rating'),
      watchedAt: getCell('watched date'),
      // `Date` is when the entry was made, which is not a viewing date.
      ratedAt: getCell('date'),
      note: [
        removeMarkup(getCell('review')),
        getCell('tags') && `Tags: ${getCell('tags')}`,
      ]
        .filter(Boolean)
        .join('\n\n'),
    }),
  },
  {
    source: 'letterboxd',
    isHeader: isFilmHeader,
    readRow: (getCell, { path }) => ({
      ...readFilm(getCell),
      target:
        TARGETS_BY_FILE_NAME[NAMED_FILE_PATTERN.exec(path)?.[1] ?? ''] ?? null,
    }),
  },
  {
    source: 'letterboxd',
    isHeader: columns => hasColumns(columns, 'position', 'name', 'year', 'url'),
    readRow: (getCell, context) => ({
      ...readFilm(getCell),
      target: readListDetails(context),
      note: removeMarkup(getCell('description')),
    }),
  },
];
