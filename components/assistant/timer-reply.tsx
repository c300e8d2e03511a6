import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useRunAction } from '@/hooks/use-run-action';
import type { Query } from '@/lib/history/query';

import { ChoiceGrid } from './choice-grid';
import { HAND_OFF_TILE_SIZE, HandOffCard } from './hand-off-card';
import { ReplyCard } from './reply-card';
import { useHandOff, type HandOffTrigger } from './use-hand-off';

const APPEARANCE = { icon: 'timer', accent: 'cyan' } as const;
const SUGGESTED_SECONDS = [1, 2, 3, 5, 10, 15, 20, 30, 60].map((minutes) => minutes * 60);

interface TimerCardProps {
  trigger: HandOffTrigger;
  durationSeconds: number;
  onChangeTime(): void;
}

function TimerCard({ trigger, durationSeconds, onChangeTime }: TimerCardProps): ReactElement {
  const { t } = useTranslation('assistant');
  const { phoneTasks } = useRuntime().assistant;
  const { formatDuration } = useFormatters();
  const runAction = useRunAction();
  const { hasSucceeded, error, runHandOff } = useHandOff(trigger, () => phoneTasks.startTimer(durationSeconds));
  const buttons: ButtonProps[] = hasSucceeded
    ? [{ label: t('openClock'), onPress: () => runAction(phoneTasks.showTimers) }]
    : [
        { label: t('changeTime'), variant: 'outlined', onPress: onChangeTime },
        { label: t('startTimer'), onPress: runHandOff },
      ];
  return (
    <HandOffCard
      doneLabel={hasSucceeded && t('sentToClock')}
      leading={<IconTile {...APPEARANCE} size={HAND_OFF_TILE_SIZE} />}
      title={formatDuration(durationSeconds)}
      isFigure
      error={error}
      missingAppText={t('clockAppMissing')}
      buttons={buttons}
    />
  );
}

export function TimerReply({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation('assistant');
  const { formatDuration } = useFormatters();
  const { durationSeconds } = query.intent;
  const [task, setTask] = useState<Omit<TimerCardProps, 'onChangeTime'> | null>(
    durationSeconds === null ? null : { durationSeconds, trigger: query },
  );
  if (task) return <TimerCard {...task} onChangeTime={() => setTask(null)} />;
  return (
    <ReplyCard {...APPEARANCE} title={t('howLong')} message={t('howLongHint')}>
      <ChoiceGrid
        values={SUGGESTED_SECONDS}
        columnCount={3}
        formatValue={formatDuration}
        onSelect={(seconds) => setTask({ durationSeconds: seconds, trigger: 'immediate' })}
      />
    </ReplyCard>
  );
}
