import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { SystemEntryServices } from '@/lib/services/system-entry';

import { createInstanceState, type InstanceStateStandIn } from './instance-state';
import { createLinkSource, type LinkSourceStandIn } from './link-source';
import { createSystemShortcuts, type SystemShortcutsStandIn } from './system-shortcuts';

export interface SystemEntryStandIns extends SystemEntryServices {
  instanceState: InstanceStateStandIn;
  linkSource: LinkSourceStandIn;
  systemShortcuts: SystemShortcutsStandIn;
}

export function createSystemEntryStandIns(context: StandInContext): SystemEntryStandIns {
  return {
    instanceState: createInstanceState(),
    linkSource: createLinkSource(),
    systemShortcuts: createSystemShortcuts(context),
    textSharing: {
      shareText: (text) => context.systemUi.showActivity({ title: 'Share', message: text, choices: ['Back'] }),
    },
  };
}
