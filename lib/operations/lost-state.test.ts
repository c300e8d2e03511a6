import { MIB } from '@/constants/limits';
import { createEngineFixture, createTransferRequest, DOWNLOAD, holdCopies } from '@/tests/utilities/operations';
import { INTERNAL_ROOT, SD_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

const A = `${DOWNLOAD}/a.txt`;

/** Without the permission, Android shows an app the directories but not the files. */
function revokeAccess({ services }: TestPhone): () => void {
  const { statPaths } = services.fileWriter;
  services.storageAccess.setAllFilesAccess(false);
  services.fileWriter.statPaths = async (paths) =>
    (await statPaths(paths)).map((stat) => (stat?.isDirectory ? stat : null));
  return () => {
    services.storageAccess.setAllFilesAccess(true);
    services.fileWriter.statPaths = statPaths;
  };
}

describe('without all-files access', () => {
  async function interruptMove() {
    const fixture = await createEngineFixture({ [A]: 'a' });
    const { storage, services } = fixture.phone;
    services.fileWriter.onCopyChunk = () => storage.updateVolume(SD_ROOT, { mounted: false });
    const { id } = await fixture.runRequest(createTransferRequest('move', [A], `${SD_ROOT}/Trip`));
    services.fileWriter.onCopyChunk = undefined;
    const grantAccess = revokeAccess(fixture.phone);
    storage.updateVolume(SD_ROOT, { mounted: true });
    await fixture.runtime.storageMonitor.refreshState();
    return { ...fixture, id, grantAccess };
  }

  test('Retry leaves the operation for a later Retry', async () => {
    const { engine, id, grantAccess, readFiles } = await interruptMove();
    engine.retryOperation(id);
    await engine.waitForOperation(id);
    grantAccess();

    engine.retryOperation(id);
    await engine.waitForOperation(id);

    expect(readFiles(`${SD_ROOT}/Trip`)).toEqual({ 'a.txt': 'a' });
  });

  test('a dismissed operation keeps the record of its partial file', async () => {
    const { runtime, engine, id, grantAccess, readFiles } = await interruptMove();
    await engine.dismissOperation(id);
    grantAccess();

    await runtime.storageMonitor.refreshState();
    await runtime.lifecycle.waitUntilIdle();

    expect(readFiles(`${SD_ROOT}/Trip`)).toEqual({});
  });

  test('Undo stays available', async () => {
    const { phone, engine, runRequest, readFiles } = await createEngineFixture({ [A]: 'a' });
    const { id } = await runRequest({ kind: 'trash', sourcePaths: [A] });
    const grantAccess = revokeAccess(phone);
    await engine.undoOperation(id).then(engine.waitForOperation, () => undefined);
    grantAccess();

    await engine.waitForOperation(await engine.undoOperation(id));

    expect(readFiles(DOWNLOAD)).toEqual({ 'a.txt': 'a' });
  });
});

test('cancelling a failed operation whose verifySources was lost does not make it retryable', async () => {
  const { phone, runRequest } = await createEngineFixture({ [A]: 'a' });
  const verifySources = () => Promise.reject(new Error('hash failed'));
  const { id } = await runRequest({ kind: 'trash', sourcePaths: [A], verifySources });
  const { operationEngine, lifecycle } = await phone.startTestRuntime();

  operationEngine.cancelOperation(id);
  await lifecycle.waitUntilIdle();

  expect(operationEngine.store.getState().operations).toMatchObject([{ state: 'cancelled', canRetry: false }]);
});

test('the partial file of a paused copy does not follow a rename of its directory', async () => {
  const { phone, runtime, engine, startRequest } = await createEngineFixture({ [A]: { sizeBytes: 8 * MIB } });
  const { held, releaseCopies } = holdCopies(phone);
  const id = await startRequest(createTransferRequest('copy', [A], `${INTERNAL_ROOT}/Trip`));
  await held;
  engine.pauseOperation(id);
  releaseCopies();
  await runtime.lifecycle.waitUntilIdle();

  await engine.runOperation({ kind: 'rename', sourcePath: `${INTERNAL_ROOT}/Trip`, newName: 'Goa' });
  engine.cancelOperation(id);
  await engine.waitForOperation(id);

  expect(phone.listFiles(`${INTERNAL_ROOT}/Goa`)).toEqual([]);
});
