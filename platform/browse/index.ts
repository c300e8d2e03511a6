import { directoryObserver } from './directory-observer';
import { documentPicker } from './document-picker';

import type { BrowseServices } from '@/lib/services/browse';

export function createBrowseAdapters(): BrowseServices {
  return { directoryObserver, documentPicker };
}
