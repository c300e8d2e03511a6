import fs from 'node:fs';
import nodePath from 'node:path';

import { convertNodeError, mapNodeErrors } from '@/dev/stand-ins/storage/node-errors';
import type { SimulatedStorage } from '@/dev/stand-ins/storage/simulated-storage';
import { groupBy } from '@/lib/collections';
import { AppError, throwIfCancelled } from '@/lib/errors';
import { joinPath } from '@/lib/files/paths';
import type { ArchiveCodec, ArchiveEntry } from '@/lib/services/archives/archive-codec';
import type { TaskOptions } from '@/lib/services/task-options';

import { UNKNOWN_SIZE, type Content, type EntryReader } from './entry-reader';
import { openStream, readHeader } from './stream-formats';
import { findZipErrorCode, openZip, writeZip } from './zip-format';

const UNSUPPORTED_SIGNATURES = ['7z\xbc\xaf', 'Rar!', '(\xb5/\xfd', '\x04"M\x18', 'LZIP', '\x1f\x9d'];

function convertDecoderError(error: NodeJS.ErrnoException, path: string): AppError {
  if (error instanceof AppError || error.syscall) return convertNodeError(error, path);
  const fallbackCode = /unexpected end/i.test(error.message) ? 'archive_truncated' : 'archive_damaged';
  return new AppError(findZipErrorCode(error.message) ?? fallbackCode, { path }, { cause: error });
}

function createByteCounter({ signal, onProgress }: TaskOptions): (byteCount: number) => void {
  let doneBytes = 0;
  return (byteCount) => {
    throwIfCancelled(signal);
    doneBytes += byteCount;
    onProgress?.(doneBytes);
  };
}

export function createArchiveCodec(storage: SimulatedStorage): ArchiveCodec {
  async function readArchive<Value>(
    path: string,
    password: string | undefined,
    readEntries: (reader: EntryReader) => Promise<Value>,
  ): Promise<Value> {
    try {
      const hostPath = storage.resolveHostPath(path);
      const header = await readHeader(fs.createReadStream(hostPath));
      const reader = header.startsWith('PK') ? openZip(hostPath, path, password) : openStream(hostPath, header);
      const isUnsupported = UNSUPPORTED_SIGNATURES.some((signature) => header.startsWith(signature));
      const openedReader = await reader;
      if (!openedReader) throw new AppError(isUnsupported ? 'archive_unsupported' : 'archive_unrecognized', { path });
      return await readEntries(openedReader);
    } catch (error) {
      throw convertDecoderError(error as Error, path);
    }
  }

  function createFile(path: string): string {
    const hostPath = storage.resolveWritableHostPath(path);
    fs.mkdirSync(nodePath.dirname(hostPath), { recursive: true });
    fs.writeFileSync(hostPath, '', { flag: 'wx' });
    return hostPath;
  }

  function appendChunk(path: string, chunk: Uint8Array): void {
    storage.allocateBytes(path, chunk.length);
    fs.appendFileSync(storage.resolveWritableHostPath(path), chunk);
  }

  async function measureContent(content: Content, maxBytes: number): Promise<number> {
    let sizeBytes = 0;
    for await (const chunk of content) {
      sizeBytes += chunk.length;
      if (sizeBytes > maxBytes) break;
    }
    return sizeBytes;
  }

  return {
    listArchive: (path, limits, { signal }) =>
      readArchive(path, undefined, async ({ format, entries: storedEntries }) => {
        const entries: ArchiveEntry[] = [];
        let [totalNameLength, expandedBytes] = [0, 0];
        for await (const { entry, openContent } of storedEntries) {
          throwIfCancelled(signal);
          totalNameLength += entry.name.length;
          if (entries.push(entry) > limits.maxEntryCount || totalNameLength > limits.maxTotalNameLength) {
            throw new AppError('archive_too_many_entries', { path, maxCount: limits.maxEntryCount });
          }
          if (entry.sizeBytes === UNKNOWN_SIZE)
            entry.sizeBytes = await measureContent(openContent(), limits.maxExpandedBytes);
          if (format !== 'zip' && format !== 'tar') expandedBytes += entry.sizeBytes;
          if (expandedBytes > limits.maxExpandedBytes) throw new AppError('archive_too_large', { path });
        }
        return { format, hasPrefix: false, entries };
      }),

    verifyPassword: (path, entryIndex, password) =>
      readArchive(path, password, async ({ entries }) => {
        let index = 0;
        for await (const { openContent } of entries) {
          if (index++ === entryIndex) await measureContent(openContent(), Infinity);
        }
      }),

    extractArchive: ({ archivePath, outputDirectory, targets, password }, options) =>
      readArchive(archivePath, password, async ({ entries }) => {
        const targetsByEntry = groupBy(targets, (target) => target.entryIndex);
        const addProgress = createByteCounter(options);
        let entryIndex = 0;
        for await (const { entry, openContent } of entries) {
          const entryTargets = targetsByEntry.get(entryIndex++);
          if (!entryTargets) continue;
          const paths = entryTargets.map((target) => joinPath(outputDirectory, target.relativePath));
          const hostPaths = paths.map(createFile);
          let remainingBytes = entryTargets[0].sizeBytes;
          for await (const chunk of openContent()) {
            remainingBytes -= chunk.length;
            if (remainingBytes < 0) break;
            paths.forEach((path) => appendChunk(path, chunk));
            addProgress(chunk.length * paths.length);
          }
          if (remainingBytes !== 0) throw new AppError('archive_damaged', { path: archivePath });
          hostPaths.forEach((hostPath) => fs.utimesSync(hostPath, entry.modifiedAt / 1000, entry.modifiedAt / 1000));
        }
      }),

    createZip: ({ outputPath, sources, password }, options) =>
      mapNodeErrors(outputPath, () => {
        createFile(outputPath);
        return writeZip(
          sources.map((source) => ({ ...source, path: storage.resolveHostPath(source.path) })),
          password,
          { writeChunk: (chunk) => appendChunk(outputPath, chunk), startSource: createByteCounter(options) },
        );
      }),
  };
}
