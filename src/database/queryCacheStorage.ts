import type { AsyncStorage } from '@tanstack/react-query-persist-client';

import type { SqlExecutor } from './database';

/** Adapts the `query_cache` table to TanStack Query's storage interface. */
export function createQueryCacheStorage(executor: SqlExecutor): AsyncStorage {
  return {
    async getItem(key) {
      const [row] = await executor.selectRows<{ value: string }>(
        'SELECT value FROM query_cache WHERE key = ?',
        [key],
      );
      return row?.value;
    },
    setItem: (key, value) =>
      executor.runStatement(
        'INSERT OR REPLACE INTO query_cache (key, value) VALUES (?, ?)',
        [key, value],
      ),
    removeItem: key =>
      executor.runStatement('DELETE FROM query_cache WHERE key = ?', [key]),
  };
}
