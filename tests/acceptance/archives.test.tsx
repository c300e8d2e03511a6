import { fireEvent, screen } from '@testing-library/react-native';

import { createRawZip } from '@/tests/archives/create-archives';
import { createPhoneWithTiers } from '@/tests/utilities/document-files';
import { pressTopControl, renderBrowse, selectFile } from '@/tests/utilities/file-lists';
import { DOWNLOAD } from '@/tests/utilities/operations';
import { renderApp } from '@/tests/utilities/render-app';
import { submitRequest } from '@/tests/utilities/submit-request';
import { createTestPhone } from '@/tests/utilities/test-phone';

const PATH = `${DOWNLOAD}/Goa trip.zip`;
const ENTRIES = [
  { name: 'Itinerary.txt', content: 'Day 1: Palolem' },
  { name: 'Photos/Beach.jpg', content: 'beach' },
];

async function openArchive(content: Uint8Array) {
  const phone = await createTestPhone({ [PATH]: { content } });
  await renderApp(phone, { name: 'Archive', params: { path: PATH } });
  return phone;
}

test('acceptance 9: a truncated ZIP is reported as damaged and creates no file', async () => {
  const phone = await openArchive(createRawZip(ENTRIES).subarray(0, 100));
  expect(await screen.findByText('Archive is damaged')).toBeOnTheScreen();
  expect(phone.listFiles(DOWNLOAD)).toEqual(['Goa trip.zip']);
});

test('a CRC error found during extraction is reported as damage', async () => {
  const phone = await openArchive(createRawZip([ENTRIES[0], { ...ENTRIES[1], crc: 1 }]));
  await pressTopControl('Extract here');
  expect(await screen.findByText('Archive is damaged')).toBeOnTheScreen();
  expect(phone.listFiles(DOWNLOAD)).toEqual(['Goa trip.zip']);
});

test('a file chosen inside a directory of the archive is extracted alone', async () => {
  const phone = await openArchive(createRawZip(ENTRIES));
  await pressTopControl('Photos');
  await pressTopControl('Beach.jpg', 'checkbox');
  await pressTopControl('Extract here');
  await screen.findByText('Extracted Goa trip.zip');
  expect(phone.listFiles(DOWNLOAD)).toEqual(['Beach.jpg', 'Goa trip.zip']);
});

describe('two archives, of which the first is skipped', () => {
  const FILES = {
    [`${DOWNLOAD}/1.zip`]: { content: createRawZip([{ name: 'a.txt', content: 'packed' }]), ageDays: 5 },
    [`${DOWNLOAD}/2.zip`]: { content: createRawZip([{ name: 'b.txt', content: 'packed' }]), ageDays: 5 },
    [`${DOWNLOAD}/a.txt`]: 'mine',
  };

  test('the second is still extracted', async () => {
    const phone = await createTestPhone(FILES);
    await renderBrowse(phone, DOWNLOAD);
    await selectFile('1.zip');
    await pressTopControl('2.zip', 'checkbox');
    await pressTopControl('More');
    await pressTopControl('Extract');
    await pressTopControl('Skip');
    await screen.findByText('Extracted 2.zip');
    expect(phone.listFiles(DOWNLOAD)).toEqual(['1.zip', '2.zip', 'a.txt', 'b.txt']);
  });

  test('a following "delete them" spares the first', async () => {
    const phone = await createPhoneWithTiers(['basic', 'standard'], FILES);
    const steps = [
      { action: 'extract', files: { types: ['archive'] } },
      { action: 'trash', files: 'same' },
    ];
    phone.services.languageModel.createReply = () => JSON.stringify({ steps });
    await renderApp(phone);
    await submitRequest('extract my archives and then delete them');
    for (const label of ['Start step 1', 'Extract', 'Skip', 'Start step 2', 'Move to trash'])
      await pressTopControl(label);
    await screen.findByText('All steps are done.');
    expect(phone.listFiles(DOWNLOAD)).toEqual(['1.zip', 'a.txt', 'b.txt']);
  });
});

describe('an archive from the system picker', () => {
  async function pickArchive(choice: string) {
    const phone = await createTestPhone({ [PATH]: { content: createRawZip(ENTRIES) } });
    phone.systemUi.setDialogHandler(async () => choice);
    await renderApp(phone, { name: 'Tabs', params: { screen: 'More' } });
    await pressTopControl(/Open an archive/);
    return phone;
  }

  test('is extracted into Download', async () => {
    const phone = await pickArchive('Goa trip.zip');
    await pressTopControl('Extract here');
    await screen.findByText('Extracted Goa trip.zip');
    expect(phone.listFiles(DOWNLOAD)).toEqual(['Goa trip.zip', 'Goa trip/Itinerary.txt', 'Goa trip/Photos/Beach.jpg']);
  });

  test('opens no screen when the picker is dismissed', async () => {
    await pickArchive('Cancel');
    expect(screen.getByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });
});

test('a directory is zipped under the typed name', async () => {
  const phone = await createTestPhone({ [`${DOWNLOAD}/Bills/a.pdf`]: 'bill' });
  await renderBrowse(phone, DOWNLOAD);
  await pressTopControl('More actions for Bills');
  await pressTopControl(/ZIP/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'बिल');
  await pressTopControl('Create ZIP');
  await screen.findByRole('button', { name: 'बिल.zip' });
  expect(phone.listFiles(DOWNLOAD)).toEqual(['Bills/a.pdf', 'बिल.zip']);
});
