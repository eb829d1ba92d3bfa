import type { Title } from '../types/catalogue';
import type { SqlExecutor } from './database';

export interface CachedTitle {
  title: Title;
  /** The region whose offers are in `title.availability`. */
  region: string;
  fetchedAt: number;
}

export async function selectTitles(
  executor: SqlExecutor,
  titleIds: readonly string[],
): Promise<CachedTitle[]> {
  const rows = await executor.selectRows<{
    document: string;
    region: string;
    fetched_at: number;
  }>(
    `SELECT document, region, fetched_at FROM titles
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(titleIds)],
  );
  return rows.map(row => ({
    title: JSON.parse(row.document) as Title,
    region: row.region,
    fetchedAt: row.fetched_at,
  }));
}

export async function selectAbsentTitleIds(
  executor: SqlExecutor,
  titleIds: readonly string[],
): Promise<string[]> {
  const rows = await executor.selectRows<{ value: string }>(
    `SELECT DISTINCT value FROM json_each(?)
     WHERE value NOT IN (SELECT titles.id FROM titles)`,
    [JSON.stringify(titleIds)],
  );
  return rows.map(({ value }) => value);
}

export function upsertTitles(
  executor: SqlExecutor,
  cachedTitles: readonly CachedTitle[],
): Promise<void> {
  return executor.runStatement(
    `INSERT OR REPLACE INTO titles (id, region, document, fetched_at)
     SELECT value ->> '$.title.id', value ->> 'region', value ->> 'title', value ->> 'fetchedAt'
     FROM json_each(?)`,
    [JSON.stringify(cachedTitles)],
  );
}
