import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import type { Reminder } from '@/lib/assistant/reminders';
import type { PermissionStatus } from '@/lib/services/core/app-environment';

export type ListedReminder = Reminder & { isDue: boolean };

export function useReminders(): UseQueryResult<ListedReminder[]> {
  const { reminders } = useRuntime().assistant;
  const { revision } = useStore(reminders.store);
  return useQuery({
    queryKey: ['reminders', revision],
    queryFn: async () =>
      (await reminders.listReminders()).map((reminder) => ({ ...reminder, isDue: reminder.dueAt <= Date.now() })),
    placeholderData: keepPreviousData,
  });
}

/** Returns the number of upcoming reminders, or `undefined` while it loads. */
export function useReminderCount(): number | undefined {
  return useReminders().data?.filter((reminder) => !reminder.isDue).length;
}

export function useReminderPermissions(): UseQueryResult<{ notifications: PermissionStatus; isExact: boolean }> {
  const { services, assistant } = useRuntime();
  // Adding a reminder prompts for the notification permission.
  const { revision } = useStore(assistant.reminders.store);
  return useQuery({
    queryKey: ['reminderPermissions', revision],
    queryFn: async () => ({
      notifications: await services.notifications.getPermissionStatus(),
      isExact: await services.notifications.canScheduleExactAlarms(),
    }),
  });
}
