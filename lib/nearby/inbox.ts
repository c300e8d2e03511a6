import type { FileIndex } from '@/lib/file-index/file-index';
import { getBaseName, getParentPath, getPathKey, joinPath } from '@/lib/files/paths';
import { flattenTree, isEmptyDirectory, type TreeNode } from '@/lib/files/untrusted-tree';
import { findExistingFiles, getParentPaths, setDirectoryTimes, throwFirstError } from '@/lib/operations/disk';
import { getNumberedName } from '@/lib/operations/names';
import { isCopyOf } from '@/lib/operations/step';
import type { Services } from '@/lib/services';
import { mapInSlices } from '@/lib/time-slices';

import type { AcceptedFile } from './messages';
import {
  getFileKey,
  getPartialFileName,
  getStagingDirectory,
  readRecord,
  writeRecord,
  type ReceiveRecord,
} from './receive-record';
import { listFiles, type PlannedRange } from './transfer-plan';

interface InboxDependencies {
  services: Services;
  fileIndex: FileIndex;
}

export function getReceivingDirectory(rootPath: string): string {
  return joinPath(rootPath, 'Download', 'Almari');
}

/** The disk side of one incoming transfer: partial files in staging, and their renames into the receiving directory. */
export class Inbox {
  /** The flush of the last range of an unfinished file, which runs while the next range arrives. */
  private pendingFlush = Promise.resolve();

  private constructor(
    private readonly services: Services,
    private readonly fileIndex: FileIndex,
    private readonly receivingDirectory: string,
    private readonly stagingDirectory: string,
    private readonly record: ReceiveRecord,
  ) {}

  /** Writes nothing. */
  static async open({ services, fileIndex }: InboxDependencies, rootPath: string, transferId: string): Promise<Inbox> {
    const stagingDirectory = getStagingDirectory(rootPath, transferId);
    const record = await readRecord(services, stagingDirectory);
    return new Inbox(services, fileIndex, getReceivingDirectory(rootPath), stagingDirectory, record);
  }

  getPartialPath(file: TreeNode): string {
    return joinPath(this.stagingDirectory, getPartialFileName(file));
  }

  /** Returns the name in the receiving directory of an accepted top-level node. */
  getSavedName(topNode: TreeNode): string {
    const savedPath = this.record.renames.get(getFileKey(topNode))?.targetPath;
    return savedPath ? getBaseName(savedPath) : (this.record.topNames.get(topNode.name) ?? topNode.name);
  }

  /** Describes each file below `topNodes` by what earlier attempts left of it, and forgets what is no longer on disk. */
  async describeFiles(topNodes: readonly TreeNode[]): Promise<AcceptedFile[]> {
    const { renames, verifiedOffsets } = this.record;
    const files = listFiles(topNodes);
    const renamePaths = [...renames.values()].flatMap(({ sourcePath, targetPath }) => [sourcePath, targetPath]);
    const partialPaths = [...verifiedOffsets.keys()].map((name) => joinPath(this.stagingDirectory, name));
    const disk = { fileWriter: this.services.fileWriter, rootPaths: [] };
    const stats = await findExistingFiles(disk, [...renamePaths, ...partialPaths]);
    return mapInSlices(files, (file) => {
      const partialName = getPartialFileName(file);
      const verified = verifiedOffsets.get(partialName);
      const partialBytes = stats.get(this.getPartialPath(file))?.sizeBytes ?? -1;
      // When the offer changed between attempts, a partial file of this name can hold another source.
      const canResume = verified?.fileKey === getFileKey(file) && partialBytes >= verified.offsetBytes;
      if (!canResume) verifiedOffsets.delete(partialName);
      const rename = renames.get(getFileKey(file));
      // Before the rename, a file at its target is an unrelated one, whatever its size and mtime.
      const isSaved =
        rename !== undefined && !stats.has(rename.sourcePath) && isCopyOf(stats.get(rename.targetPath), file);
      return { itemIndex: file.itemIndex, offsetBytes: canResume ? verified.offsetBytes : 0, isSaved };
    });
  }

  /** Creates the directories, and gives each top-level node a name that the receiving directory does not have. */
  async prepareDirectories(topNodes: readonly TreeNode[]): Promise<void> {
    const { fileSystem } = this.services;
    const { topNames } = this.record;
    await fileSystem.createDirectory(this.stagingDirectory);
    await fileSystem.createDirectory(this.receivingDirectory);
    const existingNames = (await fileSystem.listDirectory(this.receivingDirectory)).map((file) => file.name);
    const takenKeys = new Set([...existingNames, ...topNames.values()].map(getPathKey));
    for (const { name, isDirectory } of topNodes.filter((node) => !topNames.has(node.name))) {
      let freeName = name;
      for (let number = 1; takenKeys.has(getPathKey(freeName)); number += 1) {
        freeName = getNumberedName(name, number, isDirectory);
      }
      takenKeys.add(getPathKey(freeName));
      topNames.set(name, freeName);
    }
    await this.saveRecord();
    await this.createDirectories(
      flattenTree(topNodes)
        .filter(isEmptyDirectory)
        .map((node) => this.getTargetPath(node)),
    );
  }

