import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/runtime';
import {
  clearHistory,
  deleteQuery,
  listHistory,
  saveFileCount,
  saveQuery,
  type HistoryEntry,
} from '@/lib/history/history';
import type { Query } from '@/lib/history/query';

import { useDatabaseWrite } from './use-database-write';

const HISTORY_KEY = ['history'];

export function useHistory(): UseQueryResult<HistoryEntry[]> {
  const { database } = useRuntime();
  return useQuery({ queryKey: HISTORY_KEY, queryFn: () => listHistory(database) });
}

export function useSaveQuery(): (query: Query) => Promise<void> {
  return useDatabaseWrite(HISTORY_KEY, saveQuery);
}

export function useSaveFileCount(): (queryId: string, fileCount: number) => Promise<void> {
  return useDatabaseWrite(HISTORY_KEY, saveFileCount);
}

export function useDeleteQuery(): (queryId: string) => Promise<void> {
  return useDatabaseWrite(HISTORY_KEY, deleteQuery);
}

export function useClearHistory(): () => Promise<void> {
  return useDatabaseWrite(HISTORY_KEY, clearHistory);
}
