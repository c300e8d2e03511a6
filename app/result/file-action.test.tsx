import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { submitRequest } from '@/tests/utilities/submit-request';
import { createTestPhone, INTERNAL_ROOT, SD_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

const WHATSAPP_IMAGES = 'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Images';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone({
    [`${INTERNAL_ROOT}/DCIM/Camera/a.jpg`]: 'camera',
    [`${INTERNAL_ROOT}/${WHATSAPP_IMAGES}/b.jpg`]: 'chat',
    [`${INTERNAL_ROOT}/Download/c.pdf`]: 'document',
    [`${INTERNAL_ROOT}/Music/Manali.mp3`]: 'first',
    [`${INTERNAL_ROOT}/Music/Shimla.mp3`]: 'second',
    [`${INTERNAL_ROOT}/Documents/Taxes/`]: '',
  });
});

async function submitOnPhone(request: string) {
  await renderApp(phone);
  await submitRequest(request);
}

async function confirmAction(label: string | RegExp) {
  await pressControl(label);
  await screen.findByText('Done.');
}

test('a move to the SD card keeps DCIM/Camera and leaves chat media', async () => {
  await submitOnPhone('move photos to SD card');
  await confirmAction('Move');
  expect(phone.listFiles(SD_ROOT)).toEqual(['DCIM/Camera/a.jpg']);
});

test('chat media moves when the request names the chat app', async () => {
  await submitOnPhone('move WhatsApp photos to SD card');
  await confirmAction('Move');
  expect(phone.listFiles(SD_ROOT)).toEqual([`${WHATSAPP_IMAGES}/b.jpg`]);
});

test('a destination name finds that directory', async () => {
  await submitOnPhone('copy pdfs to the Taxes folder');
  await confirmAction('Copy');
  expect(phone.listFiles(`${INTERNAL_ROOT}/Documents/Taxes`)).toEqual(['c.pdf']);
});

test('an unknown destination name is offered as a new folder', async () => {
  await submitOnPhone('copy pdfs to the Trips folder');
  await pressControl('New folder “Trips”');
  await confirmAction('Copy');
  expect(phone.listFiles(`${INTERNAL_ROOT}/Trips`)).toEqual(['c.pdf']);
});

test('a destination name with a volume is looked for on that volume alone', async () => {
  await submitOnPhone('copy pdfs to the Taxes folder on the SD card');
  await pressControl('New folder “Taxes”');
  await confirmAction('Copy');
  expect(phone.listFiles(SD_ROOT)).toEqual(['Taxes/c.pdf']);
});

test('a missing destination is asked for', async () => {
  await submitOnPhone('move pdfs');
  expect(await screen.findByRole('heading', { name: 'Where to?' })).toBeOnTheScreen();
});

test('an absent SD card is named', async () => {
  phone.storage.updateVolume(SD_ROOT, { mounted: false });
  await submitOnPhone('move photos to SD card');
  expect(await screen.findByText('There is no SD card in this phone.')).toBeOnTheScreen();
});

test('after an absent SD card, the action asks for another destination', async () => {
  phone.storage.updateVolume(SD_ROOT, { mounted: false });
  await submitOnPhone('move photos to SD card');
  await screen.findByText('There is no SD card in this phone.');
  await pressControl('Move…');
  expect(await screen.findByRole('heading', { name: 'Where to?' })).toBeOnTheScreen();
});

test('a delete request moves the files to the trash', async () => {
  await submitOnPhone('delete pdfs in Downloads');
  await confirmAction(/^(Move to trash|Trash)$/);
  expect(phone.listFiles(`${INTERNAL_ROOT}/Download`)).toEqual([]);
});

test('a delete request with an exception offers no action', async () => {
  await submitOnPhone('delete all photos except the ones from Goa');
  expect(await screen.findByText('Nothing was changed')).toBeOnTheScreen();
});

test('a delete request with an unknown name offers the action for the files of that name', async () => {
  await submitOnPhone('delete Manali audio files');
  await pressControl('Move to trash…');
  await confirmAction('Move to trash');
  expect(phone.listFiles(`${INTERNAL_ROOT}/Music`)).toEqual(['Shimla.mp3']);
});

test('a request to clean up certain files trashes only those', async () => {
  await submitOnPhone('clean up the pdfs in Downloads');
  await pressControl('Move to trash…');
  await confirmAction('Move to trash');
  expect(phone.listFiles(`${INTERNAL_ROOT}/Download`)).toEqual([]);
});

test('a request to clean up a whole location leaves the choice of files to the user', async () => {
  await submitOnPhone('clean up Downloads');
  await screen.findByText(/^Long-press what you no longer need/);
  expect(screen.queryByRole('button', { name: 'Move to trash…' })).toBeNull();
});

test('an action on the biggest file selects that file alone', async () => {
  await submitOnPhone('copy the biggest photo to the Taxes folder');
  await confirmAction('Copy');
  expect(phone.listFiles(`${INTERNAL_ROOT}/Documents/Taxes`)).toEqual(['a.jpg']);
});

