import { requireNativeModule, type NativeModule } from 'expo';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { requestPinWidget } from 'react-native-android-widget';

import type { SystemEntryServices } from '@/lib/services/system-entry';
import type { LinkSource } from '@/lib/services/system-entry/link-source';
import type { TileRequestResult } from '@/lib/services/system-entry/system-shortcuts';

declare class SystemEntryModule extends NativeModule {
  readInstanceState(): Promise<string | null>;
  writeInstanceState(state: string): Promise<void>;
  isDefaultAssistant(): Promise<boolean>;
  openDefaultAppsSetting(): Promise<void>;
  requestAddTile(): Promise<TileRequestResult>;
}

const systemEntryModule = requireNativeModule<SystemEntryModule>('AlmariSystemEntry');

// expo-linking keeps the latest URL for the life of the process, which can outlast several activities.
const linkSource: LinkSource = {
  async takeLaunchLink() {
    const url = Linking.getLinkingURL();
    Linking.clearInitialURL();
    return url;
  },
  subscribeToLinks(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      Linking.clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};

export function createSystemEntryAdapters(): SystemEntryServices {
  return {
    instanceState: {
      readState: () => systemEntryModule.readInstanceState(),
      writeState: (state) => systemEntryModule.writeInstanceState(state),
    },
    linkSource,
    systemShortcuts: {
      isDefaultAssistant: () => systemEntryModule.isDefaultAssistant(),
      openDefaultAppsSetting: () => systemEntryModule.openDefaultAppsSetting(),
      requestPinWidget: (widgetName) => requestPinWidget({ widgetName }),
      requestAddTile: () => systemEntryModule.requestAddTile(),
    },
    textSharing: { shareText: async (message) => void (await Share.share({ message })) },
  };
}
