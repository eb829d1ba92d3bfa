import type {
  Library,
  LiveRecord,
  TitleEntry,
  Viewing,
  ViewingFields,
} from '../../types/library';
import type {
  LibraryChange,
  RecordType,
  RecordValue,
  TitleReference,
} from '../../types/records';
import { toCalendarDate } from '../../utils/calendarDate';
import { getCollections } from './library';
import { getTitleKey } from './titleReference';
import { BLANK_VIEWING } from './viewings';

interface RecordGroup<Type extends RecordType = RecordType> {
  records: readonly LiveRecord<Type>[];
}

export function buildDeletions(
  entry: RecordGroup | undefined,
): LibraryChange[] {
  return (entry?.records ?? []).map(({ type, id }) => ({
    type,
    id,
    value: null,
  }));
}

export function buildUpdates<Type extends RecordType>(
  entry: RecordGroup<Type> | undefined,
  fields: Partial<RecordValue<Type>>,
): LibraryChange[] {
  return (entry?.records ?? []).map(
    ({ type, id, value }) =>
      ({ type, id, value: { ...value, ...fields } }) as LibraryChange,
  );
}

/** Updates `entry` with `fields`, or creates the record of `value.title` if there is no entry. */
export function buildTitleChanges<
  Type extends 'watchlist' | 'dismissed' | 'progress',
>(
  type: Type,
  entry: TitleEntry<Type> | undefined,
  value: RecordValue<Type>,
): LibraryChange[] {
  return entry
    ? buildUpdates(entry, {
        ...value,
        title: entry.title,
        addedAt: entry.addedAt,
      })
    : [{ type, id: getTitleKey(value.title), value } as LibraryChange];
}

/** Logs a viewing, which takes the title off the watchlist. */
export function buildNewViewingChanges(
  library: Library,
  id: string,
  value: Partial<ViewingFields> & { title: TitleReference; addedAt: number },
): LibraryChange[] {
  const { title, addedAt, ...fields } = value;
  const titleKey = getTitleKey(title);
  return [
    {
      type: 'viewing',
      id,
      value: { title, addedAt, ...BLANK_VIEWING, ...fields },
    },
    ...buildDeletions(
      getCollections(library, titleKey).watchlist.get(titleKey),
    ),
  ];
}

/** Saves a series' position. Starting a series takes it off the watchlist, with its alert. */
export function buildProgressChanges(
  { progress, watchlist }: Library,
  value: Omit<RecordValue<'progress'>, 'alertOn'>,
): LibraryChange[] {
  const titleKey = getTitleKey(value.title);
  const entry = progress.get(titleKey);
  const item = watchlist.get(titleKey);
  const alertOn = (entry ?? item)?.alertOn ?? false;
  return [
    ...buildTitleChanges('progress', entry, { ...value, alertOn }),
    ...(entry ? [] : buildDeletions(item)),
  ];
}

/** Sets the alert of a title's progress and watchlist entries. A title with neither joins the watchlist. */
export function buildAlertChanges(
  { progress, watchlist }: Library,
  value: RecordValue<'watchlist'>,
): LibraryChange[] {
  const titleKey = getTitleKey(value.title);
  const entry = progress.get(titleKey);
  const item = watchlist.get(titleKey);
  return [
    ...buildUpdates(entry, { alertOn: value.alertOn }),
    ...(item || !entry ? buildTitleChanges('watchlist', item, value) : []),
  ];
}

function buildViewingDeletions(ids: readonly string[]): LibraryChange[] {
  return ids.map(id => ({ type: 'viewing', id, value: null }));
}

export function buildViewingRemoval({
  id,
  duplicateIds,
}: Viewing): LibraryChange[] {
  return buildViewingDeletions([id, ...duplicateIds]);
}

/**
 * Writes `fields` over the viewing as it is now, which may be newer than
 * `openedViewing`. Its duplicates go, because they would no longer equal it.
 */
export function buildViewingEdit(
  library: Library,
  openedViewing: Viewing,
  fields: Partial<ViewingFields>,
  timestamp: number,
): LibraryChange[] {
  if (Object.keys(fields).length === 0) {
    return [];
  }
  const titleKey = getTitleKey(openedViewing.title);
  const entry = getCollections(library, titleKey).watched.get(titleKey);
  const { id, duplicateIds, ...value } =
    entry?.viewings.find(viewing => viewing.id === openedViewing.id) ??
    openedViewing;
  // New stars on the latest viewing must also outrank a later imported rating.
  const isNewRating = 'stars' in fields && entry?.viewings[0]?.id === id;
  const ratedOn = isNewRating
    ? toCalendarDate(new Date(timestamp))
    : value.ratedOn;
  return [
    { type: 'viewing', id, value: { ...value, ...fields, ratedOn } },
    ...buildViewingDeletions(duplicateIds),
  ];
}

/** Points every record of the unmatched `titleKey` at `title`. */
export function buildAttachment(
  { unmatched, lists }: Library,
  titleKey: string,
  title: TitleReference,
): LibraryChange[] {
  const listItems = lists
    .flatMap(({ items }) => items)
    .filter(item => getTitleKey(item.title) === titleKey);
  return [
    unmatched.watched.get(titleKey),
    unmatched.watchlist.get(titleKey),
    unmatched.progress.get(titleKey),
    ...listItems,
  ].flatMap((entry?: RecordGroup<Exclude<RecordType, 'list'>>) =>
    buildUpdates(entry, { title }),
  );
}

/** Moves one viewing, with its duplicates, to `title`. */
export function buildViewingMove(
  library: Library,
  viewing: Viewing,
  title: TitleReference,
): LibraryChange[] {
  const ids = [viewing.id, ...viewing.duplicateIds];
  const records = library.watched
    .get(getTitleKey(viewing.title))
    ?.records.filter(({ id }) => ids.includes(id));
  return buildUpdates(records && { records }, { title });
}
