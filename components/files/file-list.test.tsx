import { fireEvent, screen } from '@testing-library/react-native';

import { pressTopControl, renderBrowse, selectFile } from '@/tests/utilities/file-lists';
import { createTestPhone, INTERNAL_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

import { FileThumbnail } from './file-thumbnail';

// Each render of a row or a tile renders its thumbnail once.
jest.mock('./file-thumbnail', () => ({ FileThumbnail: jest.fn(() => null) }));

const DOWNLOAD = `${INTERNAL_ROOT}/Download`;

async function openDownloads(): Promise<TestPhone> {
  const names = ['a.txt', 'b.txt', 'c.txt'];
  const phone = await createTestPhone(
    Object.fromEntries(names.map((name) => [`${DOWNLOAD}/${name}`, { ageDays: 30 }])),
  );
  await renderBrowse(phone, DOWNLOAD);
  await screen.findByText('c.txt');
  return phone;
}

async function listRenderedNames(changeList: () => Promise<unknown>): Promise<string[]> {
  const { mock } = jest.mocked(FileThumbnail).mockClear();
  await changeList();
  return mock.calls.map(([{ file }]) => file.name).sort();
}

test.each(['list', 'grid'])('a toggle in the %s renders only its own file', async (viewMode) => {
  await openDownloads();
  if (viewMode === 'grid') await pressTopControl('Show as grid');
  await selectFile('a.txt');
  expect(await listRenderedNames(() => pressTopControl('b.txt', 'checkbox'))).toEqual(['b.txt']);
});

test('Select all renders only the rows that were not selected', async () => {
  await openDownloads();
  await selectFile('a.txt');
  expect(await listRenderedNames(() => pressTopControl('Select all'))).toEqual(['b.txt', 'c.txt']);
});

test('a refresh renders only the row whose file changed', async () => {
  const phone = await openDownloads();
  const renderedNames = await listRenderedNames(async () => {
    phone.writeFiles({ [`${DOWNLOAD}/b.txt`]: { sizeBytes: 2048 } });
    await screen.findByText(/^2\sKB/);
  });
  expect(renderedNames).toEqual(['b.txt']);
});

test('a new file renders only its own row', async () => {
  const phone = await openDownloads();
  const renderedNames = await listRenderedNames(async () => {
    phone.writeFiles({ [`${DOWNLOAD}/0.txt`]: '' });
    await screen.findByText('0.txt');
  });
  expect(renderedNames).toEqual(['0.txt']);
});

test('a keystroke renders each remaining match once', async () => {
  await openDownloads();
  await pressTopControl('Search', 'tab');
  const field = screen.getByLabelText('Search your files');
  fireEvent.changeText(field, 'txt');
  await screen.findByRole('heading', { name: '3 files' });
  const renderedNames = await listRenderedNames(async () => {
    fireEvent.changeText(field, 'txt b');
    await screen.findByRole('heading', { name: '1 file' });
  });
  expect(renderedNames).toEqual(['b.txt']);
});
