import fs from 'node:fs';

import type { FileSystem } from '@/lib/services/core/file-system';
import { fileSystem as androidFileSystem } from '@/platform/core/file-system';
import { createTestPhone, INTERNAL_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

let mockPhone: TestPhone;

// Reproduces the library's Android behaviour: one error code for every failed read, a null mtime for zero, a
// rejection for a read at the end of a file, and a stream's path parsed as a URI.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const nodeFs: typeof fs = jest.requireActual('node:fs');
  const resolvePath = (path: string) => mockPhone.storage.resolveHostPath(path);
  function parseStreamPath(text: string): string {
    const uri = text.replace(/^file:\/\//, '');
    if (uri.startsWith('file:')) return decodeURIComponent(uri.slice('file:'.length));
    if (uri.includes(':')) throw new Error(`ENOENT: No content provider: ${uri}`);
    return uri;
  }
  function statPath(path: string) {
    const stat = nodeFs.statSync(resolvePath(path));
    return { path, size: stat.size, mtime: stat.mtimeMs ? stat.mtime : null, isDirectory: () => stat.isDirectory() };
  }
  return {
    exists: async (path: string) => nodeFs.existsSync(resolvePath(path)),
    stat: async (path: string) => statPath(path),
    readDir: async (path: string) =>
      nodeFs.readdirSync(mockPhone.storage.resolveListableHostPath(path)).map((name) => statPath(`${path}/${name}`)),
    async read(path: string, length: number, position: number) {
      const bytes = nodeFs.readFileSync(resolvePath(parseStreamPath(path))).subarray(position, position + length);
      if (bytes.length === 0) throw new Error('java.lang.AssertionError');
      return bytes.toString('latin1');
    },
  };
});

const FILE_PATH = `${INTERNAL_ROOT}/Download/a.bin`;

describe.each<[string, () => FileSystem]>([
  ['stand-in', () => mockPhone.services.fileSystem],
  ['Android adapter', () => androidFileSystem],
])('%s', (_name, getFileSystem) => {
  beforeEach(async () => {
    mockPhone = await createTestPhone({
      [FILE_PATH]: { content: Uint8Array.of(0, 200, 255), modifiedAt: new Date(1_700_000_000_750) },
      [`${INTERNAL_ROOT}/Android/data/`]: '',
    });
  });

  test('lists a file with its mtime in whole seconds', async () => {
    expect(await getFileSystem().listDirectory(`${INTERNAL_ROOT}/Download`)).toEqual([
      { path: FILE_PATH, name: 'a.bin', isDirectory: false, sizeBytes: 3, modifiedAt: 1_700_000_000_000 },
    ]);
  });

  test('reports an unreadable directory as permission_denied', async () => {
    await expect(getFileSystem().listDirectory(`${INTERNAL_ROOT}/Android/data`)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  test('reports an absent directory as not_found', async () => {
    await expect(getFileSystem().listDirectory(`${INTERNAL_ROOT}/absent`)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('gives null for the stat of an absent path', async () => {
    expect(await getFileSystem().getFileInfo(`${INTERNAL_ROOT}/absent`)).toBeNull();
  });

  test('reads bytes above 127 unchanged', async () => {
    expect([...(await getFileSystem().readBytes(FILE_PATH, 1, 10))]).toEqual([200, 255]);
  });

  test('reads a file whose name has a colon and a percent sign', async () => {
    const path = `${INTERNAL_ROOT}/Download/12:30 100%.txt`;
    fs.writeFileSync(mockPhone.storage.resolveHostPath(path), 'a');

    expect([...(await getFileSystem().readBytes(path, 0, 10))]).toEqual([97]);
  });

  test('reads no bytes at the end of a file', async () => {
    expect(await getFileSystem().readBytes(FILE_PATH, 3, 10)).toHaveLength(0);
  });
});
