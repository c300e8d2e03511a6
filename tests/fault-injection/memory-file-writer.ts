import { AppError, getErrorDetails } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { getBaseName, isSameOrDescendant } from '@/lib/files/paths';
import type { BatchErrors, FileCopy, FileWriter } from '@/lib/services/operations/file-writer';

import type { Inode, MemoryVolume } from './memory-volume';

/** Called before each system call. It throws to fail the call. `allocates` marks one that needs free space. */
export type FaultPoint = (path: string, allocates?: boolean) => void;

/** A FileWriter that makes the same system calls, in the same order, as the Kotlin core. */
export function createMemoryFileWriter(volumes: MemoryVolume[], reachFaultPoint: FaultPoint): FileWriter {
  function enterVolume(path: string, allocates = false): MemoryVolume {
    reachFaultPoint(path, allocates);
    return volumes.find((volume) => isSameOrDescendant(path, volume.rootPath))!;
  }

  function describeInode(path: string, inode: Inode): FileInfo {
    const { entries, content, modifiedAt } = inode;
    return { path, name: getBaseName(path), isDirectory: entries !== null, sizeBytes: content.length, modifiedAt };
  }

  function enterOpenFile(path: string, allocates = false): MemoryVolume {
    const volume = enterVolume(path, allocates);
    if (!volume.isMounted) throw new AppError('io_error', { path });
    return volume;
  }

  function appendContent(path: string, inode: Inode, text: string): void {
    enterOpenFile(path, true);
    Object.assign(inode, { content: inode.content + text, isContentFlushed: false });
  }

  function writeCopy({ sourcePath, targetPath, isResumed }: FileCopy): Inode {
    const source = enterVolume(sourcePath).getInode(sourcePath);
    const targetVolume = enterVolume(targetPath, true);
    const target = isResumed ? targetVolume.getInode(targetPath) : targetVolume.createEntry(targetPath, false);
    const remainder = source.content.slice(target.content.length);
    const middle = Math.ceil(remainder.length / 2);
    appendContent(targetPath, target, remainder.slice(0, middle));
    enterOpenFile(sourcePath);
    appendContent(targetPath, target, remainder.slice(middle));
    target.modifiedAt = source.modifiedAt;
    return target;
  }

  async function copyFiles(copies: FileCopy[]): Promise<BatchErrors> {
    const targets = new Map<FileCopy, Inode>();
    const writeErrors = await runEach(copies, (copy) => targets.set(copy, writeCopy(copy)));
    const syncErrors = await runEach(copies, (copy) => {
      const target = targets.get(copy);
      if (target) enterOpenFile(copy.targetPath).syncInode(target);
    });
    return writeErrors.map((error, copyIndex) => error ?? syncErrors[copyIndex]);
  }

  function createTextFile({ path, text }: { path: string; text: string }): void {
    const inode = enterVolume(path, true).createEntry(path, false);
    appendContent(path, inode, text);
    enterOpenFile(path).syncInode(inode);
  }

  function deletePath(path: string): void {
    enterVolume(path).deleteEntry(path);
  }

  async function runEach<Input>(inputs: Input[], work: (input: Input) => unknown): Promise<BatchErrors> {
    return inputs.map((input) => {
      try {
        work(input);
        return null;
      } catch (error) {
        return getErrorDetails(error);
      }
    });
  }

  return {
    async statPaths(paths) {
      if (paths.length > 0) reachFaultPoint(paths[0]);
      return paths.map((path) => {
        const inode = volumes.find((volume) => isSameOrDescendant(path, volume.rootPath))?.findInode(path);
        return inode ? describeInode(path, inode) : null;
      });
    },
    listTree: async (path) =>
      enterVolume(path)
        .listTree(path)
        .map((entry) => describeInode(...entry)),
    createDirectories: (paths) => runEach(paths, (path) => enterVolume(path, true).createEntry(path, true)),
    copyFiles,
    createTextFiles: (files) => runEach(files, createTextFile),
    // The journal is not on these volumes, so it needs no reserve.
    allocateFile: async () => undefined,
    renamePaths: (renames) =>
      runEach(renames, ({ sourcePath, targetPath }) => enterVolume(targetPath).renameEntry(sourcePath, targetPath)),
    deletePaths: (paths) => runEach(paths, deletePath),
    deleteTrees: (paths) =>
      runEach(paths, (path) => {
        for (const [descendantPath] of enterVolume(path).listTree(path).reverse()) deletePath(descendantPath);
        deletePath(path);
      }),
    setModificationTimes: (files) =>
      runEach(files, ({ path, modifiedAt }) => Object.assign(enterVolume(path).getInode(path), { modifiedAt })),
    async syncPaths(paths) {
      for (const path of paths) {
        const volume = enterVolume(path);
        volume.syncInode(volume.getInode(path));
      }
    },
  };
}
