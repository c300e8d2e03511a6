import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useRunAction } from '@/hooks/use-run-action';
import { hasErrorCode } from '@/lib/errors';
import type { Query } from '@/lib/history/query';

import { HAND_OFF_TILE_SIZE, HandOffCard } from './hand-off-card';
import { ReminderCard } from './reminder-reply';
import { ReplyCard } from './reply-card';
import { TimePrompt } from './time-prompt';
import { useFormatDay } from './use-format-day';
import { useHandOff, type HandOffTrigger } from './use-hand-off';

const APPEARANCE = { icon: 'alarm', accent: 'orange' } as const;
const SUGGESTED_HOURS = [5, 6, 7, 8];

interface AlarmCardProps {
  trigger: HandOffTrigger;
  ringAt: number;
  onChangeTime(): void;
}

function AlarmCard({ trigger, ringAt, onChangeTime }: AlarmCardProps): ReactElement {
  const { t } = useTranslation('assistant');
  const { phoneTasks } = useRuntime().assistant;
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const runAction = useRunAction();
  const { hasSucceeded, error, runHandOff } = useHandOff(trigger, () => phoneTasks.setAlarm(ringAt));
  const [isReminder, setIsReminder] = useState(false);
  if (isReminder)
    return <ReminderCard trigger="immediate" text={t('alarm')} dueAt={ringAt} onChangeTime={onChangeTime} />;

  const pendingButtons: ButtonProps[] = [
    { label: t('changeTime'), variant: 'outlined', onPress: onChangeTime },
    hasErrorCode(error, 'alarm_too_distant', 'activity_not_found')
      ? { label: t('setReminder'), onPress: () => setIsReminder(true) }
      : { label: t('setAlarm'), onPress: runHandOff },
  ];
  const openClockButton = { label: t('openClock'), onPress: () => runAction(phoneTasks.showAlarms) };
  return (
    <HandOffCard
      doneLabel={hasSucceeded && t('sentToClock')}
      leading={<IconTile {...APPEARANCE} size={HAND_OFF_TILE_SIZE} />}
      title={formatTime(ringAt)}
      isFigure
      subtitle={formatDay(ringAt)}
      error={error}
      missingAppText={t('clockAppMissing')}
      buttons={hasSucceeded ? [openClockButton] : pendingButtons}
    />
  );
}

export function AlarmReply({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation('assistant');
  const { time } = query.intent;
  const [task, setTask] = useState<Omit<AlarmCardProps, 'onChangeTime'> | null>(
    time ? { ringAt: parseISO(time).getTime(), trigger: query } : null,
  );
  if (task) return <AlarmCard {...task} onChangeTime={() => setTask(null)} />;
  return (
    <ReplyCard {...APPEARANCE} title={t('whenToRing')}>
      <TimePrompt
        suggestedHours={SUGGESTED_HOURS}
        day={query.intent.day}
        onSelect={(ringAt) => setTask({ ringAt, trigger: 'immediate' })}
      />
    </ReplyCard>
  );
}
