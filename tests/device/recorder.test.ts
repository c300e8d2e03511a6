import fs from 'node:fs';

import { encodeWavHeader } from '@/dev/stand-ins/speech/audio-recorder';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import { createRecordingFile } from '@/lib/recorder/recording-files';
import { listRecordings } from '@/lib/recorder/recordings';
import { BYTES_PER_SECOND } from '@/lib/recorder/wav-format';
import { APP_ROOT, createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

const DIRECTORY = `${INTERNAL_ROOT}/Recordings/Almari`;

async function createFixture() {
  const phone = await createTestPhone();
  phone.services.microphone.setPermissionStatus('granted');
  phone.services.speechRecognizer.playsSampleSpeech = false;
  const runtime = await phone.startTestRuntime();
  const { capture } = runtime.recorder;

  async function waitForAudio(): Promise<void> {
    const { durationSeconds } = capture.store.getState();
    await waitUntil(() => capture.store.getState().durationSeconds > durationSeconds);
  }

  /** Starts recording; the result holds the promise of its end. */
  async function startRecording() {
    const sessionEnd = capture.recordAudio();
    await waitForAudio();
    return { sessionEnd };
  }

  return {
    phone,
    runtime,
    capture,
    waitForAudio,
    startRecording,
    getRecordings: () => listRecordings(runtime.database),
  };
}

/** Leaves `samples` in a journalled file, as a killed process does, and starts the app again. */
async function restartAfterCrash(samples: Buffer) {
  const { phone, runtime: crashedRuntime } = await createFixture();
  const path = await createRecordingFile(crashedRuntime);
  fs.writeFileSync(phone.storage.resolveHostPath(path), Buffer.concat([encodeWavHeader(samples.length), samples]));
  await crashedRuntime.lifecycle.stopRuntime();
  const runtime = await phone.startTestRuntime();
  return { phone, runtime, recordings: await listRecordings(runtime.database) };
}

function createLoudSamples(durationSeconds: number): Buffer {
  return Buffer.alloc(durationSeconds * BYTES_PER_SECOND, 0x20);
}

afterEach(() => jest.restoreAllMocks());

describe('recording', () => {
  test('saves a WAV file and lists it', async () => {
    const { phone, capture, startRecording, getRecordings } = await createFixture();
    const { sessionEnd } = await startRecording();

    capture.stopRecording();
    await sessionEnd;

    const [{ file, durationSeconds }] = await getRecordings();
    expect(phone.listFiles(DIRECTORY)).toEqual([file.name]);
    expect(durationSeconds).toBeGreaterThan(0);
  });

  test('never overwrites a recording of the same minute', async () => {
    const { phone, runtime } = await createFixture();
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-13T10:00'));

    await createRecordingFile(runtime);
    await createRecordingFile(runtime);

    expect(phone.listFiles(DIRECTORY)).toEqual([
      'Recording 2027-01-13 10.00 (1).wav',
      'Recording 2027-01-13 10.00.wav',
    ]);
  });

  test('continues the same file after a pause', async () => {
    const { phone, capture, startRecording, waitForAudio, getRecordings } = await createFixture();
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
    const { phone, capture, startRecording, waitForAudio } = await createFixture();
    const { sessionEnd } = await startRecording();

    phone.systemUi.setAppInForeground(false);
    await waitForAudio();
    phone.services.microphone.pressStop();
    await sessionEnd;

    expect([capture.store.getState().interruption, phone.services.microphone.notification]).toEqual([null, null]);
  });

  test('continues after a call', async () => {
    const { phone, capture, startRecording, waitForAudio } = await createFixture();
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
    const { phone, capture, startRecording, getRecordings } = await createFixture();
    const { sessionEnd } = await startRecording();

    phone.services.microphone.setPermissionStatus('denied');
    await sessionEnd;

    expect(capture.store.getState().interruption?.code).toBe('microphone_denied');
    expect(await getRecordings()).toHaveLength(1);
  });

  test('keeps the audio when storage fills up', async () => {
    const { phone, capture, startRecording, getRecordings } = await createFixture();
    const { sessionEnd } = await startRecording();

    phone.storage.updateVolume(INTERNAL_ROOT, { freeBytes: 0 });
    await sessionEnd;

    expect(capture.store.getState().interruption?.code).toBe('storage_full');
    expect(await getRecordings()).toHaveLength(1);
  });

  test('leaves no empty file when the microphone is denied', async () => {
    const { phone, capture } = await createFixture();
    phone.services.microphone.setPermissionStatus('denied');

    await capture.recordAudio();

    expect(phone.listFiles(DIRECTORY)).toEqual([]);
  });

  test('lists the audio of a crashed session at the next start', async () => {
    const { recordings } = await restartAfterCrash(createLoudSamples(2));

    expect(recordings).toMatchObject([{ durationSeconds: 2 }]);
  });

  test('refuses voice input meanwhile', async () => {
    const { runtime, capture, startRecording } = await createFixture();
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
});

describe('transcription', () => {
  async function createTranscriptionFixture(samples = createLoudSamples(1)) {
    const { phone, runtime, recordings } = await restartAfterCrash(samples);
    const [recording] = recordings;
    const { speechRecognizer } = phone.services;

    /** The recogniser hears one of `segmentTexts` in each segment. */
    function transcribe(...segmentTexts: string[]): Promise<string> {
      jest.spyOn(speechRecognizer, 'recognizeSpeech').mockImplementation(async ({ onResult }) => {
        onResult({ text: segmentTexts.shift() ?? '', isFinal: true });
      });
      return runtime.recorder.transcriber.transcribeRecording(recording, 'fr', 'fr-FR');
    }

    return { phone, runtime, recording, transcribe, textPath: recording.file.path.replace(/wav$/, 'txt') };
  }

  test('saves the text next to the audio', async () => {
    const { phone, transcribe, textPath } = await createTranscriptionFixture();

    await transcribe('Bonjour à tous.');

    expect(phone.readText(textPath)).toBe('Bonjour à tous.\n');
  });

  test('never overwrites an existing text file', async () => {
    const { phone, transcribe, textPath } = await createTranscriptionFixture();
    phone.writeFiles({ [textPath]: 'my notes' });

    const savedPath = await transcribe('Bonjour.');

    expect([phone.readText(textPath), phone.readText(savedPath)]).toEqual(['my notes', 'Bonjour.\n']);
  });

  test('makes the audio and the text searchable by what was said', async () => {
    const { runtime, recording, transcribe, textPath } = await createTranscriptionFixture();
    await transcribe('Le plombier passe jeudi.');

    const { files } = await runtime.fileIndex.searchFiles({ filters: { ...EMPTY_FILTERS, text: 'plombier' } });

    expect(files.map((file) => file.path).sort()).toEqual([textPath, recording.file.path]);
  });

  test('makes a recording searchable again after the recognised content was erased', async () => {
    const { phone, runtime, recording, transcribe } = await createTranscriptionFixture();
    await transcribe('Bonjour.');
    await runtime.fileIndex.clearRecognizedContent();

    const { fileIndex } = await phone.startTestRuntime();

    expect(await fileIndex.getRecognizedText(recording.file.path)).toBe('Bonjour.');
  });

  test('joins the segments of a long recording across a silent one', async () => {
    const { phone, transcribe } = await createTranscriptionFixture(createLoudSamples(70));

    expect(phone.readText(await transcribe('Un.', '', 'Trois.'))).toBe('Un. Trois.\n');
  });

  test('cuts segments in a pause and covers every sample once', async () => {
    const samples = createLoudSamples(40).fill(0, 27 * BYTES_PER_SECOND, 27.2 * BYTES_PER_SECOND);
    const { phone, transcribe } = await createTranscriptionFixture(samples);
    const copyWavSegment = jest.spyOn(phone.services.audioRecorder, 'copyWavSegment');

    await transcribe('Un.');

    const rangesSeconds = copyWavSegment.mock.calls.map(([, offset, byteCount]) =>
      [offset, offset + byteCount].map((byteOffset) => byteOffset / BYTES_PER_SECOND),
    );
    expect(rangesSeconds).toEqual([
      [0, 27.1],
      [27.1, 40],
    ]);
  });

  test('writes no file for a recording without speech', async () => {
    const { phone, recording, transcribe } = await createTranscriptionFixture();

    await expect(transcribe('')).rejects.toMatchObject({ code: 'no_speech' });
    expect(phone.listFiles(DIRECTORY)).toEqual([recording.file.name]);
  });

  test('cancelling leaves no text and no copy of the audio', async () => {
    const { phone, runtime, recording } = await createTranscriptionFixture();
    const { transcriber } = runtime.recorder;
    const transcription = transcriber.transcribeRecording(recording, 'fr', 'fr-FR');
    await waitUntil(() => phone.services.speechRecognizer.activeRequest);

    transcriber.cancelTranscription();

    await expect(transcription).rejects.toMatchObject({ code: 'cancelled' });
    expect([phone.listFiles(DIRECTORY), phone.listFiles(`${APP_ROOT}/cache`)]).toEqual([[recording.file.name], []]);
  });

  test('the transcript follows a renamed recording', async () => {
    const { runtime, recording, transcribe } = await createTranscriptionFixture();
    await transcribe('Bonjour.');

    await runtime.operationEngine.runOperation({
      kind: 'rename',
      sourcePath: recording.file.path,
      newName: 'Cours.wav',
    });

    expect(await listRecordings(runtime.database)).toMatchObject([
      { file: { name: 'Cours.wav' }, transcript: 'Bonjour.' },
    ]);
  });

  test('a trashed recording leaves the list and returns with its transcript on Undo', async () => {
    const { runtime, recording, transcribe } = await createTranscriptionFixture();
    const { operationEngine, database } = runtime;
    await transcribe('Bonjour.');
    const operation = await operationEngine.runOperation({ kind: 'trash', sourcePaths: [recording.file.path] });
    expect(await listRecordings(database)).toEqual([]);

    await operationEngine.undoOperation(operation.id);
    await waitUntil(async () => (await listRecordings(database)).length > 0);

    expect(await listRecordings(database)).toMatchObject([{ transcript: 'Bonjour.' }]);
  });
});
