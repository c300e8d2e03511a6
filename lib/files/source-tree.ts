import { sumBy } from '@/lib/collections';
import { AppError } from '@/lib/errors';
import type { FileWriter } from '@/lib/services/operations/file-writer';

import type { FileInfo } from './file-info';
import { getRelativePath, joinPath } from './paths';
import { buildSafeTree } from './untrusted-tree';

export interface SourceFile extends FileInfo {
  /** Starts with the name of the selected file or directory, numbered when two of those have one name. */
  relativePath: string;
}

export interface SourceTotals {
  fileCount: number;
  totalBytes: number;
}

export function getSourceTotals(sources: readonly FileInfo[]): SourceTotals {
  return {
    fileCount: sources.filter((source) => !source.isDirectory).length,
    totalBytes: sumBy(sources, (source) => source.sizeBytes),
  };
}

/** Returns the files and directories at `paths` with everything below them, each directory before its content. */
export async function listSourceTree(fileWriter: FileWriter, paths: readonly string[]): Promise<SourceFile[]> {
  const topFiles = (await fileWriter.statPaths([...paths])).map((file, index) => {
    if (!file) throw new AppError('not_found', { path: paths[index] });
    return file;
  });
  // As directories, two equal names would merge.
  const topItems = topFiles.map((file) => ({ ...file, path: file.name, isDirectory: false }));
  const topNodes = buildSafeTree(topItems, Infinity).children;
  const sources: SourceFile[] = [];
  for (const [index, topFile] of topFiles.entries()) {
    const descendants = topFile.isDirectory ? await fileWriter.listTree(topFile.path) : [];
    for (const file of [topFile, ...descendants]) {
      sources.push({ ...file, relativePath: joinPath(topNodes[index].name, getRelativePath(file.path, topFile.path)) });
    }
  }
  return sources;
}
