import { z } from 'zod';

import { AppError } from '@/lib/errors';
import { getPaths, truncateToSeconds, type FileInfo } from '@/lib/files/file-info';
import { getFileCategory } from '@/lib/files/file-types';
import { getBaseName, getExtension, getParentPath, joinPath } from '@/lib/files/paths';
import { getSourceTotals, listSourceTree } from '@/lib/files/source-tree';
import type { TaskRequest, TaskRunner } from '@/lib/operations/operation-request';
import type { Services } from '@/lib/services';
import type { Volume } from '@/lib/volumes/volume';

import { MAX_ENTRY_COUNT } from './archive';

export interface ZipOptions {
  name: string;
  destinationDirectory: string;
  password?: string;
}

export const ZIP_EXTENSION = '.zip';

const payloadSchema = z.object({ name: z.string(), isEncrypted: z.boolean() });

const UNCOMPRESSED_MEDIA_EXTENSIONS = ['bmp', 'svg', 'tif', 'tiff', 'wav', 'mid', 'midi', 'tar'];

/** Deflate gains almost nothing on content that is already compressed, and is many times slower than storing it. */
function isCompressible(name: string): boolean {
  const isDocument = ['document', 'pdf', 'other'].includes(getFileCategory(name));
  return isDocument || UNCOMPRESSED_MEDIA_EXTENSIONS.includes(getExtension(name));
}

export function getZipName(stem: string): string {
  return stem.trim().replace(/\.zip$/i, '') + ZIP_EXTENSION;
}

/** Returns the name of a single source, or of the directory that all sources share, or `null`. */
export function suggestZipStem(files: readonly FileInfo[], volumes: readonly Volume[]): string | null {
  const [{ name, path, isDirectory }] = files;
  if (files.length === 1) return isDirectory ? name : name.replace(/(.)\.[^.]*$/, '$1');
  const parentPath = getParentPath(path);
  const isShared = files.every((file) => getParentPath(file.path) === parentPath);
  return isShared && !volumes.some((volume) => volume.rootPath === parentPath) ? getBaseName(parentPath) : null;
}

export async function createZipRequest(
  services: Services,
  files: readonly FileInfo[],
  { name, destinationDirectory, password }: ZipOptions,
): Promise<TaskRequest> {
  const sourcePaths = getPaths(files);
  const sources = await listSourceTree(services.fileWriter, sourcePaths);
  const path = joinPath(destinationDirectory, name);
  if (sources.length > MAX_ENTRY_COUNT)
    throw new AppError('archive_too_many_entries', { path, maxCount: MAX_ENTRY_COUNT });
  const { totalBytes, fileCount } = getSourceTotals(sources);
  const subject = { path, name, isDirectory: false, sizeBytes: totalBytes, modifiedAt: truncateToSeconds(Date.now()) };
  return {
    kind: 'zip',
    subject,
    outputs: [subject],
    sourcePaths,
    destinationDirectory,
    totalBytes,
    fileCount,
    payload: { name, isEncrypted: password !== undefined },
    secret: password,
  };
}

export function createZipRunner({ archiveCodec, fileWriter }: Services): TaskRunner {
  return {
    async runTask({ sourcePaths, payload, secret, stagingDirectory, signal, reportProgress }) {
      const { name, isEncrypted } = payloadSchema.parse(payload);
      if (isEncrypted && secret === undefined) throw new AppError('archive_password_forgotten');
      const sources = (await listSourceTree(fileWriter, sourcePaths))
        // The destination may be inside a source.
        .filter((source) => source.path !== stagingDirectory)
        .map(({ path, relativePath, isDirectory }) => ({
          path,
          entryName: isDirectory ? `${relativePath}/` : relativePath,
          isCompressible: isCompressible(relativePath),
        }));
      await archiveCodec.createZip(
        { outputPath: joinPath(stagingDirectory, name), sources, password: secret },
        { signal, onProgress: reportProgress },
      );
    },
  };
}
