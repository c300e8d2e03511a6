import type { SpeechServices } from '@/lib/services/speech';

import { audioRecorder, microphone } from './microphone';
import { speechRecognizer } from './speech-recognizer';

export function createSpeechAdapters(): SpeechServices {
  return { audioRecorder, microphone, speechRecognizer };
}
