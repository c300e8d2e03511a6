import { screen, waitFor } from '@testing-library/react-native';

import { GIB } from '@/constants/limits';
import { MODEL_CATALOG } from '@/data/model-catalog';
import { createPhoneWithTiers, findNames } from '@/tests/utilities/document-files';
import { createDownloadPhone } from '@/tests/utilities/model-download';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

const ROUTE = { name: 'AiModels' } as const;

test('each tier shows its download size, memory, speed and battery rating before it is chosen', async () => {
  const phone = await createTestPhone();
  phone.services.modelSource.customCatalog = MODEL_CATALOG;
  await renderApp(phone, ROUTE);

  await screen.findByRole('button', { name: 'Get Pro Max' });

  const facts = screen.getAllByLabelText(/^(Download|Memory|Speed|Battery life): /);
  expect(facts.map(({ props }) => props['aria-label'].replace(/\s/g, ' '))).toEqual([
    ...['Download: 11.1 MB', 'Memory: 256 MB', 'Speed: 5 of 5', 'Battery life: 5 of 5'],
    ...['Download: 610 MB', 'Memory: 1.6 GB', 'Speed: 4 of 5', 'Battery life: 4 of 5'],
    ...['Download: 1.7 GB', 'Memory: 2.7 GB', 'Speed: 3 of 5', 'Battery life: 2 of 5'],
    ...['Download: 2.3 GB', 'Memory: 3.3 GB', 'Speed: 2 of 5', 'Battery life: 1 of 5'],
  ]);
});

test('mobile data is used only after the user agrees', async () => {
  const { phone, server } = await createDownloadPhone();
  phone.services.connectionMonitor.setConnectionType('metered');
  await renderApp(phone, ROUTE);

  await pressControl('Get Basic');
  await screen.findByText('Use mobile data?');
  expect(server.requestedOffsets).toEqual([]);
  await pressControl('Download');

  expect(await screen.findByText('Ready')).toBeVisible();
});

test('a tier that needs too much memory says so and cannot be downloaded', async () => {
  const phone = await createTestPhone();
  phone.services.deviceSensors.memory.totalBytes = 5.5 * GIB;

  await renderApp(phone, ROUTE);

  expect(await screen.findByText('Needs more memory than this phone has.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Get Pro Max' })).toBeNull();
});

test.each([
  [/Delete, and keep the text/, ['note.txt']],
  [/Delete, and erase the text/, []],
])('deleting Basic with %s leaves %j searchable by content', async (optionName, expectedNames) => {
  const phone = await createPhoneWithTiers(['basic'], { [`${INTERNAL_ROOT}/note.txt`]: 'saffron' });
  const runtime = await renderApp(phone, ROUTE);

  await pressControl('Delete Basic');
  await pressControl(optionName);
  await screen.findByRole('button', { name: 'Get Basic' });

  await waitFor(async () => expect(await findNames(runtime, { text: 'saffron' })).toEqual(expectedNames));
});

test('text that was kept without Basic can be erased from Privacy', async () => {
  const phone = await createPhoneWithTiers(['basic'], { [`${INTERNAL_ROOT}/note.txt`]: 'saffron' });
  const runtime = await renderApp(phone, { name: 'Privacy' });
  await runtime.modelManager.deleteTier('basic');
  expect(await findNames(runtime, { text: 'saffron' })).toEqual(['note.txt']);

  await pressControl('Erase recognised text');
  await pressControl('Erase');
  await screen.findByText('Recognised text erased');

  expect(await findNames(runtime, { text: 'saffron' })).toEqual([]);
});
