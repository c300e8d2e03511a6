import { screen } from '@testing-library/react-native';

import { createLoudSamples, restartAfterCrash } from '@/tests/device/recorder-fixture';
import { createPhoneWithTiers } from '@/tests/utilities/document-files';
import { renderApp } from '@/tests/utilities/render-app';

const ROUTE = { name: 'Tabs', params: { screen: 'More' } } as const;

test('the AI models entry names the highest ready tier', async () => {
  await renderApp(await createPhoneWithTiers(['basic', 'standard']), ROUTE);

  expect(await screen.findByRole('button', { name: 'AI models' })).toHaveTextContent(/Standard/);
});

test('the Recorder entry counts the recordings', async () => {
  const { phone, runtime } = await restartAfterCrash(createLoudSamples(1));

  await renderApp(phone, ROUTE, runtime);

  expect(await screen.findByText('1 recording')).toBeOnTheScreen();
});
