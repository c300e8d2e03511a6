import fs from 'node:fs';

import { GIB, MIB } from '@/constants/limits';
import { FAT32_MAX_FILE_BYTES } from '@/dev/stand-ins/storage/simulated-storage';
import { AppError } from '@/lib/errors';
import { createEngineFixture, createTransferRequest, DOWNLOAD } from '@/tests/utilities/operations';
import { INTERNAL_ROOT, SD_ROOT, USB_ROOT } from '@/tests/utilities/test-phone';

const FAT32 = { maxFileBytes: FAT32_MAX_FILE_BYTES };

describe('an SD card that is ejected during the second of three moved files', () => {
  async function moveAndEject() {
    const fixture = await createEngineFixture({
      [`${DOWNLOAD}/1`]: 'one',
      [`${DOWNLOAD}/2`]: 'two',
      [`${DOWNLOAD}/3`]: 'three',
    });
    const { phone, runRequest } = fixture;
    phone.services.fileWriter.onCopyChunk = ({ sourcePath }) => {
      if (sourcePath.endsWith('2')) phone.storage.updateVolume(SD_ROOT, { mounted: false });
    };
    const operation = await runRequest(
      createTransferRequest(
        'move',
        [1, 2, 3].map((name) => `${DOWNLOAD}/${name}`),
        SD_ROOT,
      ),
    );
    phone.services.fileWriter.onCopyChunk = undefined;
    async function remountCard(): Promise<void> {
      phone.storage.updateVolume(SD_ROOT, { mounted: true });
      await fixture.runtime.storageMonitor.refreshState();
      await fixture.runtime.lifecycle.waitUntilIdle();
    }
    return { ...fixture, operation, remountCard };
  }

  test('fails the move, and names the two intact sources', async () => {
    const { engine, operation, readFiles } = await moveAndEject();

    const unfinishedSteps = (await engine.listSteps(operation.id)).filter((step) => step.state !== 'done');

    expect(operation).toMatchObject({ state: 'failed', error: { code: 'volume_removed' }, doneFileCount: 1 });
    expect(unfinishedSteps.map((step) => [step.source.name, step.error])).toEqual([
      ['2', undefined],
      ['3', undefined],
    ]);
    expect(readFiles(DOWNLOAD)).toEqual({ 2: 'two', 3: 'three' });
  });

  test('loses its partial file when it is mounted again', async () => {
    const { phone, readFiles, remountCard } = await moveAndEject();
    expect(fs.readdirSync(`${phone.rootDirectory}/sd`)).toContain('2.partial');

    await remountCard();

    expect(readFiles(SD_ROOT)).toEqual({ 1: 'one' });
  });

  test('receives only the unfinished files on Retry', async () => {
    const { phone, engine, operation, remountCard } = await moveAndEject();
    await remountCard();
    const copiedPaths: string[] = [];
    phone.services.fileWriter.onCopyChunk = ({ sourcePath }) => void copiedPaths.push(sourcePath);

    engine.retryOperation(operation.id);

    expect(await engine.waitForOperation(operation.id)).toMatchObject({ state: 'done', doneFileCount: 3 });
    expect(copiedPaths).toEqual([`${DOWNLOAD}/2`, `${DOWNLOAD}/3`]);
  });

  test('keeps the operation in the journal until its partial file can be removed', async () => {
    const { engine, operation, readFiles, remountCard } = await moveAndEject();

    await engine.dismissOperation(operation.id);
    await remountCard();

    expect(readFiles(SD_ROOT)).toEqual({ 1: 'one' });
  });
});

test('a volume that accepts directories but rejects file writes fails the move and deletes no source', async () => {
  const { phone, runRequest, readFiles } = await createEngineFixture({
    [`${DOWNLOAD}/Trip/a`]: 'a',
    [`${DOWNLOAD}/Trip/b`]: 'b',
  });
  phone.services.fileWriter.onCopyChunk = ({ targetPath }) => {
    throw new AppError('permission_denied', { path: targetPath });
  };

  const operation = await runRequest(createTransferRequest('move', [`${DOWNLOAD}/Trip`], SD_ROOT));

  expect(operation).toMatchObject({ state: 'failed', error: { code: 'permission_denied', parameters: { name: 'a' } } });
  expect(readFiles(DOWNLOAD)).toEqual({ 'Trip/a': 'a', 'Trip/b': 'b' });
  expect(await phone.services.fileSystem.getFileInfo(`${SD_ROOT}/Trip`)).toBeNull();
});

