import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import { yieldToEventLoop } from '@/lib/time-slices';
import { chooseFileCommand, pressTopControl, selectFile } from '@/tests/utilities/file-lists';
import { renderApp } from '@/tests/utilities/render-app';
import { createTestPhone, INTERNAL_ROOT, SD_ROOT, type FileSpec } from '@/tests/utilities/test-phone';

const OLD = { ageDays: 30 };

async function openSearch(files: Record<string, FileSpec>, rootPath = INTERNAL_ROOT) {
  const phone = await createTestPhone(
    Object.fromEntries(Object.entries(files).map(([name, spec]) => [`${rootPath}/${name}`, spec])),
  );
  await renderApp(phone, { name: 'Tabs', params: { screen: 'Search' } });
  return phone;
}

function typeSearch(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Search your files'), text);
}

function expectListedNames(expectedNames: string[]): Promise<void> {
  return waitFor(() => {
    const labels = screen.queryAllByLabelText(/^More actions for /).map((button) => button.props.accessibilityLabel);
    expect(labels.sort()).toEqual(expectedNames.map((name) => `More actions for ${name}`).sort());
  });
}

test('Recent lists the files of the last 7 × 24 hours', async () => {
  await openSearch({ 'inside.txt': { ageDays: 6.99 }, 'outside.txt': { ageDays: 7.01 } });
  await expectListedNames(['inside.txt']);
});

test('a word without accents finds names in NFC and NFD', async () => {
  const names = ['1 température.pdf'.normalize('NFC'), '2 température.pdf'.normalize('NFD')];
  await openSearch({ [names[0]]: OLD, [names[1]]: OLD, 'other.pdf': OLD });
  typeSearch('temperature');
  await expectListedNames(names);
});

test('Hindi words that differ in a vowel sign stay distinct', async () => {
  await openSearch({ 'बिल.pdf': OLD, 'बाल.pdf': OLD });
  typeSearch('बिल');
  await expectListedNames(['बिल.pdf']);
});

test('recent files are not shown as matches while the first search loads', async () => {
  await openSearch({ 'recent.txt': 'recent' });
  await expectListedNames(['recent.txt']);
  typeSearch('goa');
  expect(screen.queryByText('recent.txt')).toBeNull();
  await screen.findByText('No match');
});

test('a type chip narrows the results', async () => {
  await openSearch({ 'goa.jpg': OLD, 'goa.mp4': OLD });
  typeSearch('goa');
  await pressTopControl('Videos', 'checkbox');
  await expectListedNames(['goa.mp4']);
});

test('the PDF finder lists every PDF in one tap', async () => {
  await openSearch({ 'a.pdf': OLD, 'Deep/b.pdf': OLD, 'c.txt': OLD });
  await pressTopControl('PDF finder');
  await expectListedNames(['a.pdf', 'b.pdf']);
});

test('Select all includes the matches that are not loaded yet', async () => {
  await openSearch(
    Object.fromEntries(Array.from({ length: 250 }, (_, index) => [`${index}.txt`, { ageDays: index / 100 }])),
  );
  await selectFile('0.txt');
  await pressTopControl('Select all');
  expect(await screen.findByText(/^250 selected/)).toBeOnTheScreen();
});

describe('while Select all reads the matches', () => {
  async function startSlowSelectAll() {
    const phone = await createTestPhone({ [`${INTERNAL_ROOT}/a.txt`]: '', [`${INTERNAL_ROOT}/b.txt`]: '' });
    const { fileIndex } = await renderApp(phone, { name: 'Tabs', params: { screen: 'Search' } });
    const files = await fileIndex.listMatches({ filters: EMPTY_FILTERS });
    let finishReading;
    jest
      .spyOn(fileIndex, 'listMatches')
      .mockReturnValue(new Promise((resolve) => (finishReading = () => resolve(files))));
    await selectFile('a.txt');
    await pressTopControl('Select all');
    return () =>
      act(async () => {
        finishReading();
        // The files are collected in a later task.
        await yieldToEventLoop();
        await yieldToEventLoop();
      });
  }

  test('a spinner replaces its button', async () => {
    await startSlowSelectAll();
    expect(screen.queryByRole('button', { name: 'Select all' })).toBeNull();
  });

  test('clearing the selection cancels it', async () => {
    const finishReading = await startSlowSelectAll();
    await pressTopControl('Clear selection');
    await finishReading();
    expect(screen.queryByText(/selected/)).toBeNull();
  });
});

test('a search without a match can be carried over to Ask', async () => {
  await openSearch({});
  typeSearch('big videos');
  await pressTopControl('Ask instead');
  await waitFor(() => expect(screen.getByLabelText('Request')).toHaveDisplayValue('big videos'));
});

test('Show in folder opens the parent directory in Browse', async () => {
  await openSearch({ 'Tax/form.txt': 'form' });
  await chooseFileCommand('form.txt', 'Show in folder');
  expect(await screen.findByRole('heading', { name: 'Tax' })).toBeOnTheScreen();
});

test('a favourite on an ejected card is kept and explained', async () => {
  const phone = await openSearch({ 'song.mp3': 'song' }, SD_ROOT);
  await chooseFileCommand('song.mp3', 'Add to favourites');
  await screen.findByText('Added to favourites');
  await pressTopControl('Favourites', 'tab');
  await act(async () => phone.storage.updateVolume(SD_ROOT, { mounted: false }));
  expect(await screen.findByText('On a card or drive that isn’t connected')).toBeOnTheScreen();
});
