import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '@/lib/errors';

/** A transcription captures nothing, but it needs the recogniser's single session. */
export type MicrophoneOwner = 'recorder' | 'transcription' | 'voiceInput';

/** Gives the microphone to one task at a time. The wake phrase has it only while no owner claims it. */
export interface MicrophoneArbiter {
  store: StoreApi<{ owner: MicrophoneOwner | null }>;
  /** Waits for the wake phrase and for earlier tasks of `owner`. Rejects with `microphone_busy` under another owner. */
  runAsOwner<Result>(owner: MicrophoneOwner, task: () => Promise<Result>): Promise<Result>;
  /** Runs a task that must end as soon as `store` has an owner. */
  runPreemptibly(task: () => Promise<void>): Promise<void>;
}

export function createMicrophoneArbiter(): MicrophoneArbiter {
  const store = createStore<{ owner: MicrophoneOwner | null }>(() => ({ owner: null }));
  const mutex = new Mutex();
  let claimCount = 0;

  return {
    store,
    async runAsOwner(owner, task) {
      const currentOwner = store.getState().owner;
      if (currentOwner && currentOwner !== owner) throw new AppError('microphone_busy', { owner: currentOwner });
      claimCount += 1;
      store.setState({ owner });
      try {
        return await mutex.runExclusive(task);
      } finally {
        claimCount -= 1;
        if (claimCount === 0) store.setState({ owner: null });
      }
    },
    runPreemptibly: (task) => mutex.runExclusive(task),
  };
}
