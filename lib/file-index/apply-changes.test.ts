import fs from 'node:fs';

import fc from 'fast-check';

import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import { getRelativePath } from '@/lib/files/paths';
import { getTrashDirectory } from '@/lib/trash/trash-item';
import { createFiles, createIndexedPhone, type IndexedPhone } from '@/tests/utilities/indexed-phone';
import { INTERNAL_ROOT, SD_ROOT } from '@/tests/utilities/test-phone';

import type { PathChanges } from './path-changes';
import { readFiles } from './search-files';

const PHOTO_PATH = `${INTERNAL_ROOT}/Trip/Day 1/a.jpg`;

async function createRecognizedPhone(...otherPaths: string[]): Promise<IndexedPhone> {
  const indexedPhone = await createIndexedPhone(createFiles(PHOTO_PATH, ...otherPaths));
  await indexedPhone.fileIndex.setRecognizedContent(PHOTO_PATH, { text: 'lease', labels: [], docKind: null });
  return indexedPhone;
}

async function findPaths({ fileIndex }: IndexedPhone, text: string | null): Promise<string[]> {
  return (await fileIndex.listMatches({ filters: { ...EMPTY_FILTERS, text } })).map((file) => file.path).sort();
}

test('a renamed file is found by its new name and keeps its text', async () => {
  const indexedPhone = await createRecognizedPhone();
  await indexedPhone.operationEngine.runOperation({ kind: 'rename', sourcePath: PHOTO_PATH, newName: 'Flat.jpg' });
  expect(await findPaths(indexedPhone, 'flat lease')).toEqual([`${INTERNAL_ROOT}/Trip/Day 1/Flat.jpg`]);
});

test('a directory that changes only its case keeps its files', async () => {
  const indexedPhone = await createRecognizedPhone();
  await indexedPhone.operationEngine.runOperation({
    kind: 'rename',
    sourcePath: `${INTERNAL_ROOT}/Trip`,
    newName: 'TRIP',
  });
  expect(await findPaths(indexedPhone, 'lease')).toEqual([`${INTERNAL_ROOT}/TRIP/Day 1/a.jpg`]);
});

test('a directory moved to another volume keeps the text of its files', async () => {
  const indexedPhone = await createRecognizedPhone();
  await indexedPhone.operationEngine.runOperation({
    kind: 'move',
    sourcePaths: [`${INTERNAL_ROOT}/Trip`],
    destinationDirectory: SD_ROOT,
  });
  expect(await findPaths(indexedPhone, 'lease')).toEqual([`${SD_ROOT}/Trip/Day 1/a.jpg`]);
});

test('a directory moved onto another merges with it', async () => {
  const indexedPhone = await createRecognizedPhone('Old/Day 1/a.jpg', 'Old/Day 1/b.jpg');
  const [fromPath, toPath] = [`${INTERNAL_ROOT}/Trip`, `${INTERNAL_ROOT}/Old`];
  const [source, target] = [fromPath, toPath].map((path) => indexedPhone.phone.storage.resolveHostPath(path));
  fs.cpSync(source, target, { recursive: true, preserveTimestamps: true });
  fs.rmSync(source, { recursive: true });
  await indexedPhone.fileIndex.recordChanges({ moves: [{ fromPath, toPath }] });
  expect((await findPaths(indexedPhone, null)).map((path) => getRelativePath(path, toPath))).toEqual([
    'Day 1/a.jpg',
    'Day 1/b.jpg',
  ]);
  expect(await findPaths(indexedPhone, 'lease')).toEqual([`${toPath}/Day 1/a.jpg`]);
});

test.each([PHOTO_PATH, `${INTERNAL_ROOT}/Trip`])(
  'trashing %s hides the file, and Undo brings back its text',
  async (path) => {
    const indexedPhone = await createRecognizedPhone();
    const { operationEngine, fileIndex } = indexedPhone;
    const { id } = await operationEngine.runOperation({ kind: 'trash', sourcePaths: [path] });
    await fileIndex.rescan('full');
    expect(await findPaths(indexedPhone, null)).toEqual([]);
    await operationEngine.waitForOperation(await operationEngine.undoOperation(id));
    expect(await findPaths(indexedPhone, 'lease')).toEqual([PHOTO_PATH]);
  },
);

