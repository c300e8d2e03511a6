import type { WakePhraseStatus } from '@/lib/speech/wake-phrase';
import { createTestPhone } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

async function createFixture() {
  const phone = await createTestPhone();
  const { microphone, speechRecognizer, notifications } = phone.services;
  microphone.setPermissionStatus('granted');
  const runtime = await phone.startTestRuntime();
  const { store } = runtime.speech.wakePhrase;
  return {
    phone,
    runtime,
    store,
    microphone,
    speechRecognizer,
    notifications,
    waitForStatus: (status: WakePhraseStatus) => waitUntil(() => store.getState().status === status),
    waitForSession: () => waitUntil(() => speechRecognizer.activeRequest?.source === 'continuous'),
    waitForNoSession: () => waitUntil(() => speechRecognizer.activeRequest === null),
  };
}

async function createListeningFixture() {
  const fixture = await createFixture();
  await fixture.runtime.settings.updateSettings({ wakeWord: true });
  await fixture.waitForSession();
  return fixture;
}

test('is off by default, even with the microphone granted', async () => {
  const { store, speechRecognizer, microphone } = await createFixture();

  expect([store.getState().status, speechRecognizer.activeRequest, microphone.notification]).toEqual([
    'off',
    null,
    null,
  ]);
});

test('listens under a notification with Stop once enabled', async () => {
  const { microphone } = await createListeningFixture();

  expect(microphone.notification).toMatchObject({ title: 'Listening for “Hey Almari”', stopLabel: 'Stop' });
});

test('listens again after a restart', async () => {
  const { phone, runtime, waitForNoSession } = await createListeningFixture();
  await runtime.lifecycle.stopRuntime();
  await waitForNoSession();

  const { speech } = await phone.startTestRuntime();

  expect(speech.wakePhrase.store.getState().status).toBe('listening');
});

test('Stop in the notification turns the setting off and ends the service', async () => {
  const { runtime, microphone, waitForStatus, waitForNoSession } = await createListeningFixture();

  microphone.pressStop();
  await waitForStatus('off');
  await waitForNoSession();

  expect([runtime.settings.store.getState().wakeWord, microphone.notification]).toEqual([false, null]);
});

test('triggers in the foreground on a partial result', async () => {
  const { runtime, store, speechRecognizer } = await createListeningFixture();

  speechRecognizer.emitResult('hey all Mary', false);
  await runtime.lifecycle.waitUntilIdle();

  expect(store.getState().isTriggered).toBe(true);
});

test('triggers once for one utterance', async () => {
  const { runtime, store, speechRecognizer } = await createListeningFixture();
  speechRecognizer.emitResult('hey Almari', false);
  await runtime.lifecycle.waitUntilIdle();
  store.setState({ isTriggered: false });

  speechRecognizer.emitResult('hey Almari hello');
  await runtime.lifecycle.waitUntilIdle();

  expect(store.getState().isTriggered).toBe(false);
});

test('in the background, triggers only when its notification is pressed', async () => {
  const { phone, runtime, store, speechRecognizer, notifications } = await createListeningFixture();
  phone.systemUi.setAppInForeground(false);
  speechRecognizer.emitResult('hey Almari');
  await runtime.lifecycle.waitUntilIdle();
  expect(store.getState().isTriggered).toBe(false);

  notifications.emitEvent({ type: 'press', notificationId: [...notifications.shown.keys()][0] });

  expect(store.getState().isTriggered).toBe(true);
});

test('stores nothing of what it hears', async () => {
  const { phone, runtime, speechRecognizer } = await createListeningFixture();
  const { databaseDriver, keyValueStore, fileSystem, notifications } = phone.services;
  await runtime.lifecycle.waitUntilIdle();
  const writes = [
    jest.spyOn(databaseDriver, 'executeStatement'),
    jest.spyOn(keyValueStore, 'setItem'),
    jest.spyOn(fileSystem, 'writeTextFile'),
    jest.spyOn(notifications, 'showNotification'),
  ];
  phone.systemUi.setAppInForeground(false);

  speechRecognizer.emitResult('my PIN is 4711 hey Almari');
  await runtime.lifecycle.waitUntilIdle();

  expect(JSON.stringify(writes.map((write) => write.mock.calls))).not.toContain('4711');
});

describe('with voice input', () => {
  async function startVoiceInput() {
    const fixture = await createListeningFixture();
    const { runtime, speechRecognizer } = fixture;
    speechRecognizer.playsSampleSpeech = false;
    const request = runtime.speech.listenForRequest({
      locale: 'en-IN',
      signal: new AbortController().signal,
      onText() {},
    });
    await waitUntil(() => speechRecognizer.activeRequest?.source === 'utterance');
    return { ...fixture, request };
  }

  test('yields the recogniser', async () => {
    const { store, speechRecognizer, request } = await startVoiceInput();
    expect(store.getState().status).toBe('yielding');
    speechRecognizer.emitResult('my photos');
    expect(await request).toBe('my photos');
  });

  test('listens again afterwards', async () => {
    const { store, speechRecognizer, request, waitForSession } = await startVoiceInput();
    speechRecognizer.emitResult('my photos');
    await request;
    await waitForSession();
    expect(store.getState().status).toBe('listening');
  });
});

