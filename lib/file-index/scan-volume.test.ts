import fs from 'node:fs';

import { DAY_MS } from '@/constants/limits';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import { createFiles, createIndexedPhone } from '@/tests/utilities/indexed-phone';
import { createTestPhone, INTERNAL_ROOT, SD_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

const CONTENT = { text: 'lease', labels: [], docKind: null };
const MANY_NAMES = Array.from({ length: 2100 }, (_, index) => `many/${String(index).padStart(4, '0')}`);

const getHostPath = (phone: TestPhone, relativePath: string) =>
  phone.storage.resolveHostPath(`${INTERNAL_ROOT}/${relativePath}`);

/** Returns a scanned phone whose directories `a` and `b` are old enough for their mtime to be trusted. */
async function createSettledPhone() {
  const indexedPhone = await createIndexedPhone({ 'a/one': '1', 'b/two': '2' });
  for (const name of ['a', 'b']) fs.utimesSync(getHostPath(indexedPhone.phone, name), 1000, 1000);
  await indexedPhone.fileIndex.rescan('full');
  return indexedPhone;
}

afterEach(() => jest.restoreAllMocks());

test('hidden files, partial files and trash directories stay out of results', async () => {
  const { findNames } = await createIndexedPhone(
    createFiles(
      'a.jpg',
      '.trashed-1700000000-a.jpg',
      'b.mp4.partial',
      'Android/.Trash/c.jpg',
      'DCIM/.thumbnails/d.jpg',
      `${SD_ROOT}/$RECYCLE.BIN/e.jpg`,
    ),
  );
  expect(await findNames()).toEqual(['a.jpg']);
});

test('chat media under .nomedia is found', async () => {
  const { findNames } = await createIndexedPhone(
    createFiles('WhatsApp/Media/Sent/.nomedia', 'WhatsApp/Media/Sent/a.jpg'),
  );
  expect(await findNames({ storageLocation: 'whatsapp' })).toEqual(['a.jpg']);
});

test('a symbolic link loop does not stop the scan', async () => {
  const { phone, fileIndex, findNames } = await createIndexedPhone(createFiles('a/one'));
  fs.symlinkSync('..', getHostPath(phone, 'a/loop'));
  await fileIndex.rescan('full');
  expect(await findNames()).toEqual(['one']);
});

test('an unreadable directory keeps its rows and does not stop the scan', async () => {
  const { phone, fileIndex, findNames } = await createIndexedPhone(createFiles('a/one', 'b/two'));
  phone.storage.unreadablePaths.push(`${INTERNAL_ROOT}/a`);
  phone.writeFiles({ [`${INTERNAL_ROOT}/b/three`]: '' });
  await fileIndex.rescan('full');
  expect((await findNames()).sort()).toEqual(['one', 'three', 'two']);
});

test('a file that vanishes during the scan does not stop it', async () => {
  const phone = await createTestPhone(createFiles(...MANY_NAMES.map((path) => `${INTERNAL_ROOT}/${path}`)));
  const { fileIndex } = await phone.createTestRuntime();
  fileIndex.store.subscribe(({ scannedFileCount }) => {
    if (scannedFileCount > 0) fs.rmSync(getHostPath(phone, 'many/2050'), { force: true });
  });
  await fileIndex.waitForScan();
  expect((await fileIndex.countFiles({ filters: EMPTY_FILTERS })).fileCount).toBe(MANY_NAMES.length - 1);
});

test('a search during the first scan returns the files found so far', async () => {
  const phone = await createTestPhone(createFiles(...MANY_NAMES.map((path) => `${INTERNAL_ROOT}/${path}`)));
  const { fileIndex } = await phone.createTestRuntime();
  const firstPage = new Promise((resolve) =>
    fileIndex.store.subscribe((state) => state.scannedFileCount > 0 && resolve(state)),
  );
  const scan = fileIndex.waitForScan();
  expect(await firstPage).toMatchObject({ isFirstScan: true });
  expect((await fileIndex.countFiles({ filters: EMPTY_FILTERS })).fileCount).toBe(2000);
  await scan;
});

test('a rescan finds the deletions at the edges of every page', async () => {
  const { phone, fileIndex, findNames } = await createIndexedPhone(createFiles(...MANY_NAMES));
  const deletedNames = ['0000', '1000', '1001', '1002', '2099'];
  for (const name of deletedNames) fs.rmSync(getHostPath(phone, `many/${name}`));
  await fileIndex.rescan('incremental');
  expect((await findNames()).sort()).toEqual(
    MANY_NAMES.map((path) => path.slice(5)).filter((name) => !deletedNames.includes(name)),
  );
});

test('a deleted directory takes its subtree with it', async () => {
  const { phone, fileIndex, findNames } = await createIndexedPhone(createFiles('a/b/one', 'two'));
  fs.rmSync(getHostPath(phone, 'a'), { recursive: true });
  await fileIndex.rescan('incremental');
  expect(await findNames()).toEqual(['two']);
});

test('a directory that another app renamed is found under its new name', async () => {
  const { phone, fileIndex } = await createIndexedPhone(createFiles('z/a/one', 'b/two'));
  fs.renameSync(getHostPath(phone, 'z/a'), getHostPath(phone, 'b/c'));
  await fileIndex.rescan('incremental');
  expect(await fileIndex.getFile(`${INTERNAL_ROOT}/b/c/one`)).not.toBeNull();
});

test('a full scan finds the files of a directory whose name another app changed only in case', async () => {
  const { phone, fileIndex } = await createIndexedPhone(createFiles('trips/Goa/a'));
  fs.renameSync(
    phone.storage.resolveHostPath(`${INTERNAL_ROOT}/trips`),
    `${phone.storage.resolveHostPath(INTERNAL_ROOT)}/Trips`,
  );
  await fileIndex.rescan('full');
  expect(await fileIndex.getFile(`${INTERNAL_ROOT}/Trips/Goa/a`)).toMatchObject({
    path: `${INTERNAL_ROOT}/Trips/Goa/a`,
  });
});

test('an incremental scan lists only the roots and the directories that changed', async () => {
  const { phone, fileIndex } = await createSettledPhone();
  phone.writeFiles({ [`${INTERNAL_ROOT}/b/three`]: '' });
  const scanDirectory = jest.spyOn(phone.services.directoryScanner, 'scanDirectory');
  await fileIndex.rescan('incremental');
  expect(scanDirectory.mock.calls.map(([path]) => path)).toEqual([INTERNAL_ROOT, `${INTERNAL_ROOT}/b`, SD_ROOT]);
});

test('a scan that finds nothing new leaves the revision as it is', async () => {
  const { fileIndex } = await createSettledPhone();
  const { revision } = fileIndex.store.getState();
  await fileIndex.rescan('full');
  expect(fileIndex.store.getState().revision).toBe(revision);
});

test.each<[string, (phone: TestPhone) => void]>([
  ['MediaStore reports it', (phone) => void phone.services.mediaStore.editedPaths.push(`${INTERNAL_ROOT}/a/one`)],
  ['MediaStore was rebuilt', (phone) => void (phone.services.mediaStore.version = '2')],
  ['a day has passed', () => void jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + DAY_MS)],
])('an edit in place is found when %s', async (_cause, prepareScan) => {
  const { phone, fileIndex, findNames } = await createSettledPhone();
  phone.writeFiles({ [`${INTERNAL_ROOT}/a/one`]: 'longer' });
  prepareScan(phone);
  await fileIndex.rescan('incremental');
  expect(await findNames({ minBytes: 1 })).toEqual(['one']);
});