test('one unreadable file does not stop the others', async () => {
  const { phone, runRequest, readFiles } = await createEngineFixture({
    [`${DOWNLOAD}/a`]: 'a',
    [`${DOWNLOAD}/b`]: 'b',
  });
  phone.services.fileWriter.onCopyChunk = ({ sourcePath }) => {
    if (sourcePath.endsWith('a')) throw new AppError('io_error', { path: sourcePath });
  };

  await runRequest(createTransferRequest('move', [`${DOWNLOAD}/a`, `${DOWNLOAD}/b`], SD_ROOT));

  expect([readFiles(DOWNLOAD), readFiles(SD_ROOT)]).toEqual([{ a: 'a' }, { b: 'b' }]);
});

test.each(['move', 'copy'] as const)('a %s to FAT keeps the modification time within two seconds', async (kind) => {
  const modifiedAt = new Date('2019-06-01T10:00:01Z');
  const { phone, runtime, runRequest } = await createEngineFixture({
    [`${DOWNLOAD}/a.jpg`]: { content: 'photo', modifiedAt },
  });
  phone.storage.updateVolume(SD_ROOT, FAT32);

  await runRequest(createTransferRequest(kind, [`${DOWNLOAD}/a.jpg`], SD_ROOT));

  // Recent is a query on the modifiedAt of the index.
  expect((await runtime.fileIndex.getFile(`${SD_ROOT}/a.jpg`))?.modifiedAt).toBe(Date.parse('2019-06-01T10:00:00Z'));
});

test('a 4 GiB file is refused by a known FAT32 drive before any write', async () => {
  const { phone, runRequest } = await createEngineFixture({ [`${DOWNLOAD}/film.mkv`]: { sizeBytes: 4 * GIB } });
  phone.storage.updateVolume(SD_ROOT, { ...FAT32, freeBytes: 20 * GIB });

  const result = runRequest(createTransferRequest('copy', [`${DOWNLOAD}/film.mkv`], SD_ROOT));

  await expect(result).rejects.toMatchObject({ code: 'file_too_large', parameters: { name: 'film.mkv' } });
  expect(phone.listFiles(SD_ROOT)).toEqual([]);
});

test('a size limit that only shows during the copy is named and leaves no partial file', async () => {
  const { phone, runRequest } = await createEngineFixture({ [`${DOWNLOAD}/film.mkv`]: { sizeBytes: 3 * MIB } });
  phone.services.fileWriter.onCopyChunk = () => phone.storage.updateVolume(SD_ROOT, { maxFileBytes: 2 * MIB });

  const operation = await runRequest(createTransferRequest('copy', [`${DOWNLOAD}/film.mkv`], SD_ROOT));

  expect(operation.error).toMatchObject({ code: 'file_too_large', parameters: { name: 'film.mkv' } });
  expect(phone.listFiles(SD_ROOT)).toEqual([]);
});

test('a 2 GB directory moves within a volume that has 100 MB free', async () => {
  const { phone, runRequest } = await createEngineFixture({ [`${DOWNLOAD}/Films/a.mkv`]: { sizeBytes: 2 * GIB } });
  phone.storage.updateVolume(INTERNAL_ROOT, { freeBytes: 100 * MIB });

  await runRequest(createTransferRequest('move', [`${DOWNLOAD}/Films`], `${INTERNAL_ROOT}/Movies`));

  expect(phone.listFiles(INTERNAL_ROOT)).toEqual(['Movies/Films/a.mkv']);
});

test('a copy that needs more than the free space is refused with both sizes', async () => {
  const { phone, runRequest } = await createEngineFixture({ [`${DOWNLOAD}/a`]: { sizeBytes: 2 * MIB } });
  phone.storage.updateVolume(SD_ROOT, { freeBytes: MIB });

  await expect(runRequest(createTransferRequest('copy', [`${DOWNLOAD}/a`], SD_ROOT))).rejects.toMatchObject({
    code: 'not_enough_space',
    parameters: { requiredBytes: 2 * MIB, freeBytes: MIB },
  });
});

test('a file with a 250-byte name is copied', async () => {
  const name = `${'ब'.repeat(82)}.pdf`;
  const { runRequest, readFiles } = await createEngineFixture({ [`${DOWNLOAD}/${name}`]: 'bill' });

  await runRequest(createTransferRequest('copy', [`${DOWNLOAD}/${name}`], SD_ROOT));

  expect(readFiles(SD_ROOT)).toEqual({ [name]: 'bill' });
});

test('a file and its namesake that ends in .partial are both copied', async () => {
  const files = { a: '0', x: 'whole', 'x.partial': 'own' };
  const { runRequest, readFiles } = await createEngineFixture(
    Object.fromEntries(Object.entries(files).map(([name, text]) => [`${DOWNLOAD}/${name}`, text])),
  );

  await runRequest(
    createTransferRequest(
      'copy',
      Object.keys(files).map((name) => `${DOWNLOAD}/${name}`),
      SD_ROOT,
    ),
  );

  expect(readFiles(SD_ROOT)).toEqual(files);
});

