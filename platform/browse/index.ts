import { directoryObserver } from './directory-observer';

import type { BrowseServices } from '@/lib/services/browse';

export function createBrowseAdapters(): BrowseServices {
  return { directoryObserver };
}
