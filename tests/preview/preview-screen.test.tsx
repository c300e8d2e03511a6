import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RENT_AGREEMENT } from '@/dev/sample-phone/document-contents';
import { drawPdf } from '@/dev/sample-phone/draw-pdf';
import { findStoredText } from '@/tests/utilities/find-stored-text';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { APP_ROOT, createTestPhone, INTERNAL_ROOT, SD_ROOT, type FileSpec } from '@/tests/utilities/test-phone';

const PHOTOS = ['a', 'b', 'c'].map((name) => `${INTERNAL_ROOT}/DCIM/${name}.jpg`);
const PDF = `${INTERNAL_ROOT}/Rent.pdf`;
const NOTES = `${SD_ROOT}/Notes.txt`;
const PASSWORD = 'open sesame';

async function openPreview(path: string, content: FileSpec) {
  const phone = await createTestPhone({ [path]: content });
  const runtime = await renderApp(phone, { name: 'Preview', params: { path } });
  await screen.findByText(/\d (B|KB|MB)\b/);
  return { phone, runtime };
}

async function openGallery() {
  const phone = await createTestPhone(Object.fromEntries(PHOTOS.map((path) => [path, path])));
  await renderApp(phone, { name: 'Preview', params: { path: PHOTOS[1], siblingPaths: PHOTOS } });
  await screen.findByRole('button', { name: 'More actions for b.jpg' });
  return phone;
}

async function openLockedPdf() {
  return openPreview(PDF, { content: await drawPdf(RENT_AGREEMENT, new Date(), PASSWORD) });
}

async function enterPassword(password: string) {
  fireEvent.changeText(await screen.findByLabelText('Password'), password);
  await pressControl('Unlock');
}

describe('photos', () => {
  test('Next shows the following photo', async () => {
    await openGallery();
    await pressControl('Next');
    expect(await screen.findByRole('heading', { name: 'c.jpg' })).toBeOnTheScreen();
  });

  test('trashing a photo moves on to the next', async () => {
    const phone = await openGallery();
    await pressControl('Trash');
    await pressControl('Move to trash');
    expect(await screen.findByRole('heading', { name: 'c.jpg' })).toBeOnTheScreen();
    expect(phone.listFiles(`${INTERNAL_ROOT}/DCIM`)).toEqual(['a.jpg', 'c.jpg']);
  });

  test('in limited mode a picked copy can only be viewed and shared', async () => {
    const path = `${APP_ROOT}/cache/picked.jpg`;
    const phone = await createTestPhone({ [path]: 'photo' });
    phone.services.storageAccess.setAllFilesAccess(false);
    await renderApp(phone, { name: 'Preview', params: { path } });
    await screen.findByLabelText('picked.jpg');
    await pressControl('Share');
    await waitFor(() => expect(phone.services.fileIntents.startedIntents).toMatchObject([{ paths: [path] }]));
    expect(screen.queryByRole('button', { name: /Trash|Open with|More actions/ })).toBeNull();
  });
});

