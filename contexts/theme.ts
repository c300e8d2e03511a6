import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for the style sheet that `createStyles` gives in the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
