import { getLocales } from 'expo-localization';
import { AccessibilityInfo, Appearance, AppState, Linking } from 'react-native';

import type { AppEnvironment } from '@/lib/services/core/app-environment';

export const appEnvironment: AppEnvironment = {
  getLanguageTags: async () => getLocales().map((locale) => locale.languageTag),
  applyColorScheme: async (colorScheme) =>
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  isInForeground: async () => AppState.currentState === 'active',
  subscribeToForegroundChanges(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
  openAppSettings: () => Linking.openSettings(),
};
