import { isUtf8 } from 'node:buffer';
import fs from 'node:fs';
import { Readable } from 'node:stream';
import { TransformStream, WritableStream } from 'node:stream/web';

import type { Entry } from '@zip.js/zip.js';

import { AppError, type ErrorCode } from '@/lib/errors';
import type { ArchiveEntry, ZipSource } from '@/lib/services/archives/archive-codec';

import type { Content, EntryReader } from './entry-reader';
import { loadZipLibrary } from './zip-library';

export function findZipErrorCode(message: string): ErrorCode | undefined {
  const zip = loadZipLibrary();
  const errorCodes: Record<string, ErrorCode> = {
    [zip.ERR_INVALID_PASSWORD]: 'archive_wrong_password',
    [zip.ERR_ENCRYPTED]: 'archive_wrong_password',
    [zip.ERR_UNSUPPORTED_COMPRESSION]: 'archive_unsupported',
    [zip.ERR_UNSUPPORTED_ENCRYPTION]: 'archive_unsupported',
    [zip.ERR_SPLIT_ZIP_FILE]: 'archive_unsupported',
    [zip.ERR_EOCDR_NOT_FOUND]: 'archive_truncated',
    [zip.ERR_BAD_FORMAT]: 'archive_truncated',
  };
  return errorCodes[message];
}

function convertEntry(entry: Entry): ArchiveEntry {
  const rawName = Buffer.from(entry.rawFilename);
  const name = isUtf8(rawName) && !entry.extraFieldUnicodePath ? rawName.toString() : entry.filename;
  const plainKind = entry.directory ? 'directory' : 'file';
  return {
    name,
    kind: entry.symlink ? 'special' : plainKind,
    sizeBytes: entry.uncompressedSize,
    modifiedAt: entry.lastModDate.getTime(),
    zip: {
      method: entry.compressionMethod,
      compressedBytes: entry.compressedSize,
      isEncrypted: entry.encrypted,
      isNameUtf8: name === rawName.toString() && (entry.filenameUTF8 || name.length === rawName.length),
    },
  };
}

async function* readContent(entry: Entry, path: string, password?: string): Content {
  if (entry.directory) return;
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const content = Readable.fromWeb(readable);
  entry.getData(writable, { password, checkCrc32: true }).catch((error: Error) => content.destroy(error));
  try {
    yield* content;
  } catch (error) {
    // One wrong password in 256 passes the header check of ZipCrypto, and then looks like damage.
    throw entry.zipCrypto ? new AppError('archive_wrong_password', { path }) : error;
  }
}

export async function openZip(hostPath: string, path: string, password?: string): Promise<EntryReader> {
  const zip = loadZipLibrary();
  const blobReader = new zip.BlobReader(await fs.openAsBlob(hostPath));
  const reader = new zip.ZipReader(blobReader, { strictness: 'tolerant', filenameValidation: 'tolerant' });
  async function* readEntries(): EntryReader['entries'] {
    for await (const entry of reader.getEntriesGenerator()) {
      yield { entry: convertEntry(entry), openContent: () => readContent(entry, path, password) };
    }
  }
  return { format: 'zip', entries: readEntries() };
}

interface ZipOutput {
  writeChunk(chunk: Uint8Array): void;
  /** Is called before each source, with the size of its content. */
  startSource(sizeBytes: number): void;
}

/** The `path` of each source is a host path. */
export async function writeZip(sources: ZipSource[], password: string | undefined, output: ZipOutput): Promise<void> {
  const zip = loadZipLibrary();
  const writer = new zip.ZipWriter(new WritableStream({ write: output.writeChunk }), { useUnicodeFileNames: true });
  for (const { path, entryName, isCompressible } of sources) {
    const stat = fs.statSync(path);
    output.startSource(stat.isFile() ? stat.size : 0);
    if (stat.isDirectory()) {
      await writer.add(entryName, undefined, { directory: true, lastModDate: stat.mtime });
    } else {
      const content = new zip.BlobReader(await fs.openAsBlob(path));
      await writer.add(entryName, content, { password, lastModDate: stat.mtime, level: isCompressible ? 6 : 0 });
    }
  }
  await writer.close();
}
