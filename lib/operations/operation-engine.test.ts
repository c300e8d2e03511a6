import { MIB } from '@/constants/limits';
import { createEngineFixture, createTransferRequest, DOWNLOAD, holdCopies } from '@/tests/utilities/operations';
import { SD_ROOT } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

const FILM = `${DOWNLOAD}/Films/film.mp4`;
const CONTENT = 'abcdefg'.repeat(MIB / 2);
const FILES = { [FILM]: CONTENT, [`${DOWNLOAD}/note.txt`]: 'note' };

async function startHeldCopy(sourcePath = FILM, files: Parameters<typeof createEngineFixture>[0] = FILES) {
  const fixture = await createEngineFixture(files);
  const { held, releaseCopies } = holdCopies(fixture.phone);
  const id = await fixture.startRequest(createTransferRequest('copy', [sourcePath], SD_ROOT));
  await held;
  const getState = (operationId: string) =>
    fixture.engine.store.getState().operations.find((operation) => operation.id === operationId)?.state;
  return { ...fixture, id, releaseCopies, getState };
}

async function startPausedCopy() {
  const fixture = await startHeldCopy();
  fixture.engine.pauseOperation(fixture.id);
  fixture.releaseCopies();
  await fixture.runtime.lifecycle.waitUntilIdle();
  return fixture;
}

describe('a paused copy', () => {
  test('resumes from the bytes that it had written', async () => {
    const { phone, engine, id } = await startPausedCopy();
    const offsets: number[] = [];
    phone.services.fileWriter.onCopyChunk = (_copy, offsetBytes) => void offsets.push(offsetBytes);

    engine.resumeOperation(id);
    await engine.waitForOperation(id);

    expect(offsets[0]).toBe(2 * MIB);
    expect(phone.readText(`${SD_ROOT}/film.mp4`) === CONTENT).toBe(true);
  });

  test('starts again when its partial file was changed', async () => {
    const { phone, engine, id } = await startPausedCopy();
    phone.writeFiles({ [`${SD_ROOT}/film.mp4.partial`]: 'damaged' });

    engine.resumeOperation(id);
    await engine.waitForOperation(id);

    expect(phone.readText(`${SD_ROOT}/film.mp4`) === CONTENT).toBe(true);
  });

  test('is discarded when its source was edited', async () => {
    const { phone, engine, id } = await startPausedCopy();
    phone.writeFiles({ [FILM]: `edited ${CONTENT}` });

    engine.resumeOperation(id);

    expect((await engine.waitForOperation(id)).error?.code).toBe('source_changed');
    expect(phone.listFiles(SD_ROOT)).toEqual([]);
  });

  test('leaves nothing when it is cancelled', async () => {
    const { phone, engine, id } = await startPausedCopy();

    engine.cancelOperation(id);

    expect([(await engine.waitForOperation(id)).state, phone.listFiles(SD_ROOT)]).toEqual(['cancelled', []]);
  });

  test('lets the next copy run', async () => {
    const { runRequest } = await startPausedCopy();

    expect((await runRequest(createTransferRequest('copy', [`${DOWNLOAD}/note.txt`], SD_ROOT))).state).toBe('done');
  });

  test('loses its partial file at the next start', async () => {
    const { phone } = await startPausedCopy();

    const { operationEngine } = await phone.startTestRuntime();

    expect(operationEngine.store.getState().operations).toMatchObject([
      { state: 'failed', error: { code: 'interrupted' } },
    ]);
    expect(phone.listFiles(SD_ROOT)).toEqual([]);
  });
});

describe('during a long copy', () => {
  test('trashing another file does not wait', async () => {
    const { id, runRequest, releaseCopies, getState } = await startHeldCopy();

    const trashing = await runRequest({ kind: 'trash', sourcePaths: [`${DOWNLOAD}/note.txt`] });

    expect([trashing.state, getState(id)]).toEqual(['done', 'running']);
    releaseCopies();
  });

  test('trashing the directory of its source waits for it', async () => {
    const { engine, id, startRequest, releaseCopies } = await startHeldCopy();
    const trashingId = await startRequest({ kind: 'trash', sourcePaths: [`${DOWNLOAD}/Films`] });
    // An operation that starts later and has ended proves that the first had its chance to run.
    await engine.runOperation({ kind: 'trash', sourcePaths: [`${DOWNLOAD}/note.txt`] });

    releaseCopies();

    const operations = await Promise.all([id, trashingId].map(engine.waitForOperation));
    expect(operations.map((operation) => operation.state)).toEqual(['done', 'done']);
  });

  test('a queued copy can be cancelled at once', async () => {
    const { engine, startRequest, releaseCopies } = await startHeldCopy();
    const queuedId = await startRequest(createTransferRequest('copy', [`${DOWNLOAD}/note.txt`], SD_ROOT));

    engine.cancelOperation(queuedId);

    expect(await engine.waitForOperation(queuedId)).toMatchObject({ state: 'cancelled', doneFileCount: 0 });
    releaseCopies();
  });
});

