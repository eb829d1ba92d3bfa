import { EMPTY_IMPORT_LOG, type ImportLog } from '../domain/history/importLog';
import type { SqlExecutor } from './database';

export async function selectImportLog(
  executor: SqlExecutor,
): Promise<ImportLog> {
  const [row] = await executor.selectRows<{ document: string }>(
    'SELECT document FROM import_log',
  );
  return row ? (JSON.parse(row.document) as ImportLog) : EMPTY_IMPORT_LOG;
}

export function upsertImportLog(
  executor: SqlExecutor,
  log: ImportLog,
): Promise<void> {
  return executor.runStatement(
    'INSERT OR REPLACE INTO import_log (id, document) VALUES (1, ?)',
    [JSON.stringify(log)],
  );
}
