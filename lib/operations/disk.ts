import { splitIntoChunks } from '@/lib/collections';
import { AppError } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { getBaseName, getParentPath, getPathKey, isSameOrDescendant, joinPath } from '@/lib/files/paths';
import type { BatchErrors, FileWriter, ModificationTime } from '@/lib/services/operations/file-writer';

import { getNumberedName } from './names';

const PATHS_PER_STAT_CALL = 2000;

/** The file system as one operation sees it. */
export interface Disk {
  fileWriter: FileWriter;
  /** The roots of the volumes in use. */
  rootPaths: readonly string[];
}

export function findRootPath({ rootPaths }: Pick<Disk, 'rootPaths'>, path: string): string | undefined {
  return rootPaths.find((rootPath) => isSameOrDescendant(path, rootPath));
}

/**
 * Stats `paths`, where `null` reliably means absent. Everything on an ejected volume looks absent too, so the volume
 * roots are read last, and a missing one rejects with `volume_removed`.
 */
export async function statFiles(disk: Disk, paths: readonly string[]): Promise<(FileInfo | null)[]> {
  const stats: (FileInfo | null)[] = [];
  for (const chunk of splitIntoChunks(paths, PATHS_PER_STAT_CALL)) {
    const rootPaths = disk.rootPaths.filter((rootPath) => chunk.some((path) => isSameOrDescendant(path, rootPath)));
    const chunkStats = await disk.fileWriter.statPaths([...chunk, ...rootPaths]);
    const removedIndex = chunkStats.splice(chunk.length).indexOf(null);
    if (removedIndex >= 0) throw new AppError('volume_removed', { path: rootPaths[removedIndex] });
    stats.push(...chunkStats);
  }
  return stats;
}

/** Like statFiles, by path, without the absent ones. */
export async function findExistingFiles(disk: Disk, paths: readonly string[]): Promise<Map<string, FileInfo>> {
  const files = new Map<string, FileInfo>();
  for (const stat of await statFiles(disk, paths)) if (stat) files.set(stat.path, stat);
  return files;
}

export function getParentPaths(paths: readonly string[]): string[] {
  return [...new Set(paths.map(getParentPath))];
}

/** Returns the ancestors of `paths` that do not exist, each after its own parent. */
export async function findMissingAncestors(disk: Disk, paths: readonly string[]): Promise<string[]> {
  const missingPathsByKey = new Map<string, string>();
  let candidates = getParentPaths(paths);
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
    let number = nextNumbers.get(getPathKey(path)) ?? 1;
    let candidate = path;
    while (reservedKeys.has(getPathKey(candidate))) {
      candidate = joinPath(getParentPath(path), getNumberedName(getBaseName(path), number, isDirectory));
      number += 1;
    }
    nextNumbers.set(getPathKey(path), number);
    reservedKeys.add(getPathKey(candidate));
    return candidate;
  }

  const paths: string[] = [];
  let openIndexes = [...entries.keys()];
  while (openIndexes.length > 0) {
    for (const entryIndex of openIndexes) paths[entryIndex] = reserveCandidate(entries[entryIndex]);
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
