import { createCapture, type Capture } from './capture';
import { createTranscriber, type Transcriber, type TranscriberDependencies } from './transcriber';

export interface Recorder {
  capture: Capture;
  transcriber: Transcriber;
}

export function createRecorder(dependencies: TranscriberDependencies): Recorder {
  return { capture: createCapture(dependencies), transcriber: createTranscriber(dependencies) };
}
