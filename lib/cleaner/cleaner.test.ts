import fs from 'node:fs';

import { GIB, LARGE_FILE_BYTES, MIB } from '@/constants/limits';
import { sumBy } from '@/lib/collections';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import type { FileOperation } from '@/lib/operations/operation';
import { createIndexedPhone, type IndexedPhone } from '@/tests/utilities/indexed-phone';
import { setInstalledVersion } from '@/tests/utilities/installed-package';
import { INTERNAL_ROOT, SD_ROOT, type FileSpec } from '@/tests/utilities/test-phone';

import { applyCheckedStates, DEFAULT_CHOICES, type DuplicateChoices } from './duplicate-review';
import { chooseFilesToMove, createFreeSpacePlan } from './free-space-plan';
import { getUsedBytes, listStorageSegments } from './storage-breakdown';
import type { Suggestions } from './suggestions';

const WHATSAPP = 'Android/media/com.whatsapp/WhatsApp';
const OLD_COPY = { content: 'same', ageDays: 9 };
const NEW_COPY = { content: 'same', ageDays: 1 };

const getVolumes = ({ storageMonitor }: IndexedPhone) => storageMonitor.store.getState().volumes;

async function getSuggestions(indexedPhone: IndexedPhone): Promise<Suggestions> {
  await indexedPhone.cleaner.duplicateFinder.runScan();
  return indexedPhone.cleaner.getSuggestions(getVolumes(indexedPhone)[0]);
}

async function listSafeNames(indexedPhone: IndexedPhone, targetBytes: number | null = null): Promise<string[]> {
  return createFreeSpacePlan(await getSuggestions(indexedPhone), [], targetBytes).removals.map(({ file }) => file.name);
}

describe('what is safe to free', () => {
  test('the older of two copies', async () => {
    expect(await listSafeNames(await createIndexedPhone({ old: OLD_COPY, new: NEW_COPY }))).toEqual(['old']);
  });

  test.each<[string, Record<string, FileSpec>]>([
    ['a copy of an identity document', { 'IMG_1.jpg': OLD_COPY, 'Passport.jpg': NEW_COPY }],
    ['a chat backup', { [`${WHATSAPP}/Databases/msgstore.db`]: OLD_COPY, new: NEW_COPY }],
    ['a group that spans volumes', { old: OLD_COPY, [`${SD_ROOT}/new`]: NEW_COPY }],
    ['a group that would lose its Camera copy', { 'DCIM/Camera/a.jpg': OLD_COPY, old: OLD_COPY, new: NEW_COPY }],
    ['a large file', { a: { sizeBytes: LARGE_FILE_BYTES + 1 }, b: { sizeBytes: LARGE_FILE_BYTES + 1 } }],
    ['the contents of another app’s trash', { 'Android/.Trash/old': OLD_COPY, new: NEW_COPY }],
  ])('never %s', async (_description, files) => {
    expect(await listSafeNames(await createIndexedPhone(files))).toEqual([]);
  });

  test('never a file in a favourite directory', async () => {
    const indexedPhone = await createIndexedPhone({ 'Trip/old': OLD_COPY, new: NEW_COPY });
    await indexedPhone.favourites.addFavourites(await indexedPhone.fileIndex.listSubdirectories(INTERNAL_ROOT));
    expect(await listSafeNames(indexedPhone)).toEqual([]);
  });

  test.each([
    ['4.2', ['a.apk']],
    ['4.3', []],
    [null, []],
  ])('with version %s installed, the package of 4.2 gives %j', async (installedVersion, expectedNames) => {
    const indexedPhone = await createIndexedPhone({ 'a.apk': 'x' });
    setInstalledVersion(indexedPhone.phone, installedVersion);
    expect(await listSafeNames(indexedPhone)).toEqual(expectedNames);
  });

  test('a file in two cards counts once', async () => {
    const indexedPhone = await createIndexedPhone({ 'old.apk': OLD_COPY, 'new.apk': NEW_COPY });
    setInstalledVersion(indexedPhone.phone, '4.2');
    expect(createFreeSpacePlan(await getSuggestions(indexedPhone), [], null).safeBytes).toBe(2 * 'same'.length);
  });
});

