import fs from 'node:fs';

import { createEngineFixture, createTransferRequest, DOWNLOAD } from '@/tests/utilities/operations';
import { INTERNAL_ROOT, SD_ROOT } from '@/tests/utilities/test-phone';

import { resolveConflicts } from './operation-plan';
import type { TaskRequest } from './operation-request';

const TRIP = `${INTERNAL_ROOT}/Trip`;
const OUTPUT = { name: 'a.txt', isDirectory: false, sizeBytes: 3, modifiedAt: 0 };
const TASK: TaskRequest = {
  kind: 'extract',
  subject: { ...OUTPUT, path: `${TRIP}/a.txt` },
  sourcePaths: [],
  destinationDirectory: TRIP,
  outputs: [OUTPUT],
  totalBytes: 3,
  fileCount: 1,
};

describe('a file that was edited after Replace was chosen', () => {
  const FILES = { [`${DOWNLOAD}/a.txt`]: 'new', [`${TRIP}/a.txt`]: 'old' };
  const EXPECTED_FILES = { 'a.txt': 'edited', 'a (1).txt': 'new' };

  test.each(['copy', 'move'] as const)('is kept by a %s', async (kind) => {
    const { phone, engine, readFiles } = await createEngineFixture(FILES);
    const plan = await engine.planOperation(createTransferRequest(kind, [`${DOWNLOAD}/a.txt`], TRIP));
    phone.writeFiles({ [`${TRIP}/a.txt`]: 'edited' });

    await engine.waitForOperation(await engine.executePlan(await resolveConflicts(plan, ['replace'])));

    expect(readFiles(TRIP)).toEqual(EXPECTED_FILES);
  });

  test('is kept by a task', async () => {
    const { phone, engine, runRequest, readFiles } = await createEngineFixture(FILES);
    engine.registerRunner('extract', {
      runTask: async ({ stagingDirectory }) =>
        phone.writeFiles({ [`${stagingDirectory}/a.txt`]: 'new', [`${TRIP}/a.txt`]: 'edited' }),
    });

    await runRequest(TASK, 'replace');

    expect(readFiles(TRIP)).toEqual(EXPECTED_FILES);
  });

  test('is kept by the retry of a merge', async () => {
    const files = { [`${TRIP}/a.txt`]: 'new', [`${SD_ROOT}/Trip/a.txt`]: 'old' };
    const { phone, engine, runRequest, readFiles } = await createEngineFixture(files);
    phone.services.fileWriter.onCopyChunk = () => Promise.reject(new Error('read failed'));
    const { id } = await runRequest(createTransferRequest('copy', [TRIP], SD_ROOT), 'replace');
    phone.services.fileWriter.onCopyChunk = undefined;
    phone.writeFiles({ [`${SD_ROOT}/Trip/a.txt`]: 'edited' });

    engine.retryOperation(id);
    await engine.waitForOperation(id);

    expect(readFiles(`${SD_ROOT}/Trip`)).toEqual(EXPECTED_FILES);
  });
});

test('a directory that gained a file after its confirmation is not trashed', async () => {
  const { phone, engine, readFiles } = await createEngineFixture({ [`${TRIP}/a.txt`]: 'a' });
  const plan = await engine.planOperation({ kind: 'trash', sourcePaths: [TRIP] });
  phone.writeFiles({ [`${TRIP}/b.txt`]: 'b' });

  await engine.waitForOperation(await engine.executePlan(plan));

  expect(readFiles(TRIP)).toEqual({ 'a.txt': 'a', 'b.txt': 'b' });
});

test('Undo keeps a file that took the name of a directory which the move created', async () => {
  const { phone, engine, runRequest, readFiles } = await createEngineFixture({
    [`${TRIP}/a.txt`]: 'a',
    [`${TRIP}/notes/`]: '',
  });
  const { id } = await runRequest(createTransferRequest('move', [TRIP], SD_ROOT));
  fs.rmdirSync(phone.storage.resolveHostPath(`${SD_ROOT}/Trip/notes`));
  phone.writeFiles({ [`${SD_ROOT}/Trip/notes`]: 'text' });

  await engine.waitForOperation(await engine.undoOperation(id));

  expect(readFiles(`${SD_ROOT}/Trip`)).toEqual({ notes: 'text' });
});

test.each([TRIP, SD_ROOT])('Undo leaves another file that took the name of one moved to %s', async (directory) => {
  const { phone, engine, runRequest } = await createEngineFixture({ [`${DOWNLOAD}/a.txt`]: 'moved' });
  const { id } = await runRequest(createTransferRequest('move', [`${DOWNLOAD}/a.txt`], directory));
  phone.writeFiles({ [`${directory}/a.txt`]: 'another file' });

  const undo = await engine.waitForOperation(await engine.undoOperation(id));

  expect(undo.error).toMatchObject({ code: 'source_changed' });
  expect(phone.readText(`${directory}/a.txt`)).toBe('another file');
});

test('a rename of the destination of a running task waits for its output', async () => {
  const { phone, engine, startRequest, readFiles } = await createEngineFixture({ [`${TRIP}/`]: '' });
  let renameId = '';
  engine.registerRunner('extract', {
    async runTask({ stagingDirectory }) {
      phone.writeFiles({ [`${stagingDirectory}/a.txt`]: 'a' });
      renameId = await startRequest({ kind: 'rename', sourcePath: TRIP, newName: 'Goa' });
      // Unless it is blocked, the rename runs before an operation that is queued after it.
      await engine.runOperation({ kind: 'trash', sourcePaths: [`${SD_ROOT}/other`] });
      phone.writeFiles({ [`${stagingDirectory}/b.txt`]: 'b' });
    },
  });
  phone.writeFiles({ [`${SD_ROOT}/other`]: '' });

  await engine.runOperation(TASK);
  await engine.waitForOperation(renameId);

  expect(readFiles(`${INTERNAL_ROOT}/Goa`)).toEqual({ 'a.txt': 'a', 'b.txt': 'b' });
});
