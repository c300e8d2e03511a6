import type { ComponentType, ReactElement } from 'react';

import { AlarmReply } from '@/components/assistant/alarm-reply';
import { DirectionsReply } from '@/components/assistant/directions-reply';
import { MusicReply } from '@/components/assistant/music-reply';
import { OpenAppReply } from '@/components/assistant/open-app-reply';
import { ReminderReply } from '@/components/assistant/reminder-reply';
import { TimerReply } from '@/components/assistant/timer-reply';
import type { Query } from '@/lib/history/query';
import type { IntentKind } from '@/lib/intent/intent';

const REPLIES: Partial<Record<IntentKind, ComponentType<{ query: Query }>>> = {
  alarm: AlarmReply,
  timer: TimerReply,
  reminder: ReminderReply,
  open_app: OpenAppReply,
  directions: DirectionsReply,
  music: MusicReply,
};

export function PhoneTaskReply({ query }: { query: Query }): ReactElement {
  const Reply = REPLIES[query.intent.kind];
  if (!Reply) throw new Error(`Intent kind ${query.intent.kind} is not a phone task`);
  return <Reply query={query} />;
}
