export interface Uptime {
  /** Changes with each start of the phone. */
  bootCount: number;
  /** The time since that start, sleep included. */
  uptimeMs: number;
}

/** A clock that neither the user nor the network can set. */
export interface UptimeClock {
  readUptime(): Promise<Uptime>;
}
