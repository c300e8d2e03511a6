import { z } from 'zod';

import { AppError } from '@/lib/errors';
import { joinPath } from '@/lib/files/paths';
import type { TaskRequest, TaskRunner } from '@/lib/operations/operation-request';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { ExtractionRequest } from '@/lib/services/archives/archive-codec';
import type { TaskOptions } from '@/lib/services/task-options';
import { findVolumeOfPath } from '@/lib/volumes/volume';

import type { Archive } from './archive';
import { canUseZipLibrary, planExtraction } from './extraction-plan';

export interface ExtractOptions {
  destinationDirectory: string;
  /** Paths of tree nodes. Without them the whole archive is extracted. */
  selectedPaths?: string[];
  password?: string;
}

const payloadSchema = z.object({ selectedPaths: z.array(z.string()).optional() });

export function createExtractRequest(
  archive: Archive,
  { destinationDirectory, selectedPaths, password }: ExtractOptions,
): TaskRequest {
  const { outputs, targets, totalBytes } = planExtraction(archive, selectedPaths);
  return {
    kind: 'extract',
    subject: archive.file,
    sourcePaths: [archive.file.path],
    destinationDirectory,
    outputs: outputs.map(({ name, isDirectory, sizeBytes, modifiedAt }) => ({
      name,
      isDirectory,
      sizeBytes,
      modifiedAt,
    })),
    totalBytes,
    fileCount: targets.length,
    payload: { selectedPaths },
    secret: password,
  };
}

export function createExtractionRunner(
  { services, storageMonitor }: CoreRuntime,
  openArchive: (path: string, options: { signal: AbortSignal }) => Promise<Archive>,
): TaskRunner {
  /** The library verifies checksums but not sizes. */
  async function extractWithLibrary(request: ExtractionRequest, options: TaskOptions): Promise<void> {
    const { archivePath, outputDirectory, targets } = request;
    await services.zipExtractor.extractZip(request, options);
    const files = await services.fileWriter.statPaths(
      targets.map((target) => joinPath(outputDirectory, target.relativePath)),
    );
    const isComplete = targets.every((target, index) => files[index]?.sizeBytes === target.sizeBytes);
    if (!isComplete) throw new AppError('archive_damaged', { path: archivePath });
  }

  return {
    async runTask({ sourcePaths: [archivePath], payload, secret, stagingDirectory, signal, reportProgress }) {
      const archive = await openArchive(archivePath, { signal });
      if (archive.isEncrypted && secret === undefined) throw new AppError('archive_password_forgotten');
      const plan = planExtraction(archive, payloadSchema.parse(payload).selectedPaths);
      const volume = findVolumeOfPath((await storageMonitor.refreshState()).volumes, stagingDirectory);
      const oversizedTarget = plan.targets.find((target) => target.sizeBytes > (volume?.maxFileBytes ?? Infinity));
      if (oversizedTarget) throw new AppError('file_too_large', { path: oversizedTarget.relativePath });

      const outputDirectory = joinPath(stagingDirectory, plan.wrapperName);
      for (const relativePath of ['', ...plan.emptyDirectoryPaths]) {
        await services.fileSystem.createDirectory(joinPath(outputDirectory, relativePath));
      }
      const password = archive.isEncrypted ? secret : undefined;
      const request = { archivePath, outputDirectory, targets: plan.targets, password };
      const options = { signal, onProgress: reportProgress };
      if (canUseZipLibrary(archive, plan, volume?.freeBytes ?? 0)) await extractWithLibrary(request, options);
      else await services.archiveCodec.extractArchive(request, options);
    },
  };
}
