import Ionicons from '@expo/vector-icons/Ionicons';
import { DefaultTheme as DefaultNavigationTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { configureFonts, PaperProvider } from 'react-native-paper';

import { ThemeContext, themes, type Theme } from './theme';
import { fontFamily } from './typography';

type PaperProviderProps = ComponentProps<typeof PaperProvider>;

const paperSettings: PaperProviderProps['settings'] = {
  icon: ({ name, color, size }) => <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} />,
};

// Paper's Babel plugin cannot rewrite an import of its default themes, which would bundle the whole library.
function createPaperTheme({ scheme, colors }: Theme): PaperProviderProps['theme'] {
  return {
    dark: scheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: fontFamily.regular, fontWeight: '400', letterSpacing: 0 } }),
    colors,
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
