import { createStore, type StoreApi } from 'zustand/vanilla';

import { createId } from '@/lib/create-id';
import { AppError } from '@/lib/errors';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

/** A due reminder stays listed this long: an inexact alarm can be late, and its notification opens the list. */
const DUE_RETENTION_MS = 12 * 60 * 60 * 1000;

export interface Reminder {
  id: string;
  /** Empty when the request gave only a time. */
  text: string;
  /** Epoch milliseconds. */
  dueAt: number;
}

export interface Reminders {
  /** `revision` changes when a reminder is added, cancelled or delivered. */
  store: StoreApi<{ revision: number }>;
  /** Returns the upcoming and recently due reminders, earliest first. */
  listReminders(): Promise<Reminder[]>;
  /** An equal reminder is kept rather than duplicated. Rejects with `time_in_past`. */
  addReminder(text: string, dueAt: number): Promise<void>;
  cancelReminder(id: string): Promise<void>;
}

export function createReminders({ services, database, lifecycle, localization }: CoreRuntime): Reminders {
  const { notifications, appEnvironment } = services;
  const store = createStore(() => ({ revision: 0 }));
  const incrementRevision = (): void => store.setState(({ revision }) => ({ revision: revision + 1 }));
  let lastExactAlarmGrant: boolean | undefined;

  function listReminders(): Promise<Reminder[]> {
    return database.queryRows('SELECT id, text, due_at AS dueAt FROM reminders WHERE due_at > ? ORDER BY due_at', [
      Date.now() - DUE_RETENTION_MS,
    ]);
  }

  function scheduleNotification({ id, text, dueAt }: Reminder): Promise<void> {
    const { t } = localization.i18n;
    const channel = { id: 'reminders', name: t('assistant:reminders'), importance: 'high' } as const;
    const body = localization.store.getState().formatters.formatTime(dueAt);
    const title = text || t('assistant:reminder');
    return notifications.scheduleNotification({ id, channel, title, body, screen: 'Reminders' }, dueAt);
  }

  /** Android drops an app's alarms on a force stop and when exact alarms are revoked. A grant upgrades none of them. */
  async function restoreTriggers(): Promise<void> {
    const hasExactAlarmGrant = await notifications.canScheduleExactAlarms();
    if (hasExactAlarmGrant === lastExactAlarmGrant) return;
    lastExactAlarmGrant = hasExactAlarmGrant;
    await database.executeStatement('DELETE FROM reminders WHERE due_at <= ?', [Date.now() - DUE_RETENTION_MS]);
    for (const reminder of await listReminders()) {
      if (reminder.dueAt > Date.now()) await scheduleNotification(reminder);
    }
  }

  lifecycle.addStartupTask(restoreTriggers);
  appEnvironment.subscribeToForegroundChanges((isInForeground) => {
    if (isInForeground) lifecycle.runInBackground(restoreTriggers);
  });
  notifications.subscribeToNotificationEvents((event) => {
    if (event.type === 'delivered') incrementRevision();
  });

  return {
    store,
    listReminders,
    async addReminder(text, dueAt) {
      if (dueAt <= Date.now()) throw new AppError('time_in_past', { dueAt });
      const id = createId();
      const insertedCount = await database.executeStatement(
        'INSERT OR IGNORE INTO reminders (id, text, due_at) VALUES (?, ?, ?)',
        [id, text, dueAt],
      );
      if (insertedCount === 0) return;
      try {
        await scheduleNotification({ id, text, dueAt });
      } catch (error) {
        await database.executeStatement('DELETE FROM reminders WHERE id = ?', [id]);
        throw error;
      }
      incrementRevision();
    },
    async cancelReminder(id) {
      await notifications.cancelNotification(id);
      await database.executeStatement('DELETE FROM reminders WHERE id = ?', [id]);
      incrementRevision();
    },
  };
}
