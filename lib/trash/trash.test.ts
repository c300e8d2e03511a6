import fs from 'node:fs';

import { DAY_MS } from '@/constants/limits';
import { createIntent } from '@/lib/intent/intent';
import type { BatchErrors } from '@/lib/services/operations/file-writer';
import { createEngineFixture, DOWNLOAD } from '@/tests/utilities/operations';
import { INTERNAL_ROOT, SD_ROOT, type FileSpec } from '@/tests/utilities/test-phone';

import { getMetadataPath, getTrashDirectory } from './trash-item';

const CAMERA = `${INTERNAL_ROOT}/DCIM/Camera`;
const [A, B] = [`${DOWNLOAD}/a.jpg`, `${DOWNLOAD}/b.jpg`];
const IO_ERRORS: BatchErrors = [{ code: 'io_error', parameters: {} }];

afterEach(() => jest.restoreAllMocks());

async function trashFiles(files: Record<string, FileSpec>, sourcePaths = Object.keys(files)) {
  const fixture = await createEngineFixture(files);
  await fixture.runRequest({ kind: 'trash', sourcePaths });
  const { trash } = fixture.runtime;
  return { ...fixture, trash, items: await trash.listItems() };
}

function advanceClock(dayCount: number): void {
  const now = Date.now() + dayCount * DAY_MS;
  jest.spyOn(Date, 'now').mockReturnValue(now);
}

test('each file goes to the trash of its own volume', async () => {
  const { items } = await trashFiles({ [A]: 'a', [`${SD_ROOT}/s.jpg`]: 's' });

  expect(items.map((item) => item.trashPath.replace(/\/[^/]*$/, '')).sort()).toEqual(
    [SD_ROOT, INTERNAL_ROOT].map(getTrashDirectory),
  );
});

test('the trash is hidden from the media scanner', async () => {
  const { phone } = await trashFiles({ [A]: 'a' });

  expect(phone.listFiles(getTrashDirectory(INTERNAL_ROOT))).toContain('.nomedia');
});

test('neither our trashed photo nor one trashed by another app is found', async () => {
  const { runtime } = await trashFiles(
    { [A]: 'same', [B]: 'same', [`${DOWNLOAD}/.trashed-1700000000-a.jpg`]: 'same' },
    [A],
  );
  await runtime.fileIndex.rescan('full');

  const files = await runtime.fileIndex.listMatches({ filters: createIntent({}).filters });

  expect(files.map((file) => file.path)).toEqual([B]);
});

test('a file with a 255-byte name is trashed and restored under it', async () => {
  const name = 'ब'.repeat(85);
  const { items, runRequest, readFiles } = await trashFiles({ [`${DOWNLOAD}/${name}`]: 'text' });

  await runRequest({ kind: 'restore', items });

  expect(readFiles(DOWNLOAD)).toEqual({ [name]: 'text' });
});

test('a restore recreates the parent directories', async () => {
  const { phone, items, runRequest } = await trashFiles({ [`${CAMERA}/a.jpg`]: 'a' });
  fs.rmSync(phone.storage.resolveHostPath(`${INTERNAL_ROOT}/DCIM`), { recursive: true });

  await runRequest({ kind: 'restore', items });

  expect(phone.readText(`${CAMERA}/a.jpg`)).toBe('a');
});

test('a directory and a file that was trashed out of it earlier are restored together', async () => {
  const { trash, runRequest, readFiles } = await trashFiles({ [`${CAMERA}/2026/a`]: 'a', [`${CAMERA}/2026/b`]: 'b' }, [
    `${CAMERA}/2026/a`,
  ]);
  await runRequest({ kind: 'trash', sourcePaths: [CAMERA] });

  const operation = await runRequest({ kind: 'restore', items: await trash.listItems() });

  expect([operation.state, readFiles(CAMERA), await trash.listItems()]).toEqual([
    'done',
    { '2026/a': 'a', '2026/b': 'b' },
    [],
  ]);
});

test('a restore that fails partway keeps the other files in the trash, and Retry restores them', async () => {
  const { phone, engine, trash, items, runRequest, readFiles } = await trashFiles(
    { [`${CAMERA}/1`]: '1', [`${CAMERA}/2`]: '2' },
    [CAMERA],
  );
  phone.writeFiles({ [`${CAMERA}/3`]: '3' });
  jest.spyOn(phone.services.fileWriter, 'renamePaths').mockResolvedValueOnce(IO_ERRORS);

  const { id } = await runRequest({ kind: 'restore', items }, 'replace');
  expect(await trash.listItems()).toMatchObject([{ originalPath: CAMERA, fileCount: 1 }]);
  engine.retryOperation(id);
  await engine.waitForOperation(id);

  expect([readFiles(CAMERA), await trash.listItems()]).toEqual([{ 1: '1', 2: '2', 3: '3' }, []]);
});

