import type { ModelsServices } from '@/lib/services/models';

import { connectionMonitor } from './connection-monitor';
import { modelSource } from './model-source';
import { documentReader, imageClassifier, textRecognizer } from './recognition';

export function createModelsAdapters(): ModelsServices {
  return { connectionMonitor, documentReader, imageClassifier, modelSource, textRecognizer };
}
