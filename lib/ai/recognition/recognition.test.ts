import { HINDI_BILL, RENT_AGREEMENT, WIFI_DETAILS } from '@/dev/sample-phone/document-contents';
import { drawPhoto, SCENE_NAMES } from '@/dev/sample-phone/photo-scenes';
import { AppError } from '@/lib/errors';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import { createPdfFile, createPhoneWithTiers, createPhotoFile, findNames } from '@/tests/utilities/document-files';
import { createTestPhone, INTERNAL_ROOT, SD_ROOT } from '@/tests/utilities/test-phone';

const CAMERA_PATH = `${INTERNAL_ROOT}/DCIM/Camera`;
const NOTE_PATH = `${INTERNAL_ROOT}/Documents/note.txt`;

test('an undecodable photo is recorded as failed, and the other two become searchable', async () => {
  const phone = await createPhoneWithTiers(['basic'], {
    [`${CAMERA_PATH}/IMG_1.jpg`]: { ...(await createPhotoFile(HINDI_BILL)), ageDays: 3 },
    [`${CAMERA_PATH}/IMG_2.jpg`]: { content: 'not a JPEG', ageDays: 2 },
    [`${CAMERA_PATH}/IMG_3.jpg`]: { ...(await createPhotoFile(WIFI_DETAILS)), ageDays: 1 },
  });

  const runtime = await phone.startTestRuntime();

  expect(runtime.recognition.store.getState()).toMatchObject({
    totalCount: 3,
    doneCount: 3,
    failedCount: 1,
    error: null,
  });
  expect(await findNames(runtime, { docKind: 'bill', text: 'बिजली' })).toEqual(['IMG_1.jpg']);
  expect(await findNames(runtime, { text: 'gulmohar' })).toEqual(['IMG_3.jpg']);
});

test('a search by content returns the matching snippet', async () => {
  const phone = await createPhoneWithTiers(['basic'], {
    [`${INTERNAL_ROOT}/scan.pdf`]: await createPdfFile(RENT_AGREEMENT),
  });
  const { fileIndex } = await phone.startTestRuntime();

  const { files } = await fileIndex.searchFiles({ filters: { ...EMPTY_FILTERS, text: 'keys' } });

  expect(files.map((file) => file.snippet)).toEqual([expect.stringContaining('the keys')]);
});

test('a likely document is read before a newer photo without text', async () => {
  const phone = await createPhoneWithTiers(['basic'], {
    [`${CAMERA_PATH}/scene.jpg`]: { content: await drawPhoto(SCENE_NAMES[0], 1, 800, 600), ageDays: 1 },
    [`${CAMERA_PATH}/paper.jpg`]: { ...(await createPhotoFile(HINDI_BILL)), ageDays: 900 },
  });
  const recognizeText = jest.spyOn(phone.services.textRecognizer, 'recognizeText').mockResolvedValue('');

  await phone.startTestRuntime();

  expect(recognizeText.mock.calls.map(([{ path }]) => path)).toEqual([
    `${CAMERA_PATH}/paper.jpg`,
    `${CAMERA_PATH}/scene.jpg`,
  ]);
});

test.each(['dog', 'kutte', 'कुत्ते', 'Hunde', 'chiens'])('a photo labelled as a dog is found by "%s"', async (text) => {
  const phone = await createPhoneWithTiers(['basic'], { [`${CAMERA_PATH}/IMG_1.jpg`]: 'pixels' });
  const { textRecognizer, imageClassifier } = phone.services;
  jest.spyOn(textRecognizer, 'measureTextCoverage').mockResolvedValue(0);
  jest.spyOn(textRecognizer, 'recognizeText').mockResolvedValue('');
  // Two breeds that each stay below the threshold.
  jest.spyOn(imageClassifier, 'classifyImage').mockResolvedValue(new Uint8Array(1001).fill(60, 208, 210));
  jest.spyOn(imageClassifier, 'measurePersonCoverage').mockResolvedValue(0);
  const runtime = await phone.createTestRuntime();
  jest.spyOn(runtime.modelManager, 'getFilePaths').mockReturnValue(['model']);

  runtime.lifecycle.startRuntime();
  await runtime.lifecycle.waitUntilIdle();

  expect(await findNames(runtime, { text })).toEqual(['IMG_1.jpg']);
});

test('nothing is read without Basic', async () => {
  const runtime = await (await createTestPhone({ [NOTE_PATH]: 'saffron' })).startTestRuntime();

  expect(await findNames(runtime, { text: 'saffron' })).toEqual([]);
});

test('reading starts when Basic becomes ready', async () => {
  const runtime = await (await createTestPhone({ [NOTE_PATH]: 'saffron' })).startTestRuntime();

  await runtime.modelManager.installTier('basic');
  await runtime.lifecycle.waitUntilIdle();

  expect(await findNames(runtime, { text: 'saffron' })).toEqual(['note.txt']);
});

