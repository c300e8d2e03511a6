import type { Services } from '@/lib/services';

import { createArchivesAdapters } from './archives';
import { createAssistantAdapters } from './assistant';
import { createBrowseAdapters } from './browse';
import { createCoreAdapters } from './core';
import { createDeviceAdapters } from './device';
import { createFileIndexAdapters } from './file-index';
import { createLanguageModelAdapters } from './language-model';
import { createModelsAdapters } from './models';
import { createNearbyAdapters } from './nearby';
import { createOperationsAdapters } from './operations';
import { createPreviewAdapters } from './preview';
import { createSpeechAdapters } from './speech';
import { createSystemEntryAdapters } from './system-entry';

export function createAndroidServices(): Services {
  return {
    ...createArchivesAdapters(),
    ...createAssistantAdapters(),
    ...createBrowseAdapters(),
    ...createCoreAdapters(),
    ...createDeviceAdapters(),
    ...createFileIndexAdapters(),
    ...createLanguageModelAdapters(),
    ...createModelsAdapters(),
    ...createNearbyAdapters(),
    ...createOperationsAdapters(),
    ...createPreviewAdapters(),
    ...createSpeechAdapters(),
    ...createSystemEntryAdapters(),
  };
}
