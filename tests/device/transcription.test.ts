import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import { listRecordings } from '@/lib/recorder/recordings';
import { BYTES_PER_SECOND } from '@/lib/recorder/wav-format';
import { APP_ROOT } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

import { createLoudSamples, RECORDINGS_DIRECTORY, restartAfterCrash } from './recorder-fixture';

afterEach(() => jest.restoreAllMocks());

async function createTranscriptionFixture(samples = createLoudSamples(1)) {
  const { phone, runtime, recordings } = await restartAfterCrash(samples);
  const [recording] = recordings;
  const { speechRecognizer } = phone.services;

  /** The recogniser hears one of `segmentTexts` in each segment. */
  function transcribeSegments(...segmentTexts: string[]): Promise<string> {
    jest.spyOn(speechRecognizer, 'recognizeSpeech').mockImplementation(async ({ onResult }) => {
      onResult({ text: segmentTexts.shift() ?? '', isFinal: true });
    });
    return runtime.recorder.transcriber.transcribeRecording(recording, 'fr', 'fr-FR');
  }

  return { phone, runtime, recording, transcribeSegments, textPath: recording.file.path.replace(/wav$/, 'txt') };
}

test('saves the text next to the audio', async () => {
  const { phone, transcribeSegments, textPath } = await createTranscriptionFixture();

  await transcribeSegments('Bonjour à tous.');

  expect(phone.readText(textPath)).toBe('Bonjour à tous.\n');
});

test('never overwrites an existing text file', async () => {
  const { phone, transcribeSegments, textPath } = await createTranscriptionFixture();
  phone.writeFiles({ [textPath]: 'my notes' });

  const savedPath = await transcribeSegments('Bonjour.');

  expect([phone.readText(textPath), phone.readText(savedPath)]).toEqual(['my notes', 'Bonjour.\n']);
});

test('makes the audio and the text searchable by what was said', async () => {
  const { runtime, recording, transcribeSegments, textPath } = await createTranscriptionFixture();
  await transcribeSegments('Le plombier passe jeudi.');

  const { files } = await runtime.fileIndex.searchFiles({ filters: { ...EMPTY_FILTERS, text: 'plombier' } });

  expect(files.map((file) => file.path).sort()).toEqual([textPath, recording.file.path]);
});

test('makes a recording searchable again after the recognised content was erased', async () => {
  const { runtime, recording, transcribeSegments } = await createTranscriptionFixture();
  await transcribeSegments('Bonjour.');
  await runtime.recognition.eraseContent();

  await runtime.recorder.transcriber.restoreIndexedTranscripts();

  expect(await runtime.fileIndex.getRecognizedText(recording.file.path)).toBe('Bonjour.');
});

test('joins the segments of a long recording across a silent one', async () => {
  const { phone, transcribeSegments } = await createTranscriptionFixture(createLoudSamples(70));

  expect(phone.readText(await transcribeSegments('Un.', '', 'Trois.'))).toBe('Un. Trois.\n');
});

test('cuts segments in a pause and covers every sample once', async () => {
  const samples = createLoudSamples(40).fill(0, 27 * BYTES_PER_SECOND, 27.2 * BYTES_PER_SECOND);
  const { phone, transcribeSegments } = await createTranscriptionFixture(samples);
  const copyWavSegment = jest.spyOn(phone.services.audioRecorder, 'copyWavSegment');

  await transcribeSegments('Un.');

  const rangesSeconds = copyWavSegment.mock.calls.map(([, offset, byteCount]) =>
    [offset, offset + byteCount].map((byteOffset) => byteOffset / BYTES_PER_SECOND),
  );
  expect(rangesSeconds).toEqual([
    [0, 27.1],
    [27.1, 40],
  ]);
});

test('writes no file for a recording without speech', async () => {
  const { phone, recording, transcribeSegments } = await createTranscriptionFixture();

  await expect(transcribeSegments('')).rejects.toMatchObject({ code: 'no_speech' });
  expect(phone.listFiles(RECORDINGS_DIRECTORY)).toEqual([recording.file.name]);
});

test('cancelling leaves no text and no copy of the audio', async () => {
  const { phone, runtime, recording } = await createTranscriptionFixture();
  const { transcriber } = runtime.recorder;
  const transcription = transcriber.transcribeRecording(recording, 'fr', 'fr-FR');
  await waitUntil(() => phone.services.speechRecognizer.activeRequest);

  transcriber.cancelTranscription();

  await expect(transcription).rejects.toMatchObject({ code: 'cancelled' });
  expect([phone.listFiles(RECORDINGS_DIRECTORY), phone.listFiles(`${APP_ROOT}/cache`)]).toEqual([
    [recording.file.name],
    [],
  ]);
});

test('the transcript follows a renamed recording', async () => {
  const { runtime, recording, transcribeSegments } = await createTranscriptionFixture();
  await transcribeSegments('Bonjour.');

  await runtime.operationEngine.runOperation({
    kind: 'rename',
    sourcePath: recording.file.path,
    newName: 'Cours.wav',
  });

  expect(await listRecordings(runtime.database)).toMatchObject([
    { file: { name: 'Cours.wav' }, transcript: 'Bonjour.' },
  ]);
});

async function trashTranscribedRecording() {
  const { runtime, recording, transcribeSegments } = await createTranscriptionFixture();
  await transcribeSegments('Bonjour.');
  const operation = await runtime.operationEngine.runOperation({ kind: 'trash', sourcePaths: [recording.file.path] });
  return { ...runtime, operationId: operation.id };
}

test('a trashed recording leaves the list', async () => {
  const { database } = await trashTranscribedRecording();
  expect(await listRecordings(database)).toEqual([]);
});

test('a trashed recording returns with its transcript on Undo', async () => {
  const { database, operationEngine, operationId } = await trashTranscribedRecording();
  await operationEngine.undoOperation(operationId);
  await waitUntil(async () => (await listRecordings(database)).length > 0);
  expect(await listRecordings(database)).toMatchObject([{ transcript: 'Bonjour.' }]);
});