  /** Makes every file that `verifiedRanges` complete durable and visible. Returns how many that is. */
  async commitRanges(verifiedRanges: readonly PlannedRange[]): Promise<number> {
    await this.pendingFlush;
    const files = verifiedRanges.filter((range) => range.isLast).map((range) => range.file);
    if (files.length > 0) await this.saveFiles(files);
    const lastRange = verifiedRanges.at(-1);
    if (lastRange && !lastRange.isLast) {
      this.pendingFlush = this.flushRange(lastRange);
      // The next commit reports a failure.
      this.pendingFlush.catch(() => undefined);
    }
    return files.length;
  }

  /** Runs after the last file, because each new entry changes the mtime of its directory. */
  finishDirectories(topNodes: readonly TreeNode[]): Promise<void> {
    const directories = flattenTree(topNodes).filter((node) => node.isDirectory);
    return setDirectoryTimes(
      this.services.fileWriter,
      directories.map((node) => ({ path: this.getTargetPath(node), modifiedAt: node.modifiedAt })),
    );
  }

  /**
   * After a failure: removes the partial files, except those with a verified start when `keepsVerifiedRanges`. The
   * source of a recorded rename always stays, because describeFiles reads its absence as a completed rename.
   */
  async suspendTransfer(keepsVerifiedRanges: boolean): Promise<void> {
    const { fileSystem, fileWriter } = this.services;
    const { renames, verifiedOffsets } = this.record;
    await Promise.allSettled([this.pendingFlush]);
    if (!keepsVerifiedRanges) verifiedOffsets.clear();
    const renameSources = new Set([...renames.values()].map((rename) => rename.sourcePath));
    const discardedFiles = (await fileSystem.listDirectory(this.stagingDirectory)).filter(
      ({ name, path }) => name.endsWith('.partial') && !verifiedOffsets.has(name) && !renameSources.has(path),
    );
    await fileWriter.deletePaths(discardedFiles.map(({ path }) => path));
    await this.saveRecord();
  }

  async removeStaging(): Promise<void> {
    await this.services.fileWriter.deleteTrees([this.stagingDirectory], {});
  }

  private saveRecord(): Promise<void> {
    return writeRecord(this.services, this.stagingDirectory, this.record);
  }

  /** Lets a retry continue after `range`, even if this process is killed. */
  private async flushRange({ file, offsetBytes, byteCount }: PlannedRange): Promise<void> {
    await this.services.fileWriter.syncPaths([this.getPartialPath(file)]);
    const verified = { fileKey: getFileKey(file), offsetBytes: offsetBytes + byteCount };
    this.record.verifiedOffsets.set(getPartialFileName(file), verified);
    await this.saveRecord();
  }

  private async saveFiles(files: readonly TreeNode[]): Promise<void> {
    const parentPaths = getParentPaths(files.map((file) => this.getTargetPath(file)));
    await this.services.fileWriter.syncPaths(files.map((file) => this.getPartialPath(file)));
    await this.createDirectories(parentPaths);
    await this.renameFiles(files, 0);
    await this.services.fileWriter.syncPaths(parentPaths);
  }

  private getTargetPath({ path }: TreeNode, number = 0): string {
    const [topName, ...segments] = path.split('/');
    const targetPath = joinPath(this.receivingDirectory, this.record.topNames.get(topName) ?? topName, ...segments);
    return number === 0
      ? targetPath
      : joinPath(getParentPath(targetPath), getNumberedName(getBaseName(targetPath), number));
  }

  private async createDirectories(paths: readonly string[]): Promise<void> {
    for (const path of paths) await this.services.fileSystem.createDirectory(path);
  }

  /** A file whose name has been taken since prepareDirectories gets the next number. */
  private async renameFiles(files: readonly TreeNode[], number: number): Promise<void> {
    const renames = files.map((file) => ({
      sourcePath: this.getPartialPath(file),
      targetPath: this.getTargetPath(file, number),
    }));
    // Recorded first, so that a retry after a crash does not save a second copy.
    files.forEach((file, index) => this.record.renames.set(getFileKey(file), renames[index]));
    await this.saveRecord();
    const errors = await this.services.fileWriter.renamePaths(renames);
    const addedPaths = renames.filter((_rename, index) => !errors[index]).map((rename) => rename.targetPath);
    await this.fileIndex.recordChanges({ addedPaths });
    throwFirstError(errors, 'already_exists');
    const conflictingFiles = files.filter((_file, index) => errors[index]);
    if (conflictingFiles.length > 0) await this.renameFiles(conflictingFiles, number + 1);
  }
}
