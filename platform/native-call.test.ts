import { parseJsonPages, runNativeTask, unwrapNativeResult } from './native-call';

type ProgressListener = (event: { taskId: string; doneBytes: number }) => void;

const mockListeners = new Set<ProgressListener>();
const mockCancelTask = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    cancelTask: (taskId: string) => mockCancelTask(taskId),
    addListener(_eventName: string, listener: ProgressListener) {
      mockListeners.add(listener);
      return { remove: () => mockListeners.delete(listener) };
    },
  }),
}));

beforeEach(() => mockCancelTask.mockClear());

test('an error result rejects with its code and parameters', async () => {
  const result = Promise.resolve({ errorCode: 'not_found' as const, errorParameters: { path: '/a' } });

  await expect(unwrapNativeResult(result)).rejects.toMatchObject({ code: 'not_found', parameters: { path: '/a' } });
});

test('a task reports only its own progress', async () => {
  const onProgress = jest.fn();

  await runNativeTask({ onProgress }, async (taskId) => {
    mockListeners.forEach((listener) => listener({ taskId: 'other', doneBytes: 1 }));
    mockListeners.forEach((listener) => listener({ taskId, doneBytes: 2 }));
    return { value: null };
  });

  expect(onProgress.mock.calls).toEqual([[2]]);
});

test('an abort cancels the running task by its id', async () => {
  const controller = new AbortController();

  const taskId = await runNativeTask({ signal: controller.signal }, async (value) => {
    controller.abort();
    return { value };
  });

  expect(mockCancelTask.mock.calls).toEqual([[taskId]]);
});

test('an abort after the end of a task reaches no native task', async () => {
  const controller = new AbortController();
  await runNativeTask({ signal: controller.signal }, async () => ({ value: null }));

  controller.abort();

  expect(mockCancelTask).not.toHaveBeenCalled();
});

test('JSON pages become one list in order', async () => {
  expect(await parseJsonPages(['[{"id":1},{"id":2}]', '[{"id":3}]'])).toEqual([{ id: 1 }, { id: 2 }, { id: 3 }]);
});
