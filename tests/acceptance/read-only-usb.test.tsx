import { screen } from '@testing-library/react-native';

import { chooseFileCommand, pressTopControl, renderBrowse, selectFile } from '@/tests/utilities/file-lists';
import { createTestPhone, INTERNAL_ROOT, USB_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

const READ_ONLY_NOTICE = /USB drive is read-only/;

async function createPhoneWithReadOnlyUsb(): Promise<TestPhone> {
  const phone = await createTestPhone({ [`${INTERNAL_ROOT}/notes.txt`]: 'notes' });
  phone.storage.addVolume('usb', `${phone.rootDirectory}/usb`, { readOnly: true });
  phone.writeFiles({ [`${USB_ROOT}/song.mp3`]: 'song' });
  return phone;
}

test('acceptance 10: a read-only USB drive shows a notice and disables New folder', async () => {
  await renderBrowse(await createPhoneWithReadOnlyUsb(), USB_ROOT);
  expect(await screen.findByText(READ_ONLY_NOTICE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New folder' })).toBeDisabled();
});

test('acceptance 10: rename, move and trash are disabled on a read-only USB drive', async () => {
  await renderBrowse(await createPhoneWithReadOnlyUsb(), USB_ROOT);
  await selectFile('song.mp3');
  expect(screen.getByRole('button', { name: 'Move' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Trash' })).toBeDisabled();
  await pressTopControl('More');
  expect(await screen.findByRole('button', { name: 'Rename' })).toBeDisabled();
});

test('acceptance 10: nothing can be pasted onto a read-only USB drive', async () => {
  await renderBrowse(await createPhoneWithReadOnlyUsb(), INTERNAL_ROOT);
  await chooseFileCommand('notes.txt', 'Copy');
  await screen.findByRole('button', { name: 'Copy here' });
  await pressTopControl('USB drive', 'radio');
  expect(await screen.findByText(READ_ONLY_NOTICE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy here' })).toBeDisabled();
});

test('acceptance 10: a file can be copied from a read-only USB drive', async () => {
  const phone = await createPhoneWithReadOnlyUsb();
  await renderBrowse(phone, USB_ROOT);
  await chooseFileCommand('song.mp3', 'Copy');
  await pressTopControl('Copy here');
  await screen.findByText(/copied/i);
  expect(phone.readText(`${INTERNAL_ROOT}/song.mp3`)).toBe('song');
});
