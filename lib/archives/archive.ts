import type { ErrorCode } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { buildSafeTree, splitUntrustedPath, type TreeNode, type UntrustedItem } from '@/lib/files/untrusted-tree';
import type { ArchiveEntry, ArchiveListing } from '@/lib/services/archives/archive-codec';

export const MAX_ENTRY_COUNT = 200_000;
/** Directories that have no entry of their own count towards this limit only. */
const MAX_NODE_COUNT = 2 * MAX_ENTRY_COUNT;

type ArchiveProblem = 'damaged' | 'unsupported' | 'tooLarge';

const PROBLEMS_BY_ERROR_CODE: Partial<Record<ErrorCode, ArchiveProblem>> = {
  archive_damaged: 'damaged',
  archive_truncated: 'damaged',
  archive_unrecognized: 'damaged',
  archive_unsupported: 'unsupported',
  archive_too_large: 'tooLarge',
  archive_too_many_entries: 'tooLarge',
  tree_too_large: 'tooLarge',
};

const ARCHIVE_EXTENSION = /(\.tar)?\.[a-z0-9]{1,4}$/i;
const COMPRESSION_EXTENSION = /\.(gz|bz2|xz)$/i;

export interface Archive {
  file: FileInfo;
  listing: ArchiveListing;
  /** A file's `itemIndex` is its index in `listing.entries`. */
  root: TreeNode;
  /** For each entry, the index of the entry that holds its content: another one for a hard link. */
  contentIndexes: number[];
  /** Symbolic links, devices, and hard links without a target: Android's shared storage cannot hold them. */
  skippedCount: number;
  isEncrypted: boolean;
}

/** Returns `undefined` for an error that is not a fault of the archive. */
export function getArchiveProblem(errorCode: ErrorCode): ArchiveProblem | undefined {
  return PROBLEMS_BY_ERROR_CODE[errorCode];
}

/** "Trip.tar.gz" gives "Trip". */
export function getArchiveStem(archiveName: string): string {
  return archiveName.replace(ARCHIVE_EXTENSION, '') || archiveName;
}

/** Gives -1 for an entry that is not extracted. */
function resolveContentIndexes(entries: readonly ArchiveEntry[]): number[] {
  const hasHardLinks = entries.some((entry) => entry.kind === 'hard_link');
  const indexesByPath = new Map<string, number>();
  const getKey = (name: string): string => splitUntrustedPath(name).join('/');
  return entries.map(({ kind, name, linkTarget = '' }, entryIndex) => {
    if (kind === 'special') return -1;
    const contentIndex = kind === 'hard_link' ? (indexesByPath.get(getKey(linkTarget)) ?? -1) : entryIndex;
    if (hasHardLinks && kind !== 'directory') indexesByPath.set(getKey(name), contentIndex);
    return contentIndex;
  });
}

function getEntryPath({ name }: ArchiveEntry, { format }: ArchiveListing, archiveName: string): string {
  if (format === 'zip') return name.replaceAll('\\', '/');
  return format.startsWith('tar') ? name : archiveName.replace(COMPRESSION_EXTENSION, '');
}

export function createArchive(file: FileInfo, listing: ArchiveListing): Archive {
  const { entries } = listing;
  const contentIndexes = resolveContentIndexes(entries);
  const items = entries.map((entry, entryIndex): UntrustedItem | null => {
    const contentEntry = entries[contentIndexes[entryIndex]];
    if (!contentEntry) return null;
    return {
      path: getEntryPath(entry, listing, file.name),
      isDirectory: entry.kind === 'directory',
      sizeBytes: contentEntry.sizeBytes,
      modifiedAt: entry.modifiedAt,
    };
  });
  return {
    file,
    listing,
    root: buildSafeTree(items, MAX_NODE_COUNT),
    contentIndexes,
    skippedCount: items.filter((item) => item === null).length,
    isEncrypted: entries.some((entry) => entry.kind === 'file' && entry.zip?.isEncrypted),
  };
}
