import { AppError } from '@/lib/errors';
import { createEngineFixture, createTransferRequest, DOWNLOAD } from '@/tests/utilities/operations';
import { INTERNAL_ROOT, SD_ROOT } from '@/tests/utilities/test-phone';

const CLASHING_FILES = { [`${DOWNLOAD}/a.txt`]: 'new', [`${DOWNLOAD}/b.txt`]: 'other', [`${SD_ROOT}/To/A.txt`]: 'old' };
const CLASHING_MOVE = createTransferRequest('move', [`${DOWNLOAD}/a.txt`, `${DOWNLOAD}/b.txt`], `${SD_ROOT}/To`);

test.each([
  ['keep_both', { 'A.txt': 'old', 'a (1).txt': 'new', 'b.txt': 'other' }, {}],
  ['replace', { 'a.txt': 'new', 'b.txt': 'other' }, {}],
  ['skip', { 'A.txt': 'old', 'b.txt': 'other' }, { 'a.txt': 'new' }],
] as const)('%s resolves names that differ only in case', async (resolution, expectedTargets, expectedSources) => {
  const { runRequest, readFiles } = await createEngineFixture(CLASHING_FILES);

  await runRequest(CLASHING_MOVE, resolution);

  expect([readFiles(`${SD_ROOT}/To`), readFiles(DOWNLOAD)]).toEqual([expectedTargets, expectedSources]);
});

test('a replaced file goes to the trash of its own volume', async () => {
  const { phone, runtime, runRequest } = await createEngineFixture(CLASHING_FILES);

  await runRequest(CLASHING_MOVE, 'replace');

  const [{ trashPath }] = await runtime.trash.listItems();
  expect([trashPath.startsWith(SD_ROOT), phone.readText(trashPath)]).toEqual([true, 'old']);
});

test('the finished files are listed under their final names', async () => {
  const { engine, runRequest } = await createEngineFixture(CLASHING_FILES);

  const { id } = await runRequest(CLASHING_MOVE);

  expect(await engine.listFinishedFiles(id)).toContainEqual({
    sourcePath: `${DOWNLOAD}/a.txt`,
    targetPath: `${SD_ROOT}/To/a (1).txt`,
  });
});

test('the old file stays when the read of its replacement fails', async () => {
  const { phone, runRequest, readFiles } = await createEngineFixture(CLASHING_FILES);
  phone.services.fileWriter.onCopyChunk = ({ sourcePath }) => {
    throw new AppError('io_error', { path: sourcePath });
  };

  await runRequest(CLASHING_MOVE, 'replace');

  expect(readFiles(SD_ROOT)).toEqual({ 'To/A.txt': 'old' });
});

test('Undo of a replacing move brings both files back', async () => {
  const { engine, runRequest, readFiles } = await createEngineFixture(CLASHING_FILES);
  const { id } = await runRequest(CLASHING_MOVE, 'replace');

  await engine.waitForOperation(await engine.undoOperation(id));

  expect(Object.values(readFiles(`${SD_ROOT}/To`))).toEqual(['old']);
  expect(readFiles(DOWNLOAD)).toEqual({ 'a.txt': 'new', 'b.txt': 'other' });
});

test('a name that FAT rejects gets a valid one, which is checked for conflicts', async () => {
  const request = createTransferRequest('move', [`${DOWNLOAD}/rec 10:30.wav`], SD_ROOT);
  const { engine, runRequest, readFiles } = await createEngineFixture({
    [request.sourcePaths[0]]: 'new',
    [`${SD_ROOT}/rec 10_30.wav`]: 'old',
  });

  const { conflicts } = await engine.planOperation(request);
  await runRequest(request);

  expect(conflicts.map(({ existing }) => existing.name)).toEqual(['rec 10_30.wav']);
  expect(readFiles(SD_ROOT)).toEqual({ 'rec 10_30.wav': 'old', 'rec 10_30 (1).wav': 'new' });
});

test('two names inside a directory that become the same valid name both survive', async () => {
  const { runRequest, readFiles } = await createEngineFixture({
    [`${DOWNLOAD}/D/a:1`]: '1',
    [`${DOWNLOAD}/D/a?1`]: '2',
  });

  await runRequest(createTransferRequest('move', [`${DOWNLOAD}/D`], SD_ROOT));

  expect(readFiles(SD_ROOT)).toEqual({ 'D/a_1': '1', 'D/a_1 (1)': '2' });
});

