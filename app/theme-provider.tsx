import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { useRuntime } from '@/contexts/runtime';
import { ThemeContext } from '@/contexts/theme';
import { useSettings } from '@/hooks/use-settings';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { appEnvironment } = useRuntime().services;
  const systemScheme = useColorScheme();
  const themeSetting = useSettings().theme;
  const theme = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    void appEnvironment.applyColorScheme(themeSetting);
  }, [appEnvironment, themeSetting]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={{ dark: theme.isDark, colors: theme.colors }}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
