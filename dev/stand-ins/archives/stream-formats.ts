import fs from 'node:fs';
import { PassThrough, pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import type { Header } from 'tar-stream';

import { requireOutsideJest } from '@/dev/require-outside-jest';
import type { ArchiveEntry } from '@/lib/services/archives/archive-codec';

import { UNKNOWN_SIZE, type Content, type EntryReader } from './entry-reader';

const TAR_MAGIC_OFFSET = 257;
const TAR_RECORD_BYTES = 512;

const ignoreResult = (): void => undefined;

// pipeline destroys its last stream with any failure, which is where the reader meets it.
function decodeGzip(input: Readable): Readable {
  return pipeline(input, createGunzip(), ignoreResult);
}

function decodeBzip2(input: Readable): Readable {
  const unbzip2: typeof import('unbzip2-stream') = requireOutsideJest('unbzip2-stream');
  return pipeline(input, unbzip2(), new PassThrough(), ignoreResult);
}

function decodeXz(input: Readable): Readable {
  const { XzReadableStream } = requireOutsideJest('xz-decompress');
  return Readable.fromWeb(new XzReadableStream(Readable.toWeb(input)));
}

const COMPRESSIONS = [
  { name: 'gz', signature: '\x1f\x8b', decodeStream: decodeGzip },
  { name: 'bz2', signature: 'BZh', decodeStream: decodeBzip2 },
  { name: 'xz', signature: '\xfd7zXZ', decodeStream: decodeXz },
] as const;

const ENTRY_KINDS: Partial<Record<NonNullable<Header['type']>, ArchiveEntry['kind']>> = {
  file: 'file',
  'contiguous-file': 'file',
  directory: 'directory',
  link: 'hard_link',
};

/** Returns the first record of `input` as Latin-1 text, and closes `input`. */
export async function readHeader(input: Readable): Promise<string> {
  let header = '';
  for await (const chunk of input) {
    header += Buffer.from(chunk.subarray(0, TAR_RECORD_BYTES)).toString('latin1');
    if (header.length >= TAR_RECORD_BYTES) break;
  }
  return header;
}

async function* readTarEntries(input: Readable): EntryReader['entries'] {
  const { extract }: typeof import('tar-stream') = requireOutsideJest('tar-stream');
  const tar = extract();
  input.on('error', (error) => tar.destroy(error)).pipe(tar);
  try {
    for await (const content of tar) {
      const { name, type, size = 0, mtime, linkname } = content.header;
      const kind = ENTRY_KINDS[type ?? 'file'] ?? 'special';
      const linkTarget = kind === 'hard_link' ? (linkname ?? '') : undefined;
      yield {
        entry: { name, kind, sizeBytes: size, modifiedAt: Number(mtime), linkTarget },
        openContent: () => content as Content,
      };
      content.resume();
    }
  } finally {
    input.destroy();
  }
}

/** Returns `null` when `header` is that of neither a TAR nor a compressed file. */
export async function openStream(hostPath: string, header: string): Promise<EntryReader | null> {
  const isTarHeader = (text: string): boolean => text.startsWith('ustar', TAR_MAGIC_OFFSET);
  if (isTarHeader(header)) return { format: 'tar', entries: readTarEntries(fs.createReadStream(hostPath)) };
  const compression = COMPRESSIONS.find(({ signature }) => header.startsWith(signature));
  if (!compression) return null;
  const openContent = (): Readable => compression.decodeStream(fs.createReadStream(hostPath));
  if (isTarHeader(await readHeader(openContent()))) {
    return { format: `tar.${compression.name}`, entries: readTarEntries(openContent()) };
  }
  const entry = { name: '', kind: 'file', sizeBytes: UNKNOWN_SIZE, modifiedAt: fs.statSync(hostPath).mtimeMs };
  return { format: compression.name, entries: Readable.from([{ entry, openContent }]) };
}
