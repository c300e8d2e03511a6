import { requireNativeModule, type NativeModule } from 'expo';

import type { LaunchableApp } from '@/lib/services/assistant/installed-apps';
import type { NativeResult } from '@/platform/native-call';

declare class AssistantModule extends NativeModule {
  listLaunchableApps(): NativeResult<LaunchableApp[]>;
  startActivity(action: string, data: string | null, extras: Record<string, string | number>): NativeResult<void>;
  formatInternationalNumber(number: string): Promise<string | null>;
}

export const assistantModule = requireNativeModule<AssistantModule>('AlmariAssistant');
