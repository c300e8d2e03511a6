import fs from 'node:fs';
import { gzipSync } from 'node:zlib';

import { createRawZip, createTarGz } from '@/tests/archives/create-archives';
import { extractFile } from '@/tests/archives/extract-file';
import { findStoredText } from '@/tests/utilities/find-stored-text';
import { createTestPhone, INTERNAL_ROOT, SD_ROOT, type FileSpec } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

import { copyToCache } from './copy-to-cache';
import type { ExtractOptions } from './extraction';

const OUTPUT_DIRECTORY = `${SD_ROOT}/Output`;
const TWO_FILES = [
  { name: 'a.txt', content: 'first' },
  { name: 'sub/b.txt', content: 'second' },
];

/** A TAR that holds a.txt, compressed with bzip2 and with xz, in base64. Node has neither compressor. */
const COMPRESSED_TARS = {
  'Trip.tar.bz2':
    'QlpoOTFBWSZTWYB/fQoAAG/7gMkAAAJAAX+AAAhhIB5ABAggAFQ0mibSZNMaRptQSSnlHqBoADf+Xy6EDwhCKUkl2hAhk092cvCJYDi0Bor7PwgU4WcqcxMYu3t9LtmG2n0REB+LuSKcKEhAP76FAA==',
  'Trip.tar.xz':
    '/Td6WFoAAATm1rRGAgAhARYAAAB0L+Wj4Cf/AGJdADCLiofEDvKXpPh1PcWp7dmXqh9vLIrcgbDi6PNt4vUC3am2DqBpLiyAuVEVevJuw92VCiPa2MKEl4hoQ/aPMkgGhfobvw6NZmFELHYiN/Z7r3i9bK1TQAsalf7K0mq4PRkAAAAAHTBD5Ifm6fUAAX6AUAAAAFwHloixxGf7AgAAAAAEWVo=',
};

async function createOutputFixture(files: Record<string, FileSpec>) {
  const phone = await createTestPhone({ [`${OUTPUT_DIRECTORY}/`]: '', ...files });
  const runtime = await phone.startTestRuntime();
  const readOutput = () =>
    Object.fromEntries(
      phone.listFiles(OUTPUT_DIRECTORY).map((path) => [path, phone.readText(`${OUTPUT_DIRECTORY}/${path}`)]),
    );
  const listOutputNames = () => fs.readdirSync(phone.storage.resolveHostPath(OUTPUT_DIRECTORY));
  return { phone, runtime, readOutput, listOutputNames };
}

async function createArchiveFixture(content: Uint8Array, name = 'Trip.zip') {
  const path = `${INTERNAL_ROOT}/${name}`;
  const fixture = await createOutputFixture({ [path]: { content } });
  const extractArchive = (options: Partial<ExtractOptions> = {}) =>
    extractFile(fixture.runtime, path, { destinationDirectory: OUTPUT_DIRECTORY, ...options });
  return { ...fixture, path, extractArchive };
}

async function extractToMap(content: Uint8Array, name?: string) {
  const { extractArchive, readOutput } = await createArchiveFixture(content, name);
  expect(await extractArchive()).toMatchObject({ state: 'done' });
  return readOutput();
}

