import { openDatabaseSync } from 'expo-sqlite';

import type { DatabaseDriver } from '@/lib/services/core/database-driver';

export function createDatabaseDriver(): DatabaseDriver {
  // Finalising every statement on close also finalises those that FTS5 owns, which crashes SQLite.
  const connection = openDatabaseSync('almari.db', { finalizeUnusedStatementsBeforeClosing: false });
  return {
    executeScript: (sql) => connection.execAsync(sql),
    executeStatement: async (sql, parameters) => (await connection.runAsync(sql, [...parameters])).changes,
    queryRows: (sql, parameters) => connection.getAllAsync(sql, [...parameters]),
  };
}
