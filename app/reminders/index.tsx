import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderPermissionNotice } from '@/components/assistant/reminder-permission-notice';
import { useFormatDay } from '@/components/assistant/use-format-day';
import { Badge } from '@/components/ui/badge';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { FullBleed, Screen, ScrollContent } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useReminders, type ListedReminder } from '@/hooks/use-reminders';
import { useRunAction } from '@/hooks/use-run-action';
import { groupBy } from '@/lib/collections';

function ReminderRow({ reminder: { id, text, dueAt, isDue } }: { reminder: ListedReminder }): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const { reminders } = useRuntime().assistant;
  const { formatTime } = useFormatters();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();
  const title = text || t('reminder');

  async function cancelReminder(): Promise<void> {
    await reminders.cancelReminder(id);
    const action = { label: t('common:undo'), onPress: () => runAction(() => reminders.addReminder(text, dueAt)) };
    if (!isDue) showSnackbar({ text: t('reminderCancelled'), action });
  }

  return (
    <ListRow
      title={title}
      subtitle={formatTime(dueAt)}
      lineCount={4}
      leading={
        <IconTile icon={isDue ? 'notifications-active' : 'notifications'} accent={isDue ? 'orange' : 'yellow'} />
      }
      trailing={isDue && <Badge label={t('due')} accent="orange" />}
      control={
        <IconButton
          icon={isDue ? 'check' : 'close'}
          label={t(isDue ? 'dismissReminder' : 'cancelReminder', { text: title })}
          onPress={() => runAction(cancelReminder)}
        />
      }
    />
  );
}

function ReminderList({ onAdd }: { onAdd(): void }): ReactElement {
  const { t } = useTranslation('assistant');
  const formatDay = useFormatDay();
  const { data: reminders, error, refetch } = useReminders();
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!reminders) return <SkeletonRows rowCount={3} />;
  if (reminders.length === 0) {
    return (
      <EmptyState
        icon="notifications"
        accent="yellow"
        cornerIcon="schedule"
        cornerAccent="cyan"
        title={t('noRemindersTitle')}
        message={t('noRemindersMessage')}
        action={{ label: t('newReminder'), onPress: onAdd }}
      />
    );
  }
  return (
    <ScrollContent>
      <ReminderPermissionNotice />
      {[...groupBy(reminders, ({ dueAt }) => formatDay(dueAt))].map(([day, dayReminders]) => (
        <Column key={day} gap="xs">
          <SectionHeader title={day} />
          <FullBleed>
            {dayReminders.map((reminder) => (
              <ReminderRow key={reminder.id} reminder={reminder} />
            ))}
          </FullBleed>
        </Column>
      ))}
    </ScrollContent>
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation('assistant');
  const navigation = useStackNavigation();
  const openComposer = (): void => navigation.popTo('Tabs', { screen: 'Ask', params: { text: t('reminderPrefill') } });
  const addButton = <IconButton icon="add" label={t('newReminder')} onPress={openComposer} />;
  return (
    <Screen header={<Header title={t('reminders')} controls={addButton} />}>
      <ReminderList onAdd={openComposer} />
    </Screen>
  );
}
