import fs from 'node:fs';

import { encodeWavHeader } from '@/dev/stand-ins/speech/audio-recorder';
import { createRecordingFile } from '@/lib/recorder/recording-files';
import { listRecordings } from '@/lib/recorder/recordings';
import { BYTES_PER_SECOND } from '@/lib/recorder/wav-format';
import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

export const RECORDINGS_DIRECTORY = `${INTERNAL_ROOT}/Recordings/Almari`;

export async function createRecorderFixture() {
  const phone = await createTestPhone();
  phone.services.microphone.setPermissionStatus('granted');
  phone.services.speechRecognizer.playsSampleSpeech = false;
  const runtime = await phone.startTestRuntime();
  const { capture } = runtime.recorder;

  async function waitForAudio(): Promise<void> {
    const { durationSeconds } = capture.store.getState();
    await waitUntil(() => capture.store.getState().durationSeconds > durationSeconds);
  }

  /** Starts recording; the result holds the promise of its end. */
  async function startRecording() {
    const sessionEnd = capture.recordAudio();
    await waitForAudio();
    return { sessionEnd };
  }

  return {
    phone,
    runtime,
    capture,
    waitForAudio,
    startRecording,
    getRecordings: () => listRecordings(runtime.database),
  };
}

/** Leaves `samples` in a journalled file, as a killed process does, and starts the app again. */
export async function restartAfterCrash(samples: Buffer) {
  const { phone, runtime: crashedRuntime } = await createRecorderFixture();
  const path = await createRecordingFile(crashedRuntime);
  fs.writeFileSync(phone.storage.resolveHostPath(path), Buffer.concat([encodeWavHeader(samples.length), samples]));
  await crashedRuntime.lifecycle.stopRuntime();
  const runtime = await phone.startTestRuntime();
  return { phone, runtime, recordings: await listRecordings(runtime.database) };
}

export function createLoudSamples(durationSeconds: number): Buffer {
  return Buffer.alloc(durationSeconds * BYTES_PER_SECOND, 0x20);
}
