import { GIB } from '@/constants/limits';
import { AppError } from '@/lib/errors';
import { hasSameSizeAndMtime, type FileInfo } from '@/lib/files/file-info';
import type { OperationEngine } from '@/lib/operations/operation-engine';
import type { TaskRequest } from '@/lib/operations/operation-request';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { TaskOptions } from '@/lib/services/task-options';

import { createArchive, MAX_ENTRY_COUNT, type Archive } from './archive';
import { createExtractionRunner, createExtractRequest, type ExtractOptions } from './extraction';
import { createZipRequest, createZipRunner, type ZipOptions } from './zip-creation';

export interface Archives {
  /** Progress is the ratio of the file that has been read. */
  openArchive(path: string, options?: { signal?: AbortSignal; onProgress?(ratio: number): void }): Promise<Archive>;
  /** Rejects with `archive_wrong_password`. */
  verifyPassword(archive: Archive, password: string): Promise<void>;
  createExtractRequest(archive: Archive, options: ExtractOptions): TaskRequest;
  createZipRequest(files: readonly FileInfo[], options: ZipOptions): Promise<TaskRequest>;
}

const MAX_TOTAL_NAME_LENGTH = 100 * MAX_ENTRY_COUNT;
/** A compressed TAR of this expanded size can be listed even without free space. */
const MIN_EXPANDED_BYTES = GIB;

function findSmallestEncryptedEntry({ listing: { entries } }: Archive): number {
  let smallestIndex = -1;
  entries.forEach(({ kind, zip, sizeBytes }, entryIndex) => {
    if (kind !== 'file' || !zip?.isEncrypted) return;
    if (smallestIndex < 0 || sizeBytes < entries[smallestIndex].sizeBytes) smallestIndex = entryIndex;
  });
  return smallestIndex;
}

export function createArchives(dependencies: CoreRuntime & { operationEngine: OperationEngine }): Archives {
  const { services, storageMonitor, operationEngine } = dependencies;
  // Listing a compressed TAR decompresses all of it, so the extraction that follows reuses the listing.
  let cachedArchive: Archive | undefined;

  const openArchive: Archives['openArchive'] = async (path, { signal, onProgress } = {}) => {
    const file = await services.fileSystem.getFileInfo(path);
    if (!file) throw new AppError('not_found', { path });
    if (cachedArchive?.file.path === path && hasSameSizeAndMtime(cachedArchive.file, file)) return cachedArchive;
    const { volumes } = await storageMonitor.refreshState();
    const limits = {
      maxEntryCount: MAX_ENTRY_COUNT,
      maxTotalNameLength: MAX_TOTAL_NAME_LENGTH,
      maxExpandedBytes: Math.max(MIN_EXPANDED_BYTES, ...volumes.map((volume) => volume.freeBytes)),
    };
    const options: TaskOptions = { signal, onProgress: (doneBytes) => onProgress?.(doneBytes / file.sizeBytes) };
    cachedArchive = createArchive(file, await services.archiveCodec.listArchive(path, limits, options));
    return cachedArchive;
  };

  operationEngine.registerRunner('extract', createExtractionRunner(dependencies, openArchive));
  operationEngine.registerRunner('zip', createZipRunner(services));

  return {
    openArchive,
    verifyPassword: (archive, password) =>
      services.archiveCodec.verifyPassword(archive.file.path, findSmallestEncryptedEntry(archive), password),
    createExtractRequest,
    createZipRequest: (files, options) => createZipRequest(services, files, options),
  };
}
