import { act, screen } from '@testing-library/react-native';

import { MIB } from '@/constants/limits';
import { createEngineFixture, createTransferRequest, DOWNLOAD, holdCopies } from '@/tests/utilities/operations';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { createTestPhone, SD_ROOT } from '@/tests/utilities/test-phone';

const FILES = { [`${DOWNLOAD}/a.txt`]: 'a', [`${DOWNLOAD}/film.bin`]: { sizeBytes: 4 * MIB } };
const MOVE = createTransferRequest('move', Object.keys(FILES), SD_ROOT);

async function renderFailedMove() {
  const fixture = await createEngineFixture(FILES);
  const { phone, runtime, runRequest } = fixture;
  phone.services.fileWriter.onCopyChunk = (_copy, offsetBytes) => {
    if (offsetBytes === MIB) phone.storage.updateVolume(SD_ROOT, { freeBytes: 0 });
  };
  await runRequest(MOVE);
  phone.services.fileWriter.onCopyChunk = undefined;
  phone.storage.updateVolume(SD_ROOT, { freeBytes: 10 * MIB });
  await renderApp(phone, { name: 'Transfers' }, runtime);
  return fixture;
}

test('a failure says what was done and what is untouched', async () => {
  await renderFailedMove();

  expect(await screen.findByText('The storage is full.')).toBeOnTheScreen();
  expect(screen.getByText(/1 of 2 files done. The other one is still where it was./)).toBeOnTheScreen();
});

test('the details of a failure name the unfinished file', async () => {
  await renderFailedMove();

  await pressControl('Details');

  expect(await screen.findByText('film.bin')).toBeOnTheScreen();
});

test('Retry finishes a failed move', async () => {
  const { phone } = await renderFailedMove();

  await pressControl('Retry');

  await screen.findByText('Moved 2 files');
  expect(phone.listFiles(SD_ROOT)).toEqual(['a.txt', 'film.bin']);
});

test('a paused copy shows how far it got', async () => {
  const { phone, runtime, startRequest } = await createEngineFixture(FILES);
  const { held, releaseCopies } = holdCopies(phone);
  await startRequest(createTransferRequest('copy', [`${DOWNLOAD}/film.bin`], SD_ROOT));
  await held;
  await renderApp(phone, { name: 'Transfers' }, runtime);

  await pressControl('Pause');
  releaseCopies();

  expect(await screen.findByText('1 MB of 4 MB · Paused')).toBeOnTheScreen();
});

test('a journal that cannot be read shows an error, and Retry reads it', async () => {
  const phone = await createTestPhone();
  const runtime = await phone.createTestRuntime();
  await runtime.database.executeStatement('ALTER TABLE operations RENAME TO unreadable');
  await renderApp(phone, { name: 'Transfers' }, runtime);
  await screen.findByText('That didn’t work');
  await runtime.database.executeStatement('ALTER TABLE unreadable RENAME TO operations');

  await pressControl('Retry');

  expect(await screen.findByText('No transfers yet')).toBeOnTheScreen();
});

test('a pressed notification opens its screen', async () => {
  const { phone, runtime } = await createEngineFixture();
  const { notifications } = phone.services;
  const channel = { id: 'transfers', name: 'Transfers', importance: 'low' } as const;
  await notifications.showNotification({ id: 'done', channel, title: '', body: '', screen: 'Transfers' });
  await renderApp(phone, undefined, runtime);

  act(() => notifications.emitEvent({ type: 'press', notificationId: 'done' }));

  expect(await screen.findByText('No transfers yet')).toBeOnTheScreen();
});
