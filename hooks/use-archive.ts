import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useRuntime } from '@/contexts/runtime';
import type { Archive } from '@/lib/archives/archive';
import { getPaths, type FileInfo } from '@/lib/files/file-info';
import { getSourceTotals, listSourceTree, type SourceTotals } from '@/lib/files/source-tree';

/** `readRatio` is null until the listing has taken long enough to report progress. Leaving the screen cancels it. */
export function useArchive(path: string): { query: UseQueryResult<Archive>; readRatio: number | null } {
  const { archives } = useRuntime();
  const [readRatio, setReadRatio] = useState<number | null>(null);
  const query = useQuery({
    queryKey: ['archive', path],
    queryFn: ({ signal }) => archives.openArchive(path, { signal, onProgress: setReadRatio }),
    gcTime: 0,
    structuralSharing: false,
  });
  return { query, readRatio };
}

/** Counts `files` and everything below them. */
export function useSourceTotals(files: readonly FileInfo[]): UseQueryResult<SourceTotals> {
  const { fileWriter } = useRuntime().services;
  const paths = getPaths(files);
  return useQuery({
    queryKey: ['sourceTotals', paths],
    queryFn: async () => getSourceTotals(await listSourceTree(fileWriter, paths)),
    gcTime: 0,
  });
}
