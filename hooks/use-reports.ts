import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/runtime';
import {
  deleteReport,
  listReports,
  saveReport,
  type NewReport,
  type ReportedReply,
} from '@/lib/history/reported-replies';

import { useDatabaseWrite } from './use-database-write';

const REPORTS_KEY = ['reportedReplies'];

export function useReports(): UseQueryResult<ReportedReply[]> {
  const { database } = useRuntime();
  return useQuery({ queryKey: REPORTS_KEY, queryFn: () => listReports(database) });
}

export function useSaveReport(): (report: NewReport) => Promise<void> {
  return useDatabaseWrite(REPORTS_KEY, saveReport);
}

export function useDeleteReport(): (reportId: string) => Promise<void> {
  return useDatabaseWrite(REPORTS_KEY, deleteReport);
}
