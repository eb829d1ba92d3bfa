export type SqlParameter = string | number | null;

/** One SQLite connection. */
export interface DatabaseDriver {
  /** Executes statements that take no parameters. */
  executeScript(script: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlParameter[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlParameter[]): Promise<Row[]>;
}
