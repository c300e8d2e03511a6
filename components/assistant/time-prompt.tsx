import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useRunAction } from '@/hooks/use-run-action';
import { getNextOccurrence } from '@/lib/assistant/phone-tasks';

import { ChoiceGrid } from './choice-grid';
import { useFormatDay } from './use-format-day';

interface TimePromptProps {
  suggestedHours: number[];
  /** The day that the request names, as YYYY-MM-DD. Only its time is then asked for. */
  day: string | null;
  /** Without it or `day`, the chosen time is its next occurrence. */
  asksForDate?: boolean;
  onSelect(timestamp: number): void;
}

function listSuggestions(hours: number[], day: string | null): number[] {
  if (day) return hours.map((hour) => parseISO(day).setHours(hour, 0)).filter((timestamp) => timestamp > Date.now());
  return hours.map((hour) => getNextOccurrence(new Date().setHours(hour, 0))).sort((first, second) => first - second);
}

/** Suggested times, and the system pickers for any other. */
export function TimePrompt({ suggestedHours, day, asksForDate, onSelect }: TimePromptProps): ReactElement {
  const { t } = useTranslation('assistant');
  const { dateTimePicker } = useRuntime().services;
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const runAction = useRunAction();
  const [suggestions] = useState(() => listSuggestions(suggestedHours, day));
  const hasDate = asksForDate || day !== null;

  async function chooseDate() {
    if (day) return parseISO(day).getTime();
    return asksForDate ? dateTimePicker.pickDate(Date.now()) : Date.now();
  }

  async function pickTimestamp(): Promise<void> {
    const date = await chooseDate();
    const timestamp = date && (await dateTimePicker.pickTime(date));
    if (timestamp) onSelect(hasDate ? startOfMinute(timestamp).getTime() : getNextOccurrence(timestamp));
  }

  return (
    <>
      <ChoiceGrid
        values={suggestions}
        columnCount={2}
        formatValue={(timestamp) =>
          hasDate ? `${formatDay(timestamp)}\n${formatTime(timestamp)}` : formatTime(timestamp)
        }
        onSelect={onSelect}
      />
      <Button label={t('pickTime')} icon="schedule" onPress={() => runAction(pickTimestamp)} />
    </>
  );
}
