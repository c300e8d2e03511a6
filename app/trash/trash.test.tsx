import { act, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/limits';
import { selectFile } from '@/tests/utilities/file-lists';
import { createEngineFixture, DOWNLOAD } from '@/tests/utilities/operations';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { INTERNAL_ROOT } from '@/tests/utilities/test-phone';

const FILES = { [`${DOWNLOAD}/a.txt`]: 'a', [`${DOWNLOAD}/b.txt`]: 'b' };

async function renderFilledTrash() {
  const fixture = await createEngineFixture(FILES);
  await fixture.runRequest({ kind: 'trash', sourcePaths: Object.keys(FILES) });
  await renderApp(fixture.phone, { name: 'Trash' }, fixture.runtime);
  await screen.findByText('30 days left');
  return fixture;
}

test('a restore onto a taken name can keep both', async () => {
  const { phone, readFiles } = await renderFilledTrash();
  phone.writeFiles({ [`${DOWNLOAD}/a.txt`]: 'newer' });

  await pressControl('a.txt');
  await pressControl(/^Restore/);
  await pressControl('Keep both');

  await screen.findByText('Restored a.txt');
  expect(readFiles(DOWNLOAD)).toEqual({ 'a.txt': 'newer', 'a (1).txt': 'a' });
});

test('only the selected items are restored', async () => {
  const { readFiles } = await renderFilledTrash();

  await selectFile('b.txt');
  await pressControl('Restore');

  await screen.findByText('in 1 item');
  expect(readFiles(DOWNLOAD)).toEqual({ 'b.txt': 'b' });
});

test('Show folder leads to a restored file', async () => {
  await renderFilledTrash();
  await pressControl('a.txt');
  await pressControl(/^Restore/);

  await pressControl('Show folder');

  await waitFor(() => expect(screen.getByRole('button', { name: 'a.txt' })).toBeOnTheScreen());
});

test('emptying the trash asks first, then deletes everything', async () => {
  const { phone } = await renderFilledTrash();

  await pressControl('Empty trash');
  await screen.findByText('This deletes 2 files and frees 2 B. It cannot be undone.');
  await pressControl('Delete forever');

  await screen.findByText('The trash is empty');
  expect(phone.listFiles(INTERNAL_ROOT)).toEqual(['.almari-trash/.nomedia']);
});

describe('while the restore of b.txt is being planned', () => {
  /** Planning stays suspended, as it does for many items, until the returned function is called. */
  async function startSlowRestore() {
    const fixture = await renderFilledTrash();
    const { planOperation } = fixture.engine;
    let resumePlanning = (): void => undefined;
    const suspension = new Promise<void>((resolve) => (resumePlanning = resolve));
    jest
      .spyOn(fixture.engine, 'planOperation')
      .mockImplementationOnce((request) => suspension.then(() => planOperation(request)));
    await pressControl('b.txt');
    await pressControl(/^Restore/);
    await screen.findByText('Checking the files…');

    async function finishRestore(): Promise<void> {
      resumePlanning();
      await screen.findByText('Restored b.txt');
    }
    return { ...fixture, finishRestore };
  }

  test('emptying the trash leaves it out', async () => {
    const { readFiles, finishRestore } = await startSlowRestore();

    await pressControl('Empty trash');
    await pressControl('Delete forever');
    await screen.findByText(/^Deleted/);

    await finishRestore();
    expect(readFiles(DOWNLOAD)).toEqual({ 'b.txt': 'b' });
  });

  test('deleting it is refused', async () => {
    await startSlowRestore();

    await pressControl('b.txt');
    await pressControl('Delete forever');

    expect(await screen.findByText('These files are being restored, so they were not deleted.')).toBeOnTheScreen();
  });

  test('the purge leaves it out', async () => {
    const { runtime, readFiles, finishRestore } = await startSlowRestore();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31 * DAY_MS);

    await act(runtime.trash.purgeExpiredItems);
    clock.mockRestore();

    await finishRestore();
    expect(readFiles(DOWNLOAD)).toEqual({ 'b.txt': 'b' });
  });
});
