export interface PurgeScheduler {
  /** Registers the daily job that purges the trash without a network. Repeated calls keep the existing schedule. */
  scheduleDailyPurge(): Promise<void>;
}
