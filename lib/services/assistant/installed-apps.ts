export interface LaunchableApp {
  packageName: string;
  label: string;
}

export interface InstalledApps {
  /** Returns each app that has a launcher icon, once. */
  listLaunchableApps(): Promise<LaunchableApp[]>;
  /** Returns an image URI, or `null` when the app has no bitmap icon. */
  getAppIconUri(packageName: string): Promise<string | null>;
  /** Rejects with `activity_not_found` when the app is not installed. */
  openApp(packageName: string): Promise<void>;
}
