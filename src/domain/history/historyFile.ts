import type { History, RowTarget } from '../../types/history';
import { addDays } from '../../utils/calendarDate';
import { parseBackup, type Backup } from './backup';
import { decodeText } from './decodeText';
import { readTraktRows } from './formats/trakt';
import { HistoryFileError } from './historyFileError';
import { listDateTexts, readHistory } from './historyRows';
import { readHistoryTable, type SourceRows } from './historyTable';
import { extractHistoryFiles, isZip, type NamedFile } from './historyZip';
import {
  inferDateOrder,
  parseViewingDate,
  type DateAmbiguity,
  type DateOrder,
} from './viewingDates';

export interface RowFile extends SourceRows {
  kind: 'rows';
  fileName: string;
}

export type HistoryFile = { kind: 'backup'; backup: Backup } | RowFile;

/** What the viewer has said about a file that is ambiguous. */
export interface FileAnswers {
  target?: RowTarget;
  profile?: string;
  dateOrder?: DateOrder;
}

export type FileQuestion =
  | { kind: 'list-question' }
  | { kind: 'profile-question'; profiles: string[] }
  | ({ kind: 'date-question' } & DateAmbiguity);

function readText(bytes: Uint8Array): string {
  return decodeText(bytes).normalize('NFC');
}

function readRows(path: string, text: string): SourceRows {
  return /^\s*\[\s*([{\]]|$)/.test(text)
    ? { source: 'trakt', rows: readTraktRows(path, text) }
    : readHistoryTable(path, text);
}

function combineRows(fileName: string, parts: SourceRows[]): RowFile {
  const rows = parts.flatMap(part => part.rows);
  if (rows.length === 0) {
    throw new HistoryFileError('empty');
  }
  return { kind: 'rows', fileName, source: parts[0]!.source, rows };
}

/** Recognises the format from the content. Throws `HistoryFileError`. */
export function readHistoryFile({ name, bytes }: NamedFile): HistoryFile {
  if (isZip(bytes)) {
    // TV Time's export has an empty file for each feature that was not used.
    const parts = extractHistoryFiles(bytes)
      .map(file => ({ path: file.name, text: readText(file.bytes) }))
      .filter(({ text }) => text.trim())
      .map(({ path, text }) => readRows(path, text));
    return combineRows(name, parts);
  }
  const text = readText(bytes);
  return text.trimStart().startsWith('{')
    ? { kind: 'backup', backup: parseBackup(text) }
    : combineRows(name, [readRows(name.toLowerCase(), text)]);
}

/** Returns the history, or the next question that `answers` leaves open. */
export function interpretRows(
  file: RowFile,
  answers: FileAnswers,
  today: string,
): FileQuestion | { kind: 'history'; history: History } {
  const readableRows = file.rows.filter(row => !row.skipReason);
  if (!answers.target && readableRows.some(row => row.target === null)) {
    return { kind: 'list-question' };
  }
  const profiles = [...new Set(readableRows.flatMap(row => row.profile || []))];
  if (!answers.profile && profiles.length > 1) {
    return { kind: 'profile-question', profiles };
  }
  // The service may have logged the viewing in a time zone ahead of the phone's.
  const latestDate = addDays(today, 1);
  const dateOrder =
    answers.dateOrder ??
    inferDateOrder(file.rows.flatMap(listDateTexts), latestDate);
  if (typeof dateOrder !== 'string') {
    return { kind: 'date-question', ...dateOrder };
  }
  const history = readHistory(file, answers, text =>
    parseViewingDate(text, dateOrder, latestDate),
  );
  return { kind: 'history', history };
}
