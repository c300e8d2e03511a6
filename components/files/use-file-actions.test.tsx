import { createHash } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { chooseFileCommand, pressTopControl, renderBrowse, selectFile } from '@/tests/utilities/file-lists';
import { createTestPhone, INTERNAL_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

const DOWNLOAD = `${INTERNAL_ROOT}/Download`;

async function openDownloads(): Promise<TestPhone> {
  const phone = await createTestPhone({
    [`${DOWNLOAD}/a.txt`]: 'a',
    [`${DOWNLOAD}/b.txt`]: 'bbb',
    [`${DOWNLOAD}/Tax/2026/form.txt`]: 'form',
  });
  await renderBrowse(phone, DOWNLOAD);
  return phone;
}

async function enterName(name: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
}

async function pressBackInSheet(): Promise<void> {
  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
}

test('a selection moves into a directory that is created in the picker', async () => {
  const phone = await openDownloads();
  await selectFile('a.txt');
  await pressTopControl('b.txt', 'checkbox');
  await pressTopControl('Move');
  await screen.findByRole('button', { name: 'Move here' });
  await pressTopControl('New folder');
  await enterName('Notes');
  await pressTopControl('Create');
  await screen.findByRole('heading', { name: 'Notes' });
  await pressTopControl('Move here');
  await screen.findByText(/moved/i);
  expect(phone.listFiles(DOWNLOAD)).toEqual(['Notes/a.txt', 'Notes/b.txt', 'Tax/2026/form.txt']);
});

test('a move into the directory that the files are in cannot be confirmed', async () => {
  await openDownloads();
  await chooseFileCommand('a.txt', 'Move');
  expect(await screen.findByRole('button', { name: 'Move here' })).toBeDisabled();
});

test('dismissing the picker keeps the selection', async () => {
  await openDownloads();
  await selectFile('a.txt');
  await pressTopControl('Copy');
  await pressTopControl('Cancel');
  expect(await screen.findByRole('checkbox', { name: 'a.txt' })).toBeChecked();
});

test('Back in the picker opens the parent directory', async () => {
  await openDownloads();
  await chooseFileCommand('a.txt', 'Copy');
  await screen.findByRole('button', { name: 'Copy here' });
  await pressBackInSheet();
  expect(await screen.findByRole('heading', { name: 'Phone' })).toBeOnTheScreen();
});

test('Back in the picker closes it at the root of the volume', async () => {
  await openDownloads();
  await chooseFileCommand('a.txt', 'Copy');
  await screen.findByRole('button', { name: 'Copy here' });
  await pressBackInSheet();
  await screen.findByRole('heading', { name: 'Phone' });
  await pressBackInSheet();
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Copy here' })).toBeNull());
});

test('a renamed file is listed under its new name', async () => {
  await openDownloads();
  await chooseFileCommand('a.txt', 'Rename');
  await enterName('A.txt');
  await pressTopControl('Rename');
  expect(await screen.findByText('A.txt')).toBeOnTheScreen();
});

test('a name that is taken is refused beside the field, which keeps its text', async () => {
  await openDownloads();
  await chooseFileCommand('a.txt', 'Rename');
  await enterName('B.txt');
  await pressTopControl('Rename');
  expect(await screen.findByText('“B.txt” already exists here.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('B.txt')).toBeOnTheScreen();
});

test('Back keeps a typed name unless the user agrees to discard it', async () => {
  await openDownloads();
  await pressTopControl('New folder');
  await enterName('Bills');
  await pressBackInSheet();
  await screen.findByText('Discard what you typed?');
  await pressTopControl('Keep typing');
  expect(screen.getByDisplayValue('Bills')).toBeOnTheScreen();
});

test('discarding a typed name closes its sheet', async () => {
  await openDownloads();
  await pressTopControl('New folder');
  await enterName('Bills');
  await pressBackInSheet();
  await pressTopControl('Discard');
  await waitFor(() => expect(screen.queryByDisplayValue('Bills')).toBeNull());
});

test('a name with an illegal character cannot be submitted', async () => {
  await openDownloads();
  await pressTopControl('New folder');
  await enterName('a/b');
  expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
});

test('a marked file shows its badge', async () => {
  await openDownloads();
  await chooseFileCommand('a.txt', 'Mark as…');
  await pressTopControl('Passport', 'radio');
  await screen.findByText('Marked as Passport');
  expect(await screen.findByText('Passport')).toBeOnTheScreen();
});

test('Copy path puts the absolute path on the clipboard', async () => {
  const phone = await openDownloads();
  await chooseFileCommand('a.txt', 'Copy path');
  await screen.findByText('Path copied');
  expect(phone.services.clipboard.text).toBe(`${DOWNLOAD}/a.txt`);
});

test('Share hands every selected file to Android', async () => {
  const phone = await openDownloads();
  await selectFile('a.txt');
  await pressTopControl('b.txt', 'checkbox');
  await pressTopControl('Share');
  await waitFor(() => expect(screen.queryByRole('checkbox')).toBeNull());
  expect(phone.services.fileIntents.startedIntents[0].paths).toEqual([`${DOWNLOAD}/a.txt`, `${DOWNLOAD}/b.txt`]);
});

test('the properties of a directory count its whole tree', async () => {
  await openDownloads();
  await chooseFileCommand('Tax', 'Properties');
  expect(await screen.findByText('4 B (4 bytes)')).toBeOnTheScreen();
});

test('the properties of a file give its SHA-256 on demand', async () => {
  await openDownloads();
  await chooseFileCommand('b.txt', 'Properties');
  await pressTopControl('Calculate SHA-256');
  expect(await screen.findByText(createHash('sha256').update('bbb').digest('hex'))).toBeOnTheScreen();
});

test('a directory that is zipped from its menu can be extracted from the menu of the ZIP', async () => {
  const phone = await openDownloads();
  await chooseFileCommand('Tax', 'Make a ZIP');
  await pressTopControl(/^Create ZIP$/);
  await chooseFileCommand('Tax.zip', 'Extract');
  await pressTopControl(/Keep both/, /button|radio/);
  await waitFor(() => expect(phone.listFiles(DOWNLOAD)).toContain('Tax (1)/2026/form.txt'));
});
