import { registerRootComponent } from 'expo';
import { SplashScreen } from 'expo-router';

import { AppRoot } from './AppRoot';
import type { AppServices } from './services/appServices';

export function registerApp(services: AppServices): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services} />);
}
