import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import type { FileIndexState } from '@/lib/file-index/scan-scheduler';
import { throttleRefresh } from '@/lib/throttle-refresh';

export function useFileIndexState(): FileIndexState {
  return useStore(useRuntime().fileIndex.store);
}

/** Returns the props of a RefreshControl that runs a full scan. */
export function usePullToRescan(): { refreshing: boolean; onRefresh: () => void } {
  const { fileIndex, storageMonitor } = useRuntime();
  const { isPending, mutate } = useMutation({
    mutationFn: async () => {
      await storageMonitor.refreshState();
      await fileIndex.rescan('full');
    },
  });
  return { refreshing: isPending, onRefresh: () => mutate() };
}

/** Refetches the queries whose key starts with `keyPrefix` when the index changes. Their data stays until then. */
export function useRefetchOnRevision(keyPrefix: string): void {
  const { fileIndex } = useRuntime();
  const queryClient = useQueryClient();
  useEffect(() => {
    const filters = { queryKey: [keyPrefix] };
    // Each batch of a move is a revision.
    const { requestRefresh, cancelRefresh } = throttleRefresh(async () => {
      // An invalidation alone would join a first fetch that began before the change.
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters, { cancelRefetch: false });
    });
    const unsubscribe = fileIndex.store.subscribe((state, previousState) => {
      if (state.revision !== previousState.revision) requestRefresh();
    });
    return () => {
      unsubscribe();
      cancelRefresh();
    };
  }, [fileIndex, queryClient, keyPrefix]);
}

/** A query that reads the index and follows its changes. */
export function useIndexQuery<Data>(
  queryKey: [string, ...QueryKey],
  queryFn: () => Promise<Data>,
  isEnabled = true,
): UseQueryResult<Data> {
  useRefetchOnRevision(queryKey[0]);
  return useQuery({ queryKey, queryFn, enabled: isEnabled, placeholderData: keepPreviousData });
}
