import { EventEmitter } from 'node:events';

import type { RecognitionRequest } from '@/lib/services/speech/speech-recognizer';

import { speechRecognizer } from './speech-recognizer';

const mockEvents = new EventEmitter();
const mockPhone = { apiLevel: 34, start: jest.fn(), getSupportedLocales: jest.fn() };

jest.mock('react-native', () => ({
  Platform: {
    get Version() {
      return mockPhone.apiLevel;
    },
  },
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    // The library reports support from Android 12, where it does not use the on-device recogniser.
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: () => mockPhone.getSupportedLocales(),
    start: (options: unknown) => mockPhone.start(options),
    stop() {},
    abort() {
      mockEvents.emit('error', { error: 'aborted' });
      mockEvents.emit('end');
    },
    addListener(eventName: string, listener: () => void) {
      mockEvents.on(eventName, listener);
      return { remove: () => mockEvents.off(eventName, listener) };
    },
  },
}));

function startSession(overrides: Partial<RecognitionRequest> = {}): Promise<void> {
  const { signal } = new AbortController();
  return speechRecognizer.recognizeSpeech({
    locale: 'en-US',
    source: 'utterance',
    signal,
    onResult() {},
    ...overrides,
  });
}

function endSession(error?: string): void {
  mockEvents.emit('audiostart');
  if (error) mockEvents.emit('error', { error });
  mockEvents.emit('end');
}

beforeEach(() => {
  mockPhone.apiLevel = 34;
  mockPhone.start.mockClear();
  mockPhone.getSupportedLocales.mockResolvedValue({ locales: ['en-US'], installedLocales: ['en-US'] });
});

test('offers no locale on Android 12, where audio could be uploaded', async () => {
  mockPhone.apiLevel = 32;

  expect(await speechRecognizer.listLocales()).toEqual({ supportedLocales: [], installedLocales: [] });
});

test('offers no locale when the recogniser cannot list its languages', async () => {
  mockPhone.getSupportedLocales.mockRejectedValue({ code: 'error_14' });

  expect(await speechRecognizer.listLocales()).toEqual({ supportedLocales: [], installedLocales: [] });
});

test('reports another failure to list the languages as speech_failed', async () => {
  mockPhone.getSupportedLocales.mockRejectedValue({ code: 'error_11' });

  await expect(speechRecognizer.listLocales()).rejects.toMatchObject({ code: 'speech_failed' });
});

test('starts no session on Android 12', async () => {
  mockPhone.apiLevel = 32;

  await expect(startSession()).rejects.toMatchObject({ code: 'speech_unavailable' });
  expect(mockPhone.start).not.toHaveBeenCalled();
});

test.each(['utterance', 'continuous', { wavPath: '/cache/a.wav' }] as const)(
  'requires on-device recognition for the source %j',
  async (source) => {
    const session = startSession({ source });
    endSession();
    await session;

    expect(mockPhone.start).toHaveBeenCalledWith(expect.objectContaining({ requiresOnDeviceRecognition: true }));
  },
);

test('ignores a late end event of the previous session', async () => {
  const onResult = jest.fn();
  const session = startSession({ onResult });

  mockEvents.emit('end');
  await Promise.resolve().then(() => undefined);
  mockEvents.emit('result', { results: [{ transcript: 'hello' }], isFinal: true });
  endSession();
  await session;

  expect(onResult).toHaveBeenCalledWith({ text: 'hello', isFinal: true });
});

test('ignores a late abort event of the previous session', async () => {
  const session = startSession();

  mockEvents.emit('error', { error: 'aborted' });
  mockEvents.emit('end');
  endSession();

  await expect(session).resolves.toBeUndefined();
});

test('starts no session when finishSignal has already aborted', async () => {
  await startSession({ finishSignal: AbortSignal.abort() });

  expect(mockPhone.start).not.toHaveBeenCalled();
});

test('treats a client error after finishSignal as a normal end', async () => {
  const controller = new AbortController();
  const session = startSession({ finishSignal: controller.signal });

  controller.abort();
  endSession('client');

  await expect(session).resolves.toBeUndefined();
});

test('treats silence as a normal end', async () => {
  const session = startSession();
  endSession('no-speech');

  await expect(session).resolves.toBeUndefined();
});

test.each([
  ['not-allowed', 'microphone_denied'],
  ['language-not-supported', 'language_pack_missing'],
  ['busy', 'speech_failed'],
  ['client', 'speech_failed'],
])('reports the error %s as %s', async (error, code) => {
  const session = startSession();
  endSession(error);

  await expect(session).rejects.toMatchObject({ code });
});

test('an aborted session rejects as cancelled', async () => {
  const controller = new AbortController();
  const session = startSession({ signal: controller.signal });
  controller.abort();
  await expect(session).rejects.toMatchObject({ code: 'cancelled' });
});

test('an aborted session leaves no listener', async () => {
  const controller = new AbortController();
  const session = startSession({ signal: controller.signal });
  controller.abort();
  await Promise.allSettled([session]);
  expect(mockEvents.eventNames()).toEqual([]);
});
