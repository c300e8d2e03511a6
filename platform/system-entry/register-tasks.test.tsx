import { AppRegistry, NativeModules } from 'react-native';

import { GIB } from '@/constants/limits';
import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async (widgetName: string) => (widgetName === 'StorageWidget' ? [{ widgetName, widgetId: 7 }] : []),
};
// The library reads NativeModules when it is imported.
const { registerSystemEntryTasks } = jest.requireActual<typeof import('./register-tasks')>('./register-tasks');

async function registerTasks() {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const phone = await createTestPhone();
  const runtimePromise = phone.createTestRuntime();
  registerSystemEntryTasks(runtimePromise);
  await runtimePromise;
  const [, getTask] = registerHeadlessTask.mock.calls.at(-1)!;
  return { phone, runWidgetTask: getTask() };
}

function getDrawnJson(): string {
  return JSON.stringify(drawWidgetById.mock.calls.at(-1)[0].dark).replace(/\s/g, ' ');
}

afterEach(() => drawWidgetById.mockClear());

test('a widget that the launcher adds is drawn with its links', async () => {
  const { runWidgetTask } = await registerTasks();
  await runWidgetTask({ widgetAction: 'WIDGET_ADDED', widgetName: 'AskWidget', widgetId: 1 });
  expect(getDrawnJson()).toContain('"clickAction":"OPEN_URI","clickActionData":{"uri":"almari://ask?listen=true"}');
});

test('leaving the app redraws the storage widget with the current free space', async () => {
  const { phone } = await registerTasks();
  phone.storage.allocateBytes(INTERNAL_ROOT, 2 * GIB);
  phone.systemUi.setAppInForeground(false);
  await waitUntil(() => drawWidgetById.mock.calls.length > 0);
  expect(getDrawnJson()).toContain('30 GB FREE');
});
