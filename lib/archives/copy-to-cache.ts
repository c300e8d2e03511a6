import { joinPath } from '@/lib/files/paths';
import { throwFirstError } from '@/lib/operations/disk';
import { makeNameValid } from '@/lib/operations/names';
import type { Services } from '@/lib/services';
import type { PickedDocument } from '@/lib/services/archives/archive-picker';

/** Returns the path of a copy, which replaces the previous one. A ZIP needs the random access that a URI may lack. */
export async function copyToCache(
  { fileSystem, fileWriter }: Services,
  { uri, name }: PickedDocument,
): Promise<string> {
  const directoryPath = joinPath((await fileSystem.getAppDirectories()).cachePath, 'picked-archive');
  const targetPath = joinPath(directoryPath, makeNameValid(name));
  throwFirstError(await fileWriter.deleteTrees([directoryPath], {}), 'not_found');
  await fileSystem.createDirectory(directoryPath);
  const errors = await fileWriter.copyFiles([{ sourcePath: uri, targetPath, isResumed: false }], {});
  if (errors[0]) await fileWriter.deletePaths([targetPath]);
  throwFirstError(errors);
  return targetPath;
}
