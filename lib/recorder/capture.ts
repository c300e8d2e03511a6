import { createStore, type StoreApi } from 'zustand/vanilla';

import { waitForAbort } from '@/lib/abort-signals';
import { getErrorDetails, type ErrorDetails } from '@/lib/errors';
import type { RecordingStatus } from '@/lib/services/speech/audio-recorder';
import { appendLevel } from '@/lib/speech/level-history';
import type { Speech } from '@/lib/speech/speech';

import {
  createRecordingFile,
  finishRecordingFile,
  listUnfinishedPaths,
  type RecordingFileDependencies,
} from './recording-files';
import { BYTES_PER_SECOND } from './wav-format';

type Phase = 'idle' | 'recording' | 'paused' | 'saving';

export interface CaptureState {
  phase: Phase;
  durationSeconds: number;
  levels: number[];
  /** True while a call has the microphone. Recording continues by itself afterwards. */
  isSilenced: boolean;
  /** Why the last recording ended without the user's Stop. */
  interruption: ErrorDetails | null;
  /** The recording that the last session saved. */
  savedRecordingId: number | null;
}

export interface Capture {
  store: StoreApi<CaptureState>;
  /** Resolves when the recording has been saved. Rejects when it cannot start. */
  recordAudio(): Promise<void>;
  pauseRecording(): void;
  resumeRecording(): void;
  stopRecording(): void;
}

const IDLE_STATE = { phase: 'idle', durationSeconds: 0, levels: [], isSilenced: false } satisfies Partial<CaptureState>;

export function createCapture(dependencies: RecordingFileDependencies & { speech: Speech }): Capture {
  const { services, lifecycle, localization, storageMonitor, speech } = dependencies;
  const { t } = localization.i18n;
  const store = createStore<CaptureState>(() => ({ ...IDLE_STATE, interruption: null, savedRecordingId: null }));
  let phaseController = new AbortController();
  let activePath: string | null = null;

  function changePhase(phase: Phase): void {
    if (['idle', 'saving', phase].includes(store.getState().phase)) return;
    store.setState({ phase, isSilenced: false });
    phaseController.abort();
  }

  function handleStatus({ dataBytes, level, isSilenced }: RecordingStatus): void {
    const levels = appendLevel(store.getState().levels, level);
    store.setState({ durationSeconds: dataBytes / BYTES_PER_SECOND, levels, isSilenced });
  }

  /** A pause releases the microphone; resuming appends to the same file. */
  async function captureUntilStopped(path: string): Promise<void> {
    while (store.getState().phase !== 'saving') {
      const isPaused = store.getState().phase === 'paused';
      phaseController = new AbortController();
      const { signal } = phaseController;
      await speech.backgroundAccess.holdService('recorder', {
        title: t(isPaused ? 'recorder:phase_paused' : 'recorder:phase_recording'),
        body: t('recorder:notificationBody'),
        onStop: () => changePhase('saving'),
      });
      await (isPaused ? waitForAbort(signal) : services.audioRecorder.appendRecording(path, signal, handleStatus));
    }
  }

  async function runSession(): Promise<void> {
    const path = await createRecordingFile(dependencies);
    activePath = path;
    await captureUntilStopped(path).catch((error: unknown) => {
      store.setState({ phase: 'saving', interruption: getErrorDetails(error) });
    });
    try {
      store.setState({ savedRecordingId: await finishRecordingFile(dependencies, path) });
    } finally {
      activePath = null;
      await speech.backgroundAccess.releaseService('recorder');
    }
  }

  lifecycle.addStartupTask(async () => {
    if (!storageMonitor.store.getState().hasAllFilesAccess) return;
    for (const path of await listUnfinishedPaths(dependencies)) {
      if (path !== activePath) await finishRecordingFile(dependencies, path);
    }
  });
  lifecycle.stopSignal.addEventListener('abort', () => changePhase('saving'));

  return {
    store,
    async recordAudio() {
      if (store.getState().phase !== 'idle') return;
      store.setState({ phase: 'recording', interruption: null, savedRecordingId: null });
      try {
        await speech.arbiter.runAsOwner('recorder', runSession);
      } finally {
        store.setState(IDLE_STATE);
      }
    },
    pauseRecording: () => changePhase('paused'),
    resumeRecording: () => changePhase('recording'),
    stopRecording: () => changePhase('saving'),
  };
}
