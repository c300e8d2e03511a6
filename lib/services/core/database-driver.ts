export type SqlValue = string | number | null;

/** One SQLite connection. The caller serialises calls. */
export interface DatabaseDriver {
  /** Runs any number of statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns the number of changed rows. */
  executeStatement(sql: string, parameters: readonly SqlValue[]): Promise<number>;
  queryRows<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
}