describe('excluded directories', () => {
  const FILES = {
    [`${WHATSAPP}/Media/old`]: OLD_COPY,
    [`${WHATSAPP}/Media/large`]: { sizeBytes: 60 * MIB },
    new: NEW_COPY,
  };

  test('no card suggests a file below one', async () => {
    const indexedPhone = await createIndexedPhone(FILES);
    await indexedPhone.cleaner.setDirectoryExcluded(`${INTERNAL_ROOT}/Android`, true);
    expect(await getSuggestions(indexedPhone)).toMatchObject({
      safeRemovals: { duplicates: [] },
      largeFiles: [],
      chatMedia: { fileCount: 0 },
    });
  });

  test('an exclusion stays on the path of a trashed directory', async () => {
    const { cleaner, operationEngine, lifecycle } = await createIndexedPhone({ 'a/b': '' });
    await cleaner.setDirectoryExcluded(`${INTERNAL_ROOT}/a`, true);
    await operationEngine.runOperation({ kind: 'trash', sourcePaths: [`${INTERNAL_ROOT}/a`] });
    await lifecycle.waitUntilIdle();
    expect(await cleaner.listExcludedDirectories()).toEqual([`${INTERNAL_ROOT}/a`]);
  });

  test('an exclusion follows a rename', async () => {
    const { cleaner, operationEngine, lifecycle } = await createIndexedPhone({ 'a/b/': '' });
    await cleaner.setDirectoryExcluded(`${INTERNAL_ROOT}/a/b`, true);
    await operationEngine.runOperation({ kind: 'rename', sourcePath: `${INTERNAL_ROOT}/a`, newName: 'c' });
    await lifecycle.waitUntilIdle();
    expect(await cleaner.listExcludedDirectories()).toEqual([`${INTERNAL_ROOT}/c/b`]);
  });
});

describe('the kept copy', () => {
  async function reviewCopies(createChoices: (contentHash: string) => Partial<DuplicateChoices>) {
    const { cleaner } = await createIndexedPhone({
      old: OLD_COPY,
      'DCIM/Camera/camera': { content: 'same', ageDays: 5 },
      new: NEW_COPY,
    });
    await cleaner.duplicateFinder.runScan();
    const [{ contentHash }] = await cleaner.duplicateFinder.listGroups();
    return (await cleaner.reviewDuplicates({ ...DEFAULT_CHOICES, ...createChoices(contentHash) }, {}))[0];
  }

  test.each([
    ['newest', 'new'],
    ['oldest', 'old'],
    ['camera', 'camera'],
  ] as const)('the rule %s keeps "%s"', async (keepRule, expectedName) => {
    expect((await reviewCopies(() => ({ keepRule }))).keptFile.name).toBe(expectedName);
  });

  test('a file that the user checked and then chose to keep is not selected', async () => {
    const path = `${INTERNAL_ROOT}/old`;
    const group = await reviewCopies((hash) => ({ keptPaths: { [hash]: path } }));
    const { copies } = applyCheckedStates(group, new Map([[path, true]]));
    expect(copies.map(({ file }) => file.name)).toEqual(['new', 'camera']);
  });
});

test('a copy that does not match the filters of a request is not preselected', async () => {
  const { cleaner } = await createIndexedPhone({ 'Download/a': OLD_COPY, 'Documents/b': OLD_COPY, new: NEW_COPY });
  await cleaner.duplicateFinder.runScan();
  const filters = { ...EMPTY_FILTERS, storageLocation: 'downloads' as const };
  const [{ copies }] = await cleaner.reviewDuplicates(DEFAULT_CHOICES, { filters });
  expect(copies.filter((copy) => copy.isSelected).map(({ file }) => file.name)).toEqual(['a']);
});

describe('execution', () => {
  function editKeptCopy(getHostPath: (name: string) => string): void {
    fs.writeFileSync(getHostPath('kept'), 'edit');
  }

  async function cleanThreeCopies(
    changeStorage: (getHostPath: (name: string) => string) => void,
  ): Promise<[IndexedPhone, FileOperation]> {
    const indexedPhone = await createIndexedPhone({ 'x/a': OLD_COPY, 'x/b': OLD_COPY, 'x/kept': NEW_COPY });
    const { removals } = createFreeSpacePlan(await getSuggestions(indexedPhone), [], null);
    changeStorage((name) => indexedPhone.phone.storage.resolveHostPath(`${INTERNAL_ROOT}/x/${name}`));
    return [
      indexedPhone,
      await indexedPhone.operationEngine.runOperation(indexedPhone.cleaner.createTrashRequest(removals)),
    ];
  }

  test.each<[string, (getHostPath: (name: string) => string) => void, string[]]>([
    ['nothing changed', () => {}, ['kept']],
    ['the kept copy was deleted', (getHostPath) => fs.rmSync(getHostPath('kept')), ['a', 'b']],
    ['the kept copy was edited', editKeptCopy, ['a', 'b', 'kept']],
    ['one copy was edited', (getHostPath) => fs.writeFileSync(getHostPath('a'), 'edit'), ['a', 'kept']],
    [
      'the kept path became a second path to a copy',
      (getHostPath) => {
        fs.rmSync(getHostPath('kept'));
        fs.linkSync(getHostPath('a'), getHostPath('kept'));
      },
      ['a', 'kept'],
    ],
  ])('when %s after the scan, the right files remain', async (_change, changeStorage, expectedNames) => {
    const [{ phone }] = await cleanThreeCopies(changeStorage);
    expect(phone.listFiles(`${INTERNAL_ROOT}/x`)).toEqual(expectedNames);
  });

  test('the copies of a stale group are reported as skipped', async () => {
    const [, operation] = await cleanThreeCopies(editKeptCopy);
    expect(operation.skippedFileCount).toBe(2);
  });

  test('an edited copy leaves its group at the next scan', async () => {
    const [{ cleaner }] = await cleanThreeCopies(editKeptCopy);
    await cleaner.duplicateFinder.runScan();
    expect((await cleaner.duplicateFinder.listGroups()).map((group) => group.files.length)).toEqual([2]);
  });

  test('a request for every copy of a group removes none', async () => {
    const { cleaner, operationEngine, phone } = await createIndexedPhone({ 'x/a': OLD_COPY, 'x/b': NEW_COPY });
    const [a, b] = await phone.services.fileSystem.listDirectory(`${INTERNAL_ROOT}/x`);
    await operationEngine.runOperation(
      cleaner.createTrashRequest([
        { file: a, keptPath: b.path },
        { file: b, keptPath: a.path },
      ]),
    );
    expect(phone.listFiles(`${INTERNAL_ROOT}/x`)).toEqual(['a', 'b']);
  });
});

