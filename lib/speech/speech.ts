import type { CoreRuntime } from '@/lib/runtime/core-runtime';

import { createBackgroundAccess, type BackgroundAccess } from './background-access';
import { createMicrophoneArbiter, type MicrophoneArbiter } from './microphone-arbiter';
import { recognizeText, type TextRequest } from './recognize-text';
import { createWakePhrase, type WakePhrase } from './wake-phrase';

export interface Speech {
  arbiter: MicrophoneArbiter;
  backgroundAccess: BackgroundAccess;
  wakePhrase: WakePhrase;
  /** Listens until the user pauses and returns the text, which is empty when nothing was understood. */
  listenForRequest(request: Omit<TextRequest, 'source'>): Promise<string>;
}

export function createSpeech(core: CoreRuntime): Speech {
  const arbiter = createMicrophoneArbiter();
  const backgroundAccess = createBackgroundAccess(core);
  return {
    arbiter,
    backgroundAccess,
    wakePhrase: createWakePhrase({ ...core, arbiter, backgroundAccess }),
    listenForRequest: (request) =>
      arbiter.runAsOwner('voiceInput', () =>
        recognizeText(core.services.speechRecognizer, { ...request, source: 'utterance' }),
      ),
  };
}
