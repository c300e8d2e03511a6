import type { ConnectionMonitor } from './connection-monitor';
import type { DocumentReader } from './document-reader';
import type { ImageClassifier } from './image-classifier';
import type { ModelSource } from './model-source';
import type { TextRecognizer } from './text-recognizer';

export interface ModelsServices {
  connectionMonitor: ConnectionMonitor;
  documentReader: DocumentReader;
  imageClassifier: ImageClassifier;
  modelSource: ModelSource;
  textRecognizer: TextRecognizer;
}
