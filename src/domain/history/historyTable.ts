import Papa from 'papaparse';

import type { HistorySource, ImportedList } from '../../types/history';
import { HistoryFileError } from './historyFileError';
import { MAX_ROW_COUNT } from './limits';

const DELIMITERS = [',', ';', '\t', '|'];
/** A title or a note may stand above the header. */
const MAX_HEADER_ROW_INDEX = 20;
const MAX_HEADER_OFFSET = 20_000;
/** "Title" and "Date" are common headings, so a wider table is another kind of file. */
const MAX_NETFLIX_COLUMN_COUNT = 3;

interface TableFormat {
  source: HistorySource;
  /** `null` when the header is the one that Letterboxd's watched and watchlist files share. */
  list: ImportedList | null;
}

export interface HistoryTable extends TableFormat {
  /** Lower-case headings. */
  columns: string[];
  rows: string[][];
}

function normalizeHeading(heading: string): string {
  return heading
    .replace(/[\s_]+/g, ' ')
    .trim()
    .toLowerCase();
}

function detectFormat(columns: string[]): TableFormat | null {
  const hasColumns = (...names: string[]) =>
    names.every(name => columns.includes(name));
  if (hasColumns('name', 'year', 'letterboxd uri')) {
    const isWatched = hasColumns('rating') || hasColumns('watched date');
    return { source: 'letterboxd', list: isWatched ? 'watched' : null };
  }
  if (hasColumns('const', 'title', 'position')) {
    return { source: 'imdb', list: 'watchlist' };
  }
  if (hasColumns('const', 'title', 'your rating')) {
    return { source: 'imdb', list: 'watched' };
  }
  const isNetflix =
    hasColumns('title', 'date') &&
    !hasColumns('year') &&
    columns.filter(Boolean).length <= MAX_NETFLIX_COLUMN_COUNT;
  return isNetflix ? { source: 'netflix', list: 'watched' } : null;
}

function parseCsv(text: string, delimiter: string, maxRowCount: number) {
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    skipEmptyLines: 'greedy',
  });
}

function isHeader(cells: string[]): boolean {
  return detectFormat(cells.map(normalizeHeading)) !== null;
}

/** The delimiter is the one that yields a known header. */
export function readHistoryTable(fileText: string): HistoryTable {
  const text = fileText.normalize('NFC').replace(/\r\n?/g, '\n');
  const delimiter = DELIMITERS.find(candidate =>
    parseCsv(
      text.slice(0, MAX_HEADER_OFFSET),
      candidate,
      MAX_HEADER_ROW_INDEX,
    ).data.some(isHeader),
  );
  if (!delimiter) {
    throw new HistoryFileError(text.trim() ? 'unknown-format' : 'empty');
  }

  const { data, errors } = parseCsv(text, delimiter, 0);
  if (errors.length > 0) {
    throw new HistoryFileError('damaged-csv');
  }
  const headerIndex = data.findIndex(isHeader);
  if (data.length - headerIndex - 1 > MAX_ROW_COUNT) {
    throw new HistoryFileError('too-many-rows');
  }
  const header = data[headerIndex]!;
  const columns = header.map(normalizeHeading);
  // Files that were joined together repeat their header.
  const rows = data
    .slice(headerIndex + 1)
    .filter(cells => cells[0] !== header[0] || !isHeader(cells));
  return { ...detectFormat(columns)!, columns, rows };
}

/** Returns "" for a column that the table or the row lacks. */
export function getCell(
  table: HistoryTable,
  cells: string[],
  column: string,
): string {
  return cells[table.columns.indexOf(column)]?.trim() ?? '';
}
