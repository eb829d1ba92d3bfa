import type { FileRow, HistorySource } from '../../../types/history';

/** Returns the trimmed cell of the first of `columns` that is not blank, or "". */
export type GetCell = (...columns: string[]) => string;

export interface TableContext {
  /** In lower case, with the directories that it has in a ZIP. */
  path: string;
  /** The rows above the header. */
  preamble: string[][];
}

export interface TableFormat {
  source: HistorySource;
  /** `columns` are the headings in lower case, with spaces for underscores. */
  isHeader(columns: readonly string[]): boolean;
  readRow(getCell: GetCell, context: TableContext): FileRow;
}

export function hasColumns(
  columns: readonly string[],
  ...names: string[]
): boolean {
  return names.every(name => columns.includes(name));
}
