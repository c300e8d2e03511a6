import type { FileIndex } from '@/lib/file-index/file-index';
import { foldName } from '@/lib/file-index/name-keys';
import type { FileFilters } from '@/lib/files/file-filters';
import type { FileInfo } from '@/lib/files/file-info';
import type { Intent } from '@/lib/intent/intent';
import { isDestructive } from '@/lib/intent/rules/destructive-guards';

import { getListAction, getRequestedFilters } from './file-actions';
import { findTransliteratedNames } from './transliterated-names';

/** Returns those of `directories` that `filters.directoryName` selects when it is `directoryName`. */
export function selectNamedDirectories(directories: readonly FileInfo[], directoryName: string): FileInfo[] {
  return directories.filter(({ name }) => foldName(name) === foldName(directoryName));
}

/** Returns the directories named `directoryName` that hold a file matching `filters`. */
export async function findSourceDirectories(
  fileIndex: FileIndex,
  directoryName: string,
  filters: FileFilters,
): Promise<FileInfo[]> {
  const directories = selectNamedDirectories(await fileIndex.findDirectories(directoryName), directoryName);
  const totals = await Promise.all(
    directories.map(({ path }) => fileIndex.countFiles({ filters, directoryPaths: [path] })),
  );
  return directories.filter((_, index) => totals[index].fileCount > 0);
}

/** Returns the name of the directories that have exactly these words, or else the only name that contains them. */
async function findDirectoryName(fileIndex: FileIndex, words: string): Promise<string | null> {
  const directories = await fileIndex.findDirectories(words);
  if (directories.length === 0) return null;
  const { name } = directories[0];
  const isOnlyName = selectNamedDirectories(directories, name).length === directories.length;
  return isOnlyName || foldName(name) === foldName(words) ? name : null;
}

/** Returns another reading of the name in `intent`: a directory's name as it is on this phone, or name words. */
async function findOtherFilters(
  fileIndex: FileIndex,
  { filters, kind, isWholeDirectory, isActionRejected }: Intent,
): Promise<FileFilters | null> {
  if (filters.directoryName === null) {
    const directoryName = filters.text && (await findDirectoryName(fileIndex, filters.text));
    return directoryName ? { ...filters, directoryName, text: null } : null;
  }
  const directoryName = await findDirectoryName(fileIndex, filters.directoryName);
  if (directoryName) return { ...filters, directoryName };
  // French "mon dossier médical" may be a document.
  const canBeFile = kind === 'search' && !isActionRejected && isWholeDirectory && filters.text === null;
  return canBeFile ? { ...filters, directoryName: null, text: filters.directoryName } : null;
}

/** Replaces a directory name that the phone lacks with its only transliteration. A trash or move is then only offered. */
async function transliterateDirectory(fileIndex: FileIndex, intent: Intent): Promise<Intent | null> {
  const { action, filters } = intent;
  if (filters.directoryName === null || (await fileIndex.findDirectories(filters.directoryName)).length > 0)
    return null;
  const names = await findTransliteratedNames(fileIndex, filters.directoryName);
  if (names.length !== 1) return null;
  const otherIntent = { ...intent, filters: { ...filters, directoryName: names[0] } };
  return isDestructive(action)
    ? { ...otherIntent, kind: 'search', action: null, unconfirmedAction: action }
    : otherIntent;
}

/**
 * Where `intent` matches no file, tries its name as that of a directory: "Ladakh photos", or "the Goa folder" for
 * "Goa 2025". A trash or move opens its Confirm sheet only for the name that it states.
 */
export async function resolveSourceDirectory(fileIndex: FileIndex, intent: Intent): Promise<Intent> {
  const listsFiles = intent.kind === 'search' || getListAction(intent) !== null;
  if (!listsFiles) return intent;
  const transliteratedIntent = await transliterateDirectory(fileIndex, intent);
  if (transliteratedIntent) return transliteratedIntent;
  const filters = !isDestructive(intent.action) && (await findOtherFilters(fileIndex, intent));
  if (!filters) return intent;
  const hasFiles = async (candidate: Intent): Promise<boolean> =>
    (await fileIndex.countFiles({ filters: getRequestedFilters(candidate) })).fileCount > 0;
  const otherIntent = { ...intent, filters };
  return !(await hasFiles(intent)) && (await hasFiles(otherIntent)) ? otherIntent : intent;
}
