import type { Title } from '../src/types/catalogue';
import type { LibraryChange, WatchedEntry } from '../src/types/records';
import { buildWatchedEntry } from './builders';

export function buildWatchlistChange(
  { id }: Pick<Title, 'id'>,
  addedAt = 1,
): LibraryChange {
  return { list: 'watchlist', titleId: id, value: { addedAt, alertOn: false } };
}

export function buildWatchedChange(
  { id }: Pick<Title, 'id'>,
  fields?: Partial<WatchedEntry>,
): LibraryChange {
  return { list: 'watched', titleId: id, value: buildWatchedEntry(fields) };
}

export function buildDismissedChange({ id }: Pick<Title, 'id'>): LibraryChange {
  return { list: 'dismissed', titleId: id, value: { addedAt: 1 } };
}
