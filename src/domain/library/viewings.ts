import type { LiveRecord, Viewing, WatchedEntry } from '../../types/library';
import type { RecordValue } from '../../types/records';
import { toCalendarDate } from '../../utils/calendarDate';

type ViewingValue = RecordValue<'viewing'>;

export const BLANK_VIEWING: Omit<ViewingValue, 'title' | 'addedAt'> = {
  watchedOn: null,
  stars: null,
  ratedOn: null,
  note: null,
  platformId: null,
  source: null,
};

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Sorts the most recently watched first, and those without a date last. */
export function compareByWatchedDate(
  first: Pick<ViewingValue, 'watchedOn' | 'addedAt'>,
  second: Pick<ViewingValue, 'watchedOn' | 'addedAt'>,
): number {
  return (
    compareText(second.watchedOn ?? '', first.watchedOn ?? '') ||
    second.addedAt - first.addedAt
  );
}

/** True if `viewing` was imported and says nothing that `other` does not. */
export function isDuplicateViewing(
  viewing: ViewingValue,
  other: ViewingValue,
): boolean {
  return (
    viewing.source !== null &&
    (viewing.watchedOn === null || viewing.watchedOn === other.watchedOn) &&
    (viewing.stars === null || viewing.stars === other.stars) &&
    (other.note ?? '').includes(viewing.note ?? '')
  );
}

/** Sorts a viewing before any duplicate of it. */
function compareByDetail(first: Viewing, second: Viewing): number {
  return (
    Number(first.source !== null) - Number(second.source !== null) ||
    compareText(second.watchedOn ?? '', first.watchedOn ?? '') ||
    (second.note?.length ?? 0) - (first.note?.length ?? 0) ||
    (second.stars ?? 0) - (first.stars ?? 0) ||
    compareText(first.id, second.id)
  );
}

/** Rows from several files, or from two devices' imports, often describe one viewing. */
function foldDuplicates(viewings: readonly Viewing[]): Viewing[] {
  const distinctViewings: Viewing[] = [];
  for (const viewing of [...viewings].sort(compareByDetail)) {
    const original = distinctViewings.find(other =>
      isDuplicateViewing(viewing, other),
    );
    if (original) {
      original.duplicateIds.push(viewing.id);
    } else {
      distinctViewings.push(viewing);
    }
  }
  return distinctViewings.sort(compareByWatchedDate);
}

function getRatingDate({
  ratedOn,
  watchedOn,
  source,
  addedAt,
}: Viewing): string {
  return (
    ratedOn ?? watchedOn ?? (source ? '' : toCalendarDate(new Date(addedAt)))
  );
}

/** On the same date, the viewer's own rating wins over an imported one. */
function findLatestStars(viewings: readonly Viewing[]): number | null {
  const [latest] = viewings
    .filter(({ stars }) => stars !== null)
    .sort(
      (first, second) =>
        compareText(getRatingDate(second), getRatingDate(first)) ||
        Number(first.source !== null) - Number(second.source !== null) ||
        Number(first.ratedOn === null) - Number(second.ratedOn === null) ||
        second.addedAt - first.addedAt ||
        compareText(first.id, second.id),
    );
  return latest?.stars ?? null;
}

/** True unless `viewing` is only an imported rating or a mark that the title was seen. */
export function isSeparateViewing({
  watchedOn,
  source,
}: ViewingValue): boolean {
  return watchedOn !== null || source === null;
}

/** `records` are all the viewings of one title. */
export function buildWatchedEntry(
  records: readonly LiveRecord<'viewing'>[],
): WatchedEntry {
  const allViewings = records.map(({ id, value }) => ({
    ...value,
    id,
    duplicateIds: [],
  }));
  const viewings = foldDuplicates(allViewings);
  const { title, addedAt, watchedOn } = viewings[0]!;
  return {
    title,
    records,
    viewings,
    viewingCount: Math.max(1, viewings.filter(isSeparateViewing).length),
    addedAt,
    watchedOn,
    stars: findLatestStars(allViewings),
    note: viewings.find(({ note }) => note !== null)?.note ?? null,
  };
}
