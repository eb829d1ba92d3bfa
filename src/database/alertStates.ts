import type { AlertState } from '../domain/alerts/alerts';
import type { Database, SqlExecutor } from './database';

export async function selectAlertStates(
  executor: SqlExecutor,
): Promise<Map<string, AlertState>> {
  const rows = await executor.selectRows<{
    title_id: string;
    access_key: string;
    is_available: number;
    is_warned: number;
    season_count: number | null;
  }>(
    'SELECT title_id, access_key, is_available, is_warned, season_count FROM alert_states',
  );
  return new Map(
    rows.map(row => [
      row.title_id,
      {
        titleId: row.title_id,
        accessKey: row.access_key,
        isAvailable: row.is_available === 1,
        isWarned: row.is_warned === 1,
        seasonCount: row.season_count,
      },
    ]),
  );
}

/** Makes `states` the only rows. */
export function replaceAlertStates(
  database: Database,
  states: readonly AlertState[],
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.runStatement('DELETE FROM alert_states');
    await transaction.runStatement(
      `INSERT INTO alert_states (title_id, access_key, is_available, is_warned, season_count)
       SELECT value ->> 'titleId', value ->> 'accessKey', value ->> 'isAvailable', value ->> 'isWarned',
         value ->> 'seasonCount'
       FROM json_each(?)`,
      [JSON.stringify(states)],
    );
  });
}
