import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useReminders } from '@/hooks/use-reminders';
import { useRunAction } from '@/hooks/use-run-action';
import type { Query } from '@/lib/history/query';

import { HAND_OFF_TILE_SIZE, HandOffCard } from './hand-off-card';
import { ReminderPermissionNotice } from './reminder-permission-notice';
import { ReplyCard } from './reply-card';
import { TimePrompt } from './time-prompt';
import { useFormatDay } from './use-format-day';
import { useHandOff, type HandOffTrigger } from './use-hand-off';

const APPEARANCE = { icon: 'notifications', accent: 'yellow' } as const;
const SUGGESTED_HOURS = [9, 13, 18, 21];

interface ReminderCardProps {
  trigger: HandOffTrigger;
  text: string;
  dueAt: number;
  onChangeTime(): void;
}

export function ReminderCard({ trigger, text, dueAt, onChangeTime }: ReminderCardProps): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const { assistant, services } = useRuntime();
  const navigation = useStackNavigation();
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const runAction = useRunAction();
  const reminder = useReminders().data?.find((other) => other.text === text && other.dueAt === dueAt && !other.isDue);
  const { error, runHandOff } = useHandOff(trigger, async () => {
    await services.notifications.requestPermission();
    await assistant.reminders.addReminder(text, dueAt);
  });

  const buttons: ButtonProps[] = reminder
    ? [
        {
          label: t('common:cancel'),
          variant: 'outlined',
          onPress: () => runAction(() => assistant.reminders.cancelReminder(reminder.id)),
        },
        { label: t('common:seeAll'), onPress: () => navigation.navigate('Reminders') },
      ]
    : [
        { label: t('changeTime'), variant: 'outlined', onPress: onChangeTime },
        { label: t('setReminder'), onPress: runHandOff },
      ];
  return (
    <>
      <HandOffCard
        doneLabel={reminder !== undefined && t('reminderSet')}
        leading={<IconTile {...APPEARANCE} size={HAND_OFF_TILE_SIZE} />}
        title={text || t('reminder')}
        subtitle={`${formatDay(dueAt)}, ${formatTime(dueAt)}`}
        error={error}
        buttons={buttons}
      />
      {reminder && <ReminderPermissionNotice />}
    </>
  );
}

export function ReminderReply({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation('assistant');
  const { time, reminderText } = query.intent;
  const [task, setTask] = useState<{ dueAt: number; trigger: HandOffTrigger } | null>(
    time ? { dueAt: parseISO(time).getTime(), trigger: query } : null,
  );
  if (task) return <ReminderCard {...task} text={reminderText ?? ''} onChangeTime={() => setTask(null)} />;
  return (
    <ReplyCard {...APPEARANCE} title={t('whenToRemind')} message={reminderText ?? undefined}>
      <TimePrompt
        suggestedHours={SUGGESTED_HOURS}
        day={query.intent.day}
        asksForDate
        onSelect={(dueAt) => setTask({ dueAt, trigger: 'immediate' })}
      />
    </ReplyCard>
  );
}
