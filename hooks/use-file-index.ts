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
  useEffect(
    () =>
      fileIndex.store.subscribe((state, previousState) => {
        if (state.revision === previousState.revision) return;
        const filters = { queryKey: [keyPrefix] };
        // An invalidation alone would join a first fetch that began before the change.
        void queryClient
          .cancelQueries(filters)
          .then(() => queryClient.invalidateQueries(filters, { cancelRefetch: false }));
      }),
    [fileIndex, queryClient, keyPrefix],
  );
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
