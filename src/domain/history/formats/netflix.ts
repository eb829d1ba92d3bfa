import type { SkipReason } from '../../../types/history';
import { hasColumns, type GetCell, type TableFormat } from './tableFormat';

export const NETFLIX_PATH_PATTERN =
  /(^|\/)(viewingactivity|netflixviewinghistory)\.csv$/;

/** "Title" and "Date" are common headings, so a wider table is another kind of file. */
const MAX_HISTORY_COLUMN_COUNT = 3;
const MIN_VIEW_MINUTES = 5;
const DURATION_PATTERN = /^(\d+):(\d{2}):\d{2}/;

function findSkipReason(getCell: GetCell): SkipReason | undefined {
  if (getCell('supplemental video type')) {
    return 'trailer';
  }
  const [, hours, minutes] = DURATION_PATTERN.exec(getCell('duration')) ?? [];
  return Number(hours) * 60 + Number(minutes) < MIN_VIEW_MINUTES
    ? 'short-view'
    : undefined;
}

export const NETFLIX_FORMATS: TableFormat[] = [
  {
    source: 'netflix',
    isHeader: columns =>
      hasColumns(columns, 'profile name', 'start time', 'duration', 'title'),
    readRow: getCell => ({
      name: getCell('title'),
      target: 'watched',
      skipReason: findSkipReason(getCell),
      watchedAt: getCell('start time'),
      isUtc: true,
      profile: getCell('profile name'),
    }),
  },
  {
    source: 'netflix',
    isHeader: columns =>
      hasColumns(columns, 'title', 'date') &&
      !columns.includes('year') &&
      columns.filter(Boolean).length <= MAX_HISTORY_COLUMN_COUNT,
    readRow: getCell => ({
      name: getCell('title'),
      target: 'watched',
      watchedAt: getCell('date'),
    }),
  },
];
