import Papa from 'papaparse';

import type { FileRow, HistorySource } from '../../types/history';
import { IMDB_FORMATS } from './formats/imdb';
import { LETTERBOXD_FORMATS } from './formats/letterboxd';
import { NETFLIX_FORMATS } from './formats/netflix';
import type { TableFormat } from './formats/tableFormat';
import { TV_TIME_FORMAT } from './formats/tvTime';
import { HistoryFileError } from './historyFileError';
import { MAX_ROW_COUNT } from './limits';

const FORMATS = [
  ...IMDB_FORMATS,
  ...LETTERBOXD_FORMATS,
  ...NETFLIX_FORMATS,
  TV_TIME_FORMAT,
];
const DELIMITERS = [',', ';', '\t', '|'];
/** A title or a note may stand above the header. */
const MAX_HEADER_ROW_INDEX = 20;
const MAX_HEADER_OFFSET = 200_000;

export interface SourceRows {
  source: HistorySource;
  rows: FileRow[];
}

function normalizeHeading(heading: string): string {
  return heading
    .replace(/[\s_]+/g, ' ')
    .trim()
    .toLowerCase();
}

function findFormat(cells: string[]): TableFormat | undefined {
  const columns = cells.map(normalizeHeading);
  return FORMATS.find(format => format.isHeader(columns));
}

function parseCsv(text: string, delimiter: string, maxRowCount: number) {
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    skipEmptyLines: 'greedy',
  });
}

/** The delimiter is the one that yields a known header. */
export function readHistoryTable(path: string, fileText: string): SourceRows {
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiter = DELIMITERS.find(candidate =>
    parseCsv(
      text.slice(0, MAX_HEADER_OFFSET),
      candidate,
      MAX_HEADER_ROW_INDEX,
    ).data.some(findFormat),
  );
  if (!delimiter) {
    throw new HistoryFileError(text.trim() ? 'unknown-format' : 'empty');
  }

  const { data, errors } = parseCsv(text, delimiter, 0);
  if (errors.length > 0) {
    throw new HistoryFileError('damaged-csv');
  }
  const headerIndex = data.findIndex(findFormat);
  if (data.length - headerIndex - 1 > MAX_ROW_COUNT) {
    throw new HistoryFileError('too-many-rows');
  }
  const header = data[headerIndex]!;
  const format = findFormat(header)!;
  const columns = header.map(normalizeHeading);
  const context = { path, preamble: data.slice(0, headerIndex) };

  function readCells(cells: string[]): FileRow {
    const getCell = (...names: string[]): string =>
      names.map(name => cells[columns.indexOf(name)]?.trim()).find(Boolean) ??
      '';
    const row = format.readRow(getCell, context);
    const rowText = cells.join(' ').trim();
    if (cells.slice(columns.length).some(cell => cell.trim())) {
      return { ...row, name: rowText, skipReason: 'extra-columns' };
    }
    return row.name || row.imdbId
      ? row
      : { ...row, name: rowText, skipReason: row.skipReason ?? 'unnamed' };
  }

  const rows = data
    .slice(headerIndex + 1)
    // Files that were joined together repeat their header.
    .filter(cells => cells[0] !== header[0] || !findFormat(cells))
    .map(readCells);
  return { source: format.source, rows };
}