test('deleting an item removes its content and its metadata', async () => {
  const { phone, trash, items } = await trashFiles({ [`${CAMERA}/a.jpg`]: 'a' }, [CAMERA]);

  await trash.deleteItems(items);

  expect(phone.listFiles(INTERNAL_ROOT)).toEqual(['.almari-trash/.nomedia']);
});

test('an expired item whose deletion fails keeps its record until the next purge', async () => {
  const { phone, trash, items } = await trashFiles({ [A]: 'a', [B]: 'b' });
  advanceClock(31);
  jest.spyOn(phone.services.fileWriter, 'deleteTrees').mockResolvedValueOnce(IO_ERRORS);

  await trash.purgeExpiredItems();
  expect(await trash.listItems()).toEqual([items[0]]);
  expect(await phone.services.fileSystem.getFileInfo(items[1].trashPath)).toBeNull();
  await trash.purgeExpiredItems();

  expect(await trash.listItems()).toEqual([]);
});

test('a launch purges, and schedules the daily job', async () => {
  const { phone } = await trashFiles({ [A]: 'a' });
  advanceClock(31);

  const { trash } = await phone.startTestRuntime();

  expect([await trash.listItems(), phone.services.purgeScheduler.isScheduled]).toEqual([[], true]);
});

test('a return to the app purges', async () => {
  const { phone, runtime, trash } = await trashFiles({ [A]: 'a' });
  advanceClock(31);

  phone.systemUi.setAppInForeground(true);
  await runtime.lifecycle.waitUntilIdle();

  expect(await trash.listItems()).toEqual([]);
});

test('the items of an absent card are hidden, and return with it', async () => {
  const { phone, runtime, trash, items } = await trashFiles({ [`${SD_ROOT}/s.jpg`]: 's' });

  phone.storage.updateVolume(SD_ROOT, { mounted: false });
  await trash.purgeExpiredItems();
  expect(await trash.listItems()).toEqual([]);
  phone.storage.updateVolume(SD_ROOT, { mounted: true });
  await runtime.storageMonitor.refreshState();

  expect(await trash.listItems()).toEqual(items);
});

test('the records are rebuilt from the disk after the app’s data was cleared', async () => {
  const { runtime, trash, items } = await trashFiles({ [`${CAMERA}/a.jpg`]: 'a' }, [CAMERA]);
  await runtime.database.executeStatement('DELETE FROM trash_items');

  await trash.purgeExpiredItems();

  expect(await trash.listItems()).toEqual(items);
});

test.each(['not JSON', '{"relativePath":"../../outside.jpg","deletedAt":0}'])(
  'an item with the metadata %s is kept and restores to the volume root',
  async (text) => {
    const { phone, runtime, trash, items } = await trashFiles({ [A]: 'a' });
    await runtime.database.executeStatement('DELETE FROM trash_items');
    phone.writeFiles({ [getMetadataPath(items[0])]: text });

    await trash.purgeExpiredItems();

    expect(await trash.listItems()).toMatchObject([{ originalPath: `${INTERNAL_ROOT}/a.jpg` }]);
  },
);

test('an item that was deleted on a computer loses its record', async () => {
  const { phone, trash, items } = await trashFiles({ [A]: 'a' });
  fs.rmSync(phone.storage.resolveHostPath(items[0].trashPath));

  await trash.purgeExpiredItems();

  expect(await trash.listItems()).toEqual([]);
});

test('one reminder is shown in the last three days', async () => {
  const { phone, trash } = await trashFiles({ [A]: 'a', [B]: 'b' });
  const showNotification = jest.spyOn(phone.services.notifications, 'showNotification');
  const callCounts: number[] = [];

  for (const dayCount of [26, 2, 1]) {
    advanceClock(dayCount);
    await trash.purgeExpiredItems();
    callCounts.push(showNotification.mock.calls.length);
  }

  expect(callCounts).toEqual([0, 1, 1]);
  expect(showNotification.mock.calls[0][0]).toMatchObject({
    title: '2 items in the trash will be deleted soon',
    screen: 'Trash',
  });
});
