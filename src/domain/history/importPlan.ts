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

type EntryOutcome = 'added' | 'updated' | 'present' | 'removed';

export interface PlannedEntry {
  title: Title;
  groups: RowGroup[];
  list: ImportedList;
  /** What the file says. */
  incoming: WatchedFields;
  /** What the journal will hold. */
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
  /** The choices of this preview and of earlier imports. */
  choices: ImportBaseline['choices'];
}

interface ImportPlanInput {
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
  { library, baseline, choices }: ImportPlanInput,
  addedAt: number,
): PlannedEntry {
  const rows = groups.flatMap(group => group.rows);
  const list = rows.some(row => row.list === 'watched')
    ? 'watched'
    : 'watchlist';
  const incoming = combineRows(rows);
  const lastImported = baseline.importedFields[getEntryKey(list, title)];
  const current = library.watched.get(title.id);
  const titleId = title.id;

  function buildEntry(
    outcome: EntryOutcome,
    changes: LibraryChange[] = [],
    fields = incoming,
  ): PlannedEntry {
    return {
      title,
      groups,
      list: current ? 'watched' : list,
      incoming,
      fields,
      outcome,
      changes,
    };
  }

  if (list === 'watchlist' && (current || library.watchlist.has(titleId))) {
    return buildEntry('present');
  }
  if (
    !current &&
    lastImported &&
    !groups.some(({ key }) => choices[key] === titleId)
  ) {
    return buildEntry('removed');
  }
  if (list === 'watchlist') {
    return buildEntry('added', [
      { list, titleId, value: { addedAt, alertOn: false } },
    ]);
  }
  if (!current) {
    return buildEntry(
      'added',
      buildWatchedChanges(library, titleId, incoming, addedAt),
    );
  }
  const fields = mergeFields(current, lastImported ?? BLANK_FIELDS, incoming);
  const isUnchanged =
    fields.watchedOn === current.watchedOn &&
    fields.stars === current.stars &&
    fields.note === current.note;
  return isUnchanged
    ? buildEntry('present')
    : buildEntry(
        'updated',
        [{ list, titleId, value: { ...current, ...fields } }],
        fields,
      );
}

export function buildImportPlan(input: ImportPlanInput): ImportPlan {
  const choices = { ...input.baseline.choices, ...input.choices };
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
    if (!title) {
      const isOpen = choice !== null && group.candidates.length > 0;
      (isOpen ? undecided : notFound).push(group);
    } else if (groupsByTitleId.has(title.id)) {
      groupsByTitleId.get(title.id)![1].push(group);
    } else {
      groupsByTitleId.set(title.id, [title, [group]]);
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
    choices,
  };
}

/** Returns the baseline to store with the changes of `plan`. */
export function updateBaseline(
  baseline: ImportBaseline,
  plan: ImportPlan,
): ImportBaseline {
  const importedFields = { ...baseline.importedFields };
  const unmatchedQueries = { ...baseline.unmatchedQueries };
  for (const { list, title, groups, incoming } of [
    ...plan.matched,
    ...plan.unchanged,
  ]) {
    const entryKey = getEntryKey(list, title);
    const previous = importedFields[entryKey] ?? BLANK_FIELDS;
    importedFields[entryKey] = mergeFields(previous, previous, incoming);
    groups.forEach(({ key }) => delete unmatchedQueries[key]);
  }
  for (const { key, query } of [...plan.undecided, ...plan.notFound]) {
    unmatchedQueries[key] = query;
  }
  return { importedFields, unmatchedQueries, choices: plan.choices };
}
