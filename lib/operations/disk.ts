import { splitIntoChunks } from '@/lib/collections';
import { AppError } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { getBaseName, getParentPath, getPathKey, joinPath } from '@/lib/files/paths';
import { readInChunks } from '@/lib/read-in-chunks';
import type { BatchErrors, FileWriter, ModificationTime } from '@/lib/services/operations/file-writer';
import { collectInSlices, filterInSlices, forEachInSlices } from '@/lib/time-slices';

import { getNumberedName } from './names';

const PATHS_PER_STAT_CALL = 2000;

/** The file system as one operation sees it. */
export interface Disk {
  fileWriter: FileWriter;
  /** The roots of the volumes in use. */
  rootPaths: readonly string[];
}

/** Unlike the names on a volume, its mount point is case-sensitive. */
function isOnVolume(path: string, rootPath: string): boolean {
  return path.startsWith(rootPath) && (path[rootPath.length] === '/' || path === rootPath);
}

export function findRootPath({ rootPaths }: Pick<Disk, 'rootPaths'>, path: string): string | undefined {
  for (const rootPath of rootPaths) if (isOnVolume(path, rootPath)) return rootPath;
  return undefined;
}

/** Everything on an ejected volume looks absent, so the volume roots are read last. */
async function statChunk(disk: Disk, paths: string[]): Promise<(FileInfo | null)[]> {
  const rootPaths = disk.rootPaths.filter((rootPath) => paths.some((path) => isOnVolume(path, rootPath)));
  const stats = await disk.fileWriter.statPaths(paths.concat(rootPaths));
  const removedIndex = stats.splice(paths.length).indexOf(null);
  if (removedIndex >= 0) throw new AppError('volume_removed', { path: rootPaths[removedIndex] });
  return stats;
}

/** Stats `paths`, where `null` reliably means absent: a path on an ejected volume rejects with `volume_removed`. */
export function statFiles(disk: Disk, paths: readonly string[]): Promise<(FileInfo | null)[]> {
  return readInChunks(paths, PATHS_PER_STAT_CALL, (chunk) => statChunk(disk, chunk));
}

/** Like statFiles, by path, without the absent ones. */
export async function findExistingFiles(disk: Disk, paths: readonly string[]): Promise<Map<string, FileInfo>> {
  const files = new Map<string, FileInfo>();
  for (const chunk of splitIntoChunks(paths, PATHS_PER_STAT_CALL)) {
    for (const stat of await statChunk(disk, chunk)) if (stat) files.set(stat.path, stat);
  }
  return files;
}

/** Like findExistingFiles, for paths that are mostly absent. It skips those whose directory does not exist. */
export async function findExistingTargets(disk: Disk, paths: readonly string[]): Promise<Map<string, FileInfo>> {
  const directories = await findExistingFiles(disk, [...(await collectInSlices(paths, getParentPath))]);
  if (directories.size === 0) return directories;
  return findExistingFiles(disk, await filterInSlices(paths, (path) => directories.has(getParentPath(path))));
}

export function getParentPaths(paths: readonly string[]): string[] {
  return [...new Set(paths.map(getParentPath))];
}

/** Returns the ancestors of `paths` that do not exist, each after its own parent. */
export async function findMissingAncestors(disk: Disk, paths: readonly string[]): Promise<string[]> {
  const missingPathsByKey = new Map<string, string>();
  let candidates = [...(await collectInSlices(paths, getParentPath))];
  while (candidates.length > 0) {
    const stats = await statFiles(disk, candidates);
    const blockingFile = stats.find((stat) => stat?.isDirectory === false);
    if (blockingFile) throw new AppError('not_a_directory', { path: blockingFile.path });
    const missingPaths = candidates.filter((_, pathIndex) => !stats[pathIndex]);
    for (const path of missingPaths) missingPathsByKey.set(getPathKey(path), path);
    candidates = getParentPaths(missingPaths).filter((path) => path !== '');
  }
  return [...missingPathsByKey.values()].sort((left, right) => left.length - right.length);
}

/**
 * Returns, for each entry, its own path or the first numbered one that neither exists nor is in `reservedKeys`.
 * The keys of the returned paths are added to `reservedKeys`.
 */
export async function findAvailablePaths(
  disk: Disk,
  entries: readonly Pick<FileInfo, 'path' | 'isDirectory'>[],
  reservedKeys: Set<string>,
): Promise<string[]> {
  const nextNumbers = new Map<string, number>();

  function reserveCandidate({ path, isDirectory }: (typeof entries)[number]): string {
    const pathKey = getPathKey(path);
    let [candidate, candidateKey] = [path, pathKey];
    while (reservedKeys.has(candidateKey)) {
      const number = nextNumbers.get(pathKey) ?? 1;
      nextNumbers.set(pathKey, number + 1);
      candidate = joinPath(getParentPath(path), getNumberedName(getBaseName(path), number, isDirectory));
      candidateKey = getPathKey(candidate);
    }
    reservedKeys.add(candidateKey);
    return candidate;
  }

  const paths: string[] = [];
  let openIndexes = [...entries.keys()];
  while (openIndexes.length > 0) {
    await forEachInSlices(openIndexes, (entryIndex) => (paths[entryIndex] = reserveCandidate(entries[entryIndex])));
    const stats = await statFiles(
      disk,
      openIndexes.map((entryIndex) => paths[entryIndex]),
    );
    openIndexes = openIndexes.filter((_, statIndex) => stats[statIndex]);
  }
  return paths;
}

/** Sets and flushes the mtimes of finished directories. A few file systems refuse, which is not an error. */
export async function setDirectoryTimes(fileWriter: FileWriter, directories: ModificationTime[]): Promise<void> {
  if (directories.length === 0) return;
  const errors = await fileWriter.setModificationTimes(directories);
  await fileWriter.syncPaths(directories.filter((_, index) => !errors[index]).map(({ path }) => path));
}

/** Throws the first error of a batch whose code is not in `toleratedCodes`. */
export function throwFirstError(errors: BatchErrors, ...toleratedCodes: AppError['code'][]): void {
  const error = errors.find((candidate) => candidate && !toleratedCodes.includes(candidate.code));
  if (error) throw new AppError(error.code, error.parameters);
}
