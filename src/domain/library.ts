import type { Library, LibraryChange, WatchedEntry } from '../types/records';

export const EMPTY_LIBRARY: Library = {
  watchlist: new Map(),
  watched: new Map(),
  dismissed: new Map(),
};

export function getRecordKey({ list, titleId }: LibraryChange): string {
  return `${list}/${titleId}`;
}

function applyListChanges<Value>(
  list: ReadonlyMap<string, Value>,
  changes: readonly { titleId: string; value: Value | null }[],
): ReadonlyMap<string, Value> {
  if (changes.length === 0) {
    return list;
  }
  const nextList = new Map(list);
  for (const { titleId, value } of changes) {
    if (value === null) {
      nextList.delete(titleId);
    } else {
      nextList.set(titleId, value);
    }
  }
  return nextList;
}

/** Lists and values that `changes` does not name keep their identity. */
export function applyLibraryChanges(
  library: Library,
  changes: readonly LibraryChange[],
): Library {
  return {
    watchlist: applyListChanges(
      library.watchlist,
      changes.filter(change => change.list === 'watchlist'),
    ),
    watched: applyListChanges(
      library.watched,
      changes.filter(change => change.list === 'watched'),
    ),
    dismissed: applyListChanges(
      library.dismissed,
      changes.filter(change => change.list === 'dismissed'),
    ),
  };
}

/** Returns the changes that restore `library` after `changes` is applied to it. */
export function invertLibraryChanges(
  library: Library,
  changes: readonly LibraryChange[],
): LibraryChange[] {
  return changes.map(
    ({ list, titleId }) =>
      ({
        list,
        titleId,
        value: library[list].get(titleId) ?? null,
      }) as LibraryChange,
  );
}

export type WatchedFields = Omit<WatchedEntry, 'addedAt'>;

/** Returns the changes that save a journal entry and remove the title from the watchlist. */
export function buildWatchedChanges(
  library: Library,
  titleId: string,
  fields: WatchedFields,
  timestamp: number,
): LibraryChange[] {
  const addedAt = library.watched.get(titleId)?.addedAt ?? timestamp;
  const changes: LibraryChange[] = [
    { list: 'watched', titleId, value: { ...fields, addedAt } },
  ];
  if (library.watchlist.has(titleId)) {
    changes.push({ list: 'watchlist', titleId, value: null });
  }
  return changes;
}

/** Sorts the most recently watched entry first, and entries without a date last. */
export function compareWatchedEntries(
  first: WatchedEntry,
  second: WatchedEntry,
): number {
  const firstDate = first.watchedOn ?? '';
  const secondDate = second.watchedOn ?? '';
  if (firstDate === secondDate) {
    return second.addedAt - first.addedAt;
  }
  return firstDate < secondDate ? 1 : -1;
}
