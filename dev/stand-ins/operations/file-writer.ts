import fs from 'node:fs';
import nodePath from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { readFileInfo } from '@/dev/stand-ins/core/file-system';
import { convertNodeError, mapNodeErrors } from '@/dev/stand-ins/storage/node-errors';
import type { SimulatedStorage } from '@/dev/stand-ins/storage/simulated-storage';
import { AppError, getErrorDetails, hasErrorCode, throwIfCancelled } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { joinPath } from '@/lib/files/paths';
import type { BatchErrors, FileCopy, FileWriter, PathPair } from '@/lib/services/operations/file-writer';

import { copyFile } from './copy-file';

const PROGRESS_INTERVAL_MS = 100;

export interface FileWriterStandIn extends FileWriter {
  /** Limits the speed of copies, as a slow card does. */
  bytesPerSecond: number;
  /** Runs after each chunk of a copy, with the length of its target. An error that it throws fails that copy. */
  onCopyChunk?(copy: FileCopy, offsetBytes: number): Promise<void> | void;
}

async function runEach<Input>(
  inputs: Input[],
  getPath: (input: Input) => string,
  work: (input: Input) => Promise<void> | void,
): Promise<BatchErrors> {
  const errors: BatchErrors = [];
  for (const input of inputs) {
    try {
      await work(input);
      errors.push(null);
    } catch (error) {
      if (hasErrorCode(error, 'cancelled')) throw error;
      errors.push(getErrorDetails(convertNodeError(error, getPath(input))));
    }
  }
  return errors;
}

export function createFileWriter(storage: SimulatedStorage): FileWriterStandIn {
  function statPath(path: string): FileInfo | null {
    try {
      return readFileInfo(path, storage.resolveHostPath(path));
    } catch (error) {
      const appError = convertNodeError(error, path);
      if (hasErrorCode(appError, 'not_found', 'not_a_directory')) return null;
      throw appError;
    }
  }

  function listTree(directoryPath: string): FileInfo[] {
    const hostDirectory = storage.resolveListableHostPath(directoryPath);
    return fs.readdirSync(hostDirectory).flatMap((name) => {
      const file = readFileInfo(joinPath(directoryPath, name), nodePath.join(hostDirectory, name));
      return file?.isDirectory ? [file, ...listTree(file.path)] : (file ?? []);
    });
  }

  function createFile(path: string, sizeBytes: number, write: (descriptor: number) => void): void {
    const descriptor = fs.openSync(storage.resolveWritableHostPath(path), 'wx');
    try {
      storage.allocateBytes(path, sizeBytes);
      write(descriptor);
      fs.fsyncSync(descriptor);
    } finally {
      fs.closeSync(descriptor);
    }
  }

  function renamePath({ sourcePath, targetPath }: PathPair): void {
    const sourceHostPath = storage.resolveWritableHostPath(sourcePath);
    const targetHostPath = storage.resolveWritableHostPath(targetPath);
    if (fs.existsSync(targetHostPath)) throw new AppError('already_exists', { path: targetPath });
    if (storage.findVolume(sourcePath) !== storage.findVolume(targetPath)) {
      throw new AppError('io_error', { path: sourcePath, detail: 'EXDEV' });
    }
    fs.renameSync(sourceHostPath, targetHostPath);
  }

  function deletePath(path: string): void {
    const hostPath = storage.resolveWritableHostPath(path);
    const stat = fs.lstatSync(hostPath);
    if (stat.isDirectory()) return fs.rmdirSync(hostPath);
    fs.unlinkSync(hostPath);
    storage.allocateBytes(path, -stat.size);
  }

  function syncPath(path: string): void {
    const descriptor = fs.openSync(storage.resolveHostPath(path), 'r');
    fs.fsyncSync(descriptor);
    fs.closeSync(descriptor);
  }

  const writer: FileWriterStandIn = {
    bytesPerSecond: Infinity,
    statPaths: async (paths) => paths.map(statPath),
    listTree: (directoryPath) => mapNodeErrors(directoryPath, () => listTree(directoryPath)),
    createDirectories: (paths) => runEach(paths, String, (path) => fs.mkdirSync(storage.resolveWritableHostPath(path))),
    copyFiles(copies, { signal, onProgress }) {
      let doneBytes = 0;
      let reportedAt = performance.now();
      async function onChunk(copy: FileCopy, byteCount: number, offsetBytes: number): Promise<void> {
        doneBytes += byteCount;
        if (performance.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
          reportedAt = performance.now();
          onProgress?.(doneBytes);
        }
        if (writer.bytesPerSecond < Infinity) await setTimeout((1000 * byteCount) / writer.bytesPerSecond);
        await writer.onCopyChunk?.(copy, offsetBytes);
        throwIfCancelled(signal);
      }
      return runEach(
        copies,
        (copy) => copy.targetPath,
        (copy) => copyFile(storage, copy, (byteCount, offsetBytes) => onChunk(copy, byteCount, offsetBytes)),
      );
    },
    createTextFiles: (files) =>
      runEach(
        files,
        (file) => file.path,
        ({ path, text }) =>
          createFile(path, Buffer.byteLength(text), (descriptor) => fs.writeFileSync(descriptor, text)),
      ),
    allocateFile: (path, sizeBytes) =>
      mapNodeErrors(path, () => createFile(path, sizeBytes, (descriptor) => fs.ftruncateSync(descriptor, sizeBytes))),
    renamePaths: (renames) => runEach(renames, (rename) => rename.sourcePath, renamePath),
    deletePaths: (paths) => runEach(paths, String, deletePath),
    deleteTrees: (paths, { signal }) =>
      runEach(paths, String, (path) => {
        throwIfCancelled(signal);
        const descendants = statPath(path)?.isDirectory ? listTree(path) : [];
        for (const file of descendants.reverse()) deletePath(file.path);
        deletePath(path);
      }),
    setModificationTimes: (files) =>
      runEach(
        files,
        (file) => file.path,
        ({ path, modifiedAt }) =>
          fs.utimesSync(storage.resolveWritableHostPath(path), new Date(), new Date(modifiedAt)),
      ),
    async syncPaths(paths) {
      for (const path of paths) await mapNodeErrors(path, () => syncPath(path));
    },
  };
  return writer;
}
