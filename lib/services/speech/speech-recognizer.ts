export interface RecognitionLocales {
  supportedLocales: string[];
  installedLocales: string[];
}

export interface RecognitionResult {
  /** The text of the current segment. After a final result, the next segment starts empty. */
  text: string;
  isFinal: boolean;
}

export interface RecognitionRequest {
  /** One of `installedLocales`. */
  locale: string;
  /** `utterance` ends at the first pause and `continuous` does not. `wavPath` is 16 kHz mono PCM. */
  source: 'utterance' | 'continuous' | { wavPath: string };
  biasingPhrases?: string[];
  signal: AbortSignal;
  /** Stops capturing audio; the last result can then be a partial one. */
  finishSignal?: AbortSignal;
  onResult(result: RecognitionResult): void;
  /** `level` is from 0 to 1. */
  onLevel?(level: number): void;
}

/** The on-device recogniser. It runs one session at a time. */
export interface SpeechRecognizer {
  /** Both lists are empty when the phone cannot guarantee that audio stays on it. */
  listLocales(): Promise<RecognitionLocales>;
  /** `pending` means that the system continues the download by itself. Rejects with `language_pack_failed`. */
  downloadLanguagePack(locale: string): Promise<'installed' | 'pending'>;
  /** Resolves when the session has ended, also when it heard nothing. */
  recognizeSpeech(request: RecognitionRequest): Promise<void>;
}
