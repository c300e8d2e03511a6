import { AppError } from '@/lib/errors';

import { createLifecycle } from './lifecycle';

test('a start-up task runs once, however often the UI mounts', async () => {
  const lifecycle = createLifecycle();
  const startupTask = jest.fn();
  lifecycle.addStartupTask(startupTask);
  lifecycle.startRuntime();
  lifecycle.startRuntime();
  await lifecycle.waitUntilIdle();
  expect(startupTask).toHaveBeenCalledTimes(1);
});

test('the failure of a background task is published', async () => {
  const lifecycle = createLifecycle();
  lifecycle.runInBackground(() => Promise.reject(new AppError('storage_full')));
  await lifecycle.waitUntilIdle();
  expect(lifecycle.store.getState().backgroundError?.code).toBe('storage_full');
});

test('a cancellation is not published as a failure', async () => {
  const lifecycle = createLifecycle();
  lifecycle.runInBackground(() => Promise.reject(new AppError('cancelled')));
  await lifecycle.waitUntilIdle();
  expect(lifecycle.store.getState().backgroundError).toBeNull();
});
