import type {
  DigestDelivery,
  DigestEntry,
  StoredDigest,
} from '../types/digest';
import type { SqlExecutor } from './database';

/** Returns the digests from `startDate` to `endDate` inclusive, oldest first. */
export async function selectDigests(
  executor: SqlExecutor,
  { startDate = '0000-01-01', endDate = '9999-12-31' } = {},
): Promise<StoredDigest[]> {
  const rows = await executor.selectRows<{
    document: string;
    request_key: string;
    delivery: string | null;
  }>(
    `SELECT document, request_key, delivery FROM digests
     WHERE date BETWEEN ? AND ? ORDER BY date`,
    [startDate, endDate],
  );
  return rows.map(row => ({
    ...(JSON.parse(row.document) as DigestEntry),
    requestKey: row.request_key,
    delivery: JSON.parse(row.delivery ?? 'null') as DigestDelivery | null,
  }));
}

/** A replaced digest keeps its delivery. */
export function upsertDigests(
  executor: SqlExecutor,
  entries: readonly DigestEntry[],
  requestKey: string,
): Promise<void> {
  return executor.runStatement(
    `INSERT INTO digests (date, document, request_key)
     SELECT value ->> 'date', value, ? FROM json_each(?) WHERE true
     ON CONFLICT (date) DO UPDATE
     SET document = excluded.document, request_key = excluded.request_key`,
    [requestKey, JSON.stringify(entries)],
  );
}

export function updateDigestDeliveries(
  executor: SqlExecutor,
  deliveries: readonly Pick<StoredDigest, 'date' | 'delivery'>[],
): Promise<void> {
  return executor.runStatement(
    `UPDATE digests SET delivery = item.value ->> 'delivery'
     FROM json_each(?) AS item WHERE date = item.value ->> 'date'`,
    [JSON.stringify(deliveries)],
  );
}

/** Merges `fields` into the stored document of `date`. */
export function patchDigest(
  executor: SqlExecutor,
  date: string,
  fields: Partial<DigestEntry>,
): Promise<void> {
  return executor.runStatement(
    'UPDATE digests SET document = json_patch(document, ?) WHERE date = ?',
    [JSON.stringify(fields), date],
  );
}

export function deleteDigests(
  executor: SqlExecutor,
  dates: readonly string[],
): Promise<void> {
  return executor.runStatement(
    'DELETE FROM digests WHERE date IN (SELECT value FROM json_each(?))',
    [JSON.stringify(dates)],
  );
}
