import type { AudioRecorder } from './audio-recorder';
import type { Microphone } from './microphone';
import type { SpeechRecognizer } from './speech-recognizer';

export interface SpeechServices {
  audioRecorder: AudioRecorder;
  microphone: Microphone;
  speechRecognizer: SpeechRecognizer;
}
