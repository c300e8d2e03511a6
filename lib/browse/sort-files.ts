import { TRASH_DIRECTORY_NAME } from '@/constants/storage';
import { foldName, getSortKey } from '@/lib/file-index/name-keys';
import type { FileInfo, SortField } from '@/lib/files/file-info';
import { getExtension, isHiddenName } from '@/lib/files/paths';

export interface SortOrder {
  sortBy: SortField;
  sortDesc: boolean;
}

export const NAME_ORDER: SortOrder = { sortBy: 'name', sortDesc: false };

/** Above the largest directory that must work, so that a refresh or a new order computes no name key again. */
const MAX_CACHED_KEY_COUNT = 100_000;

const nameKeys = new Map<string, string>();

/** Returns a key in the natural order of the index. It is cached, because it costs more than the sort itself. */
export function getNameKey({ name }: Pick<FileInfo, 'name'>): string {
  const cachedKey = nameKeys.get(name);
  if (cachedKey !== undefined) return cachedKey;
  if (nameKeys.size >= MAX_CACHED_KEY_COUNT) nameKeys.clear();
  const key = getSortKey(foldName(name));
  nameKeys.set(name, key);
  return key;
}

const KEY_GETTERS: Record<SortField, (file: FileInfo) => string | number> = {
  name: getNameKey,
  date: (file) => file.modifiedAt,
  size: (file) => file.sizeBytes,
  type: (file) => (file.isDirectory ? '' : getExtension(file.name)),
};

/** Sorts directories before files. The name, ascending, breaks ties. */
export function sortFiles<File extends FileInfo>(files: readonly File[], { sortBy, sortDesc }: SortOrder): File[] {
  const direction = sortDesc ? -1 : 1;
  const getKey = KEY_GETTERS[sortBy];
  const rows = files.map((file) => ({
    file,
    isDirectory: file.isDirectory,
    key: getKey(file),
    nameKey: getNameKey(file),
  }));
  rows.sort((left, right) => {
    if (left.isDirectory !== right.isDirectory) return left.isDirectory ? -1 : 1;
    if (left.key !== right.key) return left.key < right.key ? -direction : direction;
    if (left.nameKey !== right.nameKey) return left.nameKey < right.nameKey ? -1 : 1;
    return 0;
  });
  return rows.map((row) => row.file);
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
