import type {
  History,
  HistoryRow,
  HistorySource,
  ImportedList,
  SkipReason,
  TitleLookup,
} from '../../types/history';
import { MAX_NOTE_LENGTH, MAX_STARS } from '../../types/records';
import { getCell, type HistoryTable } from './historyTable';
import { MAX_NAME_LENGTH } from './limits';
import { createNetflixLookupLister } from './netflixNames';

/** Letterboxd's `Date` and IMDb's `Date Rated` record an edit, not a viewing. */
const LAYOUTS = {
  letterboxd: {
    name: 'name',
    date: 'watched date',
    rating: 'rating',
    pointsPerStar: 1,
  },
  imdb: { name: 'title', date: null, rating: 'your rating', pointsPerStar: 2 },
  netflix: { name: 'title', date: 'date', rating: null, pointsPerStar: 1 },
} as const satisfies Record<HistorySource, unknown>;

/** IMDb translates `Title Type` into the account's language. */
const EPISODE_TYPE_PATTERN = /[eé]pis[oó]d|folge|エピソード|एपिसोड/i;
const IMDB_ID_PATTERN = /^tt\d{7,10}$/;
/** A spreadsheet may write 1979 as "1,979" or "1979.0". */
const YEAR_PATTERN = /^([12])[\s,.'’]?(\d{3})([.,]0+)?$/;
const MIN_YEAR = 1800;
const HTML_TAG_PATTERN = /<\/?(a|b|blockquote|em|i|p|strong)(\s[^<>]*)?>/gi;

interface RowReaders {
  parseDate: (text: string) => string | null;
  listNetflixLookups: (name: string) => TitleLookup[];
}

/** Never ends on half of a surrogate pair, which is invalid in UTF-8. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

function readName(table: HistoryTable, cells: string[]): string {
  const name = getCell(table, cells, LAYOUTS[table.source].name);
  return truncateText(name.replace(/\s+/g, ' '), MAX_NAME_LENGTH);
}

export function readDateText(table: HistoryTable, cells: string[]): string {
  const column = LAYOUTS[table.source].date;
  return column ? getCell(table, cells, column) : '';
}

/** Returns unrounded stars, `null` for a blank cell, or NaN. */
function readStars(table: HistoryTable, cells: string[]): number | null {
  const { rating, pointsPerStar } = LAYOUTS[table.source];
  const text = rating ? getCell(table, cells, rating) : '';
  const stars = Number(text.replace(',', '.')) / pointsPerStar;
  if (stars === 0) {
    return null;
  }
  return stars > 0 && stars <= MAX_STARS ? stars : NaN;
}

/** Returns `undefined` for a blank cell, or NaN. */
function readYear(table: HistoryTable, cells: string[]): number | undefined {
  const text = getCell(table, cells, 'year');
  if (text === '') {
    return undefined;
  }
  const year = Number(text.replace(YEAR_PATTERN, '$1$2'));
  return YEAR_PATTERN.test(text) && year >= MIN_YEAR ? year : NaN;
}

function readReview(table: HistoryTable, cells: string[]): string {
  return getCell(table, cells, 'review').replace(HTML_TAG_PATTERN, '');
}

function readRow(
  table: HistoryTable,
  cells: string[],
  list: ImportedList,
  { parseDate, listNetflixLookups }: RowReaders,
): HistoryRow | SkipReason {
  const name = readName(table, cells);
  const idText = getCell(table, cells, 'const').toLowerCase();
  const imdbId = IMDB_ID_PATTERN.test(idText) ? idText : undefined;
  const year = readYear(table, cells);
  const stars = readStars(table, cells);
  const dateText = readDateText(table, cells);
  const watchedOn = dateText ? parseDate(dateText) : null;

  if (cells.slice(table.columns.length).some(cell => cell.trim())) {
    return 'extra-columns';
  }
  if (EPISODE_TYPE_PATTERN.test(getCell(table, cells, 'title type'))) {
    return 'episode';
  }
  // Netflix lists an episode of a withdrawn series as ": Episode 3".
  if (!imdbId && (name === '' || name.startsWith(':'))) {
    return 'unnamed';
  }
  if (Number.isNaN(year)) {
    return 'invalid-year';
  }
  if (Number.isNaN(stars)) {
    return 'invalid-rating';
  }
  if (dateText && !watchedOn) {
    return 'invalid-date';
  }
  const query = { name, year, imdbId };
  return {
    list: stars === null ? list : 'watched',
    lookups:
      table.source === 'netflix'
        ? listNetflixLookups(name)
        : [{ query, isSeriesOnly: false, isGuess: false }],
    watchedOn,
    stars: stars && Math.ceil(stars),
    note: truncateText(readReview(table, cells), MAX_NOTE_LENGTH) || null,
  };
}

/** Converts the tables of one source. Every row ends in `rows` or in `skippedRows`. */
export function readHistory(
  tables: readonly (HistoryTable & { list: ImportedList })[],
  parseDate: RowReaders['parseDate'],
): History {
  const history: History = {
    source: tables[0]!.source,
    rows: [],
    skippedRows: [],
    hasRoundedRatings: false,
    hasShortenedNotes: false,
  };
  for (const table of tables) {
    const listNetflixLookups = createNetflixLookupLister(
      table.source === 'netflix'
        ? table.rows.map(cells => readName(table, cells))
        : [],
    );
    for (const cells of table.rows) {
      const row = readRow(table, cells, table.list, {
        parseDate,
        listNetflixLookups,
      });
      if (typeof row === 'string') {
        const name =
          readName(table, cells) ||
          truncateText(cells.join(' ').trim(), MAX_NAME_LENGTH);
        history.skippedRows.push({ name, reason: row });
        continue;
      }
      history.rows.push(row);
      history.hasRoundedRatings ||= row.stars !== readStars(table, cells);
      history.hasShortenedNotes ||=
        readReview(table, cells).length > MAX_NOTE_LENGTH;
    }
  }
  return history;
}
