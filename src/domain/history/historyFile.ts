import type { History, ImportedList } from '../../types/history';
import { addDays } from '../../utils/calendarDate';
import { parseBackup, type Backup } from './backup';
import { HistoryFileError } from './historyFileError';
import { readDateText, readHistory } from './historyRows';
import { readHistoryTable, type HistoryTable } from './historyTable';
import { extractLetterboxdFiles, isZip, type NamedFile } from './letterboxdZip';
import {
  inferDateOrder,
  parseViewingDate,
  type DateAmbiguity,
  type DateOrder,
} from './viewingDates';

/** A second download of a file is named "watched (1).csv" or "watched 2.csv". */
const LIST_FILE_PATTERN = /^(watched|watchlist)(\s?\(\d+\)|[\s-]\d+)?\.csv$/;

export type HistoryFile =
  | { kind: 'backup'; backup: Backup }
  | { kind: 'tables'; tables: HistoryTable[] };

/** What the viewer has said about a file that is ambiguous. */
export interface FileAnswers {
  list?: ImportedList;
  dateOrder?: DateOrder;
}

export type FileQuestion =
  { kind: 'list-question' } | ({ kind: 'date-question' } & DateAmbiguity);

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new HistoryFileError('not-utf8');
  }
}

function readNamedTable(name: string, text: string): HistoryTable {
  const table = readHistoryTable(text);
  const namedList = LIST_FILE_PATTERN.exec(name.toLowerCase())?.[1] as
    ImportedList | undefined;
  return { ...table, list: table.list ?? namedList ?? null };
}

function readTables(tables: HistoryTable[]): HistoryFile {
  if (tables.every(table => table.rows.length === 0)) {
    throw new HistoryFileError('empty');
  }
  return { kind: 'tables', tables };
}

/** Recognises the format from the content. Throws `HistoryFileError`. */
export function readHistoryFile({ name, bytes }: NamedFile): HistoryFile {
  if (isZip(bytes)) {
    return readTables(
      extractLetterboxdFiles(bytes).map(file =>
        readNamedTable(file.name, decodeText(file.bytes)),
      ),
    );
  }
  const text = decodeText(bytes);
  return text.trimStart().startsWith('{')
    ? { kind: 'backup', backup: parseBackup(text) }
    : readTables([readNamedTable(name, text)]);
}

/** Returns the history, or the next question that `answers` leaves open. */
export function interpretTables(
  tables: readonly HistoryTable[],
  answers: FileAnswers,
  today: string,
): FileQuestion | { kind: 'history'; history: History } {
  if (!answers.list && tables.some(table => table.list === null)) {
    return { kind: 'list-question' };
  }
  // The service may have logged the viewing in a time zone ahead of the phone's.
  const latestDate = addDays(today, 1);
  const dateOrder =
    answers.dateOrder ??
    inferDateOrder(
      tables.flatMap(table =>
        table.rows.map(cells => readDateText(table, cells)),
      ),
      latestDate,
    );
  if (typeof dateOrder !== 'string') {
    return { kind: 'date-question', ...dateOrder };
  }
  const history = readHistory(
    tables.map(table => ({ ...table, list: table.list ?? answers.list! })),
    text => parseViewingDate(text, dateOrder, latestDate),
  );
  return { kind: 'history', history };
}
