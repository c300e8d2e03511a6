import fs from 'node:fs';

import { KIB, MIB } from '@/constants/limits';
import { createIndexedPhone, type IndexedPhone } from '@/tests/utilities/indexed-phone';
import { INTERNAL_ROOT } from '@/tests/utilities/test-phone';

const LARGE_COPY = { content: 'video', sizeBytes: 17 * MIB };

async function findGroups({ cleaner: { duplicateFinder } }: IndexedPhone): Promise<string[][]> {
  await duplicateFinder.runScan();
  return (await duplicateFinder.listGroups()).map((group) => group.files.map((file) => file.name));
}

afterEach(() => jest.restoreAllMocks());

test('the group with the most redundant bytes comes first, and its newest file first', async () => {
  const indexedPhone = await createIndexedPhone({
    a: { content: 'xxx', ageDays: 1 },
    b: { content: 'xxx', ageDays: 2 },
    c: { content: 'yy', ageDays: 3 },
    d: { content: 'yy', ageDays: 2 },
    e: { content: 'yy', ageDays: 1 },
  });
  expect(await findGroups(indexedPhone)).toEqual([
    ['e', 'd', 'c'],
    ['a', 'b'],
  ]);
});

test('empty files form no group', async () => {
  expect(await findGroups(await createIndexedPhone({ a: '', b: '' }))).toEqual([]);
});

test('files in a trash directory form no group', async () => {
  const indexedPhone = await createIndexedPhone({
    a: 'x',
    b: 'x',
    '.trashed-1700000000-a': 'x',
    'Android/.Trash/a': 'x',
  });
  await findGroups(indexedPhone);
  await indexedPhone.operationEngine.runOperation({ kind: 'trash', sourcePaths: [`${INTERNAL_ROOT}/b`] });
  expect(await findGroups(indexedPhone)).toEqual([]);
});

test('every group is listed when there are more than a page of them', async () => {
  const files = Array.from({ length: 2200 }, (_, index) => [String(index), String(Math.floor(index / 2))]);
  expect(await findGroups(await createIndexedPhone(Object.fromEntries(files)))).toHaveLength(1100);
});

test('a file of a size of its own is never read', async () => {
  const indexedPhone = await createIndexedPhone({ a: 'x', b: 'xx' });
  await findGroups(indexedPhone);
  expect(indexedPhone.phone.services.fileHasher.hashedFileCount).toBe(0);
});

test('a file whose head differs is never read in full', async () => {
  const indexedPhone = await createIndexedPhone({ a: 'x', b: 'x', c: 'y' });
  await findGroups(indexedPhone);
  expect(indexedPhone.phone.services.fileHasher.hashedFileCount).toBe(2);
});

test('files that differ only after their head form no group', async () => {
  const head = 'x'.repeat(8 * KIB);
  expect(await findGroups(await createIndexedPhone({ a: `${head}a`, b: `${head}b` }))).toEqual([]);
});

test('a large file whose sample differs is never read in full', async () => {
  const indexedPhone = await createIndexedPhone({
    a: LARGE_COPY,
    b: LARGE_COPY,
    c: { ...LARGE_COPY, content: 'other' },
  });
  expect((await findGroups(indexedPhone)).map((names) => names.sort())).toEqual([['a', 'b']]);
  expect(indexedPhone.phone.services.fileHasher.hashedFileCount).toBe(2);
});

test('large files that differ only outside the sample form no group', async () => {
  const content = new Uint8Array(MIB).fill(1, MIB - 1);
  const indexedPhone = await createIndexedPhone({ a: { sizeBytes: 17 * MIB }, b: { content, sizeBytes: 17 * MIB } });
  expect(await findGroups(indexedPhone)).toEqual([]);
});

test('a second scan reads no content, even after a rename', async () => {
  const indexedPhone = await createIndexedPhone({ a: 'x', b: 'x', c: LARGE_COPY, d: LARGE_COPY });
  const { fileHasher, fileSystem } = indexedPhone.phone.services;
  await findGroups(indexedPhone);
  await indexedPhone.operationEngine.runOperation({ kind: 'rename', sourcePath: `${INTERNAL_ROOT}/a`, newName: 'e' });
  const reads = [
    jest.spyOn(fileHasher, 'hashFiles'),
    jest.spyOn(fileHasher, 'checksumFileHeads'),
    jest.spyOn(fileSystem, 'readBytes'),
  ];
  expect(await findGroups(indexedPhone)).toHaveLength(2);
  expect(reads.flatMap((read) => read.mock.calls as unknown[])).toEqual([]);
});

