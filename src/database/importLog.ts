import type { LastImport } from '../domain/history/lastImport';
import type { SqlExecutor } from './database';

export async function selectLastImport(
  executor: SqlExecutor,
): Promise<LastImport | null> {
  const [row] = await executor.selectRows<{ document: string }>(
    'SELECT document FROM import_log',
  );
  return row ? (JSON.parse(row.document) as LastImport) : null;
}

export function deleteLastImport(executor: SqlExecutor): Promise<void> {
  return executor.runStatement('DELETE FROM import_log');
}

export function upsertLastImport(
  executor: SqlExecutor,
  lastImport: LastImport,
): Promise<void> {
  return executor.runStatement(
    'INSERT OR REPLACE INTO import_log (id, document) VALUES (1, ?)',
    [JSON.stringify(lastImport)],
  );
}
