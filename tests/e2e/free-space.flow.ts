import { expect, openApp, pressControl, submitRequest, test } from './preview-page';

test('a request to free space ends with more space free and one copy of each photo left', async ({ page }) => {
  // The engine writes its journal reserve at start-up, which takes space too.
  const getFreeBytes = () =>
    page.evaluate(async () => {
      const { lifecycle, storageMonitor } = globalThis.almari.runtime;
      await lifecycle.waitUntilIdle();
      return (await storageMonitor.refreshState()).volumes[0].freeBytes;
    });
  const countFiles = (directoryName: string) =>
    page.evaluate(
      async (path) => (await globalThis.almari.runtime.services.fileSystem.listDirectory(path)).length,
      `/storage/emulated/0/${directoryName}`,
    );
  await openApp(page, 'cluttered');
  const freeBytesBefore = await getFreeBytes();

  await submitRequest(page, 'free up space');
  await pressControl(page, /^Trash \d+ files/);
  await pressControl(page, 'Move to trash');
  await expect(page.getByText(/No space is free yet/)).toBeVisible();
  await pressControl(page, 'Delete these forever');
  await pressControl(page, 'Delete');

  await expect(page.getByRole('heading', { name: /deleted$/ })).toBeVisible();
  expect(await getFreeBytes()).toBeGreaterThan(freeBytesBefore);
  expect([await countFiles('Pictures/Goa'), await countFiles('Download/From Ravi')]).toEqual([8, 0]);
});
