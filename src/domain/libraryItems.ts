import type { Title, ViewerAccess } from '../types/catalogue';
import type { Library } from '../types/records';
import { formatMonth, getMonthStart } from '../utils/calendarDate';
import { normalizeText } from '../utils/text';
import { getImminentLeavingDate } from './catalogue/availabilityWindow';
import { hasPlayableOffer } from './catalogue/offers';
import { getTotalRuntime } from './catalogue/titleLength';
import { compareWatchedEntries } from './library';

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

export type LibraryItem =
  { type: 'title'; titleId: string } | { type: 'heading'; label: string };

/** Ascending. `null` sorts last. */
type SortKey = string | number | null;

interface NormalizedText {
  name: string;
  searchText: string;
}

/** Normalising 5,000 titles on each keystroke would be slow. */
const normalizedTexts = new WeakMap<Title, NormalizedText>();

function getNormalizedText(title: Title): NormalizedText {
  const text = normalizedTexts.get(title) ?? {
    name: normalizeText(title.name),
    searchText: normalizeText(
      [
        title.name,
        title.originalName,
        title.year,
        ...title.directors,
        ...title.genres,
      ].join(' '),
    ),
  };
  normalizedTexts.set(title, text);
  return text;
}

const TITLE_SORT_KEYS = {
  leaving: getImminentLeavingDate,
  rating: ({ rating }: Title) => (rating === null ? null : -rating),
  runtime: getTotalRuntime,
  year: ({ year }: Title) => -year,
  name: (title: Title) => getNormalizedText(title).name,
} satisfies Record<string, (title: Title, access: ViewerAccess) => SortKey>;

function compareSortKeys(first: SortKey, second: SortKey): number {
  if (first === second) {
    return 0;
  }
  if (first === null || second === null) {
    return first === null ? 1 : -1;
  }
  return first < second ? -1 : 1;
}

/** Stable, so that ties stay in the order of `titleIds`. */
function sortTitleIds(
  titleIds: string[],
  getSortKey: (titleId: string) => SortKey,
): string[] {
  return titleIds
    .map(titleId => ({ titleId, key: getSortKey(titleId) }))
    .sort((first, second) => compareSortKeys(first.key, second.key))
    .map(({ titleId }) => titleId);
}

function sortByTitleField(
  titleIds: string[],
  sort: keyof typeof TITLE_SORT_KEYS,
  { findTitle, access }: LibraryQuery<unknown>,
): string[] {
  return sortTitleIds(titleIds, titleId => {
    const title = findTitle(titleId);
    return title ? TITLE_SORT_KEYS[sort](title, access) : null;
  });
}

/** Every word of `query.text` must occur in the title's fields or in the note. */
function createMatcher({
  text,
  isPlayableOnly,
  access,
  findTitle,
}: LibraryQuery<unknown>): (titleId: string, note?: string | null) => boolean {
  const words = normalizeText(text).split(' ').filter(Boolean);
  return (titleId, note) => {
    const title = findTitle(titleId);
    if (isPlayableOnly && !(title && hasPlayableOffer(title, access))) {
      return false;
    }
    return words.every(
      word =>
        (title && getNormalizedText(title).searchText.includes(word)) ||
        (note && normalizeText(note).includes(word)),
    );
  };
}

function toTitleItem(titleId: string): LibraryItem {
  return { type: 'title', titleId };
}

function insertMonthHeadings(
  titleIds: string[],
  watched: Library['watched'],
  today: string,
): LibraryItem[] {
  const items: LibraryItem[] = [];
  let currentMonthStart: string | null | undefined;
  for (const titleId of titleIds) {
    const watchedOn = watched.get(titleId)?.watchedOn;
    const monthStart = watchedOn ? getMonthStart(watchedOn) : null;
    if (monthStart !== currentMonthStart) {
      currentMonthStart = monthStart;
      const label =
        monthStart === null ? 'No date' : formatMonth(monthStart, today);
      items.push({ type: 'heading', label });
    }
    items.push(toTitleItem(titleId));
  }
  return items;
}

/** Returns the ids of `list`, the most recently added first. */
function listIdsByRecency(
  list: ReadonlyMap<string, { addedAt: number }>,
): string[] {
  return [...list]
    .sort(([, first], [, second]) => second.addedAt - first.addedAt)
    .map(([titleId]) => titleId);
}

export function buildWatchlistItems(
  watchlist: Library['watchlist'],
  query: LibraryQuery<WatchlistSort>,
): LibraryItem[] {
  const isMatch = createMatcher(query);
  const titleIds = listIdsByRecency(watchlist).filter(id => isMatch(id));
  const sortedIds =
    query.sort === 'recent'
      ? titleIds
      : sortByTitleField(titleIds, query.sort, query);
  return sortedIds.map(toTitleItem);
}

export function buildJournalItems(
  watched: Library['watched'],
  query: LibraryQuery<JournalSort>,
): LibraryItem[] {
  const isMatch = createMatcher(query);
  const titleIds = [...watched]
    .filter(([titleId, { note }]) => isMatch(titleId, note))
    .sort(([, first], [, second]) => compareWatchedEntries(first, second))
    .map(([titleId]) => titleId);
  switch (query.sort) {
    case 'recent':
      return insertMonthHeadings(titleIds, watched, query.access.date);
    case 'stars':
      return sortTitleIds(titleIds, id => -(watched.get(id)?.stars ?? 0)).map(
        toTitleItem,
      );
    default:
      return sortByTitleField(titleIds, query.sort, query).map(toTitleItem);
  }
}

export function buildDismissedItems(
  dismissed: Library['dismissed'],
): LibraryItem[] {
  return listIdsByRecency(dismissed).map(toTitleItem);
}
