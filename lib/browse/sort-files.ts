import { TRASH_DIRECTORY_NAME } from '@/constants/storage';
import type { FileInfo, SortField } from '@/lib/files/file-info';
import { getExtension, isHiddenName } from '@/lib/files/paths';
import { foldText } from '@/lib/text/fold-text';

export interface SortOrder {
  sortBy: SortField;
  sortDesc: boolean;
}

const DIGIT_RUN = /\d+/g;
const PADDED_DIGIT_COUNT = 20;

/** Returns a key whose code unit order is the natural order of names. Intl.Collator calls into Java per comparison. */
function getNameKey(name: string): string {
  return foldText(name).replace(DIGIT_RUN, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

const PRIMARY_KEY_GETTERS: Record<SortField, (file: FileInfo) => string | number> = {
  name: () => 0,
  date: (file) => file.modifiedAt,
  size: (file) => file.sizeBytes,
  type: (file) => (file.isDirectory ? '' : getExtension(file.name)),
};

function compareKeys(left: string | number, right: string | number): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Sorts directories before files. Ties are in ascending name order. */
export function sortFiles<File extends FileInfo>(files: readonly File[], { sortBy, sortDesc }: SortOrder): File[] {
  const getPrimaryKey = PRIMARY_KEY_GETTERS[sortBy];
  const direction = sortDesc ? -1 : 1;
  const nameDirection = sortBy === 'name' ? direction : 1;
  return files
    .map((file) => ({ file, rank: file.isDirectory ? 0 : 1, key: getPrimaryKey(file), nameKey: getNameKey(file.name) }))
    .sort(
      (left, right) =>
        left.rank - right.rank ||
        direction * compareKeys(left.key, right.key) ||
        nameDirection * compareKeys(left.nameKey, right.nameKey),
    )
    .map(({ file }) => file);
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
