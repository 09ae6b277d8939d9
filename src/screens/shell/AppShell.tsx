import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useServices } from '../../services/ServicesContext';
import { startConnectionMonitor } from '../../state/connectionMonitor';
import { startEntitlementMonitor } from '../../state/entitlement';
import { initializeApp } from '../../state/initializeApp';
import { usePreference } from '../../state/preferences';
import { getQueryClient } from '../../state/queryClient';
import { fontAssets } from '../../theme/fonts';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { FailureScreen } from './FailureScreen';

type StartupState = 'loading' | 'ready' | Error;

/** The app-wide providers. It keeps the splash screen up until the stored state is loaded. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const [startupState, setStartupState] = useState<StartupState>('loading');

  useEffect(() => {
    if (startupState === 'loading') {
      Promise.all([loadAsync(fontAssets), initializeApp(services)]).then(
        () => setStartupState('ready'),
        setStartupState,
      );
    } else {
      SplashScreen.hide();
    }
  }, [services, startupState]);

  useEffect(() => services.appearance.setColorScheme(appearance), [services, appearance]);

  const isReady = startupState === 'ready';
  useEffect(() => (isReady ? startConnectionMonitor(services) : undefined), [services, isReady]);
  useEffect(() => (isReady ? startEntitlementMonitor(services) : undefined), [services, isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <QueryClientProvider client={getQueryClient(services)}>
          <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
            {isReady && children}
            {typeof startupState !== 'string' && (
              <FailureScreen
                title="Couldn't open your saved data"
                message="Nothing was changed. Unlock your phone, check that Rowdeck is up to date, and try again."
                error={startupState}
                action={{ label: 'Try again', onPress: () => setStartupState('loading') }}
              />
            )}
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
