import fs from 'node:fs';
import nodePath from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { DatabaseDriver, SqlValue } from '@/lib/services/core/database-driver';

export function createDatabaseDriver({ stateDirectory, addDisposer }: StandInContext): DatabaseDriver {
  const databasePath = nodePath.join(stateDirectory, 'almari.db');
  // The library locks with a directory, which a killed process leaves behind.
  fs.rmSync(`${databasePath}.lock`, { recursive: true, force: true });
  const connection = new Database(databasePath);
  addDisposer(() => connection.close());
  return {
    executeScript: async (sql) => connection.exec(sql),
    executeStatement: async (sql, parameters) => connection.run(sql, [...parameters]).changes,
    queryRows: async <Row>(sql: string, parameters: readonly SqlValue[]) =>
      connection.all(sql, [...parameters]) as Row[],
  };
}
