import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import type { Database, SqlExecutor } from '../../database/database';
import {
  purgeLibraryRecords,
  upsertLibraryRecords,
} from '../../database/libraryRecords';
import { buildLibrary } from '../../domain/library/library';
import {
  applyChange,
  getLatestVersion,
  getRecordKey,
  type RecordMap,
} from '../../domain/library/records';
import type { Library } from '../../types/library';
import {
  libraryRecordSchema,
  type LibraryChange,
  type LibraryRecord,
} from '../../types/records';
import type { GenerateVersion } from './versionGenerator';

/** A function runs after all earlier writes, so it builds on the current values. */
export type ChangeSource =
  readonly LibraryChange[] | ((library: Library) => readonly LibraryChange[]);

/** Runs in the transaction that stores `updated`, before `getRecords` returns them. */
export type WriteTables = (
  transaction: SqlExecutor,
  updated: readonly LibraryRecord[],
) => Promise<void>;

/** Writes go to SQLite first and are then published, so a rejected write changes nothing. */
export interface LibraryStore {
  state: StoreApi<Library>;
  /** Returns every record by `getRecordKey`, tombstones included. The map is live. */
  getRecords(): RecordMap;
  /** Saves local changes atomically, and returns the changes that undo them. */
  applyChanges(
    changes: ChangeSource,
    writeTables?: WriteTables,
  ): Promise<LibraryChange[]>;
  /**
   * Atomically replaces all records with the result of `update`, keeping the
   * versions that it gives. Omitted records are removed without a tombstone.
   */
  replaceRecords(
    update: (records: LibraryRecord[]) => readonly LibraryRecord[],
    writeTables?: WriteTables,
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
  const state = createStore(() => buildLibrary(storedRecords));
  const mutex = new Mutex();

  async function writeRecords(
    nextRecords: readonly LibraryRecord[],
    removed: readonly LibraryRecord[],
    writeTables?: WriteTables,
  ): Promise<void> {
    const updated = nextRecords.filter(
      record => record !== records.get(getRecordKey(record)),
    );
    if (writeTables || removed.length > 0) {
      await database.runTransaction(async transaction => {
        await purgeLibraryRecords(transaction, removed);
        await upsertLibraryRecords(transaction, updated);
        await writeTables?.(transaction, updated);
      });
    } else if (updated.length > 0) {
      await upsertLibraryRecords(database, updated);
    }
    if (updated.length + removed.length > 0) {
      removed.forEach(record => records.delete(getRecordKey(record)));
      updated.forEach(record => records.set(getRecordKey(record), record));
      state.setState(library => buildLibrary([...records.values()], library));
    }
  }

  function buildRecord(change: LibraryChange): LibraryRecord {
    const current = records.get(getRecordKey(change));
    const version = generateVersion(current && getLatestVersion(current));
    return applyChange(
      current,
      v.parse(libraryRecordSchema, { ...change, ...version }),
      change.isImported ? { ...version, isImported: true } : version,
    );
  }

  function invertChange({ type, id }: LibraryChange): LibraryChange {
    const value = records.get(getRecordKey({ type, id }))?.value ?? null;
    return { type, id, value } as LibraryChange;
  }

  return {
    state,
    getRecords: () => records,
    applyChanges: (source, writeTables) =>
      mutex.runExclusive(async () => {
        const changes =
          typeof source === 'function' ? source(state.getState()) : source;
        const undoChanges = changes.map(invertChange);
        await writeRecords(changes.map(buildRecord), [], writeTables);
        return undoChanges;
      }),
    replaceRecords: (update, writeTables) =>
      mutex.runExclusive(() => {
        const currentRecords = [...records.values()];
        const nextRecords = update(currentRecords);
        const nextKeys = new Set(nextRecords.map(getRecordKey));
        return writeRecords(
          nextRecords,
          currentRecords.filter(record => !nextKeys.has(getRecordKey(record))),
          writeTables,
        );
      }),
  };
}
