import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useRuntime } from '@/contexts/runtime';
import type { Archive } from '@/lib/archives/archive';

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
