import { act, screen, waitFor } from '@testing-library/react-native';

import { listHistory } from '@/lib/history/history';
import type { Runtime } from '@/lib/runtime/runtime';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { createTestPhone, INTERNAL_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

async function openFromColdStart(phone: TestPhone, url: string): Promise<Runtime> {
  phone.services.linkSource.openLink(url);
  return renderApp(phone);
}

async function openFromWarmStart(phone: TestPhone, url: string): Promise<Runtime> {
  const runtime = await renderApp(phone, { name: 'Privacy' });
  act(() => phone.services.linkSource.openLink(url));
  return runtime;
}

describe.each([
  ['a cold start', openFromColdStart],
  ['a warm start', openFromWarmStart],
])('from %s', (_startKind, openLink) => {
  test.each([
    ['almari://ask', 'Ask'],
    ['almari://browse', 'Browse'],
    ['almari://search', 'Search'],
    ['almari://clean', 'Clean'],
    ['almari://more', 'More'],
  ])('%s selects the %s tab', async (url, name) => {
    await openLink(await createTestPhone(), url);
    expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
  });

  test.each([
    ['almari://transfers', 'Transfers'],
    ['almari://trash', 'Trash'],
    ['almari://status', 'Phone status'],
    ['almari://recorder', 'Recorder'],
    ['almari://reminders', 'Reminders'],
    ['almari://models', 'AI models'],
    ['almari://settings', 'Settings'],
  ])('%s opens %s', async (url, name) => {
    await openLink(await createTestPhone(), url);
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  test('a request in a link is prefilled and not submitted', async () => {
    const phone = await createTestPhone({ [`${INTERNAL_ROOT}/DCIM/a.jpg`]: 'photo' });
    const runtime = await openLink(phone, 'almari://ask?text=delete%20all%20photos');
    expect(await screen.findByDisplayValue('delete all photos')).toBeOnTheScreen();
    expect(await listHistory(runtime.database)).toEqual([]);
  });

  test('the assistant link opens Ask listening', async () => {
    const phone = await createTestPhone();
    phone.services.speechRecognizer.playsSampleSpeech = false;
    await openLink(phone, 'almari://ask?listen=true');
    await waitFor(() => expect(phone.services.speechRecognizer.activeRequest).not.toBeNull());
  });
});

test('Back from a linked screen returns to the tabs', async () => {
  await openFromColdStart(await createTestPhone(), 'almari://settings');
  await pressControl('Back');
  expect(await screen.findByRole('tab', { name: 'Ask', selected: true })).toBeOnTheScreen();
});

test('an unknown link leaves the current screen open', async () => {
  await openFromWarmStart(await createTestPhone(), 'almari://result?text=delete');
  expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});

test('a link that arrives before onboarding opens after it', async () => {
  const phone = await createTestPhone();
  const runtime = await phone.startTestRuntime();
  await runtime.settings.updateSettings({ isOnboarded: false });
  phone.services.linkSource.openLink('almari://settings');
  await renderApp(phone, undefined, runtime);
  await act(() => runtime.settings.updateSettings({ isOnboarded: true }));
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
