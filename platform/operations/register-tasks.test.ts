import { AppRegistry } from 'react-native';

import { createLifecycle } from '@/lib/runtime/lifecycle';
import type { Runtime } from '@/lib/runtime/runtime';

import { registerOperationsTasks } from './register-tasks';

jest.mock('react-native', () => ({ AppRegistry: { registerHeadlessTask: jest.fn() } }));
jest.mock('@notifee/react-native', () => ({
  registerForegroundService: jest.fn(),
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
}));
jest.mock('./foreground-service', () => ({}));
jest.mock('./notifications', () => ({}));

function runPurgeTask(runtimePromise: Promise<Runtime>): Promise<void> {
  registerOperationsTasks(runtimePromise);
  const [, createTask] = jest.mocked(AppRegistry.registerHeadlessTask).mock.lastCall!;
  return createTask()({});
}

async function createRuntime(purgeExpiredItems: () => Promise<void>): Promise<Runtime> {
  return { lifecycle: createLifecycle(), trash: { purgeExpiredItems } } as unknown as Runtime;
}

test('the purge task lasts until the purge has ended', async () => {
  const onPurgeEnd = jest.fn();

  await runPurgeTask(createRuntime(() => new Promise(setImmediate).then(onPurgeEnd)));

  expect(onPurgeEnd).toHaveBeenCalled();
});

test('the purge task finishes when the purge fails', async () => {
  await expect(runPurgeTask(createRuntime(() => Promise.reject(new Error('EIO'))))).resolves.toBeUndefined();
});

test('the purge task finishes when the runtime cannot be created', async () => {
  await expect(runPurgeTask(Promise.reject(new Error('SQLITE_CORRUPT')))).resolves.toBeUndefined();
});
