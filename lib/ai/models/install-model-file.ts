import type { ModelFile } from '@/data/model-catalog';
import { linkAbortController } from '@/lib/abort-signals';
import { AppError } from '@/lib/errors';
import { getParentPath } from '@/lib/files/paths';
import type { Services } from '@/lib/services';

import type { ModelVerifier } from './model-verifier';
import type { SharedModelDirectory } from './shared-model-directory';

export interface Installation {
  services: Services;
  directory: SharedModelDirectory;
  verifier: ModelVerifier;
  signal: AbortSignal;
  /** Rejects when the network must not be used now. */
  checkConnection(): Promise<void>;
  /** `fileBytes` counts the current file only. */
  reportProgress(state: 'downloading' | 'verifying', fileBytes: number): void;
}

/** Verifies a copy that is already in the directory, such as a sibling app's. */
export async function adoptExistingFile(
  file: ModelFile,
  { directory, verifier, signal }: Pick<Installation, 'directory' | 'verifier' | 'signal'>,
): Promise<boolean> {
  if (await verifier.isVerified(file)) return true;
  if (!(await verifier.hasExpectedContent(directory.getFilePath(file), file, signal))) return false;
  await verifier.markVerified(file);
  return true;
}

async function downloadRemainder(file: ModelFile, installation: Installation): Promise<void> {
  const { services, directory, signal, checkConnection, reportProgress } = installation;
  const path = directory.getPartialPath(file);
  const offsetBytes = await directory.getSizeBytes(path);
  if (offsetBytes >= file.sizeBytes) return;
  await checkConnection();
  await services.fileSystem.createDirectory(getParentPath(path));
  if (offsetBytes === 0) await services.fileSystem.writeTextFile(path, '');
  reportProgress('downloading', offsetBytes);

  const { controller, unlink } = linkAbortController(signal);
  let isOversized = false;
  function handleProgress(fileBytes: number): void {
    isOversized = fileBytes > file.sizeBytes;
    if (isOversized) controller.abort();
    else reportProgress('downloading', fileBytes);
  }
  try {
    const options = { signal: controller.signal, onProgress: handleProgress };
    await services.modelSource.downloadFile({ url: file.url, path, offsetBytes }, options);
  } catch (error) {
    // An oversized response fails the size check that follows.
    if (!isOversized) throw error;
  } finally {
    unlink();
  }
}

/** Makes `file` present and verified. A failed download keeps its partial file; wrong content is discarded. */
export async function installModelFile(file: ModelFile, installation: Installation): Promise<void> {
  const { directory, verifier, signal, reportProgress } = installation;
  const partialPath = directory.getPartialPath(file);
  if (await directory.getSizeBytes(directory.getFilePath(file))) reportProgress('verifying', file.sizeBytes);
  if (await adoptExistingFile(file, installation)) return directory.removePath(partialPath);

  await downloadRemainder(file, installation);
  reportProgress('verifying', file.sizeBytes);
  if (!(await verifier.hasExpectedContent(partialPath, file, signal))) {
    await directory.removePath(partialPath);
    throw new AppError('download_corrupt', { path: partialPath });
  }
  await directory.publishPartialFile(file);
  await verifier.markVerified(file);
}
