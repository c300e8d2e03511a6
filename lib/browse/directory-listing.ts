import type { ChildDocKind } from '@/lib/file-index/directory-queries';
import type { FileIndex } from '@/lib/file-index/file-index';
import { convertStatToFileInfo, type FileInfo, type ListedFile } from '@/lib/files/file-info';
import type { Services } from '@/lib/services';
import type { DirectoryPage, DirectoryScanner } from '@/lib/services/file-index/directory-scanner';

import { getNameKey, type SortOrder } from './sort-files';

/** About twenty screens of rows. */
export const FIRST_FILE_COUNT = 200;
/** The entries of a page are converted in one JavaScript task. */
export const PAGE_SIZE = 1000;

export interface FirstEntries {
  entries: ListedFile[];
  /** True when the directory may hold more files than `entries`. */
  isPartial: boolean;
}

/** Returns the subdirectories and the first files in the given order, as the index knows them. */
export async function listFirstEntries(
  fileIndex: FileIndex,
  directoryPath: string,
  { sortBy, sortDesc }: SortOrder,
): Promise<FirstEntries> {
  const sort = { field: sortBy === 'type' ? 'name' : sortBy, isDescending: sortDesc } as const;
  const [subdirectories, files] = await Promise.all([
    fileIndex.listSubdirectories(directoryPath),
    fileIndex.listFirstChildFiles(directoryPath, sort, FIRST_FILE_COUNT),
  ]);
  const isPartial = files.length === FIRST_FILE_COUNT;
  // The index has no order by extension, so it cannot tell which files come first in that order.
  return { entries: isPartial && sortBy === 'type' ? subdirectories : [...subdirectories, ...files], isPartial };
}

/** Name keys are computed page by page, which keeps the later sort short. */
async function readDirectoryInPages(
  directoryScanner: DirectoryScanner,
  directoryPath: string,
  signal?: AbortSignal,
): Promise<FileInfo[]> {
  const files: FileInfo[] = [];

  async function addPage({ entries }: DirectoryPage): Promise<void> {
    for (const entry of entries) {
      getNameKey(entry);
      files.push(convertStatToFileInfo(`${directoryPath}/${entry.name}`, entry.name, entry));
    }
  }

  await directoryScanner.scanDirectory(directoryPath, PAGE_SIZE, addPage, { signal });
  return files;
}

/** Lists `directoryPath` from the disk. listDirectory answers in one piece, so a large directory is read in pages. */
export async function readDirectory(
  { directoryObserver, directoryScanner, fileSystem }: Services,
  directoryPath: string,
  signal?: AbortSignal,
): Promise<FileInfo[]> {
  // When the directory cannot be read, listDirectory names the cause.
  const entryCount = await directoryObserver.countEntries(directoryPath, true).catch(() => 0);
  return entryCount > PAGE_SIZE
    ? readDirectoryInPages(directoryScanner, directoryPath, signal)
    : fileSystem.listDirectory(directoryPath);
}

export function addDocKinds(files: FileInfo[], docKinds: readonly ChildDocKind[] = []): ListedFile[] {
  if (docKinds.length === 0) return files;
  const docKindsByName = new Map(docKinds.map(({ name, docKind }) => [name, docKind]));
  return files.map((file) =>
    docKindsByName.has(file.name) ? { ...file, docKind: docKindsByName.get(file.name) } : file,
  );
}
