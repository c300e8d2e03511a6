import { createArchivesStandIns, type ArchivesStandIns } from './archives';
import { createAssistantStandIns, type AssistantStandIns } from './assistant';
import { createBrowseStandIns, type BrowseStandIns } from './browse';
import { createCoreStandIns, type CoreStandIns } from './core';
import { createDeviceStandIns, type DeviceStandIns } from './device';
import { createFileIndexStandIns, type FileIndexStandIns } from './file-index';
import { createLanguageModelStandIns, type LanguageModelStandIns } from './language-model';
import { createModelsStandIns, type ModelsStandIns } from './models';
import { createNearbyStandIns, type NearbyStandIns } from './nearby';
import { createOperationsStandIns, type OperationsStandIns } from './operations';
import { createPreviewStandIns, type PreviewStandIns } from './preview';
import { createSpeechStandIns, type SpeechStandIns } from './speech';
import type { StandInContext } from './stand-in-context';
import { createSystemEntryStandIns, type SystemEntryStandIns } from './system-entry';

/** The Services of a simulated phone, with the extra members through which tests and scenarios control them. */
export type StandIns = ArchivesStandIns &
  AssistantStandIns &
  BrowseStandIns &
  CoreStandIns &
  DeviceStandIns &
  FileIndexStandIns &
  LanguageModelStandIns &
  ModelsStandIns &
  NearbyStandIns &
  OperationsStandIns &
  PreviewStandIns &
  SpeechStandIns &
  SystemEntryStandIns;

export function createStandIns(context: StandInContext): StandIns {
  return {
    ...createArchivesStandIns(context),
    ...createAssistantStandIns(context),
    ...createBrowseStandIns(context),
    ...createCoreStandIns(context),
    ...createDeviceStandIns(context),
    ...createFileIndexStandIns(context),
    ...createLanguageModelStandIns(context),
    ...createModelsStandIns(context),
    ...createNearbyStandIns(context),
    ...createOperationsStandIns(context),
    ...createPreviewStandIns(context),
    ...createSpeechStandIns(context),
    ...createSystemEntryStandIns(context),
  };
}
