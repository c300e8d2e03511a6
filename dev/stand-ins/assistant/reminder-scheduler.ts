import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { ReminderScheduler, ScheduledReminder } from '@/lib/services/assistant/reminder-scheduler';

const POLL_INTERVAL_MS = 1000;

export interface ReminderSchedulerStandIn extends ReminderScheduler {
  triggers: Map<string, ScheduledReminder & { isExact: boolean }>;
  hasExactAlarmPermission: boolean;
}

export function createReminderScheduler({ systemUi, addDisposer }: StandInContext): ReminderSchedulerStandIn {
  function showDueReminders(): void {
    for (const { id, title, body, dueAt } of scheduler.triggers.values()) {
      if (dueAt > Date.now()) continue;
      scheduler.triggers.delete(id);
      void systemUi.requestChoice({ title, message: body, choices: ['Dismiss'] });
    }
  }

  let pollInterval: ReturnType<typeof setInterval> | undefined;
  addDisposer(() => clearInterval(pollInterval));

  const scheduler: ReminderSchedulerStandIn = {
    triggers: new Map(),
    hasExactAlarmPermission: true,
    async scheduleReminder(reminder) {
      if (reminder.dueAt <= Date.now()) throw new Error(`dueAt ${reminder.dueAt} is not in the future`);
      scheduler.triggers.set(reminder.id, { ...reminder, isExact: scheduler.hasExactAlarmPermission });
      pollInterval ??= setInterval(showDueReminders, POLL_INTERVAL_MS);
    },
    cancelReminder: async (id) => void scheduler.triggers.delete(id),
    canScheduleExactly: async () => scheduler.hasExactAlarmPermission,
    async openExactAlarmSetting() {
      void systemUi.showActivity(
        { title: 'Alarms and reminders', message: 'Allow setting alarms and reminders?', choices: ['Allow', 'Deny'] },
        (choice) => (scheduler.hasExactAlarmPermission = choice === 'Allow'),
      );
    },
  };
  return scheduler;
}
