import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import { createEmitter } from '@/lib/emitter';
import type { ModelsServices } from '@/lib/services/models';
import type { ConnectionMonitor, ConnectionType } from '@/lib/services/models/connection-monitor';

import { createDocumentReader } from './document-reader';
import { createImageClassifier } from './image-classifier';
import { ModelSourceStandIn } from './model-source';
import { TextRecognizerStandIn } from './text-recognizer';

export interface ModelsStandIns extends ModelsServices {
  connectionMonitor: ConnectionMonitor & { setConnectionType(connectionType: ConnectionType): void };
  modelSource: ModelSourceStandIn;
  textRecognizer: TextRecognizerStandIn;
}

function createConnectionMonitor(): ModelsStandIns['connectionMonitor'] {
  const connectionChanges = createEmitter<ConnectionType>();
  let currentType: ConnectionType = 'unmetered';
  return {
    getConnectionType: async () => currentType,
    subscribeToConnectionChanges: connectionChanges.subscribe,
    setConnectionType(connectionType) {
      currentType = connectionType;
      connectionChanges.emit(connectionType);
    },
  };
}

export function createModelsStandIns(context: StandInContext): ModelsStandIns {
  return {
    connectionMonitor: createConnectionMonitor(),
    documentReader: createDocumentReader(context.storage),
    imageClassifier: createImageClassifier(context.storage),
    modelSource: new ModelSourceStandIn(context),
    textRecognizer: new TextRecognizerStandIn(context),
  };
}
