import initSqlJs from 'sql.js';

import type { DatabaseDriver } from '../src/services/database/databaseDriver';

interface TestDatabaseDriver extends DatabaseDriver {
  /** Makes SQLite reject every write, as on a full disk. */
  setReadOnly(isReadOnly: boolean): void;
}

export async function createSqlJsDriver(
  fileBytes?: Uint8Array,
): Promise<TestDatabaseDriver> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  return {
    async executeScript(script) {
      database.exec(script);
    },
    async runStatement(sql, parameters = []) {
      database.run(sql, parameters);
    },
    async selectRows(sql, parameters = []) {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      statement.free();
      return rows as never[];
    },
    setReadOnly(isReadOnly) {
      database.exec(`PRAGMA query_only = ${isReadOnly}`);
    },
  };
}
