import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/contexts/runtime';
import { useReminderPermissions } from '@/hooks/use-reminders';
import { useRunAction } from '@/hooks/use-run-action';

/** Warns when Android would hide or delay reminders, and offers the setting. */
export function ReminderPermissionNotice(): ReactElement | null {
  const { t } = useTranslation(['assistant', 'common']);
  const { notifications, appEnvironment } = useRuntime().services;
  const runAction = useRunAction();
  const { data: permissions, refetch } = useReminderPermissions();

  async function allowNotifications(): Promise<void> {
    const wasBlocked = (await notifications.requestPermission()) === 'blocked';
    await (wasBlocked ? appEnvironment.openAppSettings() : refetch());
  }

  if (!permissions) return null;
  if (permissions.notifications !== 'granted') {
    const action = { label: t('common:allow'), onPress: () => runAction(allowNotifications) };
    return <Notice icon="notifications-off" text={t('notificationsOff')} action={action} />;
  }
  if (permissions.isExact) return null;
  const action = { label: t('common:allow'), onPress: () => runAction(() => notifications.openExactAlarmSetting()) };
  return <Notice icon="schedule" accent="yellow" text={t('inexactReminders')} action={action} />;
}
