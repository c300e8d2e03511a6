import type { FileInfo } from '@/lib/files/file-info';
import { forEachInSlices, mapInSlices } from '@/lib/time-slices';

import type { Disk } from './disk';
import type { PlanItem } from './operation-plan';

type Content = Pick<PlanItem, 'source' | 'descendants' | 'fileCount'>;

const NO_DESCENDANTS: readonly FileInfo[] = [];

/** Reads the tree of a directory, and returns it with its size and file count. A file is its own content. */
export async function readContent({ fileWriter }: Disk, source: FileInfo): Promise<Content> {
  if (!source.isDirectory) return { source, descendants: NO_DESCENDANTS, fileCount: 1 };
  const descendants = await fileWriter.listTree(source.path);
  let [sizeBytes, fileCount] = [0, 0];
  await forEachInSlices(descendants, (file) => {
    sizeBytes += file.sizeBytes;
    if (!file.isDirectory) fileCount += 1;
  });
  return { source: { ...source, sizeBytes }, descendants, fileCount };
}

/** Returns the content of every directory among `items`. */
export function listDescendants(items: readonly PlanItem[]): FileInfo[] {
  const files: FileInfo[] = [];
  for (const { source, descendants } of items) if (source.isDirectory) for (const file of descendants) files.push(file);
  return files;
}

export async function createPlanItems(
  disk: Disk,
  sources: readonly FileInfo[],
  getTarget: (source: FileInfo) => Pick<PlanItem, 'targetPath' | 'isCopied'>,
): Promise<PlanItem[]> {
  const items = await mapInSlices<FileInfo, PlanItem>(sources, (source) => {
    const { targetPath, isCopied } = getTarget(source);
    return { source, descendants: NO_DESCENDANTS, fileCount: 1, targetPath, isCopied };
  });
  for (const item of items.filter(({ source }) => source.isDirectory)) {
    Object.assign(item, await readContent(disk, item.source));
  }
  return items;
}
