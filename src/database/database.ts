import { Mutex } from 'async-mutex';

import type { DatabaseDriver } from '../services/database/databaseDriver';
import { MIGRATIONS } from './migrations';

/** Until this runs, the log and the file can still hold deleted rows. */
const EMPTY_LOG_SQL = 'PRAGMA wal_checkpoint(TRUNCATE)';

/** What a named query needs: the database, or one of its transactions. */
export type SqlExecutor = Pick<DatabaseDriver, 'runStatement' | 'selectRows'>;

export interface Database extends SqlExecutor {
  /** Commits when `operation` resolves and rolls back when it rejects. */
  runTransaction<Result>(
    operation: (transaction: DatabaseDriver) => Promise<Result>,
  ): Promise<Result>;
}

/** All statements share one connection, so a mutex keeps them out of other callers' transactions. */
function createDatabase(driver: DatabaseDriver): Database {
  const mutex = new Mutex();
  return {
    runStatement: (sql, parameters) =>
      mutex.runExclusive(() => driver.runStatement(sql, parameters)),
    selectRows: (sql, parameters) =>
      mutex.runExclusive(() => driver.selectRows(sql, parameters)),
    runTransaction: operation =>
      mutex.runExclusive(async () => {
        await driver.executeScript('BEGIN');
        try {
          const result = await operation(driver);
          await driver.executeScript('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has already rolled back, and ROLLBACK rejects.
          await Promise.allSettled([driver.executeScript('ROLLBACK')]);
          throw error;
        }
      }),
  };
}

async function applyMigrations(transaction: DatabaseDriver): Promise<void> {
  const [row] = await transaction.selectRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(
      `Database user_version ${version} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  if (version < MIGRATIONS.length) {
    await transaction.executeScript(
      `${MIGRATIONS.slice(version).join('\n')}
       PRAGMA user_version = ${MIGRATIONS.length};`,
    );
  }
}

export async function openDatabase(driver: DatabaseDriver): Promise<Database> {
  // secure_delete overwrites deleted rows, so that erased notes leave the file.
  // With a write-ahead log, a commit flushes one file once instead of two files three times.
  await driver.executeScript(
    `PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL; ${EMPTY_LOG_SQL}`,
  );
  const database = createDatabase(driver);
  await database.runTransaction(applyMigrations);
  return database;
}

/** Deletes every row of `tableNames`, by default of all tables, in one transaction. */
export async function clearTables(
  database: Database,
  tableNames?: readonly string[],
): Promise<void> {
  await database.runTransaction(async transaction => {
    const tables = await transaction.selectRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    );
    await transaction.executeScript('PRAGMA defer_foreign_keys = ON');
    for (const name of tableNames ?? tables.map(table => table.name)) {
      await transaction.executeScript(`DELETE FROM "${name}"`);
    }
  });
  await database.selectRows(EMPTY_LOG_SQL);
}
