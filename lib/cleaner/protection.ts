import { LARGE_FILE_BYTES } from '@/constants/limits';
import { isCameraCopy, type DuplicateGroup } from '@/lib/duplicates/duplicate-group';
import type { ListedFile } from '@/lib/files/file-info';
import type { DocKind } from '@/lib/files/file-types';
import { isChatBackup } from '@/lib/files/storage-locations';
import type { PathSet } from '@/lib/operations/path-set';
import { findVolumeOfPath, type Volume } from '@/lib/volumes/volume';

const IDENTITY_KINDS: readonly ListedFile['docKind'][] = ['id_card', 'passport', 'licence'] satisfies DocKind[];

/** Why a file is never preselected and never counted as safe to free. The user can still select it. */
export type Protection =
  'kept_copy' | 'identity' | 'favourite' | 'chat_backup' | 'read_only' | 'spans_volumes' | 'camera' | 'large';

const WITHHELD_PROTECTIONS: readonly Protection[] = ['kept_copy', 'identity', 'favourite', 'chat_backup'];

/** Returns whether the Confirm sheet leaves such a file out until the user selects it there. */
export function isWithheld(protection: Protection | null): protection is Protection {
  return protection !== null && WITHHELD_PROTECTIONS.includes(protection);
}

export interface ProtectionContext {
  volumes: readonly Volume[];
  favouritePaths: PathSet;
}

export function findFileProtection(
  file: ListedFile,
  { volumes, favouritePaths }: ProtectionContext,
): Protection | null {
  if (IDENTITY_KINDS.includes(file.docKind)) return 'identity';
  if (favouritePaths.coversPath(file.path)) return 'favourite';
  if (isChatBackup(file.path)) return 'chat_backup';
  if (findVolumeOfPath(volumes, file.path)?.readOnly) return 'read_only';
  return file.sizeBytes > LARGE_FILE_BYTES ? 'large' : null;
}

/** Returns the protection that covers every copy of a group while `keptFile` is the one that stays. */
export function findGroupProtection(
  { files }: DuplicateGroup,
  keptFile: ListedFile,
  { volumes }: ProtectionContext,
): Protection | null {
  // The copies have one content, so a name or a mark on any of them says what all of them are.
  if (files.some((file) => IDENTITY_KINDS.includes(file.docKind))) return 'identity';
  if (new Set(files.map((file) => findVolumeOfPath(volumes, file.path))).size > 1) return 'spans_volumes';
  return !isCameraCopy(keptFile) && files.some(isCameraCopy) ? 'camera' : null;
}
