import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import { AppError, throwIfCancelled, type ErrorCode } from '@/lib/errors';
import type { RecognitionLocales, RecognitionRequest, SpeechRecognizer } from '@/lib/services/speech/speech-recognizer';

import { waitForDelay, type MicrophoneStandIn } from './microphone';
import { SAMPLE_TRANSCRIPTS, SAMPLE_UTTERANCES } from './sample-speech';

const POLL_INTERVAL_MS = 20;
const WORD_INTERVAL_MS = 300;

/** Recognises no audio. It plays back sample sentences, or what a test passes to `emitResult`. */
export interface SpeechRecognizerStandIn extends SpeechRecognizer, RecognitionLocales {
  playsSampleSpeech: boolean;
  downloadOutcome: 'installed' | 'pending' | 'failed';
  activeRequest: RecognitionRequest | null;
  /** A final result ends every session but a continuous one. */
  emitResult(text: string, isFinal?: boolean): void;
  endSession(errorCode?: ErrorCode): void;
}

export function createSpeechRecognizer(
  { systemUi }: StandInContext,
  microphone: MicrophoneStandIn,
): SpeechRecognizerStandIn {
  let sessionEnd: { errorCode?: ErrorCode } | null = null;
  let partialText = '';

  function playSampleWord({ locale, source }: RecognitionRequest): void {
    const samples = source === 'utterance' ? SAMPLE_UTTERANCES : SAMPLE_TRANSCRIPTS;
    const words = (samples[locale.split('-')[0]] ?? samples.en).split(' ');
    const wordCount = partialText === '' ? 1 : partialText.split(' ').length + 1;
    recognizer.emitResult(words.slice(0, wordCount).join(' '), wordCount > words.length);
  }

  async function runSession(request: RecognitionRequest): Promise<void> {
    const playsSample = recognizer.playsSampleSpeech && request.source !== 'continuous';
    for (let elapsedMs = POLL_INTERVAL_MS; !sessionEnd; elapsedMs += POLL_INTERVAL_MS) {
      await waitForDelay(POLL_INTERVAL_MS, request.signal);
      throwIfCancelled(request.signal);
      await microphone.assertCaptureAllowed();
      if (sessionEnd) break;
      if (request.finishSignal?.aborted) recognizer.emitResult(partialText, true);
      else if (playsSample && elapsedMs % WORD_INTERVAL_MS === 0) playSampleWord(request);
    }
    if (sessionEnd.errorCode) throw new AppError(sessionEnd.errorCode);
  }

  const recognizer: SpeechRecognizerStandIn = {
    supportedLocales: ['en-US', 'en-IN', 'hi-IN', 'de-DE', 'fr-FR', 'it-IT', 'nl-NL', 'pl-PL', 'es-ES', 'pt-BR'],
    installedLocales: ['en-IN', 'hi-IN', 'de-DE', 'fr-FR'],
    playsSampleSpeech: true,
    downloadOutcome: 'installed',
    activeRequest: null,
    emitResult(text, isFinal = true) {
      const request = recognizer.activeRequest;
      if (!request) throw new Error('emitResult needs an active session');
      partialText = isFinal ? '' : text;
      for (const word of text.split(' ').slice(-4)) request.onLevel?.(Math.min(0.2 + word.length / 10, 1));
      request.onResult({ text, isFinal });
      if (isFinal && request.source !== 'continuous') recognizer.endSession();
    },
    endSession(errorCode) {
      sessionEnd = { errorCode };
    },
    listLocales: async () => ({
      supportedLocales: recognizer.supportedLocales,
      installedLocales: recognizer.installedLocales,
    }),
    async downloadLanguagePack(locale) {
      await systemUi.requestChoice({ title: 'Speech services', message: `Download ${locale}?`, choices: ['Download'] });
      if (recognizer.downloadOutcome === 'failed') throw new AppError('language_pack_failed', { locale });
      if (recognizer.downloadOutcome === 'installed') recognizer.installedLocales.push(locale);
      return recognizer.downloadOutcome;
    },
    async recognizeSpeech(request) {
      if (recognizer.activeRequest) throw new Error('recognizeSpeech was called during another session');
      if (!recognizer.installedLocales.includes(request.locale)) throw new AppError('language_pack_missing');
      recognizer.activeRequest = request;
      sessionEnd = null;
      partialText = '';
      try {
        await runSession(request);
      } finally {
        recognizer.activeRequest = null;
      }
    },
  };
  return recognizer;
}
