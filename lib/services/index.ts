import type { ArchivesServices } from './archives';
import type { AssistantServices } from './assistant';
import type { BrowseServices } from './browse';
import type { CoreServices } from './core';
import type { DeviceServices } from './device';
import type { FileIndexServices } from './file-index';
import type { LanguageModelServices } from './language-model';
import type { ModelsServices } from './models';
import type { NearbyServices } from './nearby';
import type { OperationsServices } from './operations';
import type { PreviewServices } from './preview';
import type { SpeechServices } from './speech';
import type { SystemEntryServices } from './system-entry';

/**
 * Everything outside the JavaScript heap. Each method returns a Promise, except `subscribe*` methods, which take a
 * listener and return an Unsubscribe. Arguments and results are JSON values, Uint8Array, callbacks or AbortSignal.
 */
export type Services = ArchivesServices &
  AssistantServices &
  BrowseServices &
  CoreServices &
  DeviceServices &
  FileIndexServices &
  LanguageModelServices &
  ModelsServices &
  NearbyServices &
  OperationsServices &
  PreviewServices &
  SpeechServices &
  SystemEntryServices;
