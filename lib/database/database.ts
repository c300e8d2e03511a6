import { Mutex } from 'async-mutex';

import type { DatabaseDriver, SqlValue } from '@/lib/services/core/database-driver';

export interface SqlExecutor {
  /** Runs one statement and returns the number of changed rows. */
  executeStatement(sql: string, parameters?: readonly SqlValue[]): Promise<number>;
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Runs `work` atomically; the commit is fsynced. Every other caller waits until it ends, so `work` must be short
   * and must use `transaction`: a call on the Database itself would deadlock.
   */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** Shares one connection between concurrent callers without interleaving their statements into a transaction. */
export function createDatabase(driver: DatabaseDriver): Database {
  const mutex = new Mutex();
  const connection: SqlExecutor = {
    executeStatement: (sql, parameters = []) => driver.executeStatement(sql, parameters),
    queryRows: (sql, parameters = []) => driver.queryRows(sql, parameters),
  };
  return {
    executeStatement: (sql, parameters) => mutex.runExclusive(() => connection.executeStatement(sql, parameters)),
    queryRows: (sql, parameters) => mutex.runExclusive(() => connection.queryRows(sql, parameters)),
    runTransaction: (work) => mutex.runExclusive(() => runInTransaction(driver, () => work(connection))),
  };
}

export async function runInTransaction<Result>(driver: DatabaseDriver, work: () => Promise<Result>): Promise<Result> {
  await driver.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK itself fails.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
