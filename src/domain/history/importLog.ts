import type { HistorySource, TitleQuery } from '../../types/history';
import type { Library, LibraryChange } from '../../types/records';
import type { WatchedFields } from '../library';
import type { Preferences } from './backup';

/** What earlier imports leave for the next one. */
export interface ImportBaseline {
  /** The fields last read for each record key. An entry that differs from them was edited in the app. */
  importedFields: Record<string, WatchedFields>;
  /** The title id that the viewer chose for a group key, or `null` for none. */
  choices: Record<string, string | null>;
  /** The rows that no import has matched, by group key. */
  unmatchedQueries: Record<string, TitleQuery>;
}

export interface LastImport {
  source: HistorySource | 'backup';
  importedOn: string;
  changes: LibraryChange[];
  /** The inverse of each of `changes`, at the same index. */
  undoChanges: LibraryChange[];
  previousBaseline: ImportBaseline;
  /** What a backup restored beside the library. */
  restored?: {
    conversations: { id: string; messageCount: number }[];
    digestDates: string[];
    preferences: { previous: Preferences; next: Preferences } | null;
  };
}

export interface ImportLog {
  baseline: ImportBaseline;
  lastImport: LastImport | null;
}

export const EMPTY_IMPORT_LOG: ImportLog = {
  baseline: { importedFields: {}, choices: {}, unmatchedQueries: {} },
  lastImport: null,
};

function isEqualValue(first: object | null, second: object | null): boolean {
  if (first === null || second === null) {
    return first === second;
  }
  const secondFields = new Map(Object.entries(second));
  return Object.entries(first).every(
    ([field, value]) => secondFields.get(field) === value,
  );
}

/** Returns the changes that undo `lastImport`, except where the viewer has edited since. */
export function listUndoChanges(
  { changes, undoChanges }: LastImport,
  library: Library,
): LibraryChange[] {
  const editedTitleIds = new Set(
    changes
      .filter(
        ({ list, titleId, value }) =>
          !isEqualValue(value, library[list].get(titleId) ?? null),
      )
      .map(({ titleId }) => titleId),
  );
  return undoChanges.filter(({ titleId }) => !editedTitleIds.has(titleId));
}

export function countImportedTitles(changes: readonly LibraryChange[]): number {
  return new Set(changes.map(({ titleId }) => titleId)).size;
}
