import type { StandInContext } from '@/dev/stand-ins/stand-in-context';

import { createFileIntents, type FileIntentsStandIn } from './file-intents';
import { createFilePreviews, type FilePreviewsStandIn } from './file-previews';

export interface PreviewStandIns {
  fileIntents: FileIntentsStandIn;
  filePreviews: FilePreviewsStandIn;
}

export function createPreviewStandIns(context: StandInContext): PreviewStandIns {
  return { fileIntents: createFileIntents(context.systemUi), filePreviews: createFilePreviews(context) };
}
