import type { ExtractOptions } from '@/lib/archives/extraction';
import type { FileOperation } from '@/lib/operations/operation';
import type { Runtime } from '@/lib/runtime/runtime';

/** Opens and extracts `path` as the Archive screen does. Rejects when it cannot be opened. */
export async function extractFile(
  { archives, operationEngine }: Runtime,
  path: string,
  options: ExtractOptions,
): Promise<FileOperation> {
  const archive = await archives.openArchive(path);
  if (options.password) await archives.verifyPassword(archive, options.password);
  return operationEngine.runOperation(archives.createExtractRequest(archive, options));
}