test('a cancelled copy of a directory leaves no empty directory', async () => {
  const { phone, engine, id, releaseCopies } = await startHeldCopy(`${DOWNLOAD}/Films`);

  engine.cancelOperation(id);
  releaseCopies();
  await engine.waitForOperation(id);

  expect(await phone.services.fileSystem.getFileInfo(`${SD_ROOT}/Films`)).toBeNull();
});

test('Undo returns a directory that was moved to another volume, with its empty directories', async () => {
  const { phone, engine, runRequest } = await createEngineFixture({
    [`${DOWNLOAD}/Trip/a`]: 'a',
    [`${DOWNLOAD}/Trip/Empty/`]: '',
  });
  const { id } = await runRequest(createTransferRequest('move', [`${DOWNLOAD}/Trip`], SD_ROOT));

  await engine.waitForOperation(await engine.undoOperation(id));

  const { fileWriter } = phone.services;
  expect((await fileWriter.listTree(DOWNLOAD)).map((file) => file.name).sort()).toEqual(['Empty', 'Trip', 'a']);
  expect(await fileWriter.statPaths([`${SD_ROOT}/Trip`])).toEqual([null]);
});

test('an operation can be undone only once', async () => {
  const { engine, runRequest } = await createEngineFixture(FILES);
  const { id } = await runRequest({ kind: 'rename', sourcePath: FILM, newName: 'b.mp4' });

  const results = await Promise.allSettled([engine.undoOperation(id), engine.undoOperation(id)]);

  expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'nothing_to_undo' } }]);
});

test('a favourite directory follows a move to another volume', async () => {
  const { runtime, runRequest } = await createEngineFixture(FILES);
  await runtime.favourites.addFavourites([(await runtime.services.fileSystem.getFileInfo(`${DOWNLOAD}/Films`))!]);

  await runRequest(createTransferRequest('move', [`${DOWNLOAD}/Films`], SD_ROOT));
  await runtime.lifecycle.waitUntilIdle();

  expect(runtime.favourites.store.getState().favourites).toMatchObject([{ path: `${SD_ROOT}/Films` }]);
});

describe('a large copy', () => {
  const startLargeCopy = () => startHeldCopy(FILM, { [FILM]: { sizeBytes: 30 * MIB } });

  test('holds the foreground service until it ends', async () => {
    const { phone, runtime, id, releaseCopies } = await startLargeCopy();
    const { holders } = phone.services.foregroundService;
    expect(holders.get(id)).toMatchObject({ title: 'Copying film.mp4', actions: [{ label: 'Cancel' }] });

    releaseCopies();
    await runtime.lifecycle.waitUntilIdle();

    expect(holders.size).toBe(0);
  });

  test('is cancelled by the action of its notification', async () => {
    const { phone, engine, id, releaseCopies } = await startLargeCopy();

    phone.services.notifications.emitEvent({ type: 'action', notificationId: id, actionId: 'cancel' });
    releaseCopies();

    expect((await engine.waitForOperation(id)).state).toBe('cancelled');
  });

  test('notifies of a failure in the background', async () => {
    const { phone, runtime, id, releaseCopies } = await startLargeCopy();
    phone.systemUi.setAppInForeground(false);
    phone.storage.updateVolume(SD_ROOT, { freeBytes: 0 });

    releaseCopies();
    await runtime.lifecycle.waitUntilIdle();

    expect(phone.services.notifications.shown.get(id)?.body).toBe('The storage is full. Nothing was changed.');
  });

  test('finishes while notifications are denied, and asks for them only once', async () => {
    const { phone, runRequest } = await createEngineFixture({ [FILM]: { sizeBytes: 30 * MIB } });
    const requestPermission = jest.spyOn(phone.services.notifications, 'requestPermission').mockResolvedValue('denied');
    const request = createTransferRequest('copy', [FILM], SD_ROOT);

    await runRequest(request);
    await waitUntil(() => requestPermission.mock.calls.length > 0);
    const operation = await runRequest(request);

    expect([operation.state, requestPermission.mock.calls.length]).toEqual(['done', 1]);
  });
});
