import fs from 'node:fs';

import { createEngineFixture, createTransferRequest, DOWNLOAD } from '@/tests/utilities/operations';
import { INTERNAL_ROOT, SD_ROOT, USB_ROOT } from '@/tests/utilities/test-phone';

import type { OperationRequest } from './operation-request';

const FILES = { [`${DOWNLOAD}/A`]: 'a', [`${DOWNLOAD}/B/C/c`]: 'c', [`${DOWNLOAD}/B2/`]: '', [`${SD_ROOT}/s`]: 's' };
const [A, B] = [`${DOWNLOAD}/A`, `${DOWNLOAD}/B`];

test.each<[string, OperationRequest, string]>([
  ['a destination inside a source', createTransferRequest('copy', [A, B], `${B}/C`), 'destination_inside_source'],
  [
    'a destination inside a source, in other case',
    createTransferRequest('move', [B], `${DOWNLOAD}/b/c`),
    'destination_inside_source',
  ],
  ['a destination that is a file', createTransferRequest('copy', [B], A), 'not_a_directory'],
  ['a move to the same directory', createTransferRequest('move', [A], DOWNLOAD), 'already_in_destination'],
  ['a source that vanished', createTransferRequest('copy', [`${DOWNLOAD}/gone`], B), 'not_found'],
  ['an absent drive', createTransferRequest('copy', [A], USB_ROOT), 'volume_removed'],
  ['a copy to a read-only volume', createTransferRequest('copy', [A], SD_ROOT), 'read_only'],
  ['a move from a read-only volume', createTransferRequest('move', [`${SD_ROOT}/s`], B), 'read_only'],
  ['trashing on a read-only volume', { kind: 'trash', sourcePaths: [`${SD_ROOT}/s`] }, 'read_only'],
  ['trashing a volume root', { kind: 'trash', sourcePaths: [INTERNAL_ROOT] }, 'permission_denied'],
  [
    'a destination in the trash',
    createTransferRequest('move', [A], `${INTERNAL_ROOT}/.almari-trash/Trip`),
    'permission_denied',
  ],
  ['an empty selection', { kind: 'trash', sourcePaths: [] }, 'nothing_selected'],
  ['an illegal name', { kind: 'rename', sourcePath: A, newName: '../A' }, 'name_has_forbidden_character'],
  ['an over-long name', { kind: 'rename', sourcePath: A, newName: 'a'.repeat(256) }, 'name_too_long'],
  ['a taken name', { kind: 'rename', sourcePath: A, newName: 'b' }, 'already_exists'],
])('%s is refused before an operation starts', async (_title, request, expectedCode) => {
  const { phone, engine, runRequest } = await createEngineFixture(FILES);
  phone.storage.updateVolume(SD_ROOT, { readOnly: true });

  await expect(runRequest(request)).rejects.toMatchObject({ code: expectedCode });
  expect(engine.store.getState().operations).toEqual([]);
});

test('a destination whose name starts with that of the source is accepted', async () => {
  const { runRequest, readFiles } = await createEngineFixture(FILES);

  await runRequest(createTransferRequest('copy', [B], `${DOWNLOAD}/B2`));

  expect(readFiles(`${DOWNLOAD}/B2`)).toEqual({ 'B/C/c': 'c' });
});

test('the plan of a directory states its file count and size', async () => {
  const { engine } = await createEngineFixture({ [`${B}/1`]: '12', [`${B}/C/2`]: '345' });

  const { items } = await engine.planOperation({ kind: 'trash', sourcePaths: [B, `${B}/C/2`, B] });

  expect(items).toMatchObject([{ fileCount: 2, source: { isDirectory: true, sizeBytes: 5 } }]);
});

test('a source that changed after planning is skipped and reported', async () => {
  const { phone, engine, readFiles } = await createEngineFixture({ [A]: 'a', [B]: 'b' });
  const plan = await engine.planOperation({ kind: 'delete', sourcePaths: [A, B] });
  phone.writeFiles({ [B]: 'edited' });

  const operation = await engine.waitForOperation(await engine.executePlan(plan));

  expect(operation).toMatchObject({ state: 'done', skippedFileCount: 1, error: { code: 'source_changed' } });
  expect(readFiles(DOWNLOAD)).toEqual({ B: 'edited' });
});

test('an operation whose only source vanished after planning fails and names it', async () => {
  const { phone, engine } = await createEngineFixture({ [A]: 'a' });
  const plan = await engine.planOperation(createTransferRequest('copy', [A], SD_ROOT));
  fs.rmSync(phone.storage.resolveHostPath(A));

  const operation = await engine.waitForOperation(await engine.executePlan(plan));

  expect(operation).toMatchObject({ state: 'failed', error: { code: 'not_found', parameters: { path: A } } });
});

test('a source that is edited while it is moved stays, and no torn copy is left', async () => {
  const { phone, runRequest, readFiles } = await createEngineFixture({ [A]: { content: 'first', ageDays: 1 } });
  phone.services.fileWriter.onCopyChunk = () => phone.writeFiles({ [A]: 'later' });

  await runRequest(createTransferRequest('move', [A], SD_ROOT));

  expect([readFiles(DOWNLOAD), readFiles(SD_ROOT)]).toEqual([{ A: 'later' }, {}]);
});

test.each([createTransferRequest('move', [B], SD_ROOT), { kind: 'delete', sourcePaths: [B] } as const])(
  'a file added to a directory after a $kind was planned survives',
  async (request) => {
    const { phone, engine } = await createEngineFixture(FILES);
    const plan = await engine.planOperation(request);
    phone.writeFiles({ [`${B}/C/new`]: 'new' });

    await engine.waitForOperation(await engine.executePlan(plan));

    expect(phone.readText(`${B}/C/new`)).toBe('new');
  },
);

test('verifySources decides at execution which sources go', async () => {
  const { runRequest, readFiles } = await createEngineFixture({ [A]: 'a', [B]: 'b' });

  const operation = await runRequest({ kind: 'trash', sourcePaths: [A, B], verifySources: async () => [A] });

  expect([operation.skippedFileCount, readFiles(DOWNLOAD)]).toEqual([1, { B: 'b' }]);
});

test('a failed operation whose verifySources was lost with its process cannot be retried', async () => {
  const { phone, runRequest } = await createEngineFixture({ [A]: 'a' });
  await runRequest({ kind: 'trash', sourcePaths: [A], verifySources: () => Promise.reject(new Error('hash failed')) });

  const { operationEngine } = await phone.startTestRuntime();

  expect(operationEngine.store.getState().operations).toMatchObject([{ state: 'failed', canRetry: false }]);
});

test.each([
  ['b', 'already_exists'],
  ['a/b', 'name_has_forbidden_character'],
])('createDirectory refuses %j', async (name, expectedCode) => {
  const { engine } = await createEngineFixture(FILES);

  await expect(engine.createDirectory(DOWNLOAD, name)).rejects.toMatchObject({ code: expectedCode });
});
