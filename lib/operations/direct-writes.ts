import { AppError } from '@/lib/errors';
import type { FileIndex } from '@/lib/file-index/file-index';
import { joinPath } from '@/lib/files/paths';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { FileWriter } from '@/lib/services/operations/file-writer';

import { throwFirstError } from './disk';
import { findNameError } from './names';
import type { TaskRequest, TaskRunner } from './operation-request';
import { requireVolume } from './require-volume';

function requireValidName(name: string): void {
  const error = findNameError(name);
  if (error) throw new AppError(error.code, error.parameters);
}

/** One mkdir is atomic, so it needs no journal. */
export async function createDirectory(
  { services, storageMonitor, fileIndex }: CoreRuntime & { fileIndex: FileIndex },
  parentPath: string,
  name: string,
): Promise<string> {
  requireValidName(name);
  requireVolume((await storageMonitor.refreshState()).volumes, parentPath, true);
  const path = joinPath(parentPath, name);
  throwFirstError(await services.fileWriter.createDirectories([path]));
  await services.fileWriter.syncPaths([parentPath]);
  await fileIndex.recordChanges({ addedPaths: [path] });
  return path;
}

/** The text travels as the task's secret, which keeps it out of the journal. */
export function createTextFileRequest(directoryPath: string, name: string, text: string): TaskRequest {
  requireValidName(name);
  const sizeBytes = new TextEncoder().encode(text).length;
  return {
    kind: 'write',
    subject: { path: joinPath(directoryPath, name), name, isDirectory: false, sizeBytes, modifiedAt: Date.now() },
    sourcePaths: [],
    destinationDirectory: directoryPath,
    totalBytes: sizeBytes,
    fileCount: 1,
    payload: name,
    secret: text,
  };
}

export function createTextFileRunner(fileWriter: FileWriter): TaskRunner {
  return {
    startsAtOnce: true,
    hidesRetry: true,
    async runTask({ stagingDirectory, payload, secret }) {
      const file = { path: joinPath(stagingDirectory, payload as string), text: secret as string };
      throwFirstError(await fileWriter.createTextFiles([file]));
    },
  };
}
