import net from 'node:net';

import { DAY_MS, GIB } from '@/constants/limits';
import { getProgressRatio } from '@/lib/operations/operation';
import { DOWNLOAD } from '@/tests/utilities/operations';
import { createTestPhone, INTERNAL_ROOT, SD_ROOT } from '@/tests/utilities/test-phone';

afterEach(() => jest.restoreAllMocks());

test('acceptance 6: a 2 GB copy cancelled at 40% leaves no file at the destination and the source intact', async () => {
  const sourcePath = `${DOWNLOAD}/Wedding.mp4`;
  const phone = await createTestPhone({ [sourcePath]: { content: 'header', sizeBytes: 2 * GIB } });
  const { operationEngine } = await phone.startTestRuntime();
  const sourceBefore = await phone.services.fileSystem.getFileInfo(sourcePath);
  let filesAtCancel: string[] = [];
  phone.services.fileWriter.onCopyChunk = (_copy, offsetBytes) => {
    if (offsetBytes < 0.4 * 2 * GIB) return;
    filesAtCancel = phone.listFiles(SD_ROOT);
    operationEngine.cancelOperation(operationEngine.store.getState().operations[0].id);
  };

  const operation = await operationEngine.runOperation({
    kind: 'copy',
    sourcePaths: [sourcePath],
    destinationDirectory: SD_ROOT,
  });

  expect(filesAtCancel).toEqual(['Wedding.mp4.partial']);
  expect([operation.state, getProgressRatio(operation)]).toEqual(['cancelled', 0]);
  expect(phone.listFiles(SD_ROOT)).toEqual([]);
  expect(await phone.services.fileSystem.getFileInfo(sourcePath)).toEqual(sourceBefore);
});

test('acceptance 7: Undo returns a trashed file to its original path', async () => {
  const phone = await createTestPhone({ [`${DOWNLOAD}/bill.pdf`]: 'bill' });
  const { operationEngine, trash } = await phone.startTestRuntime();
  const { id } = await operationEngine.runOperation({ kind: 'trash', sourcePaths: [`${DOWNLOAD}/bill.pdf`] });
  expect(phone.listFiles(DOWNLOAD)).toEqual([]);

  await operationEngine.waitForOperation(await operationEngine.undoOperation(id));

  expect(phone.readText(`${DOWNLOAD}/bill.pdf`)).toBe('bill');
  expect(await trash.listItems()).toEqual([]);
});

test('acceptance 8: the purge deletes an item trashed 31 days ago and keeps one trashed 29 days ago', async () => {
  const phone = await createTestPhone({ [`${DOWNLOAD}/old.pdf`]: 'old', [`${DOWNLOAD}/recent.pdf`]: 'recent' });
  const { operationEngine, trash } = await phone.startTestRuntime();
  const now = Date.now();
  for (const [name, ageDays] of Object.entries({ 'old.pdf': 31, 'recent.pdf': 29 })) {
    jest.spyOn(Date, 'now').mockReturnValue(now - ageDays * DAY_MS);
    await operationEngine.runOperation({ kind: 'trash', sourcePaths: [`${DOWNLOAD}/${name}`] });
  }
  jest.restoreAllMocks();

  await trash.purgeExpiredItems();

  expect((await trash.listItems()).map((item) => item.originalPath)).toEqual([`${DOWNLOAD}/recent.pdf`]);
  expect(phone.listFiles(INTERNAL_ROOT).filter((path) => path.endsWith('.pdf'))).toEqual([
    expect.stringMatching(/recent/),
  ]);
});

test('acceptance 12: browsing and copying open no network connection', async () => {
  const connect = jest.spyOn(net.Socket.prototype, 'connect').mockImplementation(() => {
    throw new Error('Airplane mode');
  });
  const phone = await createTestPhone({ [`${DOWNLOAD}/Trip/a.txt`]: 'a', [`${DOWNLOAD}/b.txt`]: 'b' });
  const { operationEngine, services } = await phone.startTestRuntime();

  const sourcePaths = (await services.fileSystem.listDirectory(DOWNLOAD)).map((file) => file.path);
  await operationEngine.runOperation({ kind: 'copy', sourcePaths, destinationDirectory: SD_ROOT });

  expect(phone.listFiles(SD_ROOT)).toEqual(['Trip/a.txt', 'b.txt']);
  expect(connect).not.toHaveBeenCalled();
});
