import type { SystemUi } from '@/dev/stand-ins/system-ui';
import { createEmitter } from '@/lib/emitter';
import type { PermissionStatus } from '@/lib/services/core/app-environment';
import type {
  ForegroundService,
  NotificationContent,
  NotificationEvent,
  Notifications,
  NotificationScreen,
} from '@/lib/services/operations/notifications';

export interface NotificationsStandIn extends Notifications {
  permissionStatus: PermissionStatus;
  hasExactAlarms: boolean;
  shown: Map<string, NotificationContent>;
  scheduled: Map<string, { content: NotificationContent; timestamp: number }>;
  /** Acts as the user or the alarm would: `delivered` shows a scheduled notification. */
  emitEvent(event: NotificationEvent): void;
}

export interface ForegroundServiceStandIn extends ForegroundService {
  holders: Map<string, NotificationContent>;
}

export function createForegroundService(): ForegroundServiceStandIn {
  const holders = new Map<string, NotificationContent>();
  return {
    holders,
    holdService: async (content) => void holders.set(content.id, content),
    releaseService: async (notificationId) => void holders.delete(notificationId),
  };
}

export function createNotifications(systemUi: SystemUi, { holders }: ForegroundServiceStandIn): NotificationsStandIn {
  const events = createEmitter<NotificationEvent>();
  const shown: NotificationsStandIn['shown'] = new Map();
  const scheduled: NotificationsStandIn['scheduled'] = new Map();
  let pressedScreen: NotificationScreen | null = null;

  const notifications: NotificationsStandIn = {
    permissionStatus: 'granted',
    hasExactAlarms: true,
    shown,
    scheduled,
    getPermissionStatus: async () => notifications.permissionStatus,
    async requestPermission() {
      if (notifications.permissionStatus !== 'denied') return notifications.permissionStatus;
      const choice = await systemUi.requestChoice({
        title: 'Notifications',
        message: 'Allow Almari to send you notifications?',
        choices: ['Allow', 'Don’t allow'],
      });
      notifications.permissionStatus = choice === 'Allow' ? 'granted' : 'blocked';
      return notifications.permissionStatus;
    },
    async showNotification(content) {
      if (notifications.permissionStatus === 'granted') shown.set(content.id, content);
    },
    scheduleNotification: async (content, timestamp) => void scheduled.set(content.id, { content, timestamp }),
    async cancelNotification(notificationId) {
      shown.delete(notificationId);
      scheduled.delete(notificationId);
    },
    canScheduleExactAlarms: async () => notifications.hasExactAlarms,
    async openExactAlarmSetting() {
      const dialog = { title: 'Alarms & reminders', message: 'Allow setting alarms', choices: ['Allow', 'Back'] };
      void systemUi.showActivity(dialog, (choice) => (notifications.hasExactAlarms ||= choice === 'Allow'));
    },
    async takePressedScreen() {
      const screen = pressedScreen;
      pressedScreen = null;
      return screen;
    },
    subscribeToNotificationEvents: events.subscribe,
    emitEvent(event) {
      const { notificationId: id, type } = event;
      const content = shown.get(id) ?? scheduled.get(id)?.content ?? holders.get(id);
      if (type === 'delivered' && content && scheduled.delete(id)) shown.set(id, content);
      if (type === 'press') pressedScreen = content?.screen ?? null;
      events.emit(event);
    },
  };
  return notifications;
}
