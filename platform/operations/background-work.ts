import { requireNativeModule, type NativeModule } from 'expo';

declare class BackgroundWorkModule extends NativeModule {
  acquireWakeLock(timeoutMs: number): void;
  releaseWakeLock(): void;
  scheduleDailyPurge(): Promise<void>;
  readUptime(): Promise<{ bootCount: number; uptimeMs: number }>;
}

export const backgroundWorkModule = requireNativeModule<BackgroundWorkModule>('AlmariBackgroundWork');
