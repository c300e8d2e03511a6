import type { InstanceState } from './instance-state';
import type { LinkSource } from './link-source';
import type { SystemShortcuts } from './system-shortcuts';
import type { TextSharing } from './text-sharing';

export interface SystemEntryServices {
  instanceState: InstanceState;
  linkSource: LinkSource;
  systemShortcuts: SystemShortcuts;
  textSharing: TextSharing;
}