describe('extraction', () => {
  test('gathers several top-level entries in a directory named after the archive', async () => {
    expect(await extractToMap(createRawZip(TWO_FILES))).toEqual({ 'Trip/a.txt': 'first', 'Trip/sub/b.txt': 'second' });
  });

  test('adds no directory around a single top-level entry', async () => {
    expect(await extractToMap(createRawZip([TWO_FILES[1]]))).toEqual({ 'sub/b.txt': 'second' });
  });

  test('puts a selected entry directly into the destination', async () => {
    const { extractArchive, readOutput } = await createArchiveFixture(createRawZip(TWO_FILES));
    await extractArchive({ selectedPaths: ['sub/b.txt'] });
    expect(readOutput()).toEqual({ 'b.txt': 'second' });
  });

  test('recognises the format by content', async () => {
    expect(await extractToMap(await createTarGz([TWO_FILES[0]]), 'Trip.zip')).toEqual({ 'a.txt': 'first' });
  });

  test.each(Object.entries(COMPRESSED_TARS))('extracts %s', async (name, base64Content) => {
    expect(await extractToMap(Buffer.from(base64Content, 'base64'), name)).toEqual({ 'a.txt': 'first' });
  });

  test('names the content of a GZ after the archive', async () => {
    expect(await extractToMap(gzipSync('log line'), 'app.log.gz')).toEqual({ 'app.log': 'log line' });
  });

  test('decodes a name without the UTF-8 flag as CP437', async () => {
    const name = Buffer.from('M\x81ller.txt', 'latin1');
    expect(await extractToMap(createRawZip([{ name, content: 'x' }]))).toEqual({ 'Müller.txt': 'x' });
  });

  test('keeps entries with Chinese legacy names distinct', async () => {
    const entries = ['d6d0cec4', 'b2e2cad4', 'd5d5c6ac'].map((hex) => ({
      name: Buffer.from(hex, 'hex'),
      content: hex,
    }));
    expect(Object.values(await extractToMap(createRawZip(entries))).sort()).toEqual([
      'b2e2cad4',
      'd5d5c6ac',
      'd6d0cec4',
    ]);
  });

  test('reads the unflagged UTF-8 name of a stored macOS entry with a data descriptor', async () => {
    const entry = { name: Buffer.from('बिल.txt'), content: 'x', hasDataDescriptor: true };
    expect(await extractToMap(createRawZip([entry]))).toEqual({ 'बिल.txt': 'x' });
  });

  test('keeps traversing and absolute names inside the destination', async () => {
    const entries = ['../../a.txt', '/b.txt', '..\\c.txt'].map((name) => ({ name }));
    expect(Object.keys(await extractToMap(createRawZip(entries)))).toEqual(['Trip/a.txt', 'Trip/b.txt', 'Trip/c.txt']);
  });

  test('gives names that Android rejects or equates valid, distinct names', async () => {
    const entries = ['a:b.txt', 'A_B.txt'].map((name) => ({ name, content: name }));
    expect(await extractToMap(createRawZip(entries))).toEqual({
      'Trip/a_b.txt': 'a:b.txt',
      'Trip/A_B (1).txt': 'A_B.txt',
    });
  });

  describe('of a TAR with links', () => {
    async function createLinkFixture() {
      const archive = await createTarGz([
        TWO_FILES[0],
        { name: 'hard.txt', type: 'link', linkname: './a.txt' },
        { name: 'soft.txt', type: 'symlink', linkname: 'a.txt' },
      ]);
      return createArchiveFixture(archive, 'Trip.tar.gz');
    }

    test('writes a copy for the hard link only', async () => {
      const { extractArchive, readOutput } = await createLinkFixture();
      await extractArchive();
      expect(readOutput()).toEqual({ 'Trip/a.txt': 'first', 'Trip/hard.txt': 'first' });
    });

    test('counts the symbolic link as skipped', async () => {
      const { runtime, path } = await createLinkFixture();
      expect((await runtime.archives.openArchive(path)).skippedCount).toBe(1);
    });
  });

  test('extracts a picked document from its copy', async () => {
    const { phone, runtime, path, readOutput } = await createArchiveFixture(createRawZip([TWO_FILES[0]]));
    const copyPath = await copyToCache(phone.services, { uri: phone.storage.createDocumentUri(path), name: 'New.zip' });
    await extractFile(runtime, copyPath, { destinationDirectory: OUTPUT_DIRECTORY });
    expect(readOutput()).toEqual({ 'a.txt': 'first' });
  });

  test('replaces the copy of the previously picked document', async () => {
    const { phone, path } = await createArchiveFixture(createRawZip([TWO_FILES[0]]));
    const uri = phone.storage.createDocumentUri(path);
    const oldPath = await copyToCache(phone.services, { uri, name: 'Old.zip' });
    await copyToCache(phone.services, { uri, name: 'New.zip' });
    expect(await phone.services.fileSystem.getFileInfo(oldPath)).toBeNull();
  });

  test('never overwrites an existing file', async () => {
    const { phone, extractArchive, readOutput } = await createArchiveFixture(createRawZip([TWO_FILES[0]]));
    phone.writeFiles({ [`${OUTPUT_DIRECTORY}/a.txt`]: 'mine' });
    await extractArchive();
    expect(readOutput()).toEqual({ 'a.txt': 'mine', 'a (1).txt': 'first' });
  });

  test.each([
    ['a CRC error in the last entry', 'archive_damaged', { crc: 1 }],
    ['an unknown compression method', 'archive_unsupported', { method: 98 }],
  ])('leaves nothing after %s', async (_description, code, fault) => {
    const { extractArchive, listOutputNames } = await createArchiveFixture(
      createRawZip([TWO_FILES[0], { ...TWO_FILES[1], ...fault }]),
    );
    expect(await extractArchive()).toMatchObject({ state: 'failed', error: { code } });
    expect(listOutputNames()).toEqual([]);
  });

  test('reports a wrong gzip trailer as damage', async () => {
    const archive = await createTarGz(TWO_FILES);
    archive[archive.length - 6] ^= 1;
    await expect((await createArchiveFixture(archive)).extractArchive()).rejects.toMatchObject({
      code: 'archive_damaged',
    });
  });

  test('reports a 7z file as unsupported', async () => {
    const { extractArchive } = await createArchiveFixture(Buffer.from('377abcaf271c0004', 'hex'));
    await expect(extractArchive()).rejects.toMatchObject({ code: 'archive_unsupported' });
  });

  test('refuses output beyond the free space before writing', async () => {
    const { phone, extractArchive, listOutputNames } = await createArchiveFixture(createRawZip(TWO_FILES));
    phone.storage.updateVolume(SD_ROOT, { freeBytes: 5 });
    const error = await extractArchive().then(
      (operation) => operation.error,
      (rejection) => rejection,
    );
    expect(error.parameters).toMatchObject({ requiredBytes: 11, freeBytes: 5 });
    expect(listOutputNames()).toEqual([]);
  });

  test('leaves nothing when cancelled', async () => {
    const { phone, runtime, extractArchive, listOutputNames } = await createArchiveFixture(createRawZip(TWO_FILES));
    phone.services.archiveCodec.isExtractionStalled = true;
    const extraction = extractArchive();
    await waitUntil(() => phone.listFiles(OUTPUT_DIRECTORY).length === 2);
    runtime.operationEngine.cancelOperation(runtime.operationEngine.store.getState().operations[0].id);
    expect(await extraction).toMatchObject({ state: 'cancelled' });
    expect(listOutputNames()).toEqual([]);
  });
});

