import { audioRecorder, microphone } from './microphone';
import { speechRecognizer } from './speech-recognizer';

import type { SpeechServices } from '@/lib/services/speech';

export function createSpeechAdapters(): SpeechServices {
  return { audioRecorder, microphone, speechRecognizer };
}
