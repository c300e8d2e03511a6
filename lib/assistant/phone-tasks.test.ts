import { createAppStandIns } from '@/dev/stand-ins/assistant/apps';
import { SystemUi } from '@/dev/stand-ins/system-ui';

import { createPhoneTasks } from './phone-tasks';

function createFixture() {
  const { activityLauncher, installedApps } = createAppStandIns(new SystemUi());
  return {
    phoneTasks: createPhoneTasks(activityLauncher),
    activities: activityLauncher.startedActivities,
    installedApps,
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-13T10:00') }));
afterEach(() => jest.useRealTimers());

test('passes the hour and minute of an alarm to the clock app', async () => {
  const { phoneTasks, activities } = createFixture();

  await phoneTasks.setAlarm(Date.parse('2027-01-14T06:45'));

  expect(activities).toMatchObject([
    { extras: { 'android.intent.extra.alarm.HOUR': 6, 'android.intent.extra.alarm.MINUTES': 45 } },
  ]);
});

test.each([
  ['2027-01-14T11:00', 'alarm_too_distant'],
  ['2027-01-15T06:00', 'alarm_too_distant'],
  ['2027-01-13T09:00', 'time_in_past'],
])('refuses an alarm at %s, which the clock would ring on another day', async (time, code) => {
  await expect(createFixture().phoneTasks.setAlarm(Date.parse(time))).rejects.toMatchObject({ code });
});

test('passes the length of a timer in whole seconds', async () => {
  const { phoneTasks, activities } = createFixture();

  await phoneTasks.startTimer(90.4);

  expect(activities).toMatchObject([{ extras: { 'android.intent.extra.alarm.LENGTH': 90 } }]);
});

test.each([0, 86_401, NaN])('refuses a timer of %d seconds', async (durationSeconds) => {
  await expect(createFixture().phoneTasks.startTimer(durationSeconds)).rejects.toMatchObject({
    code: 'timer_out_of_range',
  });
});

test('encodes the address in the geo link', async () => {
  const { phoneTasks, activities } = createFixture();

  await phoneTasks.showDirections('B&B #4, Pune');

  expect(activities).toMatchObject([{ data: 'geo:0,0?q=B%26B%20%234%2C%20Pune' }]);
});
