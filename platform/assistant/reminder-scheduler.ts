import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
} from '@notifee/react-native';

import type { ReminderScheduler } from '@/lib/services/assistant/reminder-scheduler';

const CHANNEL_ID = 'reminders';

async function canScheduleExactly(): Promise<boolean> {
  return (await notifee.getNotificationSettings()).android.alarm === AndroidNotificationSetting.ENABLED;
}

export const reminderScheduler: ReminderScheduler = {
  async scheduleReminder({ id, title, body, channelName, dueAt }) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    // Notifee drops an exact trigger without an error when SCHEDULE_EXACT_ALARM is not granted.
    const type = (await canScheduleExactly())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        android: { channelId: CHANNEL_ID, category: AndroidCategory.REMINDER, pressAction: { id: 'default' } },
      },
      { type: TriggerType.TIMESTAMP, timestamp: dueAt, alarmManager: { type } },
    );
  },
  cancelReminder: (id) => notifee.cancelNotification(id),
  canScheduleExactly,
  openExactAlarmSetting: () => notifee.openAlarmPermissionSettings(),
};
