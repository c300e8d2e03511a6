import type { Unsubscribe } from '@/lib/emitter';

export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export type ColorScheme = 'system' | 'light' | 'dark';

export interface AppEnvironment {
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): Promise<string[]>;
  /** Sets the colours of the views that Android draws for the app, such as the date picker and the navigation bar. */
  applyColorScheme(colorScheme: ColorScheme): Promise<void>;
  isScreenReaderEnabled(): Promise<boolean>;
  isInForeground(): Promise<boolean>;
  subscribeToForegroundChanges(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Opens this app's page in the system settings, where a `blocked` permission can be granted. */
  openAppSettings(): Promise<void>;
}
