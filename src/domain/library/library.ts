import type {
  Library,
  LiveRecord,
  TitleCollections,
  TitleEntry,
  TitleList,
} from '../../types/library';
import type { LibraryRecord, RecordType } from '../../types/records';
import { groupBy } from '../../utils/groupBy';
import { getTitleKey, isUnmatchedKey } from './titleReference';
import { buildWatchedEntry } from './viewings';

type TitleRecordType = Exclude<RecordType, 'list'>;

export const EMPTY_LIBRARY: Library = {
  watched: new Map(),
  watchlist: new Map(),
  progress: new Map(),
  dismissed: new Map(),
  unmatched: { watched: new Map(), watchlist: new Map(), progress: new Map() },
  lists: [],
};

function hasSameItems<Item>(
  first: readonly Item[],
  second: readonly Item[],
): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

function buildTitleEntry<Type extends TitleRecordType>(
  records: readonly LiveRecord<Type>[],
): TitleEntry<Type> {
  const [newest] = [...records].sort(
    (first, second) =>
      second.value.addedAt - first.value.addedAt ||
      (first.id < second.id ? -1 : 1),
  );
  return { ...newest!.value, records };
}

/** Groups `records` by title. An unchanged entry, or map, keeps its identity from `previous`. */
function buildEntries<
  Type extends TitleRecordType,
  Entry extends { records: readonly LiveRecord<Type>[] },
>(
  records: readonly LiveRecord<Type>[],
  previous: ReadonlyMap<string, Entry>,
  buildEntry: (records: readonly LiveRecord<Type>[]) => Entry,
): ReadonlyMap<string, Entry> {
  const entries = new Map<string, Entry>();
  let isChanged = false;
  groupBy(records, ({ value }) => getTitleKey(value.title)).forEach(
    (group, titleKey) => {
      const entry = previous.get(titleKey);
      const isCurrent = entry && hasSameItems(entry.records, group);
      isChanged ||= !isCurrent;
      entries.set(titleKey, isCurrent ? entry : buildEntry(group));
    },
  );
  return isChanged || entries.size !== previous.size ? entries : previous;
}

function compareByPosition(
  first: { position: number; addedAt: number },
  second: { position: number; addedAt: number },
): number {
  return first.position - second.position || first.addedAt - second.addedAt;
}

function buildLists(
  listRecords: readonly LiveRecord<'list'>[],
  itemRecords: readonly LiveRecord<'listItem'>[],
  previous: readonly TitleList[],
): readonly TitleList[] {
  const itemsByListId = groupBy(itemRecords, ({ value }) => value.listId);
  const lists = listRecords
    .map(({ id, value }) => {
      const list = previous.find(other => other.id === id);
      const previousItems = new Map(
        list?.items.map(item => [getTitleKey(item.title), item]),
      );
      const items = buildEntries(
        itemsByListId.get(id) ?? [],
        previousItems,
        buildTitleEntry,
      );
      const isCurrent =
        items === previousItems &&
        list?.name === value.name &&
        list.position === value.position &&
        list.note === value.note;
      return isCurrent
        ? list
        : { ...value, id, items: [...items.values()].sort(compareByPosition) };
    })
    .sort(compareByPosition);
  return hasSameItems(lists, previous) ? previous : lists;
}

/** Whatever `records` leave as it is in `previous` keeps its identity. */
export function buildLibrary(
  records: readonly LibraryRecord[],
  previous: Library = EMPTY_LIBRARY,
): Library {
  const recordsByType = groupBy(
    records.filter(({ value }) => value !== null),
    ({ type }) => type,
  );

  function listRecords<Type extends RecordType>(type: Type) {
    return (recordsByType.get(type) ?? []) as unknown as LiveRecord<Type>[];
  }

  function buildCollections(
    isMatched: boolean,
    { watched, watchlist, progress }: TitleCollections,
  ): TitleCollections {
    const filterRecords = <Type extends TitleRecordType>(type: Type) =>
      listRecords(type).filter(
        ({ value }) => (value.title.id !== null) === isMatched,
      );
    return {
      watched: buildEntries(
        filterRecords('viewing'),
        watched,
        buildWatchedEntry,
      ),
      watchlist: buildEntries(
        filterRecords('watchlist'),
        watchlist,
        buildTitleEntry,
      ),
      progress: buildEntries(
        filterRecords('progress'),
        progress,
        buildTitleEntry,
      ),
    };
  }

  return {
    ...buildCollections(true, previous),
    unmatched: buildCollections(false, previous.unmatched),
    dismissed: buildEntries(
      listRecords('dismissed'),
      previous.dismissed,
      buildTitleEntry,
    ),
    lists: buildLists(
      listRecords('list'),
      listRecords('listItem'),
      previous.lists,
    ),
  };
}

/** Returns the maps in which to look up `titleKey`. */
export function getCollections(
  library: Library,
  titleKey: string,
): TitleCollections {
  return isUnmatchedKey(titleKey) ? library.unmatched : library;
}

/** Counts the matched and the unmatched titles. */
export function countEntries(
  library: Library,
  collection: keyof TitleCollections,
): number {
  return library[collection].size + library.unmatched[collection].size;
}
