export interface AppStatistics {
  packageName: string;
  /** Code, data and cache. `null` when the app's volume does not report it. */
  sizeBytes: number | null;
  installedAt: number;
  /** `null` when Android has no record of a use. */
  lastUsedAt: number | null;
  /** A preinstalled app, which cannot be uninstalled. */
  isSystemApp: boolean;
}

export type UsageEvent =
  | { type: 'resumed' | 'paused'; timestamp: number; packageName: string; activityName: string }
  | { type: 'screenOff' | 'shutdown' | 'startup'; timestamp: number };

export interface DataUsage {
  /** `null` for traffic that belongs to no visible app, such as tethering. */
  packageName: string | null;
  sizeBytes: number;
}

/** Times are epoch milliseconds. Without usage access, each method rejects with `usage_access_denied`. */
export interface AppUsage {
  /** Leaves out a package that is not installed. */
  listAppStatistics(packageNames: string[]): Promise<AppStatistics[]>;
  /** Returns the events in chronological order. */
  listUsageEvents(startAt: number, endAt: number): Promise<UsageEvent[]>;
  /** A package can appear more than once. Resolves to `null` when the phone does not report mobile data. */
  listMobileDataUsage(startAt: number, endAt: number): Promise<DataUsage[] | null>;
}
