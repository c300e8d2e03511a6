import type { UptimeClock } from '@/lib/services/operations/uptime-clock';

/** Time passes with `Date.now`. Moving `bootedAt` along with it simulates a change of the date setting. */
export interface UptimeClockStandIn extends UptimeClock {
  bootCount: number;
  bootedAt: number;
}

export function createUptimeClock(): UptimeClockStandIn {
  const clock: UptimeClockStandIn = {
    bootCount: 1,
    bootedAt: 0,
    readUptime: async () => ({ bootCount: clock.bootCount, uptimeMs: Date.now() - clock.bootedAt }),
  };
  return clock;
}
