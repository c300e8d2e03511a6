import { createFileIntents, type FileIntentsStandIn } from './file-intents';
import { createFilePreviews, type FilePreviewsStandIn } from './file-previews';

import type { StandInContext } from '@/dev/stand-ins/stand-in-context';

export interface PreviewStandIns {
  fileIntents: FileIntentsStandIn;
  filePreviews: FilePreviewsStandIn;
}

export function createPreviewStandIns(context: StandInContext): PreviewStandIns {
  return { fileIntents: createFileIntents(context.systemUi), filePreviews: createFilePreviews(context) };
}
