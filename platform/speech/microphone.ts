import { requireNativeModule, type NativeModule } from 'expo';
import { ExpoSpeechRecognitionModule as recognitionModule } from 'expo-speech-recognition';

import type { AudioRecorder, RecordingStatus } from '@/lib/services/speech/audio-recorder';
import type { Microphone, MicrophoneNotification } from '@/lib/services/speech/microphone';
import { runNativeTask, unwrapNativeResult, type NativeResult } from '@/platform/native-call';
import { convertPermissionResponse } from '@/platform/permission-status';

declare class MicrophoneModule extends NativeModule<{
  onStopPress(): void;
  onRecordingStatus(status: RecordingStatus): void;
}> {
  startService(notification: MicrophoneNotification): NativeResult<void>;
  stopService(): NativeResult<void>;
  waitForDelay(taskId: string, delayMs: number): NativeResult<void>;
  createWav(path: string): NativeResult<void>;
  appendRecording(taskId: string, path: string): NativeResult<void>;
  copyWavSegment(sourcePath: string, dataOffset: number, byteCount: number, targetPath: string): NativeResult<void>;
}

const microphoneModule = requireNativeModule<MicrophoneModule>('AlmariMicrophone');

/** Runs a native task for which `stopSignal` is the normal end, not a cancellation. */
async function runUntilStopped(
  stopSignal: AbortSignal,
  startTask: (taskId: string) => NativeResult<void>,
): Promise<void> {
  if (!stopSignal.aborted) await runNativeTask({ signal: stopSignal }, startTask);
}

export const microphone: Microphone = {
  getPermissionStatus: async () => convertPermissionResponse(await recognitionModule.getPermissionsAsync()),
  requestPermission: async () => convertPermissionResponse(await recognitionModule.requestPermissionsAsync()),
  startService: (notification) => unwrapNativeResult(microphoneModule.startService(notification)),
  stopService: () => unwrapNativeResult(microphoneModule.stopService()),
  subscribeToStopPresses(listener) {
    const subscription = microphoneModule.addListener('onStopPress', listener);
    return () => subscription.remove();
  },
  waitForDelay: (delayMs, signal) =>
    runUntilStopped(signal, (taskId) => microphoneModule.waitForDelay(taskId, delayMs)),
};

export const audioRecorder: AudioRecorder = {
  createWav: (path) => unwrapNativeResult(microphoneModule.createWav(path)),
  async appendRecording(path, stopSignal, onStatus) {
    const subscription = microphoneModule.addListener('onRecordingStatus', onStatus);
    try {
      await runUntilStopped(stopSignal, (taskId) => microphoneModule.appendRecording(taskId, path));
    } finally {
      subscription.remove();
    }
  },
  copyWavSegment: (sourcePath, dataOffset, byteCount, targetPath) =>
    unwrapNativeResult(microphoneModule.copyWavSegment(sourcePath, dataOffset, byteCount, targetPath)),
};
