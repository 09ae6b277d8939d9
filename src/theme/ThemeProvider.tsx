import Ionicons from '@expo/vector-icons/Ionicons';
import { DefaultTheme as DefaultNavigationTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import { ThemeContext, themes, type Theme } from './theme';
import { fontFamily } from './typography';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} />,
};

function createPaperTheme({ scheme, colors }: Theme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { sheetSurface } = colors;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fontFamily.regular, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      ...colors,
      elevation: { ...base.colors.elevation, level1: sheetSurface, level2: sheetSurface, level3: sheetSurface },
    },
  };
}

interface ThemeProviderProps {
  scheme: Theme['scheme'];
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const theme = themes[scheme];
  const navigationTheme = {
    ...DefaultNavigationTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultNavigationTheme.colors, background: theme.colors.background },
  };

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={createPaperTheme(theme)} settings={paperSettings}>
        <NavigationThemeProvider value={navigationTheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </NavigationThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
}
