import type { Title, ViewerAccess } from '../../types/catalogue';
import type {
  Library,
  TitleEntry,
  Viewing,
  WatchedEntry,
  WatchlistItem,
} from '../../types/library';
import type { TitleReference } from '../../types/records';
import { formatMonth, getMonthStart } from '../../utils/calendarDate';
import { groupBy } from '../../utils/groupBy';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { normalizeText } from '../../utils/text';
import { getImminentLeavingDate } from '../catalogue/availabilityWindow';
import { hasPlayableOffer } from '../catalogue/offers';
import { getTotalRuntime } from '../catalogue/titleLength';
import { getTitleKey } from './titleReference';
import { compareByWatchedDate } from './viewings';

export const WATCHLIST_SORTS = [
  'recent',
  'leaving',
  'rating',
  'runtime',
  'name',
] as const;
export const JOURNAL_SORTS = ['recent', 'stars', 'year', 'name'] as const;

export type WatchlistSort = (typeof WATCHLIST_SORTS)[number];
export type JournalSort = (typeof JOURNAL_SORTS)[number];

export interface LibraryFilter {
  text: string;
  isPlayableOnly: boolean;
}

interface LibraryQuery<Sort> extends LibraryFilter {
  sort: Sort;
  access: ViewerAccess;
  /** Returns `undefined` for a title that is not cached. */
  findTitle: (titleId: string) => Title | undefined;
}

interface ListedEntry {
  title: TitleReference;
  addedAt: number;
  viewings?: readonly Viewing[];
}

export type LibraryItem<Entry> =
  | { type: 'row'; key: string; entries: Entry[] }
  | { type: 'heading'; key: string; titleCount: number };

/** Ascending. `null` sorts last. */
type SortKey = string | number | null;

/** Normalising 5,000 titles on each keystroke would be slow. */
const searchTexts = new WeakMap<object, string>();

function normalizeSearchText(text: string): string {
  return normalizeText(text.replace(/&/g, ' and '));
}

/** Each field loses its spaces, so that "spiderman" finds "Spider-Man". */
function getSearchText(
  owner: object,
  listFields: () => (string | number | null)[],
): string {
  const text =
    searchTexts.get(owner) ??
    listFields()
      .map(field => normalizeSearchText(`${field ?? ''}`).replace(/ /g, ''))
      .join(' ');
  searchTexts.set(owner, text);
  return text;
}

function findEntryTitle(
  { title }: ListedEntry,
  { findTitle }: LibraryQuery<unknown>,
): Title | undefined {
  return title.id === null ? undefined : findTitle(title.id);
}

const SORT_KEYS = {
  leaving: (_entry, title, access) =>
    title ? getImminentLeavingDate(title, access) : null,
  rating: (_entry, title) => (title?.rating ? -title.rating : null),
  runtime: (_entry, title) => (title ? getTotalRuntime(title) : null),
  year: ({ title: { year } }) => (year === null ? null : -year),
  name: ({ title: { name } }) =>
    normalizeText(name).replace(/^(the|an?) /, '') || null,
} satisfies Record<
  string,
  (
    entry: ListedEntry,
    title: Title | undefined,
    access: ViewerAccess,
  ) => SortKey
>;

function compareSortKeys(first: SortKey, second: SortKey): number {
  if (first === second) {
    return 0;
  }
  if (first === null || second === null) {
    return first === null ? 1 : -1;
  }
  return first < second ? -1 : 1;
}

/** Stable, so that ties stay in the order of `entries`. */
function sortEntries<Entry>(
  entries: Entry[],
  getSortKey: (entry: Entry) => SortKey,
): Entry[] {
  return entries
    .map(entry => ({ entry, key: getSortKey(entry) }))
    .sort((first, second) => compareSortKeys(first.key, second.key))
    .map(({ entry }) => entry);
}

function sortByTitleField<Entry extends ListedEntry>(
  entries: Entry[],
  sort: keyof typeof SORT_KEYS,
  query: LibraryQuery<unknown>,
): Entry[] {
  return sortEntries(entries, entry =>
    SORT_KEYS[sort](entry, findEntryTitle(entry, query), query.access),
  );
}

/** Every word of `query.text` must occur in the title's fields or in a note. */
function filterEntries<Entry extends ListedEntry>(
  entries: readonly Entry[],
  query: LibraryQuery<unknown>,
): Entry[] {
  const words = normalizeSearchText(query.text).split(' ').filter(Boolean);

  function hasWord(entry: Entry, word: string): boolean {
    const title = findEntryTitle(entry, query);
    const entryText = getSearchText(entry, () => [
      entry.title.name,
      entry.title.year,
      ...(entry.viewings ?? []).map(({ note }) => note),
    ]);
    const titleText =
      title &&
      getSearchText(title, () => [
        title.name,
        title.originalName,
        ...title.directors,
        ...title.genres,
      ]);
    return entryText.includes(word) || Boolean(titleText?.includes(word));
  }

  function isPlayable(entry: Entry): boolean {
    const title = findEntryTitle(entry, query);
    return title !== undefined && hasPlayableOffer(title, query.access);
  }

  return entries.filter(
    entry =>
      (!query.isPlayableOnly || isPlayable(entry)) &&
      words.every(word => hasWord(entry, word)),
  );
}

export function toRows<Entry extends ListedEntry>(
  entries: Entry[],
  columnCount = 1,
): LibraryItem<Entry>[] {
  return splitIntoBatches(entries, columnCount).map(rowEntries => ({
    type: 'row',
    key: getTitleKey(rowEntries[0]!.title),
    entries: rowEntries,
  }));
}

function sortByRecency<Entry extends ListedEntry>(entries: Entry[]): Entry[] {
  return entries.sort((first, second) => second.addedAt - first.addedAt);
}

export function buildWatchlistItems(
  watchlist: readonly WatchlistItem[],
  query: LibraryQuery<WatchlistSort>,
): LibraryItem<WatchlistItem>[] {
  const entries = sortByRecency(filterEntries(watchlist, query));
  return toRows(
    query.sort === 'recent'
      ? entries
      : sortByTitleField(entries, query.sort, query),
  );
}

/** Sorted by date, each title is under the month of its latest viewing. */
export function buildJournalItems(
  watched: readonly WatchedEntry[],
  query: LibraryQuery<JournalSort>,
  columnCount = 1,
): LibraryItem<WatchedEntry>[] {
  const entries = filterEntries(watched, query).sort(compareByWatchedDate);
  if (query.sort === 'stars') {
    return toRows(
      sortEntries(entries, ({ stars }) => -(stars ?? 0)),
      columnCount,
    );
  }
  if (query.sort !== 'recent') {
    return toRows(sortByTitleField(entries, query.sort, query), columnCount);
  }
  const months = groupBy(entries, ({ watchedOn }) =>
    watchedOn ? getMonthStart(watchedOn) : '',
  );
  return [...months].flatMap(([monthStart, monthEntries]) => [
    {
      type: 'heading',
      key: monthStart ? formatMonth(monthStart, query.access.date) : 'No date',
      titleCount: monthEntries.length,
    },
    ...toRows(monthEntries, columnCount),
  ]);
}

export function buildDismissedItems(
  dismissed: Library['dismissed'],
): LibraryItem<TitleEntry<'dismissed'>>[] {
  return toRows(sortByRecency([...dismissed.values()]));
}
