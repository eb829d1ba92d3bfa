import { buildLibrary } from '../src/domain/library/library';
import { buildNewList } from '../src/domain/library/listChanges';
import { getTitleKey } from '../src/domain/library/titleReference';
import { BLANK_VIEWING } from '../src/domain/library/viewings';
import type { Library } from '../src/types/library';
import type {
  Episode,
  LibraryChange,
  LibraryRecord,
  RecordValue,
  RecordVersion,
  TitleReference,
} from '../src/types/records';

type TestTitle = Partial<TitleReference> & { id: string | null };

/** A `Title` gives its own reference, and a bare id is also its name. */
export function buildReference({
  id,
  name,
  year,
  kind,
  imdbId,
}: TestTitle): TitleReference {
  return {
    id,
    name: name ?? id ?? '',
    year: year ?? null,
    kind: kind ?? null,
    imdbId: imdbId ?? null,
  };
}

function buildTitleRecord<Fields>(testTitle: TestTitle, fields: Fields) {
  const title = buildReference(testTitle);
  return { id: getTitleKey(title), value: { title, addedAt: 1, ...fields } };
}

export function buildWatchlistChange(
  title: TestTitle,
  addedAt = 1,
  alertOn = false,
): LibraryChange {
  return {
    type: 'watchlist',
    ...buildTitleRecord(title, { addedAt, alertOn }),
  };
}

/** The viewing's id is the title's, unless `fields` has another. */
export function buildWatchedChange(
  title: TestTitle,
  { id, ...fields }: Partial<RecordValue<'viewing'> & { id: string }> = {},
): LibraryChange {
  const record = buildTitleRecord(title, { ...BLANK_VIEWING, ...fields });
  return { type: 'viewing', ...record, id: id ?? record.id };
}

export function buildProgressChange(
  title: TestTitle,
  episode: Episode = { season: 1, number: 1 },
  watchedOn: string | null = null,
  {
    seasonLengths = {},
    alertOn = false,
  }: Partial<RecordValue<'progress'>> = {},
): LibraryChange {
  return {
    type: 'progress',
    ...buildTitleRecord(title, { episode, seasonLengths, watchedOn, alertOn }),
  };
}

export function buildDismissedChange(title: TestTitle): LibraryChange {
  return { type: 'dismissed', ...buildTitleRecord(title, {}) };
}

/** The list's id is its name. */
export function buildListChanges(
  name: string,
  titles: readonly TestTitle[],
): LibraryChange[] {
  return buildNewList(
    { id: name, name, addedAt: 1, position: 1, note: null },
    titles.map(buildReference),
  );
}

export function buildRecord(
  change: LibraryChange,
  version: Partial<RecordVersion> = {},
): LibraryRecord {
  return { ...change, updatedAt: 1, deviceId: 'a', ...version };
}

export function buildTestLibrary(changes: readonly LibraryChange[]): Library {
  return buildLibrary(changes.map(change => buildRecord(change)));
}
