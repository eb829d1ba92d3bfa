import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import type { Database } from '../../database/database';
import {
  purgeLibraryRecords,
  upsertLibraryRecords,
} from '../../database/libraryRecords';
import {
  applyLibraryChanges,
  EMPTY_LIBRARY,
  getRecordKey,
  invertLibraryChanges,
} from '../../domain/library';
import {
  libraryChangeSchema,
  type Library,
  type LibraryChange,
  type LibraryRecord,
} from '../../types/records';
import type { GenerateVersion } from './versionGenerator';

/** Writes go to SQLite first and are then published, so a rejected write changes nothing. */
export interface LibraryStore {
  state: StoreApi<Library>;
  /** Returns every record, tombstones included. */
  getRecords(): LibraryRecord[];
  /** Saves local edits atomically, and returns the changes that undo them. */
  applyChanges(changes: readonly LibraryChange[]): Promise<LibraryChange[]>;
  /**
   * As `applyChanges`, but a new record gets the earliest possible version, so
   * that it never replaces what another device holds for the same title.
   */
  applyInitialChanges(
    changes: readonly LibraryChange[],
  ): Promise<LibraryChange[]>;
  /**
   * Atomically replaces all records with the result of `update`, keeping the
   * versions that it gives. Omitted records are removed without a tombstone.
   */
  replaceRecords(
    update: (records: LibraryRecord[]) => readonly LibraryRecord[],
  ): Promise<void>;
}

export function createLibraryStore(
  database: Database,
  storedRecords: readonly LibraryRecord[],
  generateVersion: GenerateVersion,
): LibraryStore {
  const records = new Map(
    storedRecords.map(record => [getRecordKey(record), record]),
  );
  const state = createStore(() =>
    applyLibraryChanges(EMPTY_LIBRARY, storedRecords),
  );
  const mutex = new Mutex();

  function getRecords(): LibraryRecord[] {
    return [...records.values()];
  }

  function hasStoredVersion(record: LibraryRecord): boolean {
    const stored = records.get(getRecordKey(record));
    return (
      stored?.updatedAt === record.updatedAt &&
      stored.deviceId === record.deviceId
    );
  }

  async function writeRecords(
    updated: readonly LibraryRecord[],
    removed: readonly LibraryRecord[],
  ): Promise<void> {
    if (updated.length + removed.length === 0) {
      return;
    }
    await database.runTransaction(async transaction => {
      await purgeLibraryRecords(transaction, removed);
      await upsertLibraryRecords(transaction, updated);
    });
    removed.forEach(record => records.delete(getRecordKey(record)));
    updated.forEach(record => records.set(getRecordKey(record), record));
    const deletions = removed.map(record => ({ ...record, value: null }));
    state.setState(library =>
      applyLibraryChanges(library, [...deletions, ...updated]),
    );
  }

  function writeChanges(
    changes: readonly LibraryChange[],
    getVersion: GenerateVersion,
  ): Promise<LibraryChange[]> {
    return mutex.runExclusive(async () => {
      const undoChanges = invertLibraryChanges(state.getState(), changes);
      const updated = changes.map(change => ({
        ...v.parse(libraryChangeSchema, change),
        ...getVersion(records.get(getRecordKey(change))),
      }));
      await writeRecords(updated, []);
      return undoChanges;
    });
  }

  return {
    state,
    getRecords,
    applyChanges: changes => writeChanges(changes, generateVersion),
    applyInitialChanges: changes =>
      writeChanges(changes, previous =>
        previous
          ? generateVersion(previous)
          : { ...generateVersion(), updatedAt: 0 },
      ),
    replaceRecords: update =>
      mutex.runExclusive(() => {
        const nextRecords = update(getRecords());
        const nextKeys = new Set(nextRecords.map(getRecordKey));
        return writeRecords(
          nextRecords.filter(record => !hasStoredVersion(record)),
          getRecords().filter(record => !nextKeys.has(getRecordKey(record))),
        );
      }),
  };
}
