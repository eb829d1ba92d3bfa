import { createSqlJsDriver } from '../../test/sqlJsDriver';
import { openDatabase } from './database';

const INSERT_ROW = "INSERT INTO query_cache (key, value) VALUES (?, '')";

test('rolls back a failed transaction without the statements of other callers', async () => {
  const database = await openDatabase(await createSqlJsDriver());

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await transaction.runStatement(INSERT_ROW, ['inside']);
      throw new Error('operation failed');
    }),
    database.runStatement(INSERT_ROW, ['outside']),
  ]);

  expect(await database.selectRows('SELECT key FROM query_cache')).toEqual([
    { key: 'outside' },
  ]);
});

test('refuses a database of a newer version', async () => {
  const driver = await createSqlJsDriver();
  await driver.executeScript('PRAGMA user_version = 999');

  await expect(openDatabase(driver)).rejects.toThrow('user_version 999');
});
