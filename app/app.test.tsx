import { render, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { AppError } from '@/lib/errors';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { createTestPhone } from '@/tests/utilities/test-phone';
import { testViews } from '@/tests/utilities/test-views';

import { App } from './app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

function renderFailedStart() {
  render(<App runtimePromise={Promise.reject(new AppError('storage_full'))} nativeViews={testViews} />);
}

test('a failed start names its cause', async () => {
  renderFailedStart();
  expect(await screen.findByText(/storage is full/i)).toBeOnTheScreen();
});

test('a failed start can be retried', async () => {
  renderFailedStart();
  await pressControl('Retry');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the chosen theme also applies to the views that Android draws', async () => {
  const phone = await createTestPhone();
  const runtime = await renderApp(phone);
  await runtime.settings.updateSettings({ theme: 'dark' });
  await waitFor(() => expect(phone.services.appEnvironment.colorScheme).toBe('dark'));
});

test('a screen that fails to render can be opened again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const phone = await createTestPhone();
  const runtime = await phone.startTestRuntime();
  const getState = jest.spyOn(runtime.localization.store, 'getState').mockImplementation(() => {
    throw new Error('getState failed');
  });
  await renderApp(phone, undefined, runtime);
  getState.mockRestore();

  await pressControl('Retry');

  expect(await screen.findByRole('tab', { name: 'Ask' })).toBeOnTheScreen();
});
