import { setTimeout } from 'node:timers/promises';

import { createRuntimePermission, type RuntimePermissionStandIn } from '@/dev/stand-ins/runtime-permission';
import type { SystemUi } from '@/dev/stand-ins/system-ui';
import { createEmitter } from '@/lib/emitter';
import { AppError } from '@/lib/errors';
import type { Microphone, MicrophoneNotification } from '@/lib/services/speech/microphone';

export interface MicrophoneStandIn extends Microphone, RuntimePermissionStandIn {
  /** The notification of the running foreground service. */
  notification: MicrophoneNotification | null;
  pressStop(): void;
  /** Throws what a capture gets without the permission, or in the background without the service. */
  assertCaptureAllowed(): Promise<void>;
}

export async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  await setTimeout(delayMs, undefined, { signal }).catch(() => undefined);
}

export function createMicrophone(systemUi: SystemUi): MicrophoneStandIn {
  const stopPresses = createEmitter();
  const microphone: MicrophoneStandIn = {
    ...createRuntimePermission(systemUi, 'Microphone', 'Allow Almari to record audio?'),
    notification: null,
    pressStop: () => stopPresses.emit(),
    async assertCaptureAllowed() {
      if ((await microphone.getPermissionStatus()) !== 'granted') throw new AppError('microphone_denied');
      if (!systemUi.isAppInForeground && !microphone.notification) throw new AppError('microphone_failed');
    },
    async startService(notification) {
      if (!microphone.notification) await microphone.assertCaptureAllowed();
      microphone.notification = notification;
    },
    async stopService() {
      microphone.notification = null;
    },
    subscribeToStopPresses: stopPresses.subscribe,
    waitForDelay,
  };
  return microphone;
}
