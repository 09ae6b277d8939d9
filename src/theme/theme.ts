import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Colors;
}

export const themes: Record<Theme['scheme'], Theme> = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
};

export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the style sheet once per color scheme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(themes.dark)),
    light: StyleSheet.create(buildStyles(themes.light)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
