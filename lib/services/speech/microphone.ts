import type { Unsubscribe } from '@/lib/emitter';
import type { PermissionStatus } from '@/lib/services/core/app-environment';

/** The translated text of the microphone service's notification. */
export interface MicrophoneNotification {
  channelName: string;
  title: string;
  body: string;
  stopLabel: string;
}

/** The microphone permission, and the foreground service without which Android mutes a background app. */
export interface Microphone {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Starts the service or updates its notification. A start from the background rejects with `microphone_failed`. */
  startService(notification: MicrophoneNotification): Promise<void>;
  stopService(): Promise<void>;
  subscribeToStopPresses(listener: () => void): Unsubscribe;
  /** Resolves after `delayMs`, or when `signal` aborts. Unlike setTimeout, it runs in the background. */
  waitForDelay(delayMs: number, signal: AbortSignal): Promise<void>;
}
