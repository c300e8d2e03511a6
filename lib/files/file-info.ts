import type { PathStat } from '@/lib/services/file-index/directory-scanner';

import type { DocKind } from './file-types';

/** The stat of a file or directory. */
export interface FileInfo {
  path: string;
  name: string;
  isDirectory: boolean;
  /** 0 for a directory. */
  sizeBytes: number;
  /** Epoch milliseconds, truncated to whole seconds: the precision that every source of stats shares. */
  modifiedAt: number;
}

/** A FileInfo with the index fields that a list row can show. */
export interface ListedFile extends FileInfo {
  docKind?: DocKind | null;
  /** The passage of recognised text that matched the search. */
  snippet?: string | null;
}

export const SORT_FIELDS = ['name', 'date', 'size', 'type'] as const;
export type SortField = (typeof SORT_FIELDS)[number];

export function truncateToSeconds(timestamp: number): number {
  return Math.floor(timestamp / 1000) * 1000;
}

export function convertStatToFileInfo(path: string, name: string, stat: PathStat): FileInfo {
  const { isDirectory, sizeBytes, modifiedAtMs } = stat;
  return { path, name, isDirectory, sizeBytes, modifiedAt: truncateToSeconds(modifiedAtMs) };
}

export function getPaths(files: readonly FileInfo[]): string[] {
  return files.map((file) => file.path);
}

/** Compares sizes and modification times, which is how an edit is detected without reading the content. */
export function hasSameSizeAndMtime(left: FileInfo, right: FileInfo): boolean {
  return left.sizeBytes === right.sizeBytes && left.modifiedAt === right.modifiedAt;
}
