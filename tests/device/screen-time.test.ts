import fc from 'fast-check';

import { DAY_MS } from '@/constants/limits';
import { sumBy } from '@/lib/collections';
import { listAppSessions } from '@/lib/device/app-sessions';
import type { UsageEvent } from '@/lib/services/device/app-usage';
import { createTestPhone } from '@/tests/utilities/test-phone';

const CHAT = 'com.whatsapp';
const VIDEO = 'com.google.android.youtube';

/** `time` is local, as "DD HH:mm" in March 2026. The chart covers the 4th to the 10th. */
function parseTime(time: string): number {
  return new Date(`2026-03-${time.replace(' ', 'T')}`).getTime();
}

const NOW = parseTime('10 12:00');

function createEvent(type: UsageEvent['type'], time: string, packageName = CHAT, activityName = 'Main'): UsageEvent {
  return { type, timestamp: parseTime(time), packageName, activityName };
}

async function getScreenTime(events: UsageEvent[]) {
  const phone = await createTestPhone();
  phone.services.appUsage.setUsageAccess(true);
  phone.services.appUsage.records.events = events;
  const { days, apps } = await (await phone.createTestRuntime()).phoneStatus.getScreenTime(NOW);
  return {
    dailyMinutes: days.map((day) => day.amount / 60),
    appMinutes: apps.map((app) => [app.label, app.amount / 60]),
  };
}

test('a session across midnight is split between its days', async () => {
  const { dailyMinutes } = await getScreenTime([createEvent('resumed', '08 23:40'), createEvent('paused', '09 00:30')]);
  expect(dailyMinutes).toEqual([0, 0, 0, 0, 20, 30, 0]);
});

test('a session that began before the first day counts from its midnight', async () => {
  const { appMinutes } = await getScreenTime([createEvent('resumed', '03 23:00'), createEvent('paused', '04 00:15')]);
  expect(appMinutes).toEqual([['WhatsApp', 15]]);
});

test('the session in progress counts until now', async () => {
  expect((await getScreenTime([createEvent('resumed', '10 11:55')])).appMinutes).toEqual([['WhatsApp', 5]]);
});

test.each(['screenOff', 'shutdown'] as const)('%s ends a session that has no pause event', async (type) => {
  const { appMinutes } = await getScreenTime([createEvent('resumed', '09 10:00'), createEvent(type, '09 10:10')]);
  expect(appMinutes).toEqual([['WhatsApp', 10]]);
});

test('the hours after a power loss are not counted', async () => {
  const { appMinutes } = await getScreenTime([createEvent('resumed', '08 22:00'), createEvent('startup', '09 08:00')]);
  expect(appMinutes).toEqual([]);
});

test('the late pause of a previous activity does not end the current one', async () => {
  const { appMinutes } = await getScreenTime([
    createEvent('resumed', '09 10:00', CHAT, 'List'),
    createEvent('resumed', '09 10:01', CHAT, 'Conversation'),
    createEvent('paused', '09 10:02', CHAT, 'List'),
    createEvent('paused', '09 10:30', CHAT, 'Conversation'),
  ]);
  expect(appMinutes).toEqual([['WhatsApp', 30]]);
});

test('apps are ranked by time, without the home screen', async () => {
  const { appMinutes } = await getScreenTime([
    createEvent('resumed', '09 10:00', CHAT),
    createEvent('resumed', '09 10:05', VIDEO),
    createEvent('resumed', '09 10:45', 'com.android.launcher3'),
  ]);
  expect(appMinutes).toEqual([
    ['YouTube', 40],
    ['WhatsApp', 5],
  ]);
});

test('sessions never total more than the elapsed time', () => {
  const eventArbitrary = fc.record({
    type: fc.constantFrom<UsageEvent['type']>('resumed', 'paused', 'screenOff', 'shutdown', 'startup'),
    timestamp: fc.nat(DAY_MS),
    packageName: fc.constantFrom(CHAT, VIDEO),
    activityName: fc.constantFrom('Main', 'Detail'),
  });
  const property = fc.property(fc.array(eventArbitrary), (events) => {
    events.sort((first, second) => first.timestamp - second.timestamp);
    const sessions = listAppSessions(events, DAY_MS);
    expect(sumBy(sessions, (session) => session.endAt - session.startAt)).toBeLessThanOrEqual(DAY_MS);
  });
  fc.assert(property, { seed: 1 });
});
