import { createLanguageAssistant, type LanguageAssistant } from '@/lib/ai/language-model/language-assistant';
import { createModelManager, type ModelManager } from '@/lib/ai/models/model-manager';
import { createRecognition, type Recognition } from '@/lib/ai/recognition/recognition';
import { createArchives, type Archives } from '@/lib/archives/archives';
import { createAssistant, type Assistant } from '@/lib/assistant/assistant';
import { createCleaner, type Cleaner } from '@/lib/cleaner/cleaner';
import { createPhoneStatus, type PhoneStatus } from '@/lib/device/phone-status';
import { createFavourites, type Favourites } from '@/lib/favourites/favourites';
import { createFileIndex, type FileIndex } from '@/lib/file-index/file-index';
import { createNearbyShare, type NearbyShare } from '@/lib/nearby/nearby-share';
import { createOperationEngine, type OperationEngine } from '@/lib/operations/operation-engine';
import { createRecorder, type Recorder } from '@/lib/recorder/recorder';
import type { Services } from '@/lib/services';
import { createSpeech, type Speech } from '@/lib/speech/speech';
import { yieldToEventLoop } from '@/lib/time-slices';
import { createTrash, type Trash } from '@/lib/trash/trash';

import { createCoreRuntime, type CoreRuntime } from './core-runtime';

/** The app's long-lived objects. They exist once per process, outside React, so headless tasks share them. */
export interface Runtime extends CoreRuntime {
  fileIndex: FileIndex;
  favourites: Favourites;
  operationEngine: OperationEngine;
  trash: Trash;
  archives: Archives;
  nearbyShare: NearbyShare;
  phoneStatus: PhoneStatus;
  cleaner: Cleaner;
  assistant: Assistant;
  speech: Speech;
  recorder: Recorder;
  modelManager: ModelManager;
  recognition: Recognition;
  languageAssistant: LanguageAssistant;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const core = await createCoreRuntime(services);
  // Each part evaluates its modules when it is created, so start-up is split into tasks.
  await yieldToEventLoop();
  const fileIndex = createFileIndex(core);
  const favourites = createFavourites({ ...core, fileIndex });
  const operationEngine = createOperationEngine({ ...core, fileIndex });
  const trash = createTrash({ ...core, operationEngine });
  const archives = createArchives({ ...core, operationEngine });
  const nearbyShare = createNearbyShare({ ...core, fileIndex, operationEngine });
  await yieldToEventLoop();
  const phoneStatus = createPhoneStatus(core);
  const cleaner = createCleaner({ ...core, fileIndex, favourites, trash });
  const assistant = createAssistant({ ...core, fileIndex });
  const speech = createSpeech(core);
  const recorder = createRecorder({ ...core, fileIndex, operationEngine, speech });
  const modelManager = createModelManager(core);
  const recognition = createRecognition({ ...core, fileIndex, modelManager });
  const languageAssistant = createLanguageAssistant({ ...core, fileIndex, modelManager, recognition });
  return {
    ...core,
    fileIndex,
    favourites,
    operationEngine,
    trash,
    archives,
    nearbyShare,
    phoneStatus,
    cleaner,
    assistant,
    speech,
    recorder,
    modelManager,
    recognition,
    languageAssistant,
  };
}
