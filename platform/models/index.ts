import { connectionMonitor } from './connection-monitor';
import { modelSource } from './model-source';
import { documentReader, imageClassifier, textRecognizer } from './recognition';

import type { ModelsServices } from '@/lib/services/models';

export function createModelsAdapters(): ModelsServices {
  return { connectionMonitor, documentReader, imageClassifier, modelSource, textRecognizer };
}