describe('ZIP creation', () => {
  const SOURCES = {
    [`${INTERNAL_ROOT}/Papers/sub/बिल.pdf`]: 'bill',
    [`${INTERNAL_ROOT}/Papers/empty/`]: '',
    [`${INTERNAL_ROOT}/Other/Papers/a.txt`]: 'other',
  };

  async function createZip(sourcePaths: string[], password?: string, destinationDirectory = INTERNAL_ROOT) {
    const fixture = await createOutputFixture(SOURCES);
    const { archives, operationEngine, services } = fixture.runtime;
    const files = (await services.fileWriter.statPaths(sourcePaths.map((path) => `${INTERNAL_ROOT}/${path}`))).flatMap(
      (file) => file ?? [],
    );
    await operationEngine.runOperation(
      await archives.createZipRequest(files, { name: 'New.zip', destinationDirectory, password }),
    );
    const path = `${destinationDirectory}/New.zip`;
    const entryNames = (await archives.openArchive(path)).listing.entries.map((entry) => entry.name).sort();
    const extractArchive = (candidate?: string) =>
      extractFile(fixture.runtime, path, { destinationDirectory: OUTPUT_DIRECTORY, password: candidate });
    return { ...fixture, entryNames, extractArchive };
  }

  test('keeps the selected directory, Hindi names and empty directories', async () => {
    expect((await createZip(['Papers'])).entryNames).toEqual([
      'Papers/',
      'Papers/empty/',
      'Papers/sub/',
      'Papers/sub/बिल.pdf',
    ]);
  });

  test('numbers selected directories that have one name', async () => {
    expect((await createZip(['Papers', 'Other/Papers'])).entryNames).toContain('Papers (1)/a.txt');
  });

  test('leaves its own staging directory out', async () => {
    const { entryNames } = await createZip(['Other/Papers'], undefined, `${INTERNAL_ROOT}/Other/Papers`);
    expect(entryNames).toEqual(['Papers/', 'Papers/a.txt']);
  });

  test('opens with its password after a wrong one', async () => {
    const { extractArchive, readOutput } = await createZip(['Papers'], 'correct horse');
    await expect(extractArchive('wrong')).rejects.toMatchObject({ code: 'archive_wrong_password' });
    await extractArchive('correct horse');
    expect(readOutput()).toEqual({ 'Papers/sub/बिल.pdf': 'bill' });
  });

  test('stores the password nowhere', async () => {
    const { phone, extractArchive } = await createZip(['Papers'], 'correct horse');
    await extractArchive('correct horse');
    expect(findStoredText(phone, 'correct horse')).toEqual([]);
  });
});