describe('players', () => {
  test.each(['Song.mp3', 'Clip.mp4'])('%s starts playing and can be paused', async (name) => {
    await openPreview(`${INTERNAL_ROOT}/${name}`, 'media');
    await pressControl('Pause');
    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('a screen reader can move the seek bar', async () => {
    await openPreview(`${INTERNAL_ROOT}/Song.mp3`, 'media');
    await screen.findByText('1:30');
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(await screen.findByText('0:10')).toBeOnTheScreen();
  });

  test.each(['Song.mp3', 'Clip.mp4'])('%s that cannot be decoded says so', async (name) => {
    await openPreview(`${INTERNAL_ROOT}/${name}`, 'media');
    fireEvent(await screen.findByTestId('player'), 'error');
    expect(await screen.findByText(/is damaged, or in a format/)).toBeOnTheScreen();
  });
});

describe('a locked PDF', () => {
  test('opens with its password', async () => {
    await openLockedPdf();
    await enterPassword(PASSWORD);
    expect(await screen.findByText('Page 1 of 4')).toBeOnTheScreen();
  });

  test('asks again after a wrong password', async () => {
    await openLockedPdf();
    await enterPassword('wrong');
    expect(await screen.findByText(/password is not right/)).toBeOnTheScreen();
  });

  test('leaves its password in no file', async () => {
    const { phone } = await openLockedPdf();
    await enterPassword(PASSWORD);
    await screen.findByTestId('pdf-page-1');
    expect(findStoredText(phone, PASSWORD)).toEqual([]);
  });

  test('is shared without being unlocked', async () => {
    const { phone } = await openLockedPdf();
    await pressControl('Share');
    await waitFor(() => expect(phone.services.fileIntents.startedIntents).toMatchObject([{ paths: [PDF] }]));
  });
});

test.each([
  ['Broken.pdf', 'not a PDF', /“Broken.pdf” is damaged/],
  ['Broken.apk', 'not a package', /“Broken.apk” is damaged/],
  ['Empty.txt', '', /nothing in it/],
  ['Letter.docx', 'PK', /no preview for this kind/],
])('%s says why it has no preview', async (name, content, expectedText) => {
  await openPreview(`${INTERNAL_ROOT}/${name}`, content);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a file on an ejected card is reported as gone', async () => {
  const { phone } = await openPreview(NOTES, 'Buy milk');
  await act(async () => phone.storage.updateVolume(SD_ROOT, { mounted: false }));
  expect(await screen.findByText('This file is gone')).toBeOnTheScreen();
});

test('a file on a read-only card cannot be trashed', async () => {
  const { phone } = await openPreview(NOTES, 'Buy milk');
  await act(async () => phone.storage.updateVolume(SD_ROOT, { readOnly: true }));
  expect(await screen.findByRole('button', { name: 'Trash', disabled: true })).toBeOnTheScreen();
});

test('a renamed file stays on screen under its new name', async () => {
  const { runtime } = await openPreview(NOTES, 'Buy milk');
  await act(() => runtime.operationEngine.runOperation({ kind: 'rename', sourcePath: NOTES, newName: 'List.txt' }));
  expect(await screen.findByRole('heading', { name: 'List.txt' })).toBeOnTheScreen();
  expect(await screen.findByText('Buy milk')).toBeOnTheScreen();
});

test('Share works while the file is still being read', async () => {
  const phone = await createTestPhone({ [NOTES]: 'Buy milk' });
  const runtime = await phone.startTestRuntime();
  const { fileSystem, fileIntents } = phone.services;
  const startIntent = jest.spyOn(fileIntents, 'startIntent').mockResolvedValue();
  const getFileInfo = jest.spyOn(fileSystem, 'getFileInfo').mockReturnValue(new Promise(() => undefined));
  await renderApp(phone, { name: 'Preview', params: { path: NOTES } }, runtime);
  await waitFor(() => expect(getFileInfo).toHaveBeenCalledWith(NOTES));
  getFileInfo.mockRestore();

  await pressControl('Share');

  await waitFor(() => expect(startIntent).toHaveBeenCalledWith(expect.objectContaining({ paths: [NOTES] })));
});

test('trashing the only file closes Preview', async () => {
  await openPreview(NOTES, 'Buy milk');
  await pressControl('Trash');
  await pressControl('Move to trash');
  expect(await screen.findByRole('tab', { name: 'Ask' })).toBeOnTheScreen();
});

describe('companions', () => {
  async function runCommand(label: RegExp) {
    const phone = await openGallery();
    await pressControl('More actions for b.jpg');
    await pressControl(label);
    return phone;
  }

  test('the chosen compressor is given the file', async () => {
    const { fileIntents } = (await runCommand(/^Compress/)).services;
    await pressControl('Media Compressor');
    await waitFor(() =>
      expect(fileIntents.startedIntents).toMatchObject([
        { paths: [PHOTOS[1]], recipient: { packageName: 'com.example.shrink' } },
      ]),
    );
  });

  test('a missing converter is explained', async () => {
    await runCommand(/^Convert/);
    expect(await screen.findByRole('heading', { name: 'No converter found' })).toBeOnTheScreen();
  });
});
