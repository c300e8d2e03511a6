import notifee, { AlarmType, AndroidNotificationSetting, EventType, type Notification } from '@notifee/react-native';
import { AppState } from 'react-native';

import type { NotificationContent } from '@/lib/services/operations/notifications';

import { backgroundWorkModule } from './background-work';
import { createForegroundService, runServiceTask } from './foreground-service';
import { dispatchNotifeeEvent, notifications } from './notifications';

jest.mock('react-native', () => ({ AppState: { currentState: 'active' }, Platform: { OS: 'android' } }));
jest.mock('./background-work', () => ({
  backgroundWorkModule: { acquireWakeLock: jest.fn(), releaseWakeLock: jest.fn() },
}));
// The library's own validators check each channel and notification.
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    createChannel: async (channel: unknown) =>
      jest.requireActual('@notifee/react-native/dist/validators/validateAndroidChannel').default(channel).id,
    displayNotification: jest.fn(
      jest.requireActual('@notifee/react-native/dist/validators/validateNotification').default,
    ),
    cancelDisplayedNotification: jest.fn(),
    stopForegroundService: jest.fn(),
    createTriggerNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
  },
}));

const HOUR_MS = 60 * 60 * 1000;

function createContent(id: string, title = id): NotificationContent {
  return {
    id,
    title,
    body: '',
    channel: { id: 'transfers', name: 'Transfers', importance: 'low' },
    progressRatio: 0,
    actions: [{ id: 'cancel', label: 'Cancel' }],
    screen: 'Transfers',
  };
}

function getLastNotification(): Notification {
  return jest.mocked(notifee.displayNotification).mock.lastCall![0];
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

test('the next holder takes over the service under the id with which it started', async () => {
  const service = createForegroundService();
  await service.holdService(createContent('copy'));
  const serviceId = getLastNotification().id;
  await service.holdService(createContent('download'));

  await service.releaseService('copy');

  expect(getLastNotification()).toMatchObject({
    id: serviceId,
    title: 'download',
    android: { asForegroundService: true },
  });
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

test('the last release stops the service and the wake lock', async () => {
  const service = createForegroundService();
  await service.holdService(createContent('copy'));

  await service.releaseService('copy');

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(backgroundWorkModule.releaseWakeLock).toHaveBeenCalledTimes(1);
});

test('a headless task that starts after the service has stopped ends at once', async () => {
  const service = createForegroundService();
  await service.holdService(createContent('copy'));
  await service.releaseService('copy');
  const onFinish = jest.fn();

  void runServiceTask().then(onFinish);
  await jest.advanceTimersByTimeAsync(0);

  expect(onFinish).toHaveBeenCalled();
});

describe('a holder that arrives while the service is stopping', () => {
  beforeEach(async () => {
    const service = createForegroundService();
    await service.holdService(createContent('copy'));
    await service.releaseService('copy');
    await service.holdService(createContent('download'));
  });

  test('does not start the service at once', () => {
    expect(getLastNotification().android?.asForegroundService).toBeUndefined();
  });

  test('gets the service a second later, without an update of its own', async () => {
    await jest.advanceTimersByTimeAsync(1000);

    expect(getLastNotification()).toMatchObject({ title: 'download', android: { asForegroundService: true } });
  });
});

test('the service stops before the six-hour limit of Android 15', async () => {
  await createForegroundService().holdService(createContent('copy'));

  await jest.advanceTimersByTimeAsync(5.9 * HOUR_MS);

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('the service is not started from the background', async () => {
  AppState.currentState = 'background';

  await createForegroundService().holdService(createContent('copy'));

  expect(getLastNotification().android?.asForegroundService).toBeUndefined();
});

test('an action on the service’s notification names its holder', async () => {
  await createForegroundService().holdService(createContent('copy'));
  const listener = jest.fn();
  notifications.subscribeToNotificationEvents(listener);

  dispatchNotifeeEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification: getLastNotification(), pressAction: { id: 'cancel' } },
  });

  expect(listener).toHaveBeenCalledWith({ type: 'action', notificationId: 'copy', actionId: 'cancel' });
});

test('the user’s text is not rendered as HTML', async () => {
  await notifications.showNotification(createContent('reminder', '<b>R&D'));

  expect(getLastNotification().title).toBe('&lt;b>R&amp;D');
});

test('without the permission for exact alarms, a trigger is inexact instead of dropped', async () => {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({ android: { alarm: AndroidNotificationSetting.DISABLED } } as never);

  await notifications.scheduleNotification(createContent('reminder'), 1);

  expect(jest.mocked(notifee.createTriggerNotification).mock.lastCall![1]).toMatchObject({
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});
