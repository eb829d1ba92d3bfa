import type {
  FileRow,
  History,
  HistoryRow,
  HistorySource,
  RowTarget,
  SkipReason,
} from '../../types/history';
import {
  MAX_LIST_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_STARS,
  STAR_STEP,
} from '../../types/records';
import type { FileAnswers, RowFile } from './historyFile';
import { MAX_NAME_LENGTH } from './limits';
import { createNetflixNameReader } from './netflixNames';
import { toLocalDate } from './viewingDates';

const TEN_POINT_SOURCES: readonly HistorySource[] = ['imdb', 'trakt'];
const IMDB_ID_PATTERN = /^tt\d{7,10}$/;
/** A spreadsheet may write 1979 as "1,979" or "1979.0". */
const YEAR_PATTERN = /^([12])[\s,.'’]?(\d{3})([.,]0+)?$/;
const MIN_YEAR = 1800;
/** What people and spreadsheets write in a cell that has no value. */
const NO_VALUE_PATTERN = /^(0|-|#?n\/?a|null|none|nan)?$/i;

type ParseDate = (text: string) => string | null;

/** Never ends on half of a surrogate pair, which is invalid in UTF-8. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

function readName({ name }: FileRow): string {
  return truncateText(name.replace(/\s+/g, ' ').trim(), MAX_NAME_LENGTH);
}

function readImdbId({ imdbId = '' }: FileRow): string | undefined {
  return IMDB_ID_PATTERN.exec(imdbId.toLowerCase())?.[0];
}

function readNote(text: string | null | undefined): string | null {
  return truncateText(text?.trim() ?? '', MAX_NOTE_LENGTH) || null;
}

export function listDateTexts({ watchedAt, ratedAt }: FileRow): string[] {
  return [watchedAt ?? '', ratedAt ?? ''].filter(Boolean);
}

function parseStars(text: string, source: HistorySource): number | null {
  const points = Number(text.replace(',', '.'));
  const stars = TEN_POINT_SOURCES.includes(source) ? points / 2 : points;
  return stars > 0 && stars <= MAX_STARS
    ? Math.ceil(stars / STAR_STEP) * STAR_STEP
    : null;
}

function parseYear(text: string): number | null {
  const year = Number(text.replace(YEAR_PATTERN, '$1$2'));
  return YEAR_PATTERN.test(text) && year >= MIN_YEAR ? year : null;
}

function readTarget(target: RowTarget): RowTarget {
  return typeof target === 'string'
    ? target
    : {
        name: truncateText(target.name, MAX_LIST_NAME_LENGTH),
        note: readNote(target.note),
      };
}

function readRow(
  row: FileRow,
  target: RowTarget,
  source: HistorySource,
  parseDate: ParseDate,
): HistoryRow {
  const unreadValues: string[] = [];

  function readValue<Value>(
    text: string | undefined,
    parse: (text: string) => Value | null,
  ): Value | null {
    const value = text ? parse(text.normalize('NFKC')) : null;
    if (value === null && !NO_VALUE_PATTERN.test(text ?? '')) {
      unreadValues.push(truncateText(text!, MAX_NAME_LENGTH));
    }
    return value;
  }

  function parseRowDate(text: string): string | null {
    const date = parseDate(text);
    return date && row.isUtc ? toLocalDate(date, text) : date;
  }

  const name = readName(row);
  const imdbId = readImdbId(row);
  const year = readValue(row.year, parseYear) ?? undefined;
  const stars = readValue(row.rating, text => parseStars(text, source));
  const watchedOn = readValue(row.watchedAt, parseRowDate);
  const kind = row.kind === 'episode' ? undefined : row.kind;
  // Letterboxd leaves the year blank for a film that has not been released.
  const isGuess = source === 'letterboxd' && year === undefined;
  return {
    text: name || imdbId!,
    target: stars === null ? readTarget(target) : 'watched',
    lookups: [{ query: { name, year, imdbId, kind }, isGuess }],
    isEpisodeRating: row.kind === 'episode',
    episode: row.episode ?? null,
    watchedOn,
    ratedOn: stars && !watchedOn ? readValue(row.ratedAt, parseRowDate) : null,
    stars,
    note: readNote(row.note),
    entryId: truncateText(row.entryId ?? '', MAX_NAME_LENGTH),
    unreadValues,
  };
}

function findSkipReason(
  row: FileRow,
  { profile }: FileAnswers,
): SkipReason | undefined {
  if (profile && row.profile !== profile) {
    return 'other-profile';
  }
  // Netflix lists an episode of a withdrawn series as ": Episode 3".
  const isUnnamed = !readImdbId(row) && /^\s*(:|$)/.test(row.name);
  return row.skipReason ?? (isUnnamed ? 'unnamed' : undefined);
}

export function readHistory(
  { source, fileName, rows: fileRows }: RowFile,
  answers: FileAnswers,
  parseDate: ParseDate,
): History {
  const history: History = { source, fileName, rows: [], skippedRows: [] };
  for (const row of fileRows) {
    const reason = findSkipReason(row, answers);
    if (reason) {
      history.skippedRows.push({
        text: readName(row) || (row.imdbId ?? ''),
        reason,
      });
    } else {
      history.rows.push(
        readRow(row, row.target ?? answers.target!, source, parseDate),
      );
    }
  }
  if (source === 'netflix') {
    const readNetflixName = createNetflixNameReader(
      history.rows.map(({ text }) => text),
    );
    history.rows.forEach(row => Object.assign(row, readNetflixName(row.text)));
  }
  return history;
}
