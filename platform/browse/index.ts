import type { BrowseServices } from '@/lib/services/browse';

import { directoryObserver } from './directory-observer';
import { documentPicker } from './document-picker';

export function createBrowseAdapters(): BrowseServices {
  return { directoryObserver, documentPicker };
}
