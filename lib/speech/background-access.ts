import { Mutex } from 'async-mutex';

import type { CoreRuntime } from '@/lib/runtime/core-runtime';

/** In order of priority: the notification is that of the first one that holds the service. */
const HOLDER_NAMES = ['recorder', 'transcription', 'wakePhrase'] as const;
type HolderName = (typeof HOLDER_NAMES)[number];

interface Holder {
  title: string;
  body: string;
  onStop(): void;
}

/**
 * Shares the microphone foreground service. It keeps running while any holder is left, because Android would not let
 * the wake phrase start it again when a recording ends in the background.
 */
export interface BackgroundAccess {
  holdService(name: HolderName, holder: Holder): Promise<void>;
  releaseService(name: HolderName): Promise<void>;
}

export function createBackgroundAccess({ services, localization }: CoreRuntime): BackgroundAccess {
  const { microphone } = services;
  const holders = new Map<HolderName, Holder>();
  const mutex = new Mutex();

  function getShownHolder(): Holder | undefined {
    return HOLDER_NAMES.map((name) => holders.get(name)).find(Boolean);
  }

  function updateService(): Promise<void> {
    return mutex.runExclusive(() => {
      const holder = getShownHolder();
      if (!holder) return microphone.stopService();
      const { t } = localization.i18n;
      const { title, body } = holder;
      return microphone.startService({ title, body, channelName: t('voice:channelName'), stopLabel: t('stop') });
    });
  }

  microphone.subscribeToStopPresses(() => getShownHolder()?.onStop());
  return {
    holdService(name, holder) {
      holders.set(name, holder);
      return updateService();
    },
    async releaseService(name) {
      if (holders.delete(name)) await updateService();
    },
  };
}
