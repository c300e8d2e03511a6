import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { DARK_THEME, LIGHT_THEME } from './constants/theme';

/** Permissions that the app template or a library declares and that no feature uses. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.CAMERA',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  // The manifest merger implies this for LiteRT's GPU library, whose manifest names no target API level.
  'android.permission.READ_PHONE_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Almari',
  slug: 'almari',
  scheme: 'almari',
  version: '1.0.0',
  platforms: ['android'],
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  android: {
    package: 'app.almari.files',
    versionCode: 1,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: LIGHT_THEME.colors.primaryContainer,
    },
    permissions: ['android.permission.MANAGE_EXTERNAL_STORAGE'],
    blockedPermissions: BLOCKED_PERMISSIONS,
    intentFilters: ['SEND', 'SEND_MULTIPLE'].map((action) => ({
      action,
      category: ['DEFAULT'],
      data: [{ mimeType: '*/*' }],
    })),
  },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 30 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: LIGHT_THEME.colors.background,
        dark: { backgroundColor: DARK_THEME.colors.primaryContainer },
      },
    ],
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-speech-recognition',
    './plugins/with-accent-color.ts',
    './plugins/with-data-extraction-rules.ts',
    './plugins/with-gradle-properties.ts',
    './plugins/with-library-patches.ts',
    './plugins/with-notifee.ts',
    './plugins/with-system-entry.ts',
  ],
};

export default config;
