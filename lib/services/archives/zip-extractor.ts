import type { TaskOptions } from '@/lib/services/task-options';

import type { ExtractionRequest } from './archive-codec';

export interface ZipExtractor {
  /** Extracts every file under its stored name. `targets` must list exactly those; they give the progress total. */
  extractZip(request: ExtractionRequest, options: TaskOptions): Promise<void>;
}
