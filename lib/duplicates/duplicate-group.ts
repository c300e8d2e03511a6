import type { ListedFile } from '@/lib/files/file-info';
import { isInLocation } from '@/lib/files/storage-locations';

export interface DuplicateGroup {
  /** The SHA-256 that its files share. */
  contentHash: string;
  /** At least two, the newest first. */
  files: ListedFile[];
}

export const KEEP_RULES = ['newest', 'oldest', 'camera'] as const;
export type KeepRule = (typeof KEEP_RULES)[number];

export function isCameraCopy(file: ListedFile): boolean {
  return isInLocation(file.path, 'camera');
}

/** `camera` keeps the oldest Camera copy, and the newest file where there is none. */
export function chooseKeptFile({ files }: DuplicateGroup, rule: KeepRule): ListedFile {
  if (rule === 'oldest') return files[files.length - 1];
  return (rule === 'camera' ? files.filter(isCameraCopy).at(-1) : undefined) ?? files[0];
}
