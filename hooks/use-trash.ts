import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import type { Trash } from '@/lib/trash/trash';
import { createTrashListing, type TrashListing } from '@/lib/trash/trash-listing';
import type { TrashSummary } from '@/lib/trash/trash-records';

function useTrashQuery<Data>(name: string, readData: (trash: Trash) => Promise<Data>): UseQueryResult<Data> {
  const { trash } = useRuntime();
  const { revision } = useStore(trash.store);
  return useQuery({
    queryKey: ['trash', name, revision],
    queryFn: () => readData(trash),
    placeholderData: keepPreviousData,
    gcTime: 0,
    structuralSharing: false,
  });
}

export function useTrashListing(): UseQueryResult<TrashListing> {
  return useTrashQuery('listing', async (trash) => createTrashListing(await trash.listItems(), Date.now()));
}

export function useTrashSummary(): UseQueryResult<TrashSummary> {
  return useTrashQuery('summary', (trash) => trash.getSummary());
}
