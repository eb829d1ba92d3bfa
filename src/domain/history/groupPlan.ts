import type { Title } from '../../types/catalogue';
import type { Library } from '../../types/library';
import type {
  LibraryChange,
  LibraryRecord,
  TitleReference,
} from '../../types/records';
import { toCalendarDate } from '../../utils/calendarDate';
import { getCollections } from '../library/library';
import {
  applyChange,
  findRecordTitle,
  getRecordKey,
  type RecordMap,
} from '../library/records';
import { getTitleKey, toTitleReference } from '../library/titleReference';
import { isDuplicateViewing } from '../library/viewings';
import { buildGroupChanges, type GroupContext } from './importedChanges';
import { compareEpisodes } from './importedProgress';
import type { RowGroup } from './rowGroups';

export type GroupStatus = 'matched' | 'undecided' | 'unmatched';

/** The title that the viewer chose for a group key, or `null` for none. */
export type Choices = ReadonlyMap<string, Title | null>;

export interface PlannedGroup {
  group: RowGroup;
  /** An undecided group is imported like an unmatched one. */
  status: GroupStatus;
  title: Title | null;
  reference: TitleReference;
  changes: LibraryChange[];
  /** The changes that the viewer will notice. */
  visibleChanges: LibraryChange[];
  /** True if the viewer has deleted what an earlier import of these rows added. */
  wasRemoved: boolean;
}

export interface PlanningState {
  choices: Choices;
  library: Library;
  records: RecordMap;
}

/** Beats every earlier import, as the version that the store gives will. */
const NEXT_IMPORT_VERSION = {
  updatedAt: Number.MAX_SAFE_INTEGER,
  deviceId: '',
  isImported: true,
};

function isDeleted(record: LibraryRecord | undefined): record is LibraryRecord {
  return record?.value === null && !record.isImported;
}

/** Keeps what the current record has and the row lacks, and never moves a series back. */
function overlayChange(
  change: LibraryChange,
  current: LibraryRecord | undefined,
): LibraryChange {
  if (!current?.value) {
    return change;
  }
  const isBehind =
    change.type === 'progress' &&
    current.type === 'progress' &&
    compareEpisodes(change.value!.episode, current.value.episode) <= 0;
  const fields = Object.entries(change.value!).filter(
    ([name, value]) =>
      value !== null && name !== 'addedAt' && (!isBehind || name === 'title'),
  );
  return {
    ...change,
    value: { ...current.value, ...Object.fromEntries(fields) },
  } as LibraryChange;
}

/** Format 1 had one entry a title, so its tombstone stands for every viewing up to its date. */
function isRemoved(change: LibraryChange, records: RecordMap): boolean {
  const current = records.get(getRecordKey(change));
  if (current || change.type !== 'viewing') {
    return isDeleted(current);
  }
  const { title, watchedOn } = change.value!;
  const entry = records.get(
    getRecordKey({ ...change, id: getTitleKey(title) }),
  );
  return (
    isDeleted(entry) &&
    (watchedOn ?? '') <= toCalendarDate(new Date(entry.updatedAt))
  );
}

function isVisible(
  change: LibraryChange,
  { library, records }: PlanningState,
): boolean {
  const current = records.get(getRecordKey(change));
  const isEffective =
    !change.isImported ||
    applyChange(current, change, NEXT_IMPORT_VERSION) !== current;
  if (!isEffective || change.type !== 'viewing') {
    return isEffective;
  }
  const titleKey = getTitleKey(change.value!.title);
  return !getCollections(library, titleKey)
    .watched.get(titleKey)
    ?.viewings.some(viewing => isDuplicateViewing(change.value!, viewing));
}

/** Decides the title of one group, and what its rows change in the library. */
export function planGroup(
  rowContext: GroupContext,
  input: PlanningState,
): PlannedGroup {
  const { choices, records } = input;
  const { group } = rowContext;
  const choice = choices.get(group.key);
  const rowChanges = buildGroupChanges(rowContext);
  // An earlier import's title stands, because the viewer may have chosen it.
  const earlierReference = rowChanges
    .map(change => records.get(getRecordKey(change)))
    .map(record => record && findRecordTitle(record))
    .find(earlier => earlier?.id ?? earlier?.rejectedId);

  let title = choice === undefined ? group.matchedTitle : choice;
  let reference = title ? toTitleReference(title) : rowContext.reference;
  if (choice === undefined && earlierReference) {
    reference = earlierReference;
    title = group.candidates.find(({ id }) => id === reference.id) ?? null;
  } else if (choice === null && group.candidates.length > 0) {
    const { id } = group.matchedTitle ?? group.candidates[0]!;
    reference = { ...reference, rejectedId: id };
  }

  const allChanges = buildGroupChanges({ ...rowContext, title, reference }).map(
    change => {
      // A record that began unmatched keeps the id that it had then.
      const rowId = change.id.replace(getTitleKey(reference), () =>
        getTitleKey(rowContext.reference),
      );
      const hasRowRecord =
        change.type !== 'viewing' &&
        records.has(getRecordKey({ ...change, id: rowId }));
      return hasRowRecord ? { ...change, id: rowId } : change;
    },
  );
  // Choosing a title is an edit, so it also brings back what the viewer removed.
  const changes = allChanges
    .filter(change => choice || !isRemoved(change, records))
    .map(change => {
      const current = records.get(getRecordKey(change));
      const isEdit = choice && current && !current.isImported;
      return isEdit && current.value
        ? ({
            ...change,
            value: { ...current.value, title: reference },
          } as LibraryChange)
        : { ...overlayChange(change, current), isImported: !isEdit };
    });
  const isOpen = group.candidates.length > 0 && !reference.rejectedId;
  return {
    group,
    status: reference.id ? 'matched' : isOpen ? 'undecided' : 'unmatched',
    title,
    reference,
    changes,
    visibleChanges: changes.filter(change => isVisible(change, input)),
    wasRemoved: changes.length === 0,
  };
}
