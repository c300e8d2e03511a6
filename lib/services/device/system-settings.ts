export type SystemSettingName = 'batterySaver' | 'batteryUsage' | 'display' | 'usageAccess';

/** Methods reject with `setting_unavailable` when the phone has no such screen. */
export interface SystemSettings {
  openSetting(name: SystemSettingName): Promise<void>;
  openAppDetails(packageName: string): Promise<void>;
  /** Shows Android's own confirmation, and resolves when that closes. */
  requestUninstall(packageName: string): Promise<void>;
}
