import type { StandInContext } from '@/dev/stand-ins/stand-in-context';

import { createAudioRecorder, type AudioRecorderStandIn } from './audio-recorder';
import { createMicrophone, type MicrophoneStandIn } from './microphone';
import { createSpeechRecognizer, type SpeechRecognizerStandIn } from './speech-recognizer';

export interface SpeechStandIns {
  audioRecorder: AudioRecorderStandIn;
  microphone: MicrophoneStandIn;
  speechRecognizer: SpeechRecognizerStandIn;
}

export function createSpeechStandIns(context: StandInContext): SpeechStandIns {
  const microphone = createMicrophone(context.systemUi);
  return {
    audioRecorder: createAudioRecorder(context, microphone),
    microphone,
    speechRecognizer: createSpeechRecognizer(context, microphone),
  };
}
