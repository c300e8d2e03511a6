import { TRASH_DIRECTORY_NAME } from '@/constants/storage';
import { groupBy } from '@/lib/collections';
import { foldName, getSortKey } from '@/lib/file-index/name-keys';
import type { FileInfo, SortField } from '@/lib/files/file-info';
import { getExtension, isHiddenName } from '@/lib/files/paths';
import { forEachInSlices } from '@/lib/time-slices';

export interface SortOrder {
  sortBy: SortField;
  sortDesc: boolean;
}

const NUMBER_KEY_LENGTH = 16;
/** Above the largest directory that must work, so that a refresh or a new order computes no name key again. */
const MAX_CACHED_KEY_COUNT = 100_000;

const nameKeys = new Map<string, string>();

function getNameKey({ name }: FileInfo): string {
  const cachedKey = nameKeys.get(name);
  if (cachedKey !== undefined) return cachedKey;
  if (nameKeys.size >= MAX_CACHED_KEY_COUNT) nameKeys.clear();
  const key = getSortKey(foldName(name));
  nameKeys.set(name, key);
  return key;
}

/** Computes the name keys of `files` in slices, so that sorting them while rendering is quick. */
export async function prepareForSorting<File extends FileInfo>(files: File[]): Promise<File[]> {
  await forEachInSlices(files, getNameKey);
  return files;
}

const KEY_GETTERS: Record<SortField, (file: FileInfo) => string> = {
  name: getNameKey,
  date: (file) => String(file.modifiedAt).padStart(NUMBER_KEY_LENGTH, '0'),
  size: (file) => String(file.sizeBytes).padStart(NUMBER_KEY_LENGTH, '0'),
  type: (file) => (file.isDirectory ? '' : getExtension(file.name)),
};

/** A stable sort. Without a comparator the engine compares the keys natively, which matters where there is no JIT. */
function sortByField<File extends FileInfo>(files: readonly File[], field: SortField, isDescending: boolean): File[] {
  const groups = groupBy(files, KEY_GETTERS[field]);
  const keys = [...groups.keys()].sort();
  return (isDescending ? keys.reverse() : keys).flatMap((key) => groups.get(key) ?? []);
}

/** Sorts directories before files. Names are in the natural order of the index, and break ties. */
export function sortFiles<File extends FileInfo>(files: readonly File[], { sortBy, sortDesc }: SortOrder): File[] {
  const sortedFiles = sortByField(sortBy === 'name' ? files : sortByField(files, 'name', false), sortBy, sortDesc);
  return [...sortedFiles.filter((file) => file.isDirectory), ...sortedFiles.filter((file) => !file.isDirectory)];
}

export function listVisibleEntries<File extends FileInfo>(
  entries: readonly File[],
  { showHidden, ...sortOrder }: SortOrder & { showHidden: boolean },
): File[] {
  return sortFiles(
    entries.filter(({ name }) => name !== TRASH_DIRECTORY_NAME && (showHidden || !isHiddenName(name))),
    sortOrder,
  );
}
