import fs from 'node:fs';

import { act, screen, waitFor } from '@testing-library/react-native';

import { FIRST_FILE_COUNT } from '@/lib/browse/directory-listing';
import {
  chooseFileCommand,
  pressTopControl,
  pressSystemBack,
  renderBrowse,
  selectFile,
} from '@/tests/utilities/file-lists';
import { createTestPhone, INTERNAL_ROOT, USB_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

const DOWNLOAD = `${INTERNAL_ROOT}/Download`;
const FILES = { [`${DOWNLOAD}/a.txt`]: 'a', [`${DOWNLOAD}/b.txt`]: 'bbb', [`${DOWNLOAD}/Tax/form.pdf`]: 'form' };

async function openDownloads(): Promise<TestPhone> {
  const phone = await createTestPhone(FILES);
  await renderBrowse(phone, DOWNLOAD);
  await screen.findByText('a.txt');
  return phone;
}

function createEmptyFiles(fileCount: number, extension: string): Record<string, string> {
  return Object.fromEntries(Array.from({ length: fileCount }, (_, index) => [`${DOWNLOAD}/${index}.${extension}`, '']));
}

function attachUsb(phone: TestPhone, isPathAccessible = true): Promise<void> {
  return act(async () => {
    phone.storage.addVolume('usb', `${phone.rootDirectory}/usb`);
    phone.writeFiles({ [`${USB_ROOT}/song.mp3`]: 'song' });
    phone.storage.updateVolume(USB_ROOT, { isPathAccessible });
  });
}

test('pressing a directory opens it', async () => {
  await openDownloads();
  await pressTopControl(/^Tax$/);
  expect(await screen.findByText('form.pdf')).toBeOnTheScreen();
});

test('the directory stays open across a visit to another tab', async () => {
  await openDownloads();
  await pressTopControl('More', 'tab');
  await pressTopControl('Browse', 'tab');
  expect(await screen.findByRole('heading', { name: 'Download' })).toBeOnTheScreen();
});

test('Back leaves the selection first, then goes up', async () => {
  await openDownloads();
  await selectFile('a.txt');
  pressSystemBack();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Download' })).toBeOnTheScreen();
  pressSystemBack();
  expect(await screen.findByRole('heading', { name: 'Phone' })).toBeOnTheScreen();
});

test('the selection header counts the files and their bytes', async () => {
  await openDownloads();
  await selectFile('a.txt');
  await pressTopControl('b.txt', 'checkbox');
  expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
  expect(screen.getByText('4 B')).toBeOnTheScreen();
});

test.each([
  ['beach.mp4', '0:08'],
  ['melody.mp3', '0:24'],
])('the row of %s shows its duration', async (name, expectedText) => {
  const content = fs.readFileSync(`dev/sample-phone/clips/${name}`);
  await renderBrowse(await createTestPhone({ [`${DOWNLOAD}/${name}`]: { content } }), DOWNLOAD);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('hidden files appear on demand', async () => {
  await renderBrowse(await createTestPhone({ [`${DOWNLOAD}/.secret`]: '' }), DOWNLOAD);
  await screen.findByText('This folder holds only 1 hidden item.');
  await pressTopControl('Show hidden files');
  expect(await screen.findByText('.secret')).toBeOnTheScreen();
});

test('a file that another app is writing is refreshed and stays selected', async () => {
  const phone = await openDownloads();
  await selectFile('a.txt');
  phone.writeFiles({ [`${DOWNLOAD}/a.txt`]: { sizeBytes: 2048 } });
  expect(await screen.findByText('2 KB')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'a.txt' })).toBeChecked();
});

test('the entry count of a directory follows a change that keeps its modification time', async () => {
  const phone = await createTestPhone(FILES);
  const hostPath = phone.storage.resolveHostPath(`${DOWNLOAD}/Tax`);
  const { mtime } = fs.statSync(hostPath);
  const { fileIndex } = await renderBrowse(phone, DOWNLOAD);
  await screen.findByText(/^1 item/);
  phone.writeFiles({ [`${DOWNLOAD}/Tax/new.pdf`]: 'new' });
  fs.utimesSync(hostPath, mtime, mtime);
  await act(() => fileIndex.recordChanges({ addedPaths: [`${DOWNLOAD}/Tax/new.pdf`] }));
  expect(await screen.findByText(/^2 items/)).toBeOnTheScreen();
});

test('indexed rows appear while the disk has not answered', async () => {
  const phone = await createTestPhone(FILES);
  const runtime = await phone.startTestRuntime();
  jest.spyOn(phone.services.fileSystem, 'listDirectory').mockReturnValue(new Promise(() => undefined));
  await renderBrowse(phone, DOWNLOAD, runtime);
  expect(await screen.findByText('a.txt')).toBeOnTheScreen();
});

test('Select all waits for the files that the first rows leave out', async () => {
  const fileCount = FIRST_FILE_COUNT + 1;
  const phone = await createTestPhone(createEmptyFiles(fileCount, 'txt'));
  const runtime = await phone.startTestRuntime();
  const { fileSystem } = phone.services;
  const { listDirectory } = fileSystem;
  let resumeListing = (): void => undefined;
  const resumption = new Promise<void>((resolve) => (resumeListing = resolve));
  fileSystem.listDirectory = (path) => resumption.then(() => listDirectory(path));
  await renderBrowse(phone, DOWNLOAD, runtime);
  await selectFile('0.txt');
  await pressTopControl('Select all');
  resumeListing();
  expect(await screen.findByText(new RegExp(`^${fileCount} selected`))).toBeOnTheScreen();
});

test('a directory of 10,000 photos mounts only the rows on screen, before any thumbnail', async () => {
  const phone = await createTestPhone();
  const runtime = await phone.startTestRuntime();
  phone.writeFiles(createEmptyFiles(10_000, 'jpg'));
  jest.spyOn(phone.services.filePreviews, 'getThumbnailUri').mockReturnValue(new Promise(() => undefined));
  await renderBrowse(phone, DOWNLOAD, runtime);
  expect((await screen.findAllByText(/\.jpg$/)).length).toBeLessThan(60);
});

test('a directory that Android protects says so', async () => {
  await renderBrowse(
    await createTestPhone({ [`${INTERNAL_ROOT}/Android/data/`]: '' }),
    `${INTERNAL_ROOT}/Android/data`,
  );
  expect(await screen.findByText('Locked by Android')).toBeOnTheScreen();
});

test('a USB drive that is attached while the app is open can be copied to', async () => {
  const phone = await openDownloads();
  await attachUsb(phone);
  await chooseFileCommand('a.txt', 'Copy');
  await screen.findByRole('button', { name: 'Copy here' });
  await pressTopControl('USB drive', 'radio');
  await pressTopControl('Copy here');
  await screen.findByText(/copied/i);
  expect(phone.readText(`${USB_ROOT}/a.txt`)).toBe('a');
});

test('detaching the drive on screen returns to the phone with a notice', async () => {
  const phone = await openDownloads();
  await attachUsb(phone);
  await pressTopControl('USB drive', 'radio');
  await screen.findByText('song.mp3');
  await act(async () => phone.storage.updateVolume(USB_ROOT, { mounted: false }));
  expect(await screen.findByText(/USB drive was removed/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Phone' })).toBeChecked();
});

test('files of a drive without a path are copied through the system picker', async () => {
  const phone = await openDownloads();
  await attachUsb(phone, false);
  await pressTopControl('USB drive', 'radio');
  await pressTopControl('Copy files from it');
  await pressTopControl('Copy here');
  await waitFor(() => expect(phone.readText(`${INTERNAL_ROOT}/song.mp3`)).toBe('song'));
});
