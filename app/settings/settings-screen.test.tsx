import { screen, waitFor } from '@testing-library/react-native';

import { SETTINGS_MESSAGES } from '@/data/translations/settings';
import { listHistory } from '@/lib/history/history';
import { listReports, saveReport } from '@/lib/history/reported-replies';
import { loadSettings } from '@/lib/settings/settings';
import { pressTopControl } from '@/tests/utilities/file-lists';
import { renderApp } from '@/tests/utilities/render-app';
import { submitRequest } from '@/tests/utilities/submit-request';
import { createTestPhone, type TestPhone } from '@/tests/utilities/test-phone';

async function readStoredSettings(phone: TestPhone) {
  return (await loadSettings(phone.services.keyValueStore)).store.getState();
}

async function openReports(phone: TestPhone) {
  const runtime = await phone.startTestRuntime();
  const query = { id: 'query-1', text: 'my light bill' };
  await saveReport(runtime.database, { query, replyText: '0 files', reason: 'other' });
  return renderApp(phone, { name: 'ReportedReplies' }, runtime);
}

test('choosing an app language translates the screen', async () => {
  await renderApp(await createTestPhone(), { name: 'Settings' });
  await pressTopControl(/App language/);
  await pressTopControl('Deutsch', 'radio');
  expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('the theme is stored for the next start', async () => {
  const phone = await createTestPhone();
  await renderApp(phone, { name: 'Settings' });
  await pressTopControl(/Theme/);
  await pressTopControl('Dark', 'radio');
  await waitFor(async () => expect(await readStoredSettings(phone)).toMatchObject({ theme: 'dark' }));
});

test('the assistant row shows the role after the return from the system setting', async () => {
  await renderApp(await createTestPhone(), { name: 'Settings' });
  await screen.findByText('No saved requests');
  await pressTopControl(/Default assistant/);
  expect(await screen.findByText(/Almari is your assistant/)).toBeOnTheScreen();
});

test('clearing the history deletes past requests', async () => {
  const phone = await createTestPhone();
  const runtime = await renderApp(phone);
  await submitRequest('holiday photos');
  await waitFor(async () => expect(await listHistory(runtime.database)).toHaveLength(1));
  screen.unmount();
  await renderApp(phone, { name: 'Settings' }, runtime);
  await pressTopControl(/Forget everything/);
  await screen.findByText('Clear history?');
  await pressTopControl(/^Clear history$/);
  await screen.findByText('History cleared');
  expect(await listHistory(runtime.database)).toEqual([]);
});

test('sharing a report hands its request and reply to the share sheet', async () => {
  const phone = await createTestPhone();
  await openReports(phone);
  await pressTopControl('Share');
  await waitFor(() => expect(phone.systemUi.shownDialogs[0].message).toMatch(/my light bill\nReply: 0 files$/));
});

test('a report is deleted after a confirmation', async () => {
  const runtime = await openReports(await createTestPhone());
  await pressTopControl('Delete');
  await screen.findByText('Delete this report?');
  await pressTopControl('Delete');
  await screen.findByText('Nothing reported');
  expect(await listReports(runtime.database)).toEqual([]);
});

test('without a launcher prompt for widgets, the manual steps are shown', async () => {
  const phone = await createTestPhone();
  phone.services.systemShortcuts.hasAddPrompts = false;
  await renderApp(phone, { name: 'WidgetHelp' });
  await pressTopControl('Add');
  expect(await screen.findByText(SETTINGS_MESSAGES.widgetUnsupported.en)).toBeOnTheScreen();
});

test('without a system prompt for tiles, the manual steps are shown', async () => {
  const phone = await createTestPhone();
  phone.services.systemShortcuts.hasAddPrompts = false;
  await renderApp(phone, { name: 'WidgetHelp' });
  await pressTopControl('Add tile');
  expect(await screen.findByText(/tap the pencil/)).toBeOnTheScreen();
});

test('a credit opens the text of its licence', async () => {
  await renderApp(await createTestPhone(), { name: 'Licences' });
  await pressTopControl(/Archivo/);
  expect(await screen.findByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
});
