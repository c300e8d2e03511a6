import {
  ExpoSpeechRecognitionModule as recognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { AppError, throwIfCancelled, type ErrorCode } from '@/lib/errors';
import { convertPathToUri } from '@/lib/files/paths';
import { SAMPLE_RATE_HZ } from '@/lib/recorder/wav-format';
import type { RecognitionLocales, RecognitionRequest, SpeechRecognizer } from '@/lib/services/speech/speech-recognizer';

/** Below Android 13, requiresOnDeviceRecognition is only a preference and audio may be uploaded. */
const MIN_ON_DEVICE_API_LEVEL = 33;
/** The library reports the volume from -2 to 10. */
const MAX_VOLUME = 10;
const LEVEL_INTERVAL_MS = 100;
/** SpeechRecognizer.ERROR_CANNOT_CHECK_SUPPORT, from a recogniser that cannot list its languages. */
const CANNOT_CHECK_SUPPORT_CODE = 'error_14';
const NO_LOCALES: RecognitionLocales = { supportedLocales: [], installedLocales: [] };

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
  if (finishSignal?.aborted) return;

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
    recognitionModule.addListener('error', ({ error }) => {
      // An abort that this session did not request was sent as the previous one ended.
      if (error !== 'aborted' || signal.aborted) errorCode ??= error;
    }),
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
  // After stop(), the recogniser can report `client` in place of the final result.
  const isFinishError = errorCode === 'client' && finishSignal?.aborted;
  if (errorCode && !isFinishError && !SILENCE_ERRORS.includes(errorCode)) {
    throw new AppError(ERROR_CODES[errorCode] ?? 'speech_failed', { detail: errorCode });
  }
}

async function listLocales(): Promise<RecognitionLocales> {
  if (!isRecognitionOnDevice()) return NO_LOCALES;
  try {
    const { locales, installedLocales } = await recognitionModule.getSupportedLocales({});
    return { supportedLocales: locales, installedLocales };
  } catch (cause) {
    const { code = '' } = cause as { code?: string };
    if (code === CANNOT_CHECK_SUPPORT_CODE) return NO_LOCALES;
    throw new AppError('speech_failed', { detail: code }, { cause });
  }
}

export const speechRecognizer: SpeechRecognizer = {
  listLocales,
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
