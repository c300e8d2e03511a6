import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';

import { DAY_MS } from '@/constants/limits';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { renderReply } from '@/tests/utilities/render-reply';
import { submitRequest } from '@/tests/utilities/submit-request';
import { createTestPhone, INTERNAL_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

function formatTimeInDays(dayCount: number): string {
  return format(Date.now() + dayCount * DAY_MS, "yyyy-MM-dd'T'HH:mm");
}

function listActivities(phone: TestPhone) {
  return phone.services.activityLauncher.startedActivities;
}

describe('alarms and timers', () => {
  test('asks for the missing time of an alarm', async () => {
    const phone = await createTestPhone();
    await renderReply(phone, { kind: 'alarm' });

    await pressControl('Pick a time');
    await screen.findByText('Sent to clock');

    expect(listActivities(phone)).toMatchObject([{ extras: { 'android.intent.extra.alarm.MINUTES': 30 } }]);
  });

  test('reopening an alarm from history sets no second one', async () => {
    const phone = await createTestPhone();
    await renderApp(phone);
    await submitRequest('wake me at 6:10 am');
    await screen.findByText('Sent to clock');
    await pressControl('Back');

    await pressControl(/^wake me at 6:10 am/);
    await screen.findByRole('button', { name: 'Set alarm' });

    expect(listActivities(phone)).toHaveLength(1);
  });

  test('a repeating alarm sets nothing and leads to the clock app', async () => {
    const phone = await createTestPhone();
    await renderApp(phone);
    await submitRequest('wake me every day at 6');

    await pressControl('Open clock');

    await waitFor(() => expect(listActivities(phone)).toMatchObject([{ action: 'android.intent.action.SHOW_ALARMS' }]));
  });

  test('a request to cancel a reminder leads to the list', async () => {
    await renderApp(await createTestPhone());
    await submitRequest('cancel my reminder');

    await pressControl('Show reminders');

    expect(await screen.findByText('No reminders')).toBeOnTheScreen();
  });

  test('a timer asked for before a restart waits for a tap', async () => {
    const phone = await createTestPhone();
    await renderReply(phone, { kind: 'timer', durationSeconds: 300 }, Date.now() - DAY_MS);

    await screen.findByRole('button', { name: 'Start timer' });

    expect(listActivities(phone)).toEqual([]);
  });

  test('offers a reminder for an alarm that the clock would ring on the wrong day', async () => {
    const phone = await createTestPhone();
    await renderReply(phone, { kind: 'alarm', time: formatTimeInDays(3) });

    await pressControl('Set reminder');
    await screen.findByText('Set');

    expect([listActivities(phone).length, phone.services.notifications.scheduled.size]).toEqual([0, 1]);
  });

  test('explains a missing clock app', async () => {
    const phone = await createTestPhone();
    phone.services.installedApps.removeApp('com.google.android.deskclock');

    await renderReply(phone, { kind: 'timer', durationSeconds: 60 });

    expect(await screen.findByText(/^No clock app/)).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  const createReminderIntent = () =>
    ({ kind: 'reminder', time: formatTimeInDays(2), reminderText: 'pay rent' }) as const;

  test('asks for the notification permission', async () => {
    const phone = await createTestPhone();
    phone.services.notifications.permissionStatus = 'denied';

    await renderReply(phone, createReminderIntent());
    await screen.findByText('Set');

    expect(phone.services.notifications.permissionStatus).toBe('granted');
  });

  test('warns that a reminder will not show without notifications', async () => {
    const phone = await createTestPhone();
    phone.services.notifications.permissionStatus = 'blocked';

    await renderReply(phone, createReminderIntent());

    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  test('warns that a reminder can be late without exact alarms', async () => {
    const phone = await createTestPhone();
    phone.services.notifications.hasExactAlarms = false;

    await renderReply(phone, createReminderIntent());

    expect(await screen.findByText(/^Reminders can be late/)).toBeOnTheScreen();
  });

  test('lists a reminder and cancels it', async () => {
    const phone = await createTestPhone();
    await renderReply(phone, createReminderIntent());
    await pressControl('See all');

    await pressControl('Cancel reminder: pay rent');
    await screen.findByText('No reminders');

    expect(phone.services.notifications.scheduled.size).toBe(0);
  });
});

describe('other apps', () => {
  test('opens an app by an approximate name', async () => {
    const phone = await createTestPhone();

    await renderReply(phone, { kind: 'open_app', appQuery: 'insta' });
    await screen.findByText('Opened');

    expect(listActivities(phone)).toMatchObject([{ packageName: 'com.instagram.android' }]);
  });

  test('explains an app that is not installed', async () => {
    await renderReply(await createTestPhone(), { kind: 'open_app', appQuery: 'Netflix' });

    expect(await screen.findByText('No installed app is called “Netflix”.')).toBeOnTheScreen();
  });

  test('asks for the missing destination of directions', async () => {
    const phone = await createTestPhone();
    await renderReply(phone, { kind: 'directions' });

    fireEvent.changeText(await screen.findByLabelText('Place or address'), 'Pune');
    await pressControl('Continue');
    await screen.findByText('Opened');

    expect(listActivities(phone)).toMatchObject([{ data: 'geo:0,0?q=Pune' }]);
  });

  test('plays a local track instead of opening the music app', async () => {
    const phone = await createTestPhone({ [`${INTERNAL_ROOT}/Music/Monsoon Raga.mp3`]: 'audio' });

    await renderReply(phone, { kind: 'music', musicQuery: 'monsoon' });
    await screen.findByRole('button', { name: 'Pause' });

    expect(listActivities(phone)).toEqual([]);
  });

  test('turns to the music app when only a voice recording matches', async () => {
    const phone = await createTestPhone({ [`${INTERNAL_ROOT}/Recordings/monsoon.m4a`]: 'audio' });

    await renderReply(phone, { kind: 'music', musicQuery: 'monsoon' });
    await screen.findByText('Opened');

    expect(listActivities(phone)).toMatchObject([{ extras: { query: 'monsoon' } }]);
  });
});

test('a reminder for a day without a time suggests only times on that day', async () => {
  await renderReply(await createTestPhone(), { kind: 'reminder', day: format(Date.now() + DAY_MS, 'yyyy-MM-dd') });

  expect(await screen.findAllByRole('button', { name: /^Tomorrow/ })).toHaveLength(4);
});
