import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { BrowseServices } from '@/lib/services/browse';

import { createDirectoryObserver } from './directory-observer';
import { createDocumentPicker } from './document-picker';

export type BrowseStandIns = BrowseServices;

export function createBrowseStandIns(context: StandInContext): BrowseStandIns {
  return { directoryObserver: createDirectoryObserver(context), documentPicker: createDocumentPicker(context) };
}
