import { getPathKey, isHiddenName } from '@/lib/files/paths';

/** Trash and repair directories of other systems, whose names have no leading dot. */
const SYSTEM_DIRECTORY_KEYS = new Set(['$recycle.bin', 'recycler', 'system volume information', 'lost.dir']);
const APP_PRIVATE_DIRECTORY = /^android\/(data|obb)(\/|$)/i;

/** Returns whether the index takes a file of this name: not hidden, and not a write in progress. */
export function isIndexedName(name: string): boolean {
  return !isHiddenName(name) && !name.endsWith('.partial');
}

/** `relativePath` is relative to the volume's root. */
export function isIndexedDirectory(relativePath: string): boolean {
  return (
    !APP_PRIVATE_DIRECTORY.test(relativePath) &&
    relativePath.split('/').every((name) => isIndexedName(name) && !SYSTEM_DIRECTORY_KEYS.has(getPathKey(name)))
  );
}