test('an action on the two biggest files selects those alone', async () => {
  phone.writeFiles({ [`${INTERNAL_ROOT}/Music/Ooty.mp3`]: 'a' });
  await submitOnPhone('copy the 2 biggest songs to the Taxes folder');
  await confirmAction('Copy');
  expect(phone.listFiles(`${INTERNAL_ROOT}/Documents/Taxes`)).toEqual(['Manali.mp3', 'Shimla.mp3']);
});

test('a request to restore files opens the trash', async () => {
  await submitOnPhone('restore my deleted photos');
  expect(await screen.findByText('The trash is empty')).toBeOnTheScreen();
});

test('"zip them" archives the files of the result', async () => {
  await submitOnPhone('pdfs in Downloads');
  await screen.findByRole('heading', { name: '1 file' });
  await submitRequest('zip them');
  await pressControl('Zip');
  await confirmAction(/^Create/);
  expect(phone.listFiles(`${INTERNAL_ROOT}/Download`)).toEqual(['c.pdf', 'c.zip']);
});

test('a share request starts no intent before its confirmation', async () => {
  await submitOnPhone('share pdfs in Downloads');
  await screen.findByRole('heading', { name: 'Share 1 file?' });
  expect(phone.services.fileIntents.startedIntents).toEqual([]);
});

test.each(['Play', 'Convert', 'Compress'])('"%s" hands the confirmed file to another app', async (verb) => {
  await submitOnPhone(`${verb} Manali.mp3`);
  await pressControl(verb);
  await pressControl('Another app');
  await waitFor(() =>
    expect(phone.services.fileIntents.startedIntents).toMatchObject([{ paths: [`${INTERNAL_ROOT}/Music/Manali.mp3`] }]),
  );
});

describe('a named directory', () => {
  beforeEach(() => {
    phone.writeFiles({
      [`${INTERNAL_ROOT}/Pictures/Goa/Day 1/d.jpg`]: 'photo',
      [`${INTERNAL_ROOT}/Movies/Goa/e.mp4`]: 'video',
      [`${INTERNAL_ROOT}/Download/Goa.jpg`]: 'other photo',
    });
  });

  test('limits the action to its files', async () => {
    await submitOnPhone('move the photos in the Goa folder to the SD card');
    await confirmAction('Move');
    expect(phone.listFiles(SD_ROOT)).toEqual(['Pictures/Goa/Day 1/d.jpg']);
  });

  test('is asked for when several have the name', async () => {
    await submitOnPhone('move the files in the Goa folder to the SD card');
    await pressControl(/Movies › Goa/);
    await confirmAction('Move');
    expect(phone.listFiles(SD_ROOT)).toEqual(['Movies/Goa/e.mp4']);
  });

  test('is moved as a whole when the request names no files', async () => {
    await submitOnPhone('move the Goa folder to Taxes');
    await pressControl(/Pictures › Goa/);
    await confirmAction('Move');
    expect(phone.listFiles(`${INTERNAL_ROOT}/Documents/Taxes`)).toEqual(['Goa/Day 1/d.jpg']);
  });

  test('is reported when it does not exist', async () => {
    await submitOnPhone('delete the photos in the Kerala folder');
    expect(await screen.findByText('No folder on this phone is called “Kerala”.')).toBeOnTheScreen();
  });
});

test('"the first one" is the first in the order of the previous result', async () => {
  phone.writeFiles({ [`${INTERNAL_ROOT}/Music/Manali.mp3`]: { ageDays: 9 } });
  await submitOnPhone('songs sorted by name');
  await screen.findByRole('heading', { name: '2 files' });
  await submitRequest('copy the first one to Taxes');
  await confirmAction('Copy');
  expect(phone.listFiles(`${INTERNAL_ROOT}/Documents/Taxes`)).toEqual(['Manali.mp3']);
});

describe('a follow-up that names a row', () => {
  async function submitFollowUp(request: string) {
    await submitOnPhone('songs sorted by name');
    await screen.findByRole('heading', { name: '2 files' });
    await submitRequest(request);
  }

  test('trashes that file alone, after its confirmation', async () => {
    await submitFollowUp('delete the last one');
    await confirmAction('Move to trash');
    expect(phone.listFiles(`${INTERNAL_ROOT}/Music`)).toEqual(['Manali.mp3']);
  });

  test('opens that file', async () => {
    await submitFollowUp('open the second one');
    expect(await screen.findByRole('heading', { name: 'Shimla.mp3' })).toBeOnTheScreen();
  });

  test('is refused past the end of the result', async () => {
    await submitFollowUp('send the third one');
    expect(await screen.findByText('The list is not that long. It ends at number 2.')).toBeOnTheScreen();
  });

  test('is refused without a result', async () => {
    await submitOnPhone('send the second one');
    expect(await screen.findByText(/^There is no list to pick from yet/)).toBeOnTheScreen();
  });
});
