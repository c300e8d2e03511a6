import type { UsageEvent } from '@/lib/services/device/app-usage';

import type { TimeRange } from './days';

export interface AppSession extends TimeRange {
  packageName: string;
}

type ActivityEvent = Extract<UsageEvent, { packageName: string }>;

function isSameActivity(first: ActivityEvent, second: ActivityEvent): boolean {
  return first.packageName === second.packageName && first.activityName === second.activityName;
}

/**
 * Returns the periods in which each app was on screen. They never overlap: in split screen the time goes to the
 * activity that resumed last, so a day's total cannot exceed the day.
 */
export function listAppSessions(events: readonly UsageEvent[], now: number): AppSession[] {
  const sessions: AppSession[] = [];
  let resumeEvent: ActivityEvent | undefined;

  function endSession(endAt: number): void {
    if (resumeEvent) sessions.push({ packageName: resumeEvent.packageName, startAt: resumeEvent.timestamp, endAt });
    resumeEvent = undefined;
  }

  for (const event of events) {
    switch (event.type) {
      case 'resumed':
        endSession(event.timestamp);
        resumeEvent = event;
        break;
      case 'paused':
        if (resumeEvent && isSameActivity(resumeEvent, event)) endSession(event.timestamp);
        break;
      case 'screenOff':
      case 'shutdown':
        endSession(event.timestamp);
        break;
      case 'startup':
        // A session that is still open was cut by a power loss, at an unknown time.
        resumeEvent = undefined;
    }
  }
  endSession(now);
  return sessions;
}
