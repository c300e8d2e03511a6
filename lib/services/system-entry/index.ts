import type { LinkSource } from './link-source';
import type { SystemShortcuts } from './system-shortcuts';
import type { TextSharing } from './text-sharing';

export interface SystemEntryServices {
  linkSource: LinkSource;
  systemShortcuts: SystemShortcuts;
  textSharing: TextSharing;
}
