export interface RecordingStatus {
  /** The size of the PCM data in the file. */
  dataBytes: number;
  /** From 0 to 1. */
  level: number;
  /** True while a call has the microphone. Nothing is written meanwhile. */
  isSilenced: boolean;
}

/** Writes WAV files in the format of lib/recorder/wav-format.ts. */
export interface AudioRecorder {
  /** Creates a file without samples. Rejects with `already_exists`. */
  createWav(path: string): Promise<void>;
  /**
   * Appends microphone audio to `path` and resolves once `stopSignal` has aborted and the file is fsynced. The file is
   * valid after every buffer, so a failure or a crash keeps what was recorded.
   */
  appendRecording(path: string, stopSignal: AbortSignal, onStatus: (status: RecordingStatus) => void): Promise<void>;
  /** Replaces `targetPath` with a WAV of `byteCount` bytes of the source's PCM data, from `dataOffset`. */
  copyWavSegment(sourcePath: string, dataOffset: number, byteCount: number, targetPath: string): Promise<void>;
}
