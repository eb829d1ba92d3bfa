import type { Title } from '../../types/catalogue';
import type { HistoryRow, ImportedList } from '../../types/history';
import type { Library, LibraryChange } from '../../types/records';
import {
  buildWatchedChanges,
  getRecordKey,
  type WatchedFields,
} from '../library';
import type { ImportBaseline } from './importLog';
import type { RowGroup } from './rowGroups';

const BLANK_FIELDS: WatchedFields = {
  watchedOn: null,
  stars: null,
  note: null,
};

export type EntryOutcome = 'added' | 'updated' | 'present' | 'removed';

export interface PlannedEntry {
  title: Title;
  groups: RowGroup[];
  list: ImportedList;
  fields: WatchedFields;
  /** `removed`: an earlier import added it, and the viewer has removed it since. */
  outcome: EntryOutcome;
  changes: LibraryChange[];
}

export interface ImportPlan {
  /** The entries that change the library. */
  matched: PlannedEntry[];
  unchanged: PlannedEntry[];
  undecided: RowGroup[];
  notFound: RowGroup[];
  changes: LibraryChange[];
  /** The baseline to store with `changes`. */
  baseline: ImportBaseline;
}

export interface ImportPlanInput {
  groups: readonly RowGroup[];
  /** The choices made in this preview. */
  choices: ImportBaseline['choices'];
  library: Library;
  baseline: ImportBaseline;
  timestamp: number;
}

function overlayFields(
  fields: WatchedFields,
  next: WatchedFields,
): WatchedFields {
  return {
    watchedOn: next.watchedOn ?? fields.watchedOn,
    stars: next.stars ?? fields.stars,
    note: next.note ?? fields.note,
  };
}

/** The latest viewing wins. An undated row is the current rating, so it is applied last. */
function combineRows(rows: readonly HistoryRow[]): WatchedFields {
  const getSortKey = (row: HistoryRow) => row.watchedOn ?? '9999';
  return [...rows]
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
    .reduce(overlayFields, BLANK_FIELDS);
}

/** A three-way merge: a field takes the file's value unless the viewer has changed it. */
function mergeFields(
  current: WatchedFields,
  lastImported: WatchedFields,
  incoming: WatchedFields,
): WatchedFields {
  function mergeField<Name extends keyof WatchedFields>(name: Name) {
    return current[name] === lastImported[name]
      ? (incoming[name] ?? current[name])
      : current[name];
  }
  const watchedOn = mergeField('watchedOn');
  const isLater = (watchedOn ?? '') > (current.watchedOn ?? '');
  return {
    watchedOn: isLater ? watchedOn : current.watchedOn,
    stars: mergeField('stars'),
    note: mergeField('note'),
  };
}

function getEntryKey(list: ImportedList, title: Title): string {
  return getRecordKey({ list, titleId: title.id, value: null });
}

function planEntry(
  title: Title,
  groups: RowGroup[],
  { library, baseline }: ImportPlanInput,
  addedAt: number,
): PlannedEntry {
  const rows = groups.flatMap(group => group.rows);
  const list = rows.some(row => row.list === 'watched')
    ? 'watched'
    : 'watchlist';
  const incoming = combineRows(rows);
  const lastImported = baseline.importedFields[getEntryKey(list, title)];
  const current = library.watched.get(title.id);
  const entry = { title, groups, list, fields: incoming } as const;

  if (list === 'watchlist' && (current || library.watchlist.has(title.id))) {
    const presentList = current ? 'watched' : list;
    return { ...entry, list: presentList, outcome: 'present', changes: [] };
  }
  if (!current && lastImported) {
    return { ...entry, outcome: 'removed', changes: [] };
  }
  if (list === 'watchlist') {
    const value = { addedAt, alertOn: false };
    const changes = [{ list, titleId: title.id, value } as const];
    return { ...entry, outcome: 'added', changes };
  }
  if (!current) {
    const changes = buildWatchedChanges(library, title.id, incoming, addedAt);
    return { ...entry, outcome: 'added', changes };
  }
  const fields = mergeFields(current, lastImported ?? BLANK_FIELDS, incoming);
  const isUnchanged =
    fields.watchedOn === current.watchedOn &&
    fields.stars === current.stars &&
    fields.note === current.note;
  if (isUnchanged) {
    return { ...entry, outcome: 'present', changes: [] };
  }
  const value = { ...current, ...fields };
  const changes = [{ list, titleId: title.id, value } as const];
  return { ...entry, fields, outcome: 'updated', changes };
}

function updateImportedFields(
  { importedFields }: ImportBaseline,
  entries: readonly PlannedEntry[],
): ImportBaseline['importedFields'] {
  const nextFields = { ...importedFields };
  for (const { list, title, groups } of entries) {
    const key = getEntryKey(list, title);
    const incoming = combineRows(groups.flatMap(group => group.rows));
    const previous = nextFields[key] ?? BLANK_FIELDS;
    const fields = overlayFields(previous, incoming);
    const isOlder = (fields.watchedOn ?? '') < (previous.watchedOn ?? '');
    nextFields[key] = isOlder
      ? { ...fields, watchedOn: previous.watchedOn }
      : fields;
  }
  return nextFields;
}

export function buildImportPlan(input: ImportPlanInput): ImportPlan {
  const choices = { ...input.baseline.choices, ...input.choices };
  const unmatchedQueries = { ...input.baseline.unmatchedQueries };
  const groupsByTitleId = new Map<string, [Title, RowGroup[]]>();
  const undecided: RowGroup[] = [];
  const notFound: RowGroup[] = [];

  for (const group of input.groups) {
    const choice = choices[group.key];
    const title =
      choice === null
        ? null
        : (group.candidates.find(({ id }) => id === choice) ??
          group.matchedTitle);
    if (title) {
      const [, groups = []] = groupsByTitleId.get(title.id) ?? [];
      groupsByTitleId.set(title.id, [title, [...groups, group]]);
      delete unmatchedQueries[group.key];
    } else {
      const isOpen = choice !== null && group.candidates.length > 0;
      (isOpen ? undecided : notFound).push(group);
      unmatchedQueries[group.key] = group.query;
    }
  }

  // Consecutive timestamps keep the file's order in the lists.
  const firstTimestamp = input.timestamp - groupsByTitleId.size + 1;
  const entries = [...groupsByTitleId.values()].map(([title, groups], index) =>
    planEntry(title, groups, input, firstTimestamp + index),
  );
  return {
    matched: entries.filter(({ changes }) => changes.length > 0),
    unchanged: entries.filter(({ changes }) => changes.length === 0),
    undecided,
    notFound,
    changes: entries.flatMap(({ changes }) => changes),
    baseline: {
      importedFields: updateImportedFields(input.baseline, entries),
      choices,
      unmatchedQueries,
    },
  };
}
