import { AppError } from '@/lib/errors';
import type { DatabaseDriver } from '@/lib/services/core/database-driver';

import { createDatabase, runInTransaction, type Database } from './database';
import { MIGRATIONS } from './migrations';

// EXCLUSIVE locking lets WAL work without a shared-memory file, which could not be created at zero free bytes.
const CONNECTION_PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32768;
`;

/** Configures the connection and applies each pending migration in its own transaction. */
export async function openDatabase(driver: DatabaseDriver, migrations = MIGRATIONS): Promise<Database> {
  await driver.executeScript(CONNECTION_PRAGMAS);
  const [{ user_version: storedVersion }] = await driver.queryRows<{ user_version: number }>('PRAGMA user_version', []);
  if (storedVersion > migrations.length) {
    throw new AppError('database_too_new', { storedVersion, supportedVersion: migrations.length });
  }
  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    await runInTransaction(driver, () =>
      driver.executeScript(`${migrations[version - 1]}; PRAGMA user_version = ${version};`),
    );
  }
  return createDatabase(driver);
}
