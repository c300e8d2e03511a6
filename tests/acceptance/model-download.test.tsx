import { screen } from '@testing-library/react-native';

import { createDownloadPhone } from '@/tests/utilities/model-download';
import { pressControl, renderApp } from '@/tests/utilities/render-app';

test('acceptance 12: offline, the AI download shows Retry, which works once the phone is online', async () => {
  const { phone, server } = await createDownloadPhone();
  phone.services.connectionMonitor.setConnectionType('none');
  await renderApp(phone, { name: 'AiModels' });

  await pressControl('Get Basic');
  expect(await screen.findByText('You’re offline')).toBeVisible();
  expect(server.requestedOffsets).toEqual([]);
  phone.services.connectionMonitor.setConnectionType('unmetered');
  await pressControl('Retry');

  expect(await screen.findByText('Ready')).toBeVisible();
});
