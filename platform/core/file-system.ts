import * as nativeFs from '@dr.pogodin/react-native-fs';

import { AppError } from '@/lib/errors';
import { truncateToSeconds, type FileInfo } from '@/lib/files/file-info';
import { convertPathToUri, getBaseName } from '@/lib/files/paths';
import type { FileSystem } from '@/lib/services/core/file-system';

type NativeStat = Pick<nativeFs.ReadDirResItemT, 'path' | 'size' | 'mtime' | 'isDirectory'>;

function createFileInfo(stat: NativeStat): FileInfo {
  const isDirectory = stat.isDirectory();
  return {
    path: stat.path,
    name: getBaseName(stat.path),
    isDirectory,
    sizeBytes: isDirectory ? 0 : stat.size,
    modifiedAt: truncateToSeconds(stat.mtime?.getTime() ?? 0),
  };
}

/** The library parses a path as a URI, so a colon in it would end a scheme. It strips "file://" without decoding. */
function convertPathToStreamUri(path: string): string {
  return convertPathToUri(path).replace('file://', 'file:');
}

/** The library reports a denied read as ENOENT or as a null pointer, so the code follows from whether `path` exists. */
async function mapReadErrors<Value>(path: string, readPromise: Promise<Value>): Promise<Value> {
  try {
    return await readPromise;
  } catch (cause) {
    throw new AppError((await nativeFs.exists(path)) ? 'permission_denied' : 'not_found', { path }, { cause });
  }
}

async function mapWriteErrors(path: string, writePromise: Promise<void>): Promise<void> {
  try {
    await writePromise;
  } catch (cause) {
    throw new AppError(String(cause).includes('ENOSPC') ? 'storage_full' : 'io_error', { path }, { cause });
  }
}

export const fileSystem: FileSystem = {
  listDirectory: async (path) => (await mapReadErrors(path, nativeFs.readDir(path))).map(createFileInfo),
  // stat rejects only when the path does not exist.
  getFileInfo: (path) => nativeFs.stat(path).then(createFileInfo, () => null),
  createDirectory: (path) => mapWriteErrors(path, nativeFs.mkdir(path)),
  async readBytes(path, offsetBytes, byteCount) {
    // read rejects at the end of a file instead of returning no bytes.
    const { size } = await mapReadErrors(path, nativeFs.stat(path));
    if (offsetBytes >= size) return new Uint8Array();
    const latin1Text = await mapReadErrors(
      path,
      nativeFs.read(convertPathToStreamUri(path), byteCount, offsetBytes, 'ascii'),
    );
    return Uint8Array.from(latin1Text, (character) => character.charCodeAt(0));
  },
  readTextFile: (path) => mapReadErrors(path, nativeFs.readFile(convertPathToStreamUri(path), 'utf8')),
  writeTextFile: (path, text) => mapWriteErrors(path, nativeFs.writeFile(convertPathToStreamUri(path), text, 'utf8')),
  getAppDirectories: async () => ({
    dataPath: nativeFs.DocumentDirectoryPath,
    cachePath: nativeFs.CachesDirectoryPath,
  }),
};
