import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';

import { LIGHT_THEME } from '@/constants/theme';
import { createEmitter } from '@/lib/emitter';
import type {
  NotificationContent,
  NotificationEvent,
  Notifications,
  NotificationScreen,
} from '@/lib/services/operations/notifications';

/** A drawable of modules/almari-operations. */
const SMALL_ICON = 'almari_notification';
const PROGRESS_STEP_COUNT = 100;
const IMPORTANCES = { low: AndroidImportance.LOW, default: AndroidImportance.DEFAULT, high: AndroidImportance.HIGH };

const events = createEmitter<NotificationEvent>();
let pressedScreen: NotificationScreen | null = null;

/** Creates the channel of `content` and returns it in Notifee's form. */
export async function prepareNotification(
  { id, channel, title, body, progressRatio, actions = [], screen }: NotificationContent,
  androidOptions: NotificationAndroid = {},
): Promise<Notification> {
  const channelId = await notifee.createChannel({ ...channel, importance: IMPORTANCES[channel.importance] });
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    // The foreground service shows a holder's content under its own id, so events name the holder from here.
    data: { contentId: id, ...(screen && { screen }) },
    android: {
      channelId,
      smallIcon: SMALL_ICON,
      color: LIGHT_THEME.colors.outline,
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: actions.map((action) => ({ title: escapeHtml(action.label), pressAction: { id: action.id } })),
      ...(progressRatio !== undefined && {
        progress: { max: PROGRESS_STEP_COUNT, current: Math.floor(PROGRESS_STEP_COUNT * Math.min(progressRatio, 1)) },
      }),
      ...androidOptions,
    },
  };
}

/** Notifee renders titles and bodies as HTML, and they contain file names and the user's words. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export function dispatchNotifeeEvent({ type, detail }: Event): void {
  const data = detail.notification?.data as { contentId: string; screen?: NotificationScreen } | undefined;
  if (!data) return;
  const notificationId = data.contentId;
  if (type === EventType.PRESS) {
    pressedScreen = data.screen ?? null;
    events.emit({ type: 'press', notificationId });
  } else if (type === EventType.ACTION_PRESS && detail.pressAction) {
    events.emit({ type: 'action', notificationId, actionId: detail.pressAction.id });
  } else if (type === EventType.DELIVERED) {
    events.emit({ type: 'delivered', notificationId });
  }
}

async function canScheduleExactAlarms(): Promise<boolean> {
  return (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const notifications: Notifications = {
  async getPermissionStatus() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
  },
  // Notifee does not say whether Android would ask again, so a refusal points to the settings.
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus === AuthorizationStatus.AUTHORIZED ? 'granted' : 'blocked';
  },
  async showNotification(content) {
    await notifee.displayNotification(await prepareNotification(content));
  },
  async scheduleNotification(content, timestamp) {
    // Notifee silently drops an exact trigger when the permission is missing.
    const type = (await canScheduleExactAlarms())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(await prepareNotification(content), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type },
    });
  },
  cancelNotification: (notificationId) => notifee.cancelNotification(notificationId),
  canScheduleExactAlarms,
  openExactAlarmSetting: () => notifee.openAlarmPermissionSettings(),
  async takePressedScreen() {
    const screen = pressedScreen;
    pressedScreen = null;
    return screen;
  },
  subscribeToNotificationEvents: events.subscribe,
};