test('a restart does not read a file again', async () => {
  const phone = await createPhoneWithTiers(['basic'], {
    [`${INTERNAL_ROOT}/a.pdf`]: await createPdfFile(RENT_AGREEMENT),
  });
  await (await phone.startTestRuntime()).lifecycle.stopRuntime();
  const readPdfText = jest.spyOn(phone.services.documentReader, 'readPdfText');

  const { recognition } = await phone.startTestRuntime();

  expect(recognition.store.getState()).toMatchObject({ totalCount: 1, doneCount: 1 });
  expect(readPdfText).not.toHaveBeenCalled();
});

test('an edited file is read again', async () => {
  const phone = await createPhoneWithTiers(['basic'], { [NOTE_PATH]: 'saffron' });
  const runtime = await phone.startTestRuntime();

  phone.writeFiles({ [NOTE_PATH]: 'cardamom pods' });
  await runtime.fileIndex.rescan('full');
  await runtime.lifecycle.waitUntilIdle();

  expect(await findNames(runtime, { text: 'cardamom' })).toEqual(['note.txt']);
});

test.each([
  ['battery', { level: 0.1 }],
  ['heat', { temperatureCelsius: 44, isCharging: true }],
  [null, { level: 0.1, isCharging: true }],
])('the pause reason is %s at %j', async (pauseReason, battery) => {
  const phone = await createPhoneWithTiers(['basic'], { [NOTE_PATH]: 'saffron' });
  Object.assign(phone.services.deviceSensors.battery, battery);

  const { recognition } = await phone.startTestRuntime();

  expect(recognition.store.getState()).toMatchObject({ pauseReason, doneCount: pauseReason ? 0 : 1 });
});

test('the user’s pause outlasts a restart', async () => {
  const phone = await createPhoneWithTiers(['basic']);
  const runtime = await phone.startTestRuntime();
  await runtime.recognition.setPaused(true);
  await runtime.lifecycle.stopRuntime();
  phone.writeFiles({ [NOTE_PATH]: 'saffron' });

  const { recognition } = await phone.startTestRuntime();

  expect(recognition.store.getState()).toMatchObject({ pauseReason: 'user', totalCount: 1, doneCount: 0 });
});

test('a file whose drive is ejected during the read stays queued', async () => {
  const phone = await createPhoneWithTiers(['basic'], { [`${SD_ROOT}/a.pdf`]: await createPdfFile(RENT_AGREEMENT) });
  jest.spyOn(phone.services.documentReader, 'readPdfText').mockImplementationOnce(async (path) => {
    phone.storage.updateVolume(SD_ROOT, { mounted: false });
    throw new AppError('content_unreadable', { path });
  });
  const runtime = await phone.startTestRuntime();

  phone.storage.updateVolume(SD_ROOT, { mounted: true });
  await runtime.storageMonitor.refreshState();
  await runtime.lifecycle.waitUntilIdle();

  expect(await findNames(runtime, { text: 'landlord' })).toEqual(['a.pdf']);
});

test('an engine failure stops the queue and blames no file', async () => {
  const phone = await createPhoneWithTiers(['basic'], {
    [`${CAMERA_PATH}/a.jpg`]: await createPhotoFile(WIFI_DETAILS),
  });
  jest.spyOn(phone.services.textRecognizer, 'recognizeText').mockRejectedValue(new AppError('model_unloadable'));

  const { recognition } = await phone.startTestRuntime();

  expect(recognition.store.getState()).toMatchObject({
    error: { code: 'model_unloadable' },
    doneCount: 0,
    failedCount: 0,
  });
});

test('a file that has crashed the app three times is skipped', async () => {
  const phone = await createPhoneWithTiers(['basic'], { [NOTE_PATH]: 'saffron' });
  phone.services.deviceSensors.battery.level = 0.1;
  const runtime = await phone.startTestRuntime();
  await runtime.database.executeStatement('UPDATE recognition_jobs SET attempt_count = 3');
  await runtime.lifecycle.stopRuntime();
  phone.services.deviceSensors.battery.level = 1;

  expect((await phone.startTestRuntime()).recognition.store.getState().failedCount).toBe(1);
});

test('a long queue holds the foreground service on a charger, and releases it at the end', async () => {
  const notes = Array.from({ length: 25 }, (_item, index) => [`${INTERNAL_ROOT}/${index}.txt`, 'saffron']);
  const phone = await createPhoneWithTiers(['basic'], Object.fromEntries(notes));
  phone.services.deviceSensors.battery.isCharging = true;
  const holdService = jest.spyOn(phone.services.foregroundService, 'holdService');

  await phone.startTestRuntime();

  expect(holdService).toHaveBeenCalledWith(expect.objectContaining({ title: 'Reading your files' }));
  expect(phone.services.foregroundService.holders.size).toBe(0);
});
