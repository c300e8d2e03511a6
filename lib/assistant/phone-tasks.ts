import { addDays } from 'date-fns/addDays';

import { DAY_MS } from '@/constants/limits';
import { AppError } from '@/lib/errors';
import type { ActivityLauncher } from '@/lib/services/assistant/activity-launcher';

import { encodeLinkText } from './encode-link-text';

const MAX_TIMER_SECONDS = DAY_MS / 1000;

/** Each method opens another app, and rejects with `activity_not_found` when there is none for the task. */
export interface PhoneTasks {
  setAlarm(ringAt: number): Promise<void>;
  showAlarms(): Promise<void>;
  startTimer(durationSeconds: number): Promise<void>;
  showTimers(): Promise<void>;
  showDirections(address: string): Promise<void>;
  /** An empty `musicQuery` lets the music app choose. */
  playInMusicApp(musicQuery: string): Promise<void>;
}

/** Returns the next instant at which the clock shows the hour and minute of `timestamp`. */
export function getNextOccurrence(timestamp: number): number {
  const time = new Date(timestamp);
  const today = new Date().setHours(time.getHours(), time.getMinutes(), 0, 0);
  return today > Date.now() ? today : addDays(today, 1).getTime();
}

export function createPhoneTasks(activityLauncher: ActivityLauncher): PhoneTasks {
  return {
    async setAlarm(ringAt) {
      if (ringAt <= Date.now()) throw new AppError('time_in_past', { ringAt });
      // SET_ALARM carries no date, so a later alarm would ring on the wrong day.
      if (ringAt > getNextOccurrence(ringAt)) throw new AppError('alarm_too_distant', { ringAt });
      const time = new Date(ringAt);
      await activityLauncher.startActivity({
        action: 'android.intent.action.SET_ALARM',
        extras: {
          'android.intent.extra.alarm.HOUR': time.getHours(),
          'android.intent.extra.alarm.MINUTES': time.getMinutes(),
        },
      });
    },
    showAlarms: () => activityLauncher.startActivity({ action: 'android.intent.action.SHOW_ALARMS' }),
    async startTimer(durationSeconds) {
      const lengthSeconds = Math.round(durationSeconds);
      if (!(lengthSeconds >= 1 && lengthSeconds <= MAX_TIMER_SECONDS)) {
        throw new AppError('timer_out_of_range', { durationSeconds });
      }
      await activityLauncher.startActivity({
        action: 'android.intent.action.SET_TIMER',
        extras: { 'android.intent.extra.alarm.LENGTH': lengthSeconds },
      });
    },
    showTimers: () => activityLauncher.startActivity({ action: 'android.intent.action.SHOW_TIMERS' }),
    showDirections: (address) => activityLauncher.openLink(`geo:0,0?q=${encodeLinkText(address)}`),
    playInMusicApp: (musicQuery) =>
      activityLauncher.startActivity({
        action: 'android.media.action.MEDIA_PLAY_FROM_SEARCH',
        extras: { 'android.intent.extra.focus': 'vnd.android.cursor.item/*', query: musicQuery },
      }),
  };
}
