import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { SystemShortcuts } from '@/lib/services/system-entry/system-shortcuts';

export interface SystemShortcutsStandIn extends SystemShortcuts {
  /** False simulates Android 12 with a launcher that cannot pin widgets. */
  hasAddPrompts: boolean;
}

export function createSystemShortcuts({ systemUi }: StandInContext): SystemShortcutsStandIn {
  let assistantApp = 'None';
  return {
    hasAddPrompts: true,
    isDefaultAssistant: async () => assistantApp === 'Almari',
    async openDefaultAppsSetting() {
      const dialog = { title: 'Default apps', message: 'Digital assistant app', choices: ['Almari', 'None'] };
      void systemUi.showActivity(dialog, (choice) => (assistantApp = choice));
    },
    async requestPinWidget(widgetName) {
      if (!this.hasAddPrompts) return false;
      void systemUi.requestChoice({ title: 'Add to home screen', message: widgetName, choices: ['Add', 'Cancel'] });
      return true;
    },
    async requestAddTile() {
      if (!this.hasAddPrompts) return 'unsupported';
      const dialog = { title: 'Quick Settings', message: 'Add the Almari tile?', choices: ['Add tile', 'Cancel'] };
      return (await systemUi.requestChoice(dialog)) === 'Add tile' ? 'added' : 'declined';
    },
  };
}
