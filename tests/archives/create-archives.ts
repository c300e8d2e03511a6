import { buffer } from 'node:stream/consumers';
import { crc32, gzipSync } from 'node:zlib';

import { pack, type Header } from 'tar-stream';

export interface RawZipEntry {
  /** Bytes are stored as they are, and never flagged as UTF-8. */
  name: string | Uint8Array;
  content?: string;
  method?: number;
  hasDataDescriptor?: boolean;
  /** Replaces the true value. */
  crc?: number;
}

function encodeFields(...fields: [value: number, byteCount: number][]): Buffer {
  return Buffer.concat(
    fields.map(([value, byteCount]) => {
      const bytes = Buffer.alloc(byteCount);
      bytes.writeUIntLE(value, 0, byteCount);
      return bytes;
    }),
  );
}

/** Writes an uncompressed ZIP field by field, because libraries refuse to write the names and faults under test. */
export function createRawZip(entries: RawZipEntry[]): Buffer {
  const [localRecords, centralRecords]: Buffer[][] = [[], []];
  let offset = 0;
  for (const { name, content = '', method = 0, hasDataDescriptor, crc = crc32(content) } of entries) {
    const [nameBytes, data] = [Buffer.from(name), Buffer.from(content)];
    const flags = (typeof name === 'string' ? 0x800 : 0) | (hasDataDescriptor ? 8 : 0);
    const start = encodeFields([20, 2], [flags, 2], [method, 2], [0, 2], [0x5021, 2]);
    const sizes = encodeFields([crc, 4], [data.length, 4], [data.length, 4]);
    const lengths = encodeFields([nameBytes.length, 2], [0, 2]);
    const location = Buffer.concat([Buffer.alloc(10), encodeFields([offset, 4])]);
    const [localSizes, descriptor] = hasDataDescriptor
      ? [Buffer.alloc(12), Buffer.concat([Buffer.from('PK\x07\x08'), sizes])]
      : [sizes, Buffer.alloc(0)];
    centralRecords.push(Buffer.concat([Buffer.from('PK\x01\x02\x14\x00'), start, sizes, lengths, location, nameBytes]));
    const localRecord = Buffer.concat([
      Buffer.from('PK\x03\x04'),
      start,
      localSizes,
      lengths,
      nameBytes,
      data,
      descriptor,
    ]);
    localRecords.push(localRecord);
    offset += localRecord.length;
  }
  const directory = Buffer.concat(centralRecords);
  const entryCount = entries.length % 0x10000;
  const end = encodeFields([0, 4], [entryCount, 2], [entryCount, 2], [directory.length, 4], [offset, 4], [0, 2]);
  return Buffer.concat([Buffer.concat(localRecords), directory, Buffer.from('PK\x05\x06'), end]);
}

export async function createTarGz(entries: (Partial<Header> & { name: string; content?: string })[]): Promise<Buffer> {
  const tar = pack();
  for (const { content = '', ...header } of entries) tar.entry(header, content);
  tar.finalize();
  return gzipSync(await buffer(tar));
}
