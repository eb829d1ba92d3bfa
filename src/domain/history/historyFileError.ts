export type FileProblem =
  | 'damaged-backup'
  | 'damaged-csv'
  | 'damaged-json'
  | 'damaged-zip'
  | 'empty'
  | 'newer-backup'
  | 'too-large'
  | 'too-large-expanded'
  | 'too-many-rows'
  | 'unknown-format'
  | 'unknown-zip'
  | 'workbook';

export class HistoryFileError extends Error {
  constructor(readonly problem: FileProblem) {
    super(`The history file was rejected: ${problem}`);
    this.name = 'HistoryFileError';
  }
}
