import type { FileIndex } from '@/lib/file-index/file-index';
import { getBaseName, getParentPath, getPathKey, joinPath } from '@/lib/files/paths';
import { flattenTree, isEmptyDirectory, type TreeNode } from '@/lib/files/untrusted-tree';
import { setDirectoryTimes, throwFirstError } from '@/lib/operations/disk';
import { getNumberedName } from '@/lib/operations/names';
import type { Services } from '@/lib/services';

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
    const savedPath = this.record.savedPaths.get(getFileKey(topNode));
    return savedPath ? getBaseName(savedPath) : (this.record.topNames.get(topNode.name) ?? topNode.name);
  }

  /** Describes each file below `topNodes` by what earlier attempts left of it, and forgets what is no longer on disk. */
  async describeFiles(topNodes: readonly TreeNode[]): Promise<AcceptedFile[]> {
    const { savedPaths, verifiedOffsets } = this.record;
    const files = listFiles(topNodes);
    const knownFiles = files.filter(
      (file) => savedPaths.has(getFileKey(file)) || verifiedOffsets.has(getPartialFileName(file)),
    );
    const stats = await this.services.fileWriter.statPaths(
      knownFiles.map((file) => savedPaths.get(getFileKey(file)) ?? this.getPartialPath(file)),
    );
    const sizesOnDisk = new Map(knownFiles.map((file, index) => [file, stats[index]?.sizeBytes]));
    return files.map((file) => {
      const sizeOnDisk = sizesOnDisk.get(file) ?? -1;
      const partialName = getPartialFileName(file);
      const verified = verifiedOffsets.get(partialName);
      // When the offer changed between attempts, a partial file of this name can hold another source.
      const canResume = verified?.fileKey === getFileKey(file) && sizeOnDisk >= verified.offsetBytes;
      if (!canResume) verifiedOffsets.delete(partialName);
      const isSaved = savedPaths.has(getFileKey(file)) && sizeOnDisk === file.sizeBytes;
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
    for (const { file, offsetBytes, byteCount, isLast } of verifiedRanges) {
      const verified = { fileKey: getFileKey(file), offsetBytes: offsetBytes + byteCount };
      if (isLast) this.record.verifiedOffsets.delete(getPartialFileName(file));
      else this.record.verifiedOffsets.set(getPartialFileName(file), verified);
    }
    const files = verifiedRanges.filter((range) => range.isLast).map((range) => range.file);
    if (files.length === 0) return 0;
    const parentPaths = [...new Set(files.map((file) => getParentPath(this.getTargetPath(file))))];
    await this.services.fileWriter.syncPaths(files.map((file) => this.getPartialPath(file)));
    await this.createDirectories(parentPaths);
    await this.renameFiles(files, 0);
    await this.services.fileWriter.syncPaths(parentPaths);
    await this.saveRecord();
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

  /** After a failure: removes the partial files, except those with a verified start when `keepsVerifiedRanges`. */
  async suspendTransfer(keepsVerifiedRanges: boolean): Promise<void> {
    const { fileSystem, fileWriter } = this.services;
    const { verifiedOffsets } = this.record;
    if (!keepsVerifiedRanges) verifiedOffsets.clear();
    const partialFiles = (await fileSystem.listDirectory(this.stagingDirectory)).filter(({ name }) =>
      name.endsWith('.partial'),
    );
    await fileWriter.deletePaths(partialFiles.filter(({ name }) => !verifiedOffsets.has(name)).map(({ path }) => path));
    await fileWriter.syncPaths(partialFiles.filter(({ name }) => verifiedOffsets.has(name)).map(({ path }) => path));
    await this.saveRecord();
  }

  async removeStaging(): Promise<void> {
    await this.services.fileWriter.deleteTrees([this.stagingDirectory], {});
  }

  private saveRecord(): Promise<void> {
    return writeRecord(this.services, this.stagingDirectory, this.record);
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
    const errors = await this.services.fileWriter.renamePaths(renames);
    const addedPaths: string[] = [];
    files.forEach((file, index) => {
      if (errors[index]) return;
      this.record.savedPaths.set(getFileKey(file), renames[index].targetPath);
      addedPaths.push(renames[index].targetPath);
    });
    await this.fileIndex.recordChanges({ addedPaths });
    throwFirstError(errors, 'already_exists');
    const conflictingFiles = files.filter((_file, index) => errors[index]);
    if (conflictingFiles.length > 0) await this.renameFiles(conflictingFiles, number + 1);
  }
}
