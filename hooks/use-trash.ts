import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import type { Trash, TrashSummary } from '@/lib/trash/trash';
import type { TrashItem } from '@/lib/trash/trash-item';

function useTrashQuery<Data>(name: string, readData: (trash: Trash) => Promise<Data>): UseQueryResult<Data> {
  const { trash } = useRuntime();
  const { revision } = useStore(trash.store);
  return useQuery({
    queryKey: ['trash', name, revision],
    queryFn: () => readData(trash),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** `listedAt` is the time from which the days left are counted. */
export function useTrashItems(): UseQueryResult<{ items: TrashItem[]; listedAt: number }> {
  return useTrashQuery('items', async (trash) => ({ items: await trash.listItems(), listedAt: Date.now() }));
}

export function useTrashSummary(): UseQueryResult<TrashSummary> {
  return useTrashQuery('summary', (trash) => trash.getSummary());
}