test('an edited file is hashed again', async () => {
  const indexedPhone = await createIndexedPhone({ a: { content: 'x', ageDays: 1 }, b: 'x' });
  await findGroups(indexedPhone);
  indexedPhone.phone.writeFiles({ [`${INTERNAL_ROOT}/a`]: 'y' });
  await indexedPhone.fileIndex.rescan('full');
  expect(await findGroups(indexedPhone)).toEqual([]);
});

test('a new copy of a file that an earlier scan found unique forms a group', async () => {
  const indexedPhone = await createIndexedPhone({ a: { content: 'x', ageDays: 1 }, b: 'y' });
  await findGroups(indexedPhone);
  indexedPhone.phone.writeFiles({ [`${INTERNAL_ROOT}/c`]: 'x' });
  await indexedPhone.fileIndex.rescan('full');
  expect(await findGroups(indexedPhone)).toEqual([['c', 'a']]);
});

test('a new copy of a hashed file is the only one read in full', async () => {
  const indexedPhone = await createIndexedPhone({ a: 'x', b: 'x' });
  await findGroups(indexedPhone);
  indexedPhone.phone.writeFiles({ [`${INTERNAL_ROOT}/c`]: 'x' });
  await indexedPhone.fileIndex.rescan('full');
  await findGroups(indexedPhone);
  expect(indexedPhone.phone.services.fileHasher.hashedFileCount).toBe(3);
});

test('a file edited into a copy during a scan forms a group in the next', async () => {
  const indexedPhone = await createIndexedPhone({ a: { content: 'x', ageDays: 1 }, b: { content: 'y', ageDays: 2 } });
  jest.spyOn(indexedPhone.phone.services.fileHasher, 'checksumFileHeads').mockImplementationOnce(async () => {
    indexedPhone.phone.writeFiles({ [`${INTERNAL_ROOT}/b`]: 'x' });
    await indexedPhone.fileIndex.rescan('full');
    return [1, 2];
  });
  await findGroups(indexedPhone);
  expect(await findGroups(indexedPhone)).toEqual([['b', 'a']]);
});

test.each(['checksumFileHeads', 'hashFiles'] as const)(
  'files that %s could not read are read again',
  async (method) => {
    const indexedPhone = await createIndexedPhone({ a: 'x', b: 'x' });
    jest.spyOn(indexedPhone.phone.services.fileHasher, method).mockResolvedValueOnce([null, null]);
    await findGroups(indexedPhone);
    expect(await findGroups(indexedPhone)).toHaveLength(1);
  },
);

test('files that vanished after indexing form no group', async () => {
  const indexedPhone = await createIndexedPhone({ a: 'x', b: 'x' });
  for (const name of ['a', 'b']) fs.rmSync(indexedPhone.phone.storage.resolveHostPath(`${INTERNAL_ROOT}/${name}`));
  expect(await findGroups(indexedPhone)).toEqual([]);
});

test('a paused scan shows the largest group and resumes without reading it again', async () => {
  const indexedPhone = await createIndexedPhone({ a: 'x', b: 'x', c: LARGE_COPY, d: LARGE_COPY });
  const { duplicateFinder } = indexedPhone.cleaner;
  const unsubscribe = duplicateFinder.store.subscribe(({ revision }) => {
    if (revision === 0) return;
    unsubscribe();
    duplicateFinder.pauseScan();
  });
  expect((await findGroups(indexedPhone)).flat().sort()).toEqual(['c', 'd']);
  const hashFiles = jest.spyOn(indexedPhone.phone.services.fileHasher, 'hashFiles');
  expect(await findGroups(indexedPhone)).toHaveLength(2);
  expect(hashFiles.mock.calls.flatMap(([paths]) => paths)).toHaveLength(2);
});

test('verifying copies reports the share of their bytes that has been read', async () => {
  const { duplicateFinder } = (await createIndexedPhone({ a: 'same', b: 'same' })).cleaner;
  const ratios: (number | null)[] = [];
  duplicateFinder.store.subscribe((state) => ratios.push(state.verifiedRatio));
  const pair = { path: `${INTERNAL_ROOT}/a`, keptPath: `${INTERNAL_ROOT}/b`, sizeBytes: 4 };
  await duplicateFinder.verifyCopies([pair], new AbortController().signal);
  expect(ratios).toEqual([0.5, 1, null]);
});
