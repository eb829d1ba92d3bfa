import type { Title } from '../../types/catalogue';
import type { TitleMatch, TitleQuery } from '../../types/history';
import type { LibraryRecord, TitleReference } from '../../types/records';
import { findRecordTitle } from '../library/records';
import { getQueryKey, resolveLookup } from './rowGroups';

/** Returns `null` for an episode, and for a record that has no name yet. */
export function toTitleQuery({
  name,
  year,
  kind,
  imdbId,
}: TitleReference): TitleQuery | null {
  if (kind === 'episode' || name === '') {
    return null;
  }
  return {
    name,
    year: year ?? undefined,
    imdbId: imdbId ?? undefined,
    kind: kind === 'movie' ? 'film' : kind === 'series' ? kind : undefined,
  };
}

/** Stricter than an import, because no one reviews the result: the id or the year must agree. */
export function findCertainMatch(
  record: LibraryRecord,
  matches: ReadonlyMap<string, TitleMatch>,
): Title | null {
  const reference = findRecordTitle(record);
  const query = reference && toTitleQuery(reference);
  const match = query && matches.get(getQueryKey(query));
  if (!match) {
    return null;
  }
  const { value } = record;
  const watchedOn = value && 'watchedOn' in value ? value.watchedOn : null;
  const { matchedTitle } = resolveLookup(
    { query, isGuess: false },
    match,
    watchedOn,
  );
  // Netflix and TV Time give no years. Elsewhere a blank year means an unreleased title.
  const mayLackYear =
    record.type === 'progress' ||
    (record.type === 'viewing' && record.value?.source === 'netflix');
  const isSameTitle =
    (reference.imdbId !== null && reference.imdbId === matchedTitle?.imdbId) ||
    (reference.year === null
      ? mayLackYear
      : reference.year === matchedTitle?.year);
  return isSameTitle && matchedTitle?.id !== reference.rejectedId
    ? matchedTitle
    : null;
}
