import type { Intent } from './intent';
import type { ParseOptions } from './parse-request';

import type { FileFilters } from '@/lib/files/file-filters';

/** Returns the Intent that refines or acts on the previous result, or `null` when `text` is a new request. */
export function parseFollowUp(_text: string, _previousFilters: FileFilters, _options: ParseOptions): Intent | null {
  return null;
}
