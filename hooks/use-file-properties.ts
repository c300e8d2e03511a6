import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useRuntime } from '@/contexts/runtime';
import { AppError } from '@/lib/errors';
import type { FileTotals } from '@/lib/file-index/file-search';
import { getPaths, type FileInfo } from '@/lib/files/file-info';
import { getSourceTotals } from '@/lib/files/source-tree';

/** Counts `files` and everything below the directories among them, hidden files included. */
export function useTreeTotals(files: readonly FileInfo[]): UseQueryResult<FileTotals> {
  const { fileWriter } = useRuntime().services;
  return useQuery({
    queryKey: ['treeTotals', getPaths(files)],
    async queryFn() {
      const directories = files.filter((file) => file.isDirectory);
      const trees = await Promise.all(directories.map(({ path }) => fileWriter.listTree(path)));
      return getSourceTotals([files, ...trees].flat());
    },
    gcTime: 0,
  });
}

export interface FileHash {
  hash: string | undefined;
  error: Error | null;
  /** `null` unless the file is being read. */
  progressRatio: number | null;
  startHashing(): void;
}

/** Hashes `file` on demand. Unmounting cancels the read. */
export function useFileHash({ path, sizeBytes }: FileInfo): FileHash {
  const { fileHasher } = useRuntime().services;
  const [doneBytes, setDoneBytes] = useState(0);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['fileHash', path],
    async queryFn({ signal }) {
      const [hash] = await fileHasher.hashFiles([path], { signal, onProgress: setDoneBytes });
      if (hash === null) throw new AppError('io_error', { path });
      return hash;
    },
    enabled: false,
    gcTime: 0,
  });
  return {
    hash: data,
    error,
    progressRatio: isFetching ? doneBytes / sizeBytes : null,
    startHashing: () => void refetch(),
  };
}
