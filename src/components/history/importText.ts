import type { PlannedGroup } from '../../domain/history/groupPlan';
import type { FileProblem } from '../../domain/history/historyFileError';
import type { LastImport } from '../../domain/history/lastImport';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/history/limits';
import type { RowGroup } from '../../domain/history/rowGroups';
import { isSeparateViewing } from '../../domain/library/viewings';
import type { SkipReason } from '../../types/history';
import type { RecordType } from '../../types/records';
import { joinMeta } from '../../utils/formatTitle';
import { formatCount } from '../../utils/text';
import { formatQuotedName } from '../library/viewingText';

export type PickProblem = FileProblem | 'unreadable';

export const SOURCE_NAMES: Record<LastImport['source'], string> = {
  letterboxd: 'Letterboxd',
  imdb: 'IMDb',
  netflix: 'Netflix',
  trakt: 'Trakt',
  'tv-time': 'TV Time',
  backup: 'a backup',
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  'extra-columns': 'The row has too many columns',
  'not-a-viewing': 'Not a viewing or a rating',
  'other-profile': 'From another profile',
  'short-view': 'Played for under five minutes',
  trailer: 'A trailer or a preview',
  unnamed: 'The row has no title',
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
  'damaged-json': {
    title: 'That file is damaged',
    message: 'It was cut short, or isn’t from Trakt. Download it again.',
  },
  'damaged-zip': {
    title: 'We can’t open that ZIP',
    message:
      'It was cut short, or has a password. Download it again, or unzip it and choose a file from inside.',
  },
  empty: {
    title: 'That file is empty',
    message: 'It has no titles in it. Try another export.',
  },
  'newer-backup': {
    title: 'That backup is from a newer Nightreel',
    message: 'Update the app, then try again.',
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
      'It isn’t from Letterboxd, IMDb, Netflix, Trakt or TV Time, or a Nightreel backup.',
  },
  'unknown-zip': {
    title: 'That ZIP has no history in it',
    message:
      'It isn’t from Letterboxd, Netflix, Trakt or TV Time. If it holds a CSV, unzip it and choose that.',
  },
  workbook: {
    title: 'That’s an office document',
    message: 'From a spreadsheet, save as CSV and choose that file.',
  },
  unreadable: {
    title: 'We couldn’t open that file',
    message: 'If it’s in the cloud, save it to this phone first.',
  },
};

/** A series' episodes are named by the series, and any other row by its own text. */
export function formatGroupName({ query, rows }: RowGroup): string {
  return formatQuotedName({
    name: rows.length > 1 && query.name ? query.name : rows[0]!.text,
    year: query.year ?? null,
  });
}

/** Says what importing the group would change. */
export function describeEffect({
  visibleChanges,
  wasRemoved,
}: PlannedGroup): string {
  if (visibleChanges.length === 0) {
    return wasRemoved
      ? 'You removed it. Pick it again to bring it back'
      : 'Already in your library';
  }
  const countChanges = (type: RecordType): number =>
    visibleChanges.filter(change => change.type === type).length;
  const viewingCount = visibleChanges.filter(
    change => change.type === 'viewing' && isSeparateViewing(change.value!),
  ).length;
  const listCount = countChanges('listItem');
  const episode = visibleChanges.find(change => change.type === 'progress')
    ?.value?.episode;
  return joinMeta([
    countChanges('viewing') &&
      (viewingCount > 1
        ? `Saves ${viewingCount} viewings`
        : 'Saves to your journal'),
    episode && `Up to season ${episode.season}, episode ${episode.number}`,
    countChanges('watchlist') && 'Adds to your watchlist',
    listCount && `Adds to ${formatCount(listCount, 'list')}`,
  ]);
}
