import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_REQUEST_LENGTH } from '@/constants/limits';
import { RESULT_MESSAGES } from '@/data/translations/result';
import { listReports } from '@/lib/history/reported-replies';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { submitRequest } from '@/tests/utilities/submit-request';
import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

async function askOnTestPhone(request: string) {
  const phone = await createTestPhone({
    [`${INTERNAL_ROOT}/Download/Electricity bill Dec.pdf`]: { content: 'a', ageDays: 2 },
    [`${INTERNAL_ROOT}/Documents/Lease.pdf`]: { content: 'b', ageDays: 2 },
    [`${INTERNAL_ROOT}/Documents/Taxes/`]: '',
    [`${INTERNAL_ROOT}/Movies/Short.mp4`]: { content: 'c', ageDays: 2 },
    [`${INTERNAL_ROOT}/Movies/Long.mp4`]: { sizeBytes: 60_000_000, ageDays: 2 },
  });
  const runtime = await renderApp(phone);
  await submitRequest(request);
  return runtime;
}

const findTotal = (name: string) => screen.findByRole('heading', { name });

test('a Hinglish request finds an English name', async () => {
  await askOnTestPhone('bijli ka bill');
  expect(await screen.findByRole('button', { name: 'Electricity bill Dec.pdf' })).toBeOnTheScreen();
});

test('removing a chip widens the result', async () => {
  await askOnTestPhone('pdfs in Downloads');
  await findTotal('1 file');
  await pressControl('Remove Downloads');
  expect(await findTotal('2 files')).toBeOnTheScreen();
});

test('adding a filter narrows the result', async () => {
  await askOnTestPhone('videos');
  await pressControl('Add a filter');
  await pressControl('Over 50 MB', 'checkbox');
  await pressControl('Show files');
  expect(await findTotal('1 file')).toBeOnTheScreen();
});

test('no match names the filter to drop', async () => {
  await askOnTestPhone('large pdfs in Downloads');
  expect(await screen.findByText('1 file matches all filters but one: Over 50 MB')).toBeOnTheScreen();
});

describe('Back with a half-typed follow-up', () => {
  async function pressBackWhileTyping(): Promise<void> {
    await askOnTestPhone('videos');
    await findTotal('2 files');
    fireEvent.changeText(screen.getByPlaceholderText(RESULT_MESSAGES.followUpPlaceholder.en), 'only the lar');
    await pressControl('Back');
  }

  test('keeps the text on Keep typing', async () => {
    await pressBackWhileTyping();
    await pressControl('Keep typing');
    expect(await screen.findByDisplayValue('only the lar')).toBeOnTheScreen();
  });

  test('leaves on Discard', async () => {
    await pressBackWhileTyping();
    await pressControl('Discard');
    expect(await screen.findByRole('tab', { name: 'Ask' })).toBeOnTheScreen();
  });
});

test('Back does not ask about a request that was opened for editing and not changed', async () => {
  await askOnTestPhone('videos');
  await pressControl(/^Edit/);
  await pressControl('Back');
  expect(await screen.findByRole('tab', { name: 'Ask' })).toBeOnTheScreen();
});

test('a follow-up refines the result on screen', async () => {
  await askOnTestPhone('videos');
  await findTotal('2 files');
  await submitRequest('only the big ones');
  expect(await findTotal('1 file')).toBeOnTheScreen();
});

test('a follow-up sorts the result on screen', async () => {
  await askOnTestPhone('pdfs');
  await findTotal('2 files');
  await submitRequest('sort by name');
  expect(await screen.findByText('Name, A to Z')).toBeOnTheScreen();
});

test('no match for a name says that contents were not searched', async () => {
  await askOnTestPhone('dog photos');
  await screen.findByText('No files match');
  expect(await screen.findByText(/^Only names were searched/)).toBeOnTheScreen();
});

test('a format narrows its type', async () => {
  await askOnTestPhone('mkv files');
  expect(await screen.findByText('2 files match all filters but one: “mkv”')).toBeOnTheScreen();
});

test('a request that names a directory lists that directory', async () => {
  await askOnTestPhone('files in the Taxes folder');
  expect(await screen.findByRole('button', { name: 'Taxes' })).toBeOnTheScreen();
});

test('a request that is not understood offers refine chips', async () => {
  await askOnTestPhone('what is the weather like');
  expect(await screen.findByRole('button', { name: 'Last 7 days' })).toBeOnTheScreen();
});

test('a request past the length limit is refused with the limit', async () => {
  await askOnTestPhone('a'.repeat(MAX_REQUEST_LENGTH + 1));
  expect(await screen.findByText(/under 2,000 characters/)).toBeOnTheScreen();
});

test('a report stores the request, the reply and the reason', async () => {
  const { database } = await askOnTestPhone('videos');
  await findTotal('2 files');
  await pressControl('Report this reply');
  await pressControl('Something is missing');
  await screen.findByText('Report saved on this phone');
  expect(await listReports(database)).toMatchObject([
    { requestText: 'videos', replyText: 'Videos · 2 files', reason: 'incomplete' },
  ]);
});

describe('history', () => {
  beforeEach(async () => {
    await askOnTestPhone('videos');
    await findTotal('2 files');
    await pressControl('Back');
  });

  test('an entry runs again', async () => {
    await pressControl(/^videos/);
    expect(await findTotal('2 files')).toBeOnTheScreen();
  });

  test('deleting the last entry brings the examples back', async () => {
    await pressControl('Remove videos');
    expect(await screen.findByText('Try asking')).toBeOnTheScreen();
  });
});
