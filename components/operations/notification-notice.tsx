import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/contexts/runtime';
import { useRunAction } from '@/hooks/use-run-action';

/** Shows `text` and offers the permission while notifications are off. */
export function NotificationNotice({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  const { notifications, appEnvironment } = useRuntime().services;
  const runAction = useRunAction();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermissionStatus(),
  });

  async function requestPermission(): Promise<void> {
    if ((await notifications.requestPermission()) === 'blocked') await appEnvironment.openAppSettings();
    await refetch();
  }

  if (status === undefined || status === 'granted') return null;
  const action = { label: t('allow'), onPress: () => runAction(requestPermission) };
  return <Notice icon="notifications-off" accent="yellow" text={text} action={action} />;
}
