import type { LibraryRecord } from '../types/records';
import type { SqlExecutor } from './database';

/** Returns every record, tombstones included. */
export async function selectLibraryRecords(
  executor: SqlExecutor,
): Promise<LibraryRecord[]> {
  // One JSON row crosses the native boundary faster than thousands of rows.
  const [row] = await executor.selectRows<{ records: string }>(
    `SELECT json_group_array(json_object(
       'list', list, 'titleId', title_id, 'value', json(value),
       'updatedAt', updated_at, 'deviceId', device_id
     )) AS records
     FROM library_records`,
  );
  return JSON.parse(row!.records) as LibraryRecord[];
}

export function upsertLibraryRecords(
  executor: SqlExecutor,
  records: readonly LibraryRecord[],
): Promise<void> {
  return executor.runStatement(
    `INSERT OR REPLACE INTO library_records (list, title_id, value, updated_at, device_id)
     SELECT value ->> 'list', value ->> 'titleId', value ->> 'value',
            value ->> 'updatedAt', value ->> 'deviceId'
     FROM json_each(?)`,
    [JSON.stringify(records)],
  );
}

/** Deletes the rows of `records` and leaves no tombstones. */
export function purgeLibraryRecords(
  executor: SqlExecutor,
  records: readonly LibraryRecord[],
): Promise<void> {
  return executor.runStatement(
    `DELETE FROM library_records WHERE (list, title_id) IN (
       SELECT record.value ->> 'list', record.value ->> 'titleId'
       FROM json_each(?) AS record
     )`,
    [JSON.stringify(records)],
  );
}
