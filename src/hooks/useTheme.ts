import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '../constants/theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
