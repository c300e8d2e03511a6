import { useQueryClient, type QueryKey } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/runtime';
import type { Database } from '@/lib/database/database';

/** Binds `writeRows` to the database, and refetches the queries under `queryKey` after each call. */
export function useDatabaseWrite<Args extends unknown[]>(
  queryKey: QueryKey,
  writeRows: (database: Database, ...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const { database } = useRuntime();
  const queryClient = useQueryClient();
  return async (...args) => {
    await writeRows(database, ...args);
    await queryClient.invalidateQueries({ queryKey });
  };
}