test('a file that is trashed after a search has read its id is left out', async () => {
  const indexedPhone = await createRecognizedPhone();
  const ids = await indexedPhone.database.queryRows<{ id: number }>('SELECT id FROM files');
  await indexedPhone.operationEngine.runOperation({ kind: 'trash', sourcePaths: [PHOTO_PATH] });
  expect(await readFiles(indexedPhone, [ids[0].id])).toEqual([]);
});

test('deleting a trashed file for good deletes its text', async () => {
  const { operationEngine, trash, database } = await createRecognizedPhone();
  await operationEngine.runOperation({ kind: 'trash', sourcePaths: [PHOTO_PATH] });
  await trash.deleteItems(await trash.listItems());
  expect(await database.queryRows('SELECT * FROM content_search')).toEqual([]);
});

test('a full scan deletes the text of a trashed file that another app removed', async () => {
  const { operationEngine, fileIndex, phone, database } = await createRecognizedPhone();
  await operationEngine.runOperation({ kind: 'trash', sourcePaths: [PHOTO_PATH] });
  fs.rmSync(phone.storage.resolveHostPath(getTrashDirectory(INTERNAL_ROOT)), { recursive: true });
  await fileIndex.rescan('full');
  expect(await database.queryRows('SELECT * FROM content_search')).toEqual([]);
});

test('an added directory is indexed with its whole subtree', async () => {
  const { phone, fileIndex, findNames } = await createIndexedPhone({});
  phone.writeFiles({ [PHOTO_PATH]: '' });
  await fileIndex.recordChanges({ addedPaths: [`${INTERNAL_ROOT}/Trip`] });
  expect(await findNames()).toEqual(['a.jpg']);
});

test('moves of one path are applied in their order', async () => {
  const indexedPhone = await createRecognizedPhone('new.jpg');
  const moves = [
    { fromPath: PHOTO_PATH, toPath: `${INTERNAL_ROOT}/Trip/old.jpg` },
    { fromPath: `${INTERNAL_ROOT}/new.jpg`, toPath: PHOTO_PATH },
    { fromPath: `${INTERNAL_ROOT}/Trip`, toPath: `${INTERNAL_ROOT}/Goa` },
    { fromPath: `${INTERNAL_ROOT}/Goa/old.jpg`, toPath: `${INTERNAL_ROOT}/last.jpg` },
  ];
  const { storage } = indexedPhone.phone;
  for (const move of moves) fs.renameSync(storage.resolveHostPath(move.fromPath), storage.resolveHostPath(move.toPath));
  await indexedPhone.fileIndex.recordChanges({ moves });
  expect(await findPaths(indexedPhone, 'lease')).toEqual([`${INTERNAL_ROOT}/last.jpg`]);
});

test('after any changes, the stored totals equal a count of the rows', async () => {
  const { phone, fileIndex, database } = await createIndexedPhone({});
  const directoryPaths = fc.constantFrom(`${INTERNAL_ROOT}/a`, `${INTERNAL_ROOT}/b`);
  const filePaths = fc
    .tuple(directoryPaths, fc.constantFrom('1.jpg', '2.jpg', '1.mp3', '1.mp4'))
    .map((parts) => parts.join('/'));
  const changes = fc.oneof(
    fc.record({ addedPaths: fc.array(filePaths) }),
    fc.record({ removedPaths: fc.array(fc.oneof(filePaths, directoryPaths), { maxLength: 1 }) }),
    ...[filePaths, directoryPaths].map((paths) =>
      fc.record({ moves: fc.array(fc.record({ fromPath: paths, toPath: paths })) }),
    ),
  );
  await fc.assert(
    fc.asyncProperty(changes, fc.nat(9), async (change: Partial<PathChanges>, sizeBytes) => {
      for (const path of change.addedPaths ?? []) phone.writeFiles({ [path]: { sizeBytes } });
      await fileIndex.recordChanges(change);
      expect(await database.queryRows('SELECT * FROM file_totals')).toEqual(
        await database.queryRows(
          'SELECT pattern_id, directory_id, category, count(*) AS file_count, sum(size_bytes) AS size_bytes FROM files GROUP BY 1, 2, 3',
        ),
      );
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('MediaStore hears of the old and the new path of a move', async () => {
  const { phone, fileIndex } = await createIndexedPhone({});
  await fileIndex.recordChanges({ moves: [{ fromPath: PHOTO_PATH, toPath: `${SD_ROOT}/a.jpg` }] });
  expect(phone.services.mediaStore.scannedPaths).toEqual([PHOTO_PATH, `${SD_ROOT}/a.jpg`]);
});
