import type { FileOperation } from '@/lib/operations/operation';
import { createIndexedPhone } from '@/tests/utilities/indexed-phone';
import { setInstalledVersion } from '@/tests/utilities/installed-package';
import { INTERNAL_ROOT } from '@/tests/utilities/test-phone';

import { createFreeSpacePlan } from './free-space-plan';

const DIRECTORY = `${INTERNAL_ROOT}/x`;

async function createPair(oldName: string, newName: string) {
  const indexedPhone = await createIndexedPhone({
    [`x/${oldName}`]: { content: 'same', ageDays: 9 },
    [`x/${newName}`]: { content: 'same', ageDays: 1 },
  });
  const files = await indexedPhone.phone.services.fileSystem.listDirectory(DIRECTORY);
  const [oldFile, newFile] = files.sort((left, right) => left.modifiedAt - right.modifiedAt);
  return { ...indexedPhone, oldFile, newFile };
}

test('a duplicate stays when another card of the same request takes its kept copy', async () => {
  const { cleaner, operationEngine, phone, oldFile, newFile } = await createPair('a', 'b');

  await operationEngine.runOperation(
    cleaner.createTrashRequest([{ file: oldFile, keptPath: newFile.path }, { file: newFile }]),
  );

  expect(phone.listFiles(DIRECTORY)).toEqual(['a']);
});

test('an installed package that is the kept copy of a duplicate is not counted as safe', async () => {
  const { cleaner, phone, storageMonitor } = await createPair('metro.bak', 'metro.apk');
  setInstalledVersion(phone, '4.2');
  await cleaner.duplicateFinder.runScan();

  const suggestions = await cleaner.getSuggestions(storageMonitor.store.getState().volumes[0]);

  expect(createFreeSpacePlan(suggestions, [], null).removals.map(({ file }) => file.name)).toEqual(['metro.bak']);
});

describe('after a duplicate cleanup', () => {
  async function removeOlderCopy(oldName: string, newName: string) {
    const pair = await createPair(oldName, newName);
    const removal = { file: pair.oldFile, keptPath: pair.newFile.path };
    await pair.operationEngine.runOperation(pair.cleaner.createTrashRequest([removal]));
    return pair;
  }

  test('the kept copy is protected under a new name too', async () => {
    const { cleaner, operationEngine, newFile } = await removeOlderCopy('a', 'b');
    await operationEngine.runOperation({ kind: 'rename', sourcePath: newFile.path, newName: 'c' });
    const file = { ...newFile, path: `${DIRECTORY}/c` };

    const findProtection = await cleaner.createProtectionFinder();

    expect(findProtection({ file })).toBe('kept_copy');
  });

  test('the kept copy is not protected as the duplicate of another file', async () => {
    const { cleaner, newFile } = await removeOlderCopy('a', 'b');

    const findProtection = await cleaner.createProtectionFinder();

    expect(findProtection({ file: newFile, keptPath: `${DIRECTORY}/c` })).toBeNull();
  });

  test('a kept installed package is not counted as safe', async () => {
    const { cleaner, phone, storageMonitor } = await removeOlderCopy('metro.bak', 'metro.apk');
    setInstalledVersion(phone, '4.2');

    const { safeRemovals } = await cleaner.getSuggestions(storageMonitor.store.getState().volumes[0]);

    expect(safeRemovals.packages).toEqual([]);
  });
});

test('a request for the kept copy waits while the other copy is verified', async () => {
  const { cleaner, operationEngine, phone, oldFile, newFile } = await createPair('a', 'b');
  const { directoryScanner } = phone.services;
  const { readStats } = directoryScanner;
  let secondOperation: FileOperation | undefined;
  jest.spyOn(directoryScanner, 'readStats').mockImplementationOnce(async (paths) => {
    const request = cleaner.createTrashRequest([{ file: newFile, keptPath: oldFile.path }]);
    const secondId = await operationEngine.executePlan(await operationEngine.planOperation(request));
    // Unless it is blocked, the second request starts before an operation that is queued after it.
    await operationEngine.createTextFile(INTERNAL_ROOT, 'unrelated.txt', '');
    secondOperation = operationEngine.store.getState().operations.find(({ id }) => id === secondId);
    return readStats(paths);
  });

  await operationEngine.runOperation(cleaner.createTrashRequest([{ file: oldFile, keptPath: newFile.path }]));

  expect(secondOperation?.state).toBe('queued');
});