test.each([INTERNAL_ROOT, SD_ROOT])('Replace merges an empty directory into its namesake in %s', async (rootPath) => {
  const { phone, runRequest, readFiles } = await createEngineFixture({
    [`${DOWNLOAD}/Trip/`]: '',
    [`${rootPath}/Trip/a.jpg`]: 'a',
  });

  const operation = await runRequest(createTransferRequest('move', [`${DOWNLOAD}/Trip`], rootPath), 'replace');

  expect([operation.state, readFiles(`${rootPath}/Trip`)]).toEqual(['done', { 'a.jpg': 'a' }]);
  expect(await phone.services.fileSystem.listDirectory(DOWNLOAD)).toEqual([]);
});

test('a file never replaces a directory', async () => {
  const { runRequest, readFiles } = await createEngineFixture({
    [`${DOWNLOAD}/Trip`]: 'file',
    [`${SD_ROOT}/Trip/a.jpg`]: 'a',
  });

  await runRequest(createTransferRequest('copy', [`${DOWNLOAD}/Trip`], SD_ROOT), 'replace');

  expect(readFiles(SD_ROOT)).toEqual({ 'Trip/a.jpg': 'a', 'Trip (1)': 'file' });
});

test('a directory is not merged into the directory that contains it', async () => {
  const { runRequest, readFiles } = await createEngineFixture({
    [`${DOWNLOAD}/A/x`]: 'outer',
    [`${DOWNLOAD}/A/A/x`]: 'inner',
  });

  await runRequest(createTransferRequest('move', [`${DOWNLOAD}/A/A`], DOWNLOAD), 'replace');

  expect(readFiles(DOWNLOAD)).toEqual({ 'A/x': 'outer', 'A (1)/x': 'inner' });
});

test('a copy into its own directory gets a number, whatever the resolution', async () => {
  const { runRequest, readFiles } = await createEngineFixture({ [`${DOWNLOAD}/a.txt`]: 'a' });

  await runRequest(createTransferRequest('copy', [`${DOWNLOAD}/a.txt`], DOWNLOAD), 'replace');

  expect(readFiles(DOWNLOAD)).toEqual({ 'a.txt': 'a', 'a (1).txt': 'a' });
});

test('of two sources with one name, only the first replaces', async () => {
  const sourcePaths = [`${DOWNLOAD}/1/a`, `${DOWNLOAD}/2/a`];
  const { runRequest, readFiles } = await createEngineFixture({
    [sourcePaths[0]]: '1',
    [sourcePaths[1]]: '2',
    [`${SD_ROOT}/To/a`]: 'old',
  });

  await runRequest(createTransferRequest('move', sourcePaths, `${SD_ROOT}/To`), 'replace');

  expect(readFiles(`${SD_ROOT}/To`)).toEqual({ a: '1', 'a (1)': '2' });
});

test('a file that appears at the target during the copy is not overwritten', async () => {
  const { phone, engine, runRequest, readFiles } = await createEngineFixture({ [`${DOWNLOAD}/a`]: 'ours' });
  phone.services.fileWriter.onCopyChunk = () => phone.writeFiles({ [`${SD_ROOT}/a`]: 'theirs' });

  const { id, error } = await runRequest(createTransferRequest('move', [`${DOWNLOAD}/a`], SD_ROOT));
  engine.retryOperation(id);
  await engine.waitForOperation(id);

  expect([error?.code, readFiles(SD_ROOT)]).toEqual(['already_exists', { a: 'theirs', 'a (1)': 'ours' }]);
});

test('a rename that changes only letter case gives one file and no conflict', async () => {
  const { runRequest, readFiles } = await createEngineFixture({ [`${DOWNLOAD}/test.txt`]: 'text' });

  await runRequest({ kind: 'rename', sourcePath: `${DOWNLOAD}/test.txt`, newName: 'Test.txt' });

  expect(readFiles(DOWNLOAD)).toEqual({ 'Test.txt': 'text' });
});

test('createTextFile keeps an existing file and leaves no trace in Transfers', async () => {
  const { engine, readFiles } = await createEngineFixture({ [`${DOWNLOAD}/talk.txt`]: 'old' });

  const path = await engine.createTextFile(DOWNLOAD, 'talk.txt', 'new');

  expect(path).toBe(`${DOWNLOAD}/talk (1).txt`);
  expect(readFiles(DOWNLOAD)).toEqual({ 'talk.txt': 'old', 'talk (1).txt': 'new' });
  expect(engine.store.getState().operations).toEqual([]);
});
