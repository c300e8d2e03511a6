import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { DateTimePicker } from '@/lib/services/assistant/date-time-picker';

import { createAppStandIns, type AppStandIns } from './apps';
import { createContactBook, type ContactBookStandIn } from './contact-book';
import { createDateTimePicker } from './date-time-picker';

export interface AssistantStandIns extends AppStandIns {
  contactBook: ContactBookStandIn;
  dateTimePicker: DateTimePicker;
}

export function createAssistantStandIns(context: StandInContext): AssistantStandIns {
  return {
    ...createAppStandIns(context.systemUi),
    contactBook: createContactBook(context.systemUi),
    dateTimePicker: createDateTimePicker(context.systemUi),
  };
}
