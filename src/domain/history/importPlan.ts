import type { Title } from '../../types/catalogue';
import type { History } from '../../types/history';
import type { Library } from '../../types/library';
import type {
  LibraryChange,
  LibraryRecord,
  TitleReference,
} from '../../types/records';
import { toCalendarDate } from '../../utils/calendarDate';
import { getCollections } from '../library/library';
import { getNextPosition } from '../library/listChanges';
import {
  applyChange,
  findRecordTitle,
  getRecordKey,
  type RecordMap,
} from '../library/records';
import { getTitleKey, toTitleReference } from '../library/titleReference';
import { isDuplicateViewing } from '../library/viewings';
import {
  buildGroupChanges,
  getImportedListId,
  getRowReference,
  type GroupContext,
} from './importedChanges';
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

export interface ImportPlan {
  groups: PlannedGroup[];
  changes: LibraryChange[];
  /** These add up to the rows of the file. */
  rowCounts: Record<GroupStatus | 'skipped', number>;
}

export interface ImportPlanInput {
  history: History;
  groups: readonly RowGroup[];
  choices: Choices;
  library: Library;
  records: RecordMap;
  timestamp: number;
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
  { library, records }: ImportPlanInput,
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

function planGroup(
  rowContext: GroupContext,
  input: ImportPlanInput,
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

function buildListChanges({
  history,
  library,
  records,
  timestamp,
}: ImportPlanInput): LibraryChange[] {
  const lists = new Map(
    history.rows.flatMap(({ target }) =>
      typeof target === 'string' ? [] : [[target.name, target] as const],
    ),
  );
  return [...lists.values()].map(({ name, note }, index) => {
    const position = getNextPosition(library.lists) + index;
    const id = getImportedListId(history.source, name);
    const current = records.get(getRecordKey({ type: 'list', id }));
    const value = current?.value ?? {
      name,
      addedAt: timestamp,
      position,
      note,
    };
    return { type: 'list', id, value, isImported: true } as LibraryChange;
  });
}

/** Two groups can share a title, and then a record. The further progress stands. */
function removeRepeatedChanges(changes: LibraryChange[]): LibraryChange[] {
  const changesByKey = new Map<string, LibraryChange>();
  for (const change of changes) {
    const key = getRecordKey(change);
    const earlier = changesByKey.get(key);
    const isFurther =
      earlier?.type === 'progress' &&
      change.type === 'progress' &&
      compareEpisodes(change.value!.episode, earlier.value!.episode) > 0;
    changesByKey.set(key, !earlier || isFurther ? change : earlier);
  }
  return [...changesByKey.values()];
}

export function buildImportPlan(input: ImportPlanInput): ImportPlan {
  const { history, timestamp } = input;
  const rowIndexes = new Map(history.rows.map((row, index) => [row, index]));
  const groups = input.groups.map((group, index) =>
    planGroup(
      {
        source: history.source,
        group,
        title: null,
        reference: getRowReference(group),
        // Consecutive timestamps keep the file's order in the lists.
        addedAt: timestamp - input.groups.length + index + 1,
        rowIndexes,
      },
      input,
    ),
  );
  const rowCounts = {
    matched: 0,
    undecided: 0,
    unmatched: 0,
    skipped: history.skippedRows.length,
  };
  for (const { status, group } of groups) {
    rowCounts[status] += group.rows.length;
  }
  return {
    groups,
    changes: removeRepeatedChanges([
      ...buildListChanges(input),
      ...groups.flatMap(({ changes }) => changes),
    ]),
    rowCounts,
  };
}
