import {
  ExpoSpeechRecognitionModule as recognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { AppError, throwIfCancelled, type ErrorCode } from '@/lib/errors';
import { convertPathToUri } from '@/lib/files/paths';
import { SAMPLE_RATE_HZ } from '@/lib/recorder/wav-format';
import type { RecognitionRequest, SpeechRecognizer } from '@/lib/services/speech/speech-recognizer';

/** Below Android 13, requiresOnDeviceRecognition is only a preference and audio may be uploaded. */
const MIN_ON_DEVICE_API_LEVEL = 33;
/** The library reports the volume from -2 to 10. */
const MAX_VOLUME = 10;
const LEVEL_INTERVAL_MS = 100;

const SILENCE_ERRORS: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout'];
const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, ErrorCode>> = {
  aborted: 'cancelled',
  'not-allowed': 'microphone_denied',
  'service-not-allowed': 'microphone_denied',
  'audio-capture': 'microphone_failed',
  'language-not-supported': 'language_pack_missing',
};

function isRecognitionOnDevice(): boolean {
  return Number(Platform.Version) >= MIN_ON_DEVICE_API_LEVEL && recognitionModule.supportsOnDeviceRecognition();
}

function createOptions({ locale, source, biasingPhrases, onLevel }: RecognitionRequest): ExpoSpeechRecognitionOptions {
  const isFile = typeof source === 'object';
  return {
    lang: locale,
    requiresOnDeviceRecognition: true,
    interimResults: true,
    maxAlternatives: 1,
    continuous: source === 'continuous',
    addsPunctuation: isFile,
    contextualStrings: biasingPhrases,
    audioSource: isFile
      ? { uri: convertPathToUri(source.wavPath), sampleRate: SAMPLE_RATE_HZ, audioChannels: 1 }
      : undefined,
    volumeChangeEventOptions: { enabled: onLevel !== undefined, intervalMillis: LEVEL_INTERVAL_MS },
  };
}

async function recognizeSpeech(request: RecognitionRequest): Promise<void> {
  const { signal, finishSignal, onResult, onLevel } = request;
  throwIfCancelled(signal);
  if (!isRecognitionOnDevice()) throw new AppError('speech_unavailable');

  let errorCode: ExpoSpeechRecognitionErrorCode | undefined;
  let hasStarted = false;
  let resolveEnd = (): void => undefined;
  const sessionEnd = new Promise<void>((resolve) => (resolveEnd = resolve));
  const subscriptions = [
    recognitionModule.addListener('audiostart', () => (hasStarted = true)),
    recognitionModule.addListener('result', ({ results, isFinal }) =>
      onResult({ text: results[0].transcript, isFinal }),
    ),
    recognitionModule.addListener('volumechange', ({ value }) =>
      onLevel?.(Math.min(Math.max(value / MAX_VOLUME, 0), 1)),
    ),
    recognitionModule.addListener('error', ({ error }) => (errorCode ??= error)),
    // The library can emit `end` twice, so one that precedes this session's first event belongs to the previous one.
    recognitionModule.addListener('end', () => (hasStarted || errorCode) && resolveEnd()),
  ];
  const abortSession = (): void => recognitionModule.abort();
  const finishSession = (): void => recognitionModule.stop();
  signal.addEventListener('abort', abortSession);
  finishSignal?.addEventListener('abort', finishSession);
  try {
    recognitionModule.start(createOptions(request));
    await sessionEnd;
  } finally {
    signal.removeEventListener('abort', abortSession);
    finishSignal?.removeEventListener('abort', finishSession);
    subscriptions.forEach((subscription) => subscription.remove());
  }
  if (errorCode && !SILENCE_ERRORS.includes(errorCode)) {
    throw new AppError(ERROR_CODES[errorCode] ?? 'speech_failed', { detail: errorCode });
  }
}

export const speechRecognizer: SpeechRecognizer = {
  async listLocales() {
    if (!isRecognitionOnDevice()) return { supportedLocales: [], installedLocales: [] };
    const { locales, installedLocales } = await recognitionModule.getSupportedLocales({});
    return { supportedLocales: locales, installedLocales };
  },
  async downloadLanguagePack(locale) {
    try {
      const { status } = await recognitionModule.androidTriggerOfflineModelDownload({ locale });
      return status === 'download_success' ? 'installed' : 'pending';
    } catch (cause) {
      throw new AppError('language_pack_failed', { locale }, { cause });
    }
  },
  recognizeSpeech,
};