describe('a plan with a target', () => {
  const FILES = { small: OLD_COPY, small2: NEW_COPY, big: { content: 'ten bytes!', ageDays: 9 }, big2: 'ten bytes!' };

  test('takes only the largest files that it needs', async () => {
    expect(await listSafeNames(await createIndexedPhone(FILES), 8)).toEqual(['big']);
  });

  test('states the shortfall', async () => {
    expect(createFreeSpacePlan(await getSuggestions(await createIndexedPhone(FILES)), [], 100).shortfallBytes).toBe(86);
  });

  test('starts with the trash', async () => {
    const indexedPhone = await createIndexedPhone({ ...FILES, junk: 'x' });
    await indexedPhone.operationEngine.runOperation({ kind: 'trash', sourcePaths: [`${INTERNAL_ROOT}/junk`] });
    const { steps } = createFreeSpacePlan(await getSuggestions(indexedPhone), [], 2);
    expect(steps.map((step) => step.kind)).toEqual(['trash', 'duplicates']);
  });

  test('offers the SD card only the files that fit and are not a chat app’s', async () => {
    const indexedPhone = await createIndexedPhone({
      fits: { sizeBytes: 60 * MIB },
      huge: { sizeBytes: GIB },
      [`${WHATSAPP}/Media/chat`]: { sizeBytes: 70 * MIB },
    });
    const sdCard = { ...getVolumes(indexedPhone)[1], freeBytes: 500 * MIB };
    const { largeFiles } = await getSuggestions(indexedPhone);
    expect(chooseFilesToMove(largeFiles, sdCard, null).map((file) => file.name)).toEqual(['fits']);
  });
});

test('chat media is split into sent and received, without the backups', async () => {
  const indexedPhone = await createIndexedPhone({
    [`${WHATSAPP}/Media/WhatsApp Images/in.jpg`]: '',
    [`${WHATSAPP}/Media/WhatsApp Images/Sent/out.jpg`]: '',
    [`${WHATSAPP}/Databases/msgstore.db`]: '',
  });
  const { received, sent } = await indexedPhone.cleaner.getChatSearches(getVolumes(indexedPhone)[0]);
  expect([await indexedPhone.findNames({}, received), await indexedPhone.findNames({}, sent)]).toEqual([
    ['in.jpg'],
    ['out.jpg'],
  ]);
});

describe('the storage segments', () => {
  async function readSegments() {
    const indexedPhone = await createIndexedPhone({ 'a.mp4': '12345', 'b.pdf': '1', 'c.txt': '12', 'd.bin': '1' });
    const [volume] = getVolumes(indexedPhone);
    return { volume, segments: listStorageSegments(volume, await indexedPhone.fileIndex.getCategoryTotals(volume.id)) };
  }

  test('total each type, largest first', async () => {
    expect((await readSegments()).segments.slice(0, -1)).toEqual([
      { type: 'video', sizeBytes: 5 },
      { type: 'document', sizeBytes: 3 },
    ]);
  });

  test('add up to what the system reports as used', async () => {
    const { volume, segments } = await readSegments();
    expect(sumBy(segments, (segment) => segment.sizeBytes)).toBe(getUsedBytes(volume));
  });
});

test.each([
  [30, [30, 70]],
  [150, [100, 0]],
])('installed apps of %d bytes take their segment from the 100 used bytes', async (appBytes, expectedSizes) => {
  const volume = { ...getVolumes(await createIndexedPhone({}))[0], totalBytes: 200, freeBytes: 100 };
  expect(listStorageSegments(volume, [], appBytes).map((segment) => segment.sizeBytes)).toEqual(expectedSizes);
});
