import { DAY_MS } from '@/constants/limits';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

import { listTrashItems } from './trash-records';

export const REMINDER_LEAD_DAYS = 3;
const NOTIFICATION_ID = 'trash-expiry';
/** The latest `expiresAt` that a reminder has covered. */
const REMINDED_UNTIL_KEY = 'trash.remindedUntil';

/** Notifies, once for each item on the volumes of `rootPaths`, that it will be deleted within REMINDER_LEAD_DAYS. */
export async function remindOfExpiry(
  { services, localization, database }: CoreRuntime,
  rootPaths: string[],
): Promise<void> {
  const { notifications, keyValueStore } = services;
  const { i18n } = localization;
  const horizon = Date.now() + REMINDER_LEAD_DAYS * DAY_MS;
  const expiringItems = await listTrashItems(database, { rootPaths, maxExpiresAt: horizon });
  if (expiringItems.length === 0) return notifications.cancelNotification(NOTIFICATION_ID);

  const remindedUntil = Number(await keyValueStore.getItem(REMINDED_UNTIL_KEY));
  if (expiringItems.every((item) => item.expiresAt <= remindedUntil)) return;
  await notifications.showNotification({
    id: NOTIFICATION_ID,
    channel: { id: 'trash', name: i18n.t('trash:title'), importance: 'default' },
    title: i18n.t('trash:reminderTitle', { count: expiringItems.length }),
    body: i18n.t('trash:reminderBody', { dayCount: REMINDER_LEAD_DAYS }),
    screen: 'Trash',
  });
  await keyValueStore.setItem(REMINDED_UNTIL_KEY, String(horizon));
}
