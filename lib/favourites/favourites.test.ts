import type { Runtime } from '@/lib/runtime/runtime';
import { createTestPhone, INTERNAL_ROOT, SD_ROOT } from '@/tests/utilities/test-phone';

import { resolveFavourites } from './resolve-favourites';

const TAX_PATH = `${INTERNAL_ROOT}/Documents/Tax`;
const FORM_PATH = `${TAX_PATH}/form.pdf`;

async function startWithFavourite(path: string) {
  const phone = await createTestPhone({ [FORM_PATH]: 'form', [`${TAX_PATH} 2/other.pdf`]: 'other' });
  const runtime = await phone.startTestRuntime();
  await runtime.favourites.addFavourites([(await phone.services.fileSystem.getFileInfo(path))!]);
  return { phone, runtime };
}

async function listPaths({ lifecycle, favourites, storageMonitor, services }: Runtime): Promise<string[]> {
  await lifecycle.waitUntilIdle();
  const { volumes } = storageMonitor.store.getState();
  const resolved = await resolveFavourites(favourites.store.getState().favourites, volumes, services.directoryScanner);
  return [...resolved.files, ...resolved.unavailable].map(({ path }) => path);
}

test('favourites survive a restart', async () => {
  const { phone } = await startWithFavourite(TAX_PATH);
  expect(await listPaths(await phone.startTestRuntime())).toEqual([TAX_PATH]);
});

test('a file that is added twice is listed once', async () => {
  const { runtime } = await startWithFavourite(FORM_PATH);
  await runtime.favourites.addFavourites([(await runtime.services.fileSystem.getFileInfo(FORM_PATH))!]);
  expect(await listPaths(runtime)).toEqual([FORM_PATH]);
});

test('a favourite follows the rename of its parent', async () => {
  const { runtime } = await startWithFavourite(FORM_PATH);
  await runtime.operationEngine.runOperation({ kind: 'rename', sourcePath: TAX_PATH, newName: 'Returns' });
  expect(await listPaths(runtime)).toEqual([`${INTERNAL_ROOT}/Documents/Returns/form.pdf`]);
});

test('renaming a directory leaves a sibling whose name starts the same', async () => {
  const { runtime } = await startWithFavourite(`${TAX_PATH} 2`);
  await runtime.operationEngine.runOperation({ kind: 'rename', sourcePath: TAX_PATH, newName: 'Returns' });
  expect(await listPaths(runtime)).toEqual([`${TAX_PATH} 2`]);
});

test.each([
  ['directory', TAX_PATH, `${SD_ROOT}/Tax`],
  ['file', FORM_PATH, `${SD_ROOT}/Tax/form.pdf`],
])('a favourite %s follows a move to another volume', async (_kind, path, expectedPath) => {
  const { runtime } = await startWithFavourite(path);
  await runtime.operationEngine.runOperation({ kind: 'move', sourcePaths: [TAX_PATH], destinationDirectory: SD_ROOT });
  expect(await listPaths(runtime)).toEqual([expectedPath]);
});

test('a trashed favourite is not listed', async () => {
  const { runtime } = await startWithFavourite(TAX_PATH);
  await runtime.operationEngine.runOperation({ kind: 'trash', sourcePaths: [TAX_PATH] });
  expect(await listPaths(runtime)).toEqual([]);
});

test('a favourite comes back when it is restored from the trash', async () => {
  const { runtime } = await startWithFavourite(TAX_PATH);
  await runtime.operationEngine.runOperation({ kind: 'trash', sourcePaths: [TAX_PATH] });
  await runtime.operationEngine.runOperation({ kind: 'restore', items: await runtime.trash.listItems() });
  expect(await listPaths(runtime)).toEqual([TAX_PATH]);
});

test('deleting a directory for good removes the favourites inside it', async () => {
  const { runtime } = await startWithFavourite(FORM_PATH);
  await runtime.operationEngine.runOperation({ kind: 'delete', sourcePaths: [TAX_PATH] });
  expect(await listPaths(runtime)).toEqual([]);
});
