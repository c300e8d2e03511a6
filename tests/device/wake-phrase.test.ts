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

test('yields to voice input and returns afterwards', async () => {
  const { runtime, store, speechRecognizer, waitForSession } = await createListeningFixture();
  speechRecognizer.playsSampleSpeech = false;

  const request = runtime.speech.listenForRequest({
    locale: 'en-IN',
    signal: new AbortController().signal,
    onText() {},
  });
  await waitUntil(() => speechRecognizer.activeRequest?.source === 'utterance');
  expect(store.getState().status).toBe('yielding');
  speechRecognizer.emitResult('my photos');

  expect(await request).toBe('my photos');
  await waitForSession();
});

test('yields to the recorder and returns when it stops in the background', async () => {
  const { phone, runtime, microphone, speechRecognizer, waitForSession } = await createListeningFixture();
  const { capture } = runtime.recorder;
  const recording = capture.recordAudio();
  await waitUntil(() => capture.store.getState().durationSeconds > 0);
  expect(speechRecognizer.activeRequest).toBeNull();

  phone.systemUi.setAppInForeground(false);
  microphone.pressStop();
  await recording;
  await waitForSession();

  expect(microphone.notification?.title).toBe('Listening for “Hey Almari”');
});

test('starts a new session when the recogniser ends one', async () => {
  const { speechRecognizer, waitForSession, waitForNoSession } = await createListeningFixture();
  const firstRequest = speechRecognizer.activeRequest;

  speechRecognizer.endSession();
  await waitForNoSession();
  await waitForSession();

  expect(speechRecognizer.activeRequest).not.toBe(firstRequest);
});

test('reports repeated failures and doubles the delay between retries', async () => {
  const { runtime, microphone, speechRecognizer, store } = await createFixture();
  const recognizeSpeech = jest.spyOn(speechRecognizer, 'recognizeSpeech');
  for (let failureCount = 0; failureCount < 3; failureCount += 1)
    recognizeSpeech.mockRejectedValueOnce(new Error('busy'));
  const waitForDelay = jest.spyOn(microphone, 'waitForDelay').mockResolvedValue();

  await runtime.settings.updateSettings({ wakeWord: true });
  await waitUntil(() => recognizeSpeech.mock.calls.length === 4);

  expect(waitForDelay.mock.calls.map(([delayMs]) => delayMs)).toEqual([500, 1000, 2000]);
  expect(store.getState().status).toBe('failed');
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
])('does not listen when %s', async (_condition, arrange) => {
  const fixture = await createFixture();
  arrange(fixture);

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
