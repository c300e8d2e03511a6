import { act, screen, waitFor } from '@testing-library/react-native';

import { listHistory } from '@/lib/history/history';
import type { PermissionStatus } from '@/lib/services/core/app-environment';
import { selectFile } from '@/tests/utilities/file-lists';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { createTestPhone, type TestPhone } from '@/tests/utilities/test-phone';

import { createLoudSamples, restartAfterCrash } from './recorder-fixture';

async function createPhone(permissionStatus: PermissionStatus = 'granted'): Promise<TestPhone> {
  const phone = await createTestPhone();
  phone.services.microphone.setPermissionStatus(permissionStatus);
  phone.services.speechRecognizer.playsSampleSpeech = false;
  return phone;
}

async function waitForSession({ services }: TestPhone) {
  await waitFor(() => expect(services.speechRecognizer.activeRequest).not.toBeNull());
  return services.speechRecognizer;
}

async function startVoiceInput(phone: TestPhone) {
  const runtime = await renderApp(phone);
  await pressControl('Speak');
  return runtime;
}

describe('voice input', () => {
  test('prompts for the microphone, then shows the text live', async () => {
    const phone = await createPhone('denied');
    await startVoiceInput(phone);
    const recognizer = await waitForSession(phone);

    act(() => recognizer.emitResult('large vid', false));

    expect(await screen.findByText('large vid')).toBeOnTheScreen();
  });

  test('Done submits what was heard as a spoken request', async () => {
    const phone = await createPhone();
    const { database } = await startVoiceInput(phone);
    const recognizer = await waitForSession(phone);
    act(() => recognizer.emitResult('large videos', false));

    await pressControl('Done');
    await screen.findByRole('button', { name: 'Back' });

    expect(await listHistory(database)).toMatchObject([{ text: 'large videos', viaVoice: true }]);
  });

  test('listens in the language of the language chip', async () => {
    const phone = await createPhone();
    const { settings } = await renderApp(phone);
    await act(() => settings.updateSettings({ requestLanguage: 'de' }));

    await pressControl('Speak');

    expect((await waitForSession(phone)).activeRequest?.locale).toBe('de-DE');
  });

  test('explains a denied microphone', async () => {
    const phone = await createPhone('denied');
    phone.systemUi.setDialogHandler(async () => 'Don’t allow');

    await startVoiceInput(phone);

    expect(await screen.findByText('Allow the microphone')).toBeOnTheScreen();
  });

  test('says so when the microphone is revoked while listening', async () => {
    const phone = await createPhone();
    await startVoiceInput(phone);
    await waitForSession(phone);

    phone.services.microphone.setPermissionStatus('denied');

    expect(await screen.findByText('Almari is not allowed to use the microphone.')).toBeOnTheScreen();
  });

  test('offers typing where audio could be uploaded', async () => {
    const phone = await createPhone();
    phone.services.speechRecognizer.supportedLocales = [];

    await startVoiceInput(phone);
    await screen.findByRole('button', { name: 'Type instead' });

    expect(phone.services.speechRecognizer.activeRequest).toBeNull();
  });

  test('listens once the missing language pack is downloaded', async () => {
    const phone = await createPhone();
    phone.services.speechRecognizer.installedLocales = [];
    await startVoiceInput(phone);

    await pressControl('Download');

    expect(await screen.findByText('Listening…')).toBeOnTheScreen();
  });

  test('releases the microphone when the app leaves the foreground', async () => {
    const phone = await createPhone();
    await startVoiceInput(phone);
    const { signal } = (await waitForSession(phone)).activeRequest!;

    await act(async () => phone.systemUi.setAppInForeground(false));

    expect(signal.aborted).toBe(true);
  });
});

describe('wake phrase', () => {
  test('its switch asks for the microphone and starts listening', async () => {
    await renderApp(await createPhone('denied'), { name: 'Settings' });

    await pressControl(/Hey Almari/, 'switch');

    expect(await screen.findByText(/^Listening on this phone only/)).toBeOnTheScreen();
  });

  test('its switch stays off when the microphone is refused', async () => {
    const { settings } = await renderApp(await createPhone('blocked'), { name: 'Settings' });

    await pressControl(/Hey Almari/, 'switch');
    await pressControl('Not now');

    expect(settings.store.getState().wakeWord).toBe(false);
  });

  test('opens Ask, listening, from another screen', async () => {
    const phone = await createPhone();
    const { settings } = await renderApp(phone, { name: 'Reminders' });
    await act(() => settings.updateSettings({ wakeWord: true }));
    const recognizer = await waitForSession(phone);

    act(() => recognizer.emitResult('hey Almari'));

    expect(await screen.findByText('Listening…')).toBeOnTheScreen();
  });
});

describe('recorder', () => {
  test('explains a denied microphone', async () => {
    await renderApp(await createPhone('blocked'), { name: 'Recorder' });

    await pressControl('Record');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('a long press selects a recording for the commands of every file list', async () => {
    const { phone, runtime, recordings } = await restartAfterCrash(createLoudSamples(1));
    await renderApp(phone, { name: 'Recorder' }, runtime);

    await selectFile(recordings[0].file.name);

    expect(await screen.findByRole('heading', { name: /^1 selected/ })).toBeOnTheScreen();
  });

  test('records, then shows the transcript in the chosen language', async () => {
    const phone = await createPhone('denied');
    const { recorder } = await renderApp(phone, { name: 'Recorder' });
    await pressControl('Record');
    await waitFor(() => expect(recorder.capture.store.getState().durationSeconds).toBeGreaterThan(0));
    await pressControl('Stop');

    await pressControl('Transcribe');
    await pressControl('Français');
    const recognizer = await waitForSession(phone);
    act(() => recognizer.emitResult('Bonjour à tous.'));
    await screen.findByRole('button', { name: 'Copy text' });

    expect(screen.getByText('Bonjour à tous.')).toBeOnTheScreen();
  });
});
