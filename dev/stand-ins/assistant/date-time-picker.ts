import { addDays } from 'date-fns/addDays';

import type { SystemUi } from '@/dev/stand-ins/system-ui';
import type { DateTimePicker } from '@/lib/services/assistant/date-time-picker';

const DAY_OFFSETS: Record<string, number> = { Tomorrow: 1, Today: 0, 'In a week': 7 };
const TIMES = ['06:30', '13:15', '21:45'];
const CANCEL = 'Cancel';

export function createDateTimePicker(systemUi: SystemUi): DateTimePicker {
  return {
    async pickDate(initialTimestamp) {
      const choices = [...Object.keys(DAY_OFFSETS), CANCEL];
      const choice = await systemUi.requestChoice({ title: 'Select date', message: '', choices });
      return choice === CANCEL ? null : addDays(initialTimestamp, DAY_OFFSETS[choice]).getTime();
    },
    async pickTime(initialTimestamp) {
      const choice = await systemUi.requestChoice({ title: 'Select time', message: '', choices: [...TIMES, CANCEL] });
      if (choice === CANCEL) return null;
      const [hours, minutes] = choice.split(':').map(Number);
      return new Date(initialTimestamp).setHours(hours, minutes);
    },
  };
}
