import type { HistorySource } from '../../types/history';
import type { LibraryChange, LibraryRecord } from '../../types/records';
import {
  findRecordTitle,
  getRecordKey,
  type RecordMap,
} from '../library/records';
import { compareVersions, getVersion } from '../library/recordVersion';
import { getTitleKey } from '../library/titleReference';
import type { Preferences } from './backup';

interface ImportedWrite {
  /** The record's key and new version, without its value. */
  written: LibraryRecord;
  previous: LibraryRecord | null;
}

export interface LastImport {
  source: HistorySource | 'backup';
  importedOn: string;
  titleCount: number;
  /** The cloud that was connected, or `null`. The undo holds only while that is unchanged. */
  cloudId: string | null;
  writes: ImportedWrite[];
  /** What a backup restored beside the library. */
  restored?: {
    conversations: { id: string; messageCount: number }[];
    digestDates: string[];
    preferences: { previous: Preferences; next: Preferences } | null;
  };
}

export function countTitles(changes: readonly LibraryChange[]): number {
  return new Set(
    changes.flatMap(change => findRecordTitle(change) ?? []).map(getTitleKey),
  ).size;
}

/** `records` are the records before `updated` was stored. */
export function listWrites(
  updated: readonly LibraryRecord[],
  records: RecordMap,
): ImportedWrite[] {
  return updated.map(record => ({
    written: {
      type: record.type,
      id: record.id,
      value: null,
      ...getVersion(record),
    },
    previous: records.get(getRecordKey(record)) ?? null,
  }));
}

/** Leaves out the records that the viewer has edited or deleted since. */
function listUndoableWrites(
  { writes }: LastImport,
  records: RecordMap,
): ImportedWrite[] {
  return writes.filter(({ written }) => {
    const current = records.get(getRecordKey(written));
    return current && compareVersions(current, written) === 0;
  });
}

/** The undo on a synced phone: new writes, which reach the other devices. */
export function buildUndoChanges(
  lastImport: LastImport,
  records: RecordMap,
): LibraryChange[] {
  return listUndoableWrites(lastImport, records).map(
    ({ written: { type, id, isImported }, previous }) =>
      ({
        type,
        id,
        value: previous?.value ?? null,
        isImported,
      }) as LibraryChange,
  );
}

/** The undo with sync off. It leaves no tombstone that could later delete another device's copy. */
export function revertRecords(
  lastImport: LastImport,
  records: RecordMap,
): LibraryRecord[] {
  const previousRecords = new Map(
    listUndoableWrites(lastImport, records).map(({ written, previous }) => [
      getRecordKey(written),
      previous ? [previous] : [],
    ]),
  );
  return [...records].flatMap(
    ([key, record]) => previousRecords.get(key) ?? [record],
  );
}
