import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/empty-state';
import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { ThemeContext } from '@/contexts/theme';
import { createI18n } from '@/lib/i18n/create-i18n';
import { createFormatters } from '@/lib/i18n/formatters';

/** Replaces the whole app, providers included, so it follows the system's locale and colour scheme. */
export function FailureScreen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  const i18n = createI18n(locale);
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SafeAreaView style={{ flex: 1, backgroundColor: theme.colors.background }}>
          <EmptyState
            icon="inventory-2"
            accent="orange"
            cornerIcon="priority-high"
            title={i18n.t('errorTitle')}
            message={`${createFormatters(i18n, locale).formatError(error)} ${i18n.t('filesAreSafe')}`}
            action={{ label: i18n.t('retry'), onPress: onRetry }}
          />
        </SafeAreaView>
      </SafeAreaProvider>
    </ThemeContext>
  );
}
