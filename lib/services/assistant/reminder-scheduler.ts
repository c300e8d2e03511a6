export interface ScheduledReminder {
  id: string;
  title: string;
  body: string;
  /** The translated name of the notification channel. */
  channelName: string;
  /** Epoch milliseconds, in the future. */
  dueAt: number;
}

export interface ReminderScheduler {
  /** Replaces the trigger with the same `id`. It survives a reboot, and is exact only if canScheduleExactly. */
  scheduleReminder(reminder: ScheduledReminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSetting(): Promise<void>;
}
