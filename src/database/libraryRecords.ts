import { getRecordKey } from '../domain/library/records';
import type { LibraryRecord } from '../types/records';
import type { SqlExecutor } from './database';

/** Returns every record, tombstones included. */
export async function selectLibraryRecords(
  executor: SqlExecutor,
): Promise<LibraryRecord[]> {
  // One row crosses the native boundary faster than thousands of rows.
  const [row] = await executor.selectRows<{ documents: string | null }>(
    'SELECT group_concat(document) AS documents FROM records',
  );
  return JSON.parse(`[${row!.documents ?? ''}]`) as LibraryRecord[];
}

/** One statement, so it is atomic without a transaction. */
export function upsertLibraryRecords(
  executor: SqlExecutor,
  records: readonly LibraryRecord[],
): Promise<void> {
  return executor.runStatement(
    `INSERT OR REPLACE INTO records (key, document)
     SELECT (value ->> 'type') || '/' || (value ->> 'id'), value FROM json_each(?)`,
    [JSON.stringify(records)],
  );
}

/** Deletes the rows of `records` and leaves no tombstones. */
export function purgeLibraryRecords(
  executor: SqlExecutor,
  records: readonly LibraryRecord[],
): Promise<void> {
  return executor.runStatement(
    'DELETE FROM records WHERE key IN (SELECT value FROM json_each(?))',
    [JSON.stringify(records.map(getRecordKey))],
  );
}
