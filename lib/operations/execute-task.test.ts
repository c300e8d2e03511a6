import { AppError } from '@/lib/errors';
import { createEngineFixture, DOWNLOAD } from '@/tests/utilities/operations';

import type { TaskContext, TaskRequest } from './operation-request';

const OUTPUT = { name: 'Trip', isDirectory: true, sizeBytes: 0, modifiedAt: 0 };
const REQUEST: TaskRequest = {
  kind: 'extract',
  subject: { ...OUTPUT, path: `${DOWNLOAD}/Trip` },
  sourcePaths: [],
  destinationDirectory: DOWNLOAD,
  outputs: [OUTPUT],
  totalBytes: 3,
  fileCount: 1,
  secret: 'hunter2',
};

/** The runner stages Trip/a, then calls `afterWrite`. */
async function createTaskFixture(afterWrite: (context: TaskContext) => unknown) {
  const fixture = await createEngineFixture({ [`${DOWNLOAD}/Trip/a`]: 'old', [`${DOWNLOAD}/Trip/b`]: 'kept' });
  fixture.engine.registerRunner('extract', {
    async runTask(context) {
      fixture.phone.writeFiles({ [`${context.stagingDirectory}/Trip/a`]: 'new' });
      await afterWrite(context);
    },
  });
  const listNames = async () =>
    (await fixture.phone.services.fileSystem.listDirectory(DOWNLOAD)).map((file) => file.name);
  return { ...fixture, listNames };
}

function failTask(): never {
  throw new AppError('io_error');
}

test.each([
  ['replace', { 'Trip/a': 'new', 'Trip/b': 'kept' }],
  ['keep_both', { 'Trip/a': 'old', 'Trip/b': 'kept', 'Trip (1)/a': 'new' }],
  ['skip', { 'Trip/a': 'old', 'Trip/b': 'kept' }],
] as const)('staged output is committed with the resolution %s', async (resolution, expectedFiles) => {
  const { runRequest, readFiles } = await createTaskFixture(() => undefined);

  await runRequest(REQUEST, resolution);

  expect(readFiles(DOWNLOAD)).toEqual(expectedFiles);
});

test('a failed task leaves no staging directory', async () => {
  const { runRequest, listNames } = await createTaskFixture(failTask);

  expect([(await runRequest(REQUEST)).state, await listNames()]).toEqual(['failed', ['Trip']]);
});

test('a task that is cancelled as it finishes commits nothing', async () => {
  const { engine, runRequest, listNames } = await createTaskFixture(({ operationId }) =>
    engine.cancelOperation(operationId),
  );

  expect([(await runRequest(REQUEST)).state, await listNames()]).toEqual(['cancelled', ['Trip']]);
});

test('a failed commit keeps the output, and its retry does not run the task again', async () => {
  const afterWrite = jest.fn();
  const { phone, engine, runRequest } = await createTaskFixture(afterWrite);
  jest.spyOn(phone.services.fileWriter, 'renamePaths').mockRejectedValueOnce(new AppError('io_error'));
  const { id } = await runRequest(REQUEST);

  engine.retryOperation(id);
  await engine.waitForOperation(id);

  expect([afterWrite.mock.calls.length, phone.readText(`${DOWNLOAD}/Trip (1)/a`)]).toEqual([1, 'new']);
});

test('the secret reaches the runner but not the journal', async () => {
  const afterWrite = jest.fn(failTask);
  const { runtime, runRequest } = await createTaskFixture(afterWrite);

  await runRequest(REQUEST);

  expect(afterWrite).toHaveBeenCalledWith(expect.objectContaining({ secret: 'hunter2' }));
  expect(JSON.stringify(await runtime.database.queryRows('SELECT * FROM operations'))).not.toContain('hunter2');
});
