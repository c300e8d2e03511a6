import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatDay } from './use-format-day';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useRunAction } from '@/hooks/use-run-action';
import { getNextOccurrence } from '@/lib/assistant/phone-tasks';

interface TimePromptProps {
  suggestedHours: number[];
  /** Without it, the chosen time is its next occurrence. */
  asksForDate?: boolean;
  onSelect(timestamp: number): void;
}

function listSuggestions(hours: number[]): number[] {
  return hours.map((hour) => getNextOccurrence(new Date().setHours(hour, 0))).sort((first, second) => first - second);
}

/** Suggested times, and the system pickers for any other. */
export function TimePrompt({ suggestedHours, asksForDate, onSelect }: TimePromptProps): ReactElement {
  const { t } = useTranslation('assistant');
  const { dateTimePicker } = useRuntime().services;
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const runAction = useRunAction();
  const [suggestions] = useState(() => listSuggestions(suggestedHours));

  async function pickTimestamp(): Promise<void> {
    const date = asksForDate ? await dateTimePicker.pickDate(Date.now()) : Date.now();
    const timestamp = date && (await dateTimePicker.pickTime(date));
    if (timestamp) onSelect(asksForDate ? startOfMinute(timestamp).getTime() : getNextOccurrence(timestamp));
  }

  return (
    <>
      <Row gap="ms" wraps>
        {suggestions.map((timestamp) => (
          <Chip
            key={timestamp}
            label={asksForDate ? `${formatDay(timestamp)}, ${formatTime(timestamp)}` : formatTime(timestamp)}
            onPress={() => onSelect(timestamp)}
          />
        ))}
      </Row>
      <Button label={t('pickTime')} icon="schedule" onPress={() => runAction(pickTimestamp)} />
    </>
  );
}
