import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, BackHandler } from 'react-native';

type Unsubscribe = () => void;

export interface Connectivity {
  /** Reports the current state and then every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export const expoConnectivity: Connectivity = {
  subscribe(listener) {
    const reportState = ({ isConnected }: { isConnected?: boolean }): void => listener(isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};

/** `inactive` is the iOS state under the app switcher or a system prompt. */
export type LifecycleStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus(): LifecycleStatus;
  subscribe(listener: (status: LifecycleStatus) => void): Unsubscribe;
}

function parseLifecycleStatus(appState: string | null): LifecycleStatus {
  return appState === 'inactive' || appState === 'background' ? appState : 'active';
}

export const systemLifecycle: AppLifecycle = {
  getStatus: () => parseLifecycleStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (appState) => listener(parseLifecycleStatus(appState)));
    return () => subscription.remove();
  },
};

export interface BackButton {
  /** The newest listener alone receives a press. Without listeners, the router handles it. */
  subscribe(listener: () => void): Unsubscribe;
  exitApp(): void;
}

export const systemBackButton: BackButton = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  exitApp: () => BackHandler.exitApp(),
};

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<unknown>;
}

export const expoClipboard: Clipboard = {
  readText: () => getStringAsync(),
  writeText: (text) => setStringAsync(text),
};

export interface Haptics {
  play(feedback: 'success' | 'failure' | 'selection'): void;
}

export const expoHaptics: Haptics = {
  play(feedback) {
    if (feedback === 'selection') void selectionAsync();
    else
      void notificationAsync(
        feedback === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
      );
  },
};
