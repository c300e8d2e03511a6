import type { FileIntents } from './file-intents';
import type { FilePreviews } from './file-previews';

export interface PreviewServices {
  fileIntents: FileIntents;
  filePreviews: FilePreviews;
}
