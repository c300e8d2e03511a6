import type { FileIndex } from '@/lib/file-index/file-index';
import type { FileInfo, ListedFile } from '@/lib/files/file-info';

export async function listIndexedEntries(fileIndex: FileIndex, directoryPath: string): Promise<ListedFile[]> {
  const [subdirectories, files] = await Promise.all([
    fileIndex.listSubdirectories(directoryPath),
    fileIndex.listChildFiles(directoryPath),
  ]);
  return [...subdirectories, ...files];
}

/** The disk decides what exists, and the index adds each docKind. Until the disk answers, the index stands in. */
export function mergeListings(
  diskEntries: FileInfo[] | undefined,
  indexedEntries: ListedFile[] = [],
): ListedFile[] | undefined {
  if (!diskEntries) return indexedEntries.length > 0 ? indexedEntries : undefined;
  const docKinds = new Map(indexedEntries.filter((entry) => entry.docKind).map(({ name, docKind }) => [name, docKind]));
  if (docKinds.size === 0) return diskEntries;
  return diskEntries.map((entry) =>
    docKinds.has(entry.name) ? { ...entry, docKind: docKinds.get(entry.name) } : entry,
  );
}
