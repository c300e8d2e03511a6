import { DAY_MS } from '@/constants/limits';
import { createTestPhone } from '@/tests/utilities/test-phone';

async function createFixture() {
  const phone = await createTestPhone();
  const runtime = await phone.startTestRuntime();
  const listTriggers = () => [...phone.services.notifications.scheduled.values()];
  return { phone, runtime, reminders: runtime.assistant.reminders, listTriggers, dueAt: Date.now() + DAY_MS };
}

afterEach(() => jest.restoreAllMocks());

test('schedules a notification that opens the Reminders screen', async () => {
  const { reminders, listTriggers, dueAt } = await createFixture();

  await reminders.addReminder('pay the bill', dueAt);

  expect(listTriggers()).toMatchObject([{ timestamp: dueAt, content: { title: 'pay the bill', screen: 'Reminders' } }]);
});

test('keeps one reminder when the same one is added twice', async () => {
  const { reminders, listTriggers, dueAt } = await createFixture();

  await Promise.all([reminders.addReminder('pay', dueAt), reminders.addReminder('pay', dueAt)]);

  expect(listTriggers()).toHaveLength(1);
});

test('cancelling removes the reminder and its trigger', async () => {
  const { reminders, listTriggers, dueAt } = await createFixture();
  await reminders.addReminder('pay', dueAt);

  await reminders.cancelReminder((await reminders.listReminders())[0].id);

  expect([await reminders.listReminders(), listTriggers()]).toEqual([[], []]);
});

test('restores at start the triggers that Android dropped', async () => {
  const { phone, reminders, listTriggers, dueAt } = await createFixture();
  await reminders.addReminder('pay', dueAt);
  phone.services.notifications.scheduled.clear();

  await phone.startTestRuntime();

  expect(listTriggers()).toMatchObject([{ timestamp: dueAt }]);
});

test.each([
  ['granted', true],
  ['revoked', false],
])('schedules reminders again when exact alarms are %s', async (_change, isGranted) => {
  const phone = await createTestPhone();
  const { notifications } = phone.services;
  notifications.hasExactAlarms = !isGranted;
  const { assistant, lifecycle } = await phone.startTestRuntime();
  await assistant.reminders.addReminder('pay', Date.now() + DAY_MS);
  notifications.scheduled.clear();

  notifications.hasExactAlarms = isGranted;
  phone.systemUi.setAppInForeground(true);
  await lifecycle.waitUntilIdle();

  expect(notifications.scheduled.size).toBe(1);
});

test('refuses a time that has passed', async () => {
  const { reminders } = await createFixture();

  await expect(reminders.addReminder('pay', Date.now() - 1)).rejects.toMatchObject({ code: 'time_in_past' });
});

test('lists no reminder whose trigger could not be scheduled', async () => {
  const { phone, reminders, dueAt } = await createFixture();
  jest.spyOn(phone.services.notifications, 'scheduleNotification').mockRejectedValue(new Error('alarm limit'));

  await expect(reminders.addReminder('pay', dueAt)).rejects.toThrow('alarm limit');
  expect(await reminders.listReminders()).toEqual([]);
});

test('stops listing a reminder a day after it was due', async () => {
  const { reminders, dueAt } = await createFixture();
  await reminders.addReminder('pay', dueAt);

  jest.spyOn(Date, 'now').mockReturnValue(dueAt + DAY_MS);

  expect(await reminders.listReminders()).toEqual([]);
});
