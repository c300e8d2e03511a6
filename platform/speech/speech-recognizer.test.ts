import { EventEmitter } from 'node:events';

import { speechRecognizer } from './speech-recognizer';

import type { RecognitionRequest } from '@/lib/services/speech/speech-recognizer';

const mockEvents = new EventEmitter();
const mockPhone = { apiLevel: 34, start: jest.fn() };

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
    getSupportedLocales: async () => ({ locales: ['en-US'], installedLocales: ['en-US'] }),
    start: (options: unknown) => mockPhone.start(options),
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
});

test('offers no locale on Android 12, where audio could be uploaded', async () => {
  mockPhone.apiLevel = 32;

  expect(await speechRecognizer.listLocales()).toEqual({ supportedLocales: [], installedLocales: [] });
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

test('treats silence as a normal end', async () => {
  const session = startSession();
  endSession('no-speech');

  await expect(session).resolves.toBeUndefined();
});

test.each([
  ['not-allowed', 'microphone_denied'],
  ['language-not-supported', 'language_pack_missing'],
  ['busy', 'speech_failed'],
])('reports the error %s as %s', async (error, code) => {
  const session = startSession();
  endSession(error);

  await expect(session).rejects.toMatchObject({ code });
});

test('an aborted session rejects as cancelled and leaves no listener', async () => {
  const controller = new AbortController();
  const session = startSession({ signal: controller.signal });

  controller.abort();

  await expect(session).rejects.toMatchObject({ code: 'cancelled' });
  expect(mockEvents.eventNames()).toEqual([]);
});