test('the media store learns every path of a photo that is moved twice and trashed', async () => {
  const paths = [`${DOWNLOAD}/a.jpg`, `${INTERNAL_ROOT}/Pictures/a.jpg`, `${SD_ROOT}/a.jpg`];
  const { phone, runRequest } = await createEngineFixture({ [paths[0]]: 'photo' });

  await runRequest(createTransferRequest('move', [paths[0]], `${INTERNAL_ROOT}/Pictures`));
  await runRequest(createTransferRequest('move', [paths[1]], SD_ROOT));
  await runRequest({ kind: 'trash', sourcePaths: [paths[2]] });

  const reportedPaths = phone.services.mediaStore.scannedPaths.filter((path) => path.endsWith('/a.jpg'));
  expect(reportedPaths).toEqual([paths[0], paths[1], paths[1], paths[2], paths[2]]);
});

test('a copy to a drive attached while the app runs is done only after its directory is flushed', async () => {
  const { phone, engine, runRequest } = await createEngineFixture({ [`${DOWNLOAD}/a`]: 'a' });
  phone.storage.addVolume('usb', `${phone.rootDirectory}/usb`);
  const flushes: unknown[] = [];
  jest.spyOn(phone.services.fileWriter, 'syncPaths').mockImplementation(async (paths) => {
    flushes.push({ paths, files: phone.listFiles(USB_ROOT), state: engine.store.getState().operations[0].state });
  });

  await runRequest(createTransferRequest('copy', [`${DOWNLOAD}/a`], USB_ROOT));

  expect(flushes).toEqual([{ paths: [USB_ROOT], files: ['a'], state: 'running' }]);
});

test('a copy that a drive silently shortens fails its size check and keeps the source', async () => {
  const { phone, runRequest, readFiles } = await createEngineFixture({ [`${DOWNLOAD}/a`]: 'content' });
  phone.services.fileWriter.onCopyChunk = ({ targetPath }) =>
    fs.truncateSync(phone.storage.resolveHostPath(targetPath), 3);

  const operation = await runRequest(createTransferRequest('move', [`${DOWNLOAD}/a`], SD_ROOT));

  expect([operation.error?.code, readFiles(DOWNLOAD), readFiles(SD_ROOT)]).toEqual(['io_error', { a: 'content' }, {}]);
});

test('a move to another volume can keep relative paths', async () => {
  const sourcePaths = [`${INTERNAL_ROOT}/DCIM/Camera/a.jpg`, `${DOWNLOAD}/a.jpg`];
  const { runRequest, readFiles } = await createEngineFixture({ [sourcePaths[0]]: '1', [sourcePaths[1]]: '2' });

  await runRequest({ ...createTransferRequest('move', sourcePaths, SD_ROOT), keepsRelativePaths: true });

  expect(readFiles(SD_ROOT)).toEqual({ 'DCIM/Camera/a.jpg': '1', 'Download/a.jpg': '2' });
});

test('a document of unknown size is imported from a drive that has no path', async () => {
  const { phone, runRequest, readFiles } = await createEngineFixture({ [`${SD_ROOT}/scan.pdf`]: 'scan' });
  phone.storage.updateVolume(SD_ROOT, { isPathAccessible: false });
  const path = phone.storage.createDocumentUri(`${SD_ROOT}/scan.pdf`);
  const documents = [{ path, name: '../scan.pdf', isDirectory: false, sizeBytes: 0, modifiedAt: 0 }];

  await runRequest({ kind: 'import', documents, destinationDirectory: DOWNLOAD });

  expect(readFiles(DOWNLOAD)).toEqual({ '.._scan.pdf': 'scan' });
});

test.each(['copy', 'move'] as const)('a %s to another volume keeps the mtime of a directory', async (kind) => {
  const modifiedAt = Date.parse('2019-05-04T10:00:00Z');
  const { phone, runRequest } = await createEngineFixture({ [`${DOWNLOAD}/Trip/a.jpg`]: 'a' });
  const { fileWriter } = phone.services;
  await fileWriter.setModificationTimes([{ path: `${DOWNLOAD}/Trip`, modifiedAt }]);

  await runRequest(createTransferRequest(kind, [`${DOWNLOAD}/Trip`], SD_ROOT));

  expect(await fileWriter.statPaths([`${SD_ROOT}/Trip`])).toMatchObject([{ modifiedAt }]);
});
