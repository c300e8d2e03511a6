import { AndroidConfig, withAndroidManifest, withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

const SHORTCUTS_META_DATA = { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/almari_shortcuts' };

// The string and XML resources are in modules/almari-system-entry.
const WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [500, 600, 800, 900].map((weight) => `./assets/fonts/archivo-${weight}.ttf` as const),
  widgets: [
    {
      name: 'AskWidget',
      label: '@string/almari_ask',
      minWidth: '250dp',
      minHeight: '40dp',
      targetCellWidth: 4,
      targetCellHeight: 1,
      resizeMode: 'horizontal',
      previewImage: './assets/images/ask-widget.png',
    },
    {
      name: 'StorageWidget',
      label: '@string/almari_storage',
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal',
      previewImage: './assets/images/storage-widget.png',
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

const withLauncherShortcuts: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    Object.assign(mainActivity, { 'meta-data': [{ $: SHORTCUTS_META_DATA }] });
    return modConfig;
  });

/** Declares the home-screen widgets and the launcher shortcuts. */
const withSystemEntry: ConfigPlugin = (config) =>
  withPlugins(config, [['react-native-android-widget', WIDGET_OPTIONS], withLauncherShortcuts]);

export default withSystemEntry;
