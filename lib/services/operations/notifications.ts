import type { Unsubscribe } from '@/lib/emitter';
import type { PermissionStatus } from '@/lib/services/core/app-environment';

export type NotificationScreen = 'Transfers' | 'Trash' | 'Reminders' | 'AiModels';

export interface NotificationContent {
  /** A notification replaces the one with the same id. */
  id: string;
  /** Created on first use. `name` is translated text that the system settings show. */
  channel: { id: string; name: string; importance: 'low' | 'default' | 'high' };
  title: string;
  body: string;
  /** From 0 to 1. */
  progressRatio?: number;
  actions?: { id: string; label: string }[];
  /** The screen that a press opens. */
  screen?: NotificationScreen;
}

export type NotificationEvent = { notificationId: string } & (
  { type: 'press' | 'delivered' } | { type: 'action'; actionId: string }
);

/** Without the permission, every method still succeeds and Android hides the notification. */
export interface Notifications {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(content: NotificationContent): Promise<void>;
  /** Shows `content` at the future `timestamp`, also after a reboot. Without exact alarms it can be some minutes late. */
  scheduleNotification(content: NotificationContent, timestamp: number): Promise<void>;
  /** Removes a shown or scheduled notification. */
  cancelNotification(notificationId: string): Promise<void>;
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSetting(): Promise<void>;
  /** Returns the screen of the last pressed notification, once: the press can precede the first render. */
  takePressedScreen(): Promise<NotificationScreen | null>;
  /** Delivers events in the foreground and in headless tasks. */
  subscribeToNotificationEvents(listener: (event: NotificationEvent) => void): Unsubscribe;
}

/** The app's one dataSync service and its wake lock. They stay alive while any notification id holds them. */
export interface ForegroundService {
  /** Adds the holder `content.id`, or updates its notification. Android allows a few updates a second. */
  holdService(content: NotificationContent): Promise<void>;
  releaseService(notificationId: string): Promise<void>;
}
