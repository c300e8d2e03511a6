import { requireNativeModule, type NativeModule } from 'expo';

import { createId } from '@/lib/create-id';
import { AppError, throwIfCancelled, type ErrorDetails } from '@/lib/errors';
import type { TaskOptions } from '@/lib/services/task-options';
import { mapInSlices } from '@/lib/time-slices';

/** What runNativeCall and runNativeTask return in Kotlin. */
export type NativeResult<Value> = Promise<
  { value: Value } | { errorCode: ErrorDetails['code']; errorParameters: ErrorDetails['parameters'] }
>;

/** What encodeJsonPages returns in Kotlin: a long list as several JSON arrays. */
export type JsonPages = string[];

declare class TasksModule extends NativeModule<{ onTaskProgress(event: { taskId: string; doneBytes: number }): void }> {
  cancelTask(taskId: string): void;
}

const tasksModule = requireNativeModule<TasksModule>('AlmariTasks');

export async function unwrapNativeResult<Value>(nativeResult: NativeResult<Value>): Promise<Value> {
  const result = await nativeResult;
  if ('errorCode' in result) throw new AppError(result.errorCode, result.errorParameters);
  return result.value;
}

export async function parseJsonPages<Item>(pages: JsonPages): Promise<Item[]> {
  return (await mapInSlices(pages, (page): Item[] => JSON.parse(page))).flat();
}

/** Connects `signal` and `onProgress` to the Kotlin Task of the call that `startTask` makes. */
export async function runNativeTask<Value>(
  { signal, onProgress }: TaskOptions,
  startTask: (taskId: string) => NativeResult<Value>,
): Promise<Value> {
  throwIfCancelled(signal);
  const taskId = createId();
  const cancelTask = (): void => tasksModule.cancelTask(taskId);
  const subscription = tasksModule.addListener('onTaskProgress', (event) => {
    if (event.taskId === taskId) onProgress?.(event.doneBytes);
  });
  signal?.addEventListener('abort', cancelTask);
  try {
    return await unwrapNativeResult(startTask(taskId));
  } finally {
    signal?.removeEventListener('abort', cancelTask);
    subscription.remove();
  }
}
