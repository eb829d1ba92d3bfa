import type { FileProblem } from '../../domain/history/historyFileError';
import type { LastImport } from '../../domain/history/importLog';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/history/limits';
import type { SkipReason, TitleQuery } from '../../types/history';
import { formatCount } from '../../utils/text';

export type PickProblem = FileProblem | 'unreadable';

export const SOURCE_NAMES: Record<LastImport['source'], string> = {
  letterboxd: 'Letterboxd',
  imdb: 'IMDb',
  netflix: 'Netflix',
  backup: 'a backup',
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  episode: 'A single episode',
  unnamed: 'The row has no title',
  'extra-columns': 'The row has too many columns',
  'invalid-date': 'Its date is unreadable or in the future',
  'invalid-rating': 'Its rating is unreadable',
  'invalid-year': 'Its year is unreadable',
};

export const PROBLEM_TEXTS: Record<
  PickProblem,
  { title: string; message: string }
> = {
  'damaged-backup': {
    title: 'That backup is damaged',
    message: 'It was cut short or edited. Try another copy.',
  },
  'damaged-csv': {
    title: 'That CSV is damaged',
    message:
      'A quotation mark is out of place, so rows run together. Download it again.',
  },
  'damaged-zip': {
    title: 'That ZIP is damaged',
    message:
      'It may have been cut short, or locked with a password. Download it again.',
  },
  empty: {
    title: 'That file is empty',
    message: 'It has no titles in it. Try another export.',
  },
  'newer-backup': {
    title: 'That backup is from a newer Nightreel',
    message: 'Update the app, then try again.',
  },
  'not-utf8': {
    title: 'That isn’t a UTF-8 text file',
    message:
      'Choose a CSV, a ZIP or a backup. From a spreadsheet, save as “CSV UTF-8”.',
  },
  'too-large': {
    title: 'That file is too large',
    message: `We read files of up to ${MAX_FILE_MEGABYTES} MB.`,
  },
  'too-large-expanded': {
    title: 'That ZIP is too large',
    message: `Its history unpacks to more than ${MAX_FILE_MEGABYTES} MB. Unzip it and import one CSV at a time.`,
  },
  'too-many-rows': {
    title: 'That file has too many rows',
    message: `We read up to ${formatCount(MAX_ROW_COUNT, 'row')} at a time. Split it and import each part.`,
  },
  'unknown-format': {
    title: 'That isn’t a history we know',
    message:
      'It isn’t a Letterboxd, IMDb or Netflix export, or a Nightreel backup.',
  },
  'unknown-zip': {
    title: 'That ZIP isn’t from Letterboxd',
    message:
      'It has no diary, ratings, watched list or watchlist. If it holds a CSV, unzip it and choose that.',
  },
  workbook: {
    title: 'That’s an office document',
    message: 'From a spreadsheet, save as “CSV UTF-8” and choose that file.',
  },
  unreadable: {
    title: 'We couldn’t open that file',
    message: 'If it’s in the cloud, save it to this phone first.',
  },
};

export function formatQuery({ name, year, imdbId }: TitleQuery): string {
  const label = name || imdbId || '';
  return year ? `${label} (${year})` : label;
}
