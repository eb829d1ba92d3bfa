import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from './databaseDriver';

export async function openExpoSqliteDriver(): Promise<DatabaseDriver> {
  const connection = await openDatabaseAsync('nightreel.db');
  return {
    executeScript: script => connection.execAsync(script),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) =>
      connection.getAllAsync(sql, parameters),
  };
}
