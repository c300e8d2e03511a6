import { createRecordingFile } from '@/lib/recorder/recording-files';
import { INTERNAL_ROOT } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

import { createLoudSamples, createRecorderFixture, RECORDINGS_DIRECTORY, restartAfterCrash } from './recorder-fixture';

afterEach(() => jest.restoreAllMocks());

test('saves a WAV file and lists it', async () => {
  const { phone, capture, startRecording, getRecordings } = await createRecorderFixture();
  const { sessionEnd } = await startRecording();

  capture.stopRecording();
  await sessionEnd;

  const [{ file, durationSeconds }] = await getRecordings();
  expect(phone.listFiles(RECORDINGS_DIRECTORY)).toEqual([file.name]);
  expect(durationSeconds).toBeGreaterThan(0);
});

test('never overwrites a recording of the same minute', async () => {
  const { phone, runtime } = await createRecorderFixture();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-13T10:00'));

  await createRecordingFile(runtime);
  await createRecordingFile(runtime);

  expect(phone.listFiles(RECORDINGS_DIRECTORY)).toEqual([
    'Recording 2027-01-13 10.00 (1).wav',
    'Recording 2027-01-13 10.00.wav',
  ]);
});

test('continues the same file after a pause', async () => {
  const { phone, capture, startRecording, waitForAudio, getRecordings } = await createRecorderFixture();
  const { sessionEnd } = await startRecording();
  capture.pauseRecording();
  await waitUntil(() => phone.services.microphone.notification?.title === 'Paused');
  const pausedSeconds = capture.store.getState().durationSeconds;

  capture.resumeRecording();
  await waitForAudio();
  capture.stopRecording();
  await sessionEnd;

  expect((await getRecordings()).map(({ durationSeconds }) => durationSeconds > pausedSeconds)).toEqual([true]);
});

test('continues with the screen off until Stop in its notification', async () => {
  const { phone, capture, startRecording, waitForAudio } = await createRecorderFixture();
  const { sessionEnd } = await startRecording();

  phone.systemUi.setAppInForeground(false);
  await waitForAudio();
  phone.services.microphone.pressStop();
  await sessionEnd;

  expect([capture.store.getState().interruption, phone.services.microphone.notification]).toEqual([null, null]);
});

test('continues after a call', async () => {
  const { phone, capture, startRecording, waitForAudio } = await createRecorderFixture();
  const { sessionEnd } = await startRecording();
  phone.services.audioRecorder.isCallActive = true;
  await waitUntil(() => capture.store.getState().isSilenced);

  phone.services.audioRecorder.isCallActive = false;
  await waitForAudio();

  expect(capture.store.getState()).toMatchObject({ phase: 'recording', isSilenced: false });
  capture.stopRecording();
  await sessionEnd;
});

test('keeps the audio when the microphone is revoked', async () => {
  const { phone, capture, startRecording, getRecordings } = await createRecorderFixture();
  const { sessionEnd } = await startRecording();

  phone.services.microphone.setPermissionStatus('denied');
  await sessionEnd;

  expect(capture.store.getState().interruption?.code).toBe('microphone_denied');
  expect(await getRecordings()).toHaveLength(1);
});

test('keeps the audio when storage fills up', async () => {
  const { phone, capture, startRecording, getRecordings } = await createRecorderFixture();
  const { sessionEnd } = await startRecording();

  phone.storage.updateVolume(INTERNAL_ROOT, { freeBytes: 0 });
  await sessionEnd;

  expect(capture.store.getState().interruption?.code).toBe('storage_full');
  expect(await getRecordings()).toHaveLength(1);
});

test('leaves no empty file when the microphone is denied', async () => {
  const { phone, capture } = await createRecorderFixture();
  phone.services.microphone.setPermissionStatus('denied');

  await capture.recordAudio();

  expect(phone.listFiles(RECORDINGS_DIRECTORY)).toEqual([]);
});

test('lists the audio of a crashed session at the next start', async () => {
  const { recordings } = await restartAfterCrash(createLoudSamples(2));

  expect(recordings).toMatchObject([{ durationSeconds: 2 }]);
});

test('refuses voice input meanwhile', async () => {
  const { runtime, capture, startRecording } = await createRecorderFixture();
  const { sessionEnd } = await startRecording();

  const request = runtime.speech.listenForRequest({
    locale: 'en-IN',
    signal: new AbortController().signal,
    onText() {},
  });

  await expect(request).rejects.toMatchObject({ code: 'microphone_busy' });
  capture.stopRecording();
  await sessionEnd;
});
