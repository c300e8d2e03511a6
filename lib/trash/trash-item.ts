import { DAY_MS, TRASH_RETENTION_MS } from '@/constants/limits';
import { TRASH_DIRECTORY_NAME } from '@/constants/storage';
import { createId } from '@/lib/create-id';
import type { FileInfo } from '@/lib/files/file-info';
import { getBaseName, getParentPath, joinPath } from '@/lib/files/paths';
import { makeNameValid } from '@/lib/operations/names';

// A trash directory holds `ID-name` for each item and `ID.trashinfo` for its metadata.
const ENTRY_NAME = /^([0-9a-f-]{36})-(.+)$/s;
const METADATA_NAME = /^([0-9a-f-]{36})\.trashinfo$/;

export interface TrashItem {
  id: string;
  originalPath: string;
  trashPath: string;
  isDirectory: boolean;
  /** For a directory, the size and number of the files inside it. */
  sizeBytes: number;
  fileCount: number;
  modifiedAt: number;
  deletedAt: number;
  expiresAt: number;
}

export function getTrashDirectory(rootPath: string): string {
  return joinPath(rootPath, TRASH_DIRECTORY_NAME);
}

export function createTrashItem(file: FileInfo, fileCount: number, rootPath: string): TrashItem {
  const id = createId();
  const deletedAt = Date.now();
  return {
    id,
    originalPath: file.path,
    trashPath: joinPath(getTrashDirectory(rootPath), makeNameValid(`${id}-${file.name}`)),
    isDirectory: file.isDirectory,
    sizeBytes: file.sizeBytes,
    fileCount,
    modifiedAt: file.modifiedAt,
    deletedAt,
    expiresAt: deletedAt + TRASH_RETENTION_MS,
  };
}

export function parseEntryName(entryName: string): { id: string; originalName: string } | null {
  const match = entryName.match(ENTRY_NAME);
  return match && { id: match[1], originalName: match[2] };
}

/** Returns the item id of a metadata file. */
export function parseMetadataName(name: string): string | undefined {
  return name.match(METADATA_NAME)?.[1];
}

export function getMetadataName(itemId: string): string {
  return `${itemId}.trashinfo`;
}

export function getMetadataPath({ id, trashPath }: Pick<TrashItem, 'id' | 'trashPath'>): string {
  return joinPath(getParentPath(trashPath), getMetadataName(id));
}

/** Returns the item as a file at its trash path, under its original name. */
export function getTrashedFile({ trashPath, originalPath, isDirectory, sizeBytes, modifiedAt }: TrashItem): FileInfo {
  return { path: trashPath, name: getBaseName(originalPath), isDirectory, sizeBytes, modifiedAt };
}

/** An item that has expired but is not yet purged counts as on its last day. */
export function getDaysLeft({ expiresAt }: TrashItem, now: number): number {
  return Math.max(Math.ceil((expiresAt - now) / DAY_MS), 1);
}