test('returning to the foreground starts a scan', async () => {
  const { phone, lifecycle, findNames } = await createIndexedPhone({});
  phone.writeFiles({ [`${INTERNAL_ROOT}/new`]: '' });
  phone.systemUi.setAppInForeground(true);
  await lifecycle.waitUntilIdle();
  expect(await findNames()).toEqual(['new']);
});

test('granting access starts a scan', async () => {
  const phone = await createTestPhone({ [`${INTERNAL_ROOT}/one`]: '' });
  phone.services.storageAccess.setAllFilesAccess(false);
  const { fileIndex, storageMonitor, lifecycle } = await phone.startTestRuntime();
  phone.services.storageAccess.setAllFilesAccess(true);
  await storageMonitor.refreshState();
  await lifecycle.waitUntilIdle();
  expect((await fileIndex.countFiles({ filters: EMPTY_FILTERS })).fileCount).toBe(1);
});

test('the files of an ejected card leave the results, and return with their recognised text', async () => {
  const { phone, fileIndex, storageMonitor, lifecycle, findNames } = await createIndexedPhone(
    createFiles(`${SD_ROOT}/a.jpg`),
  );
  await fileIndex.setRecognizedContent(`${SD_ROOT}/a.jpg`, CONTENT);

  async function findAfterMount(mounted: boolean): Promise<string[]> {
    phone.storage.updateVolume(SD_ROOT, { mounted });
    await storageMonitor.refreshState();
    await fileIndex.rescan('full');
    await lifecycle.waitUntilIdle();
    return findNames({ text: 'lease' });
  }

  expect([await findAfterMount(false), await findAfterMount(true)]).toEqual([[], ['a.jpg']]);
});

test('a file that two mount paths lead to is counted once', async () => {
  const { phone, fileIndex, storageMonitor, findNames } = await createIndexedPhone(createFiles('Download/one'));
  phone.storage.addVolume('usb', getHostPath(phone, 'Download'));
  await storageMonitor.refreshState();
  await fileIndex.rescan('full');
  expect(await findNames()).toEqual(['one']);
});
