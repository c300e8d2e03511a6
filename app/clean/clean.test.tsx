import { act, fireEvent, screen } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';

import { MIB } from '@/constants/limits';
import { AppError } from '@/lib/errors';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import type { ListedFile } from '@/lib/files/file-info';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { createTestPhone, INTERNAL_ROOT, SD_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

const DOWNLOAD = `${INTERNAL_ROOT}/Download`;
const WHATSAPP = `${INTERNAL_ROOT}/WhatsApp`;
const LARGE_FILES_ROUTE = { name: 'SuggestedFiles', params: { volumeId: 'internal', kind: 'largeFiles' } } as const;
const COPIES = { [`${DOWNLOAD}/old.txt`]: { content: 'same', ageDays: 9 }, [`${DOWNLOAD}/new.txt`]: 'same' };

async function trashSelectedCopy(): Promise<void> {
  await pressControl(/^Trash 1 file/);
  await pressControl('Move to trash');
  await screen.findByText('1 file is in the trash');
}

test('the kept copy can be changed before the other is trashed', async () => {
  const phone = await createTestPhone(COPIES);
  await renderApp(phone, { name: 'Duplicates' });

  await pressControl('new.txt is kept. Change');
  const option = await screen.findByRole('radio', { name: /old\.txt/ });
  await act(async () => fireEvent.press(option));
  await trashSelectedCopy();

  expect(phone.listFiles(DOWNLOAD)).toEqual(['old.txt']);
});

test('deleting the batch forever leaves the rest of the trash', async () => {
  const phone = await createTestPhone({ ...COPIES, [`${DOWNLOAD}/earlier.txt`]: 'x' });
  const runtime = await phone.startTestRuntime();
  await runtime.operationEngine.runOperation({ kind: 'trash', sourcePaths: [`${DOWNLOAD}/earlier.txt`] });
  await renderApp(phone, { name: 'Duplicates' }, runtime);

  await trashSelectedCopy();
  await pressControl('Delete these forever');
  await pressControl('Delete');

  await screen.findByText(/deleted$/);
  expect((await runtime.trash.listItems()).map((item) => item.originalPath)).toEqual([`${DOWNLOAD}/earlier.txt`]);
});

test('the result says when a copy was left alone because the kept one changed', async () => {
  const phone = await createTestPhone(COPIES);
  await renderApp(phone, { name: 'Duplicates' });

  await pressControl(/^Trash 1 file/);
  phone.writeFiles({ [`${DOWNLOAD}/new.txt`]: 'edit' });
  await pressControl('Move to trash');

  expect(await screen.findByText(/1 file was left alone/)).toBeOnTheScreen();
});

test('a Camera copy is not preselected until the rule keeps it', async () => {
  const phone = await createTestPhone({
    [`${INTERNAL_ROOT}/DCIM/Camera/a.txt`]: { content: 'same', ageDays: 9 },
    [`${DOWNLOAD}/b.txt`]: 'same',
  });
  await renderApp(phone, { name: 'Duplicates' });
  expect(await screen.findByRole('checkbox', { name: 'a.txt' })).not.toBeChecked();

  await pressControl('Camera copy', 'checkbox');

  expect(await screen.findByRole('checkbox', { name: 'b.txt' })).toBeChecked();
});

test('filters limit the groups', async () => {
  const phone = await createTestPhone({ ...COPIES, [`${DOWNLOAD}/a.mp3`]: 'song!', [`${DOWNLOAD}/b.mp3`]: 'song!' });

  await renderApp(phone, { name: 'Duplicates', params: { filters: { ...EMPTY_FILTERS, types: ['audio'] } } });

  await screen.findByText('a.mp3');
  expect(screen.queryByText('old.txt')).toBeNull();
});

describe('Large files after a duplicate cleanup', () => {
  async function openLargeFiles(): Promise<TestPhone> {
    const phone = await createTestPhone({
      [`${DOWNLOAD}/copy.mp4`]: { sizeBytes: 60 * MIB },
      [`${DOWNLOAD}/kept.mp4`]: { sizeBytes: 60 * MIB },
      [`${DOWNLOAD}/other.mp4`]: { sizeBytes: 61 * MIB },
    });
    const runtime = await phone.startTestRuntime();
    const file = (await runtime.fileIndex.getFile(`${DOWNLOAD}/copy.mp4`)) as ListedFile;
    await runtime.operationEngine.runOperation(
      runtime.cleaner.createTrashRequest([{ file, keptPath: `${DOWNLOAD}/kept.mp4` }]),
    );
    await renderApp(phone, LARGE_FILES_ROUTE, runtime);
    return phone;
  }

  test('marks the kept copy', async () => {
    await openLargeFiles();

    expect(await screen.findByText('Kept copy')).toBeOnTheScreen();
  });

  test('leaves the kept copy out of Select all', async () => {
    const phone = await openLargeFiles();

    for (const label of ['Select all', 'Trash', 'Move to trash']) await pressControl(label);

    await screen.findByText('1 file is in the trash');
    expect(phone.listFiles(DOWNLOAD)).toEqual(['kept.mp4']);
  });

  test('trashes the kept copy from its menu only once the user selects it in Confirm', async () => {
    const phone = await openLargeFiles();
    await pressControl(/^More.*kept\.mp4/);
    await pressControl('Trash');
    expect(await screen.findByRole('button', { name: 'Move to trash' })).toBeDisabled();

    await pressControl('Kept copy · 1', 'checkbox');
    await pressControl('Move to trash');

    await screen.findByText('1 file is in the trash');
    expect(phone.listFiles(DOWNLOAD)).toEqual(['other.mp4']);
  });
});

test('Confirm leaves out a chat backup that Select all took in', async () => {
  const phone = await createTestPhone({ [`${WHATSAPP}/Databases/msgstore.db`]: { sizeBytes: 60 * MIB } });
  await renderApp(phone, LARGE_FILES_ROUTE);

  await pressControl('Select all');
  await pressControl('Trash');

  expect(await screen.findByRole('checkbox', { name: 'Chat backup · 1' })).not.toBeChecked();
});

test('a failed read shows its cause once', async () => {
  const phone = await createTestPhone(COPIES);
  const runtime = await phone.startTestRuntime();
  runtime.database.queryRows = () => Promise.reject(new AppError('storage_full'));
  runtime.database.runTransaction = () => Promise.reject(new AppError('storage_full'));
  await runtime.cleaner.duplicateFinder.runScan();

  await renderApp(phone, { name: 'Tabs', params: { screen: 'Clean' } }, runtime);

  await screen.findByText('That didn’t work');
  expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
});

test('chat media can be narrowed to a month', async () => {
  const phone = await createTestPhone({
    [`${WHATSAPP}/Media/march.txt`]: { modifiedAt: new Date(2024, 2, 31, 12) },
    [`${WHATSAPP}/Media/april.txt`]: { modifiedAt: new Date(2024, 3, 1, 12) },
  });
  await renderApp(phone, { name: 'ChatMedia', params: { volumeId: 'internal' } });

  await pressControl('Month');
  await pressControl(/March 2024/);

  await screen.findByText('1 file');
  expect(screen.queryByText('april.txt')).toBeNull();
});

test('the list of a card that is ejected says so', async () => {
  const phone = await createTestPhone({ [`${SD_ROOT}/a.mp3`]: 'x' });
  await renderApp(phone, { name: 'FilesOfType', params: { volumeId: '1A2B-3C4D', type: 'audio' } });
  await screen.findByText('a.mp3');

  await act(async () => phone.storage.updateVolume(SD_ROOT, { mounted: false }));

  expect(await screen.findByText('The drive was removed')).toBeOnTheScreen();
});

test('changes that arrive while the suggestions are read cause one more read', async () => {
  const phone = await createTestPhone();
  const runtime = await phone.startTestRuntime();
  const { cleaner, fileIndex } = runtime;
  const { getSuggestions } = cleaner;
  const mutex = new Mutex();
  const releaseReads = await mutex.acquire();
  const spy = jest
    .spyOn(cleaner, 'getSuggestions')
    .mockImplementation((volume) => mutex.runExclusive(() => getSuggestions(volume)));
  await renderApp(phone, LARGE_FILES_ROUTE, runtime);

  for (const name of ['a.mp4', 'b.mp4', 'c.mp4']) {
    phone.writeFiles({ [`${DOWNLOAD}/${name}`]: { sizeBytes: 200 * MIB } });
    await act(() => fileIndex.recordChanges({ addedPaths: [`${DOWNLOAD}/${name}`] }));
  }
  releaseReads();

  await screen.findByText('c.mp4');
  await mutex.waitForUnlock();
  expect(spy.mock.calls.length).toBeLessThanOrEqual(2);
});