describe('with the recorder', () => {
  async function startRecording() {
    const fixture = await createListeningFixture();
    const { capture } = fixture.runtime.recorder;
    const sessionEnd = capture.recordAudio();
    await waitUntil(() => capture.store.getState().durationSeconds > 0);
    return { ...fixture, sessionEnd };
  }

  test('yields the microphone', async () => {
    const { microphone, speechRecognizer, sessionEnd } = await startRecording();
    expect(speechRecognizer.activeRequest).toBeNull();
    microphone.pressStop();
    await sessionEnd;
  });

  test('listens again when the recording stops in the background', async () => {
    const { phone, microphone, sessionEnd, waitForSession } = await startRecording();
    phone.systemUi.setAppInForeground(false);
    microphone.pressStop();
    await sessionEnd;
    await waitForSession();
    expect(microphone.notification?.title).toBe('Listening for “Hey Almari”');
  });
});

test('starts a new session when the recogniser ends one', async () => {
  const { speechRecognizer, waitForSession, waitForNoSession } = await createListeningFixture();
  const firstRequest = speechRecognizer.activeRequest;

  speechRecognizer.endSession();
  await waitForNoSession();
  await waitForSession();

  expect(speechRecognizer.activeRequest).not.toBe(firstRequest);
});

describe('after three failed sessions', () => {
  async function failThreeSessions() {
    const { runtime, microphone, speechRecognizer, store } = await createFixture();
    const recognizeSpeech = jest.spyOn(speechRecognizer, 'recognizeSpeech');
    for (let failureCount = 0; failureCount < 3; failureCount += 1) {
      recognizeSpeech.mockRejectedValueOnce(new Error('busy'));
    }
    const waitForDelay = jest.spyOn(microphone, 'waitForDelay').mockResolvedValue();
    await runtime.settings.updateSettings({ wakeWord: true });
    await waitUntil(() => recognizeSpeech.mock.calls.length === 4);
    return { status: store.getState().status, delaysMs: waitForDelay.mock.calls.map(([delayMs]) => delayMs) };
  }

  test('reports the failure', async () => {
    expect((await failThreeSessions()).status).toBe('failed');
  });

  test('has doubled the delay before each retry', async () => {
    expect((await failThreeSessions()).delaysMs).toEqual([500, 1000, 2000]);
  });
});

test('follows the language chip', async () => {
  const { runtime, speechRecognizer } = await createListeningFixture();

  await runtime.settings.updateSettings({ requestLanguage: 'hi' });
  await waitUntil(() => speechRecognizer.activeRequest && speechRecognizer.activeRequest.locale !== 'en-IN');

  expect(speechRecognizer.activeRequest?.locale).toBe('hi-IN');
});

type Fixture = Awaited<ReturnType<typeof createFixture>>;

test.each<[string, (fixture: Fixture) => unknown]>([
  ['the microphone is denied', ({ microphone }) => microphone.setPermissionStatus('denied')],
  ['its notification would be hidden', ({ notifications }) => (notifications.permissionStatus = 'blocked')],
  ['audio could be uploaded', ({ speechRecognizer }) => (speechRecognizer.supportedLocales = [])],
  ['the language pack is missing', ({ speechRecognizer }) => (speechRecognizer.installedLocales = [])],
])('does not listen when %s', async (_condition, createCondition) => {
  const fixture = await createFixture();
  createCondition(fixture);

  await fixture.runtime.settings.updateSettings({ wakeWord: true });
  await fixture.waitForStatus('blocked');

  expect([fixture.speechRecognizer.activeRequest, fixture.microphone.notification]).toEqual([null, null]);
});

test('ends its service when the microphone is revoked while listening', async () => {
  const { microphone, waitForStatus } = await createListeningFixture();

  microphone.setPermissionStatus('denied');
  await waitForStatus('blocked');

  expect(microphone.notification).toBeNull();
});

test('stops on return from the settings with notifications revoked', async () => {
  const { phone, microphone, notifications, waitForStatus } = await createListeningFixture();

  notifications.permissionStatus = 'blocked';
  phone.systemUi.setAppInForeground(true);
  await waitForStatus('blocked');

  expect(microphone.notification).toBeNull();
});

test('listens again on return from the settings with the microphone granted', async () => {
  const { phone, store, microphone, waitForStatus, waitForSession } = await createListeningFixture();
  microphone.setPermissionStatus('denied');
  await waitForStatus('blocked');

  microphone.setPermissionStatus('granted');
  phone.systemUi.setAppInForeground(true);
  await waitForSession();

  expect(store.getState().status).toBe('listening');
});
