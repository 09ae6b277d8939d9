import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const APP_SWITCHER_KEY = 'app-switcher';
const MAX_BLUR_INTENSITY = 1;

export interface ScreenCapture {
  /** Blocks screenshots and recordings until every `key` passed here is passed to `allow`. */
  prevent(key: string): Promise<void>;
  allow(key: string): Promise<void>;
  /** Hides the app's preview in the app switcher. Android can do that only by blocking screenshots too. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

export const expoScreenCapture: ScreenCapture = {
  prevent: (key) => preventScreenCaptureAsync(key),
  allow: (key) => allowScreenCaptureAsync(key),
  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
    }
    return isEnabled ? preventScreenCaptureAsync(APP_SWITCHER_KEY) : allowScreenCaptureAsync(APP_SWITCHER_KEY);
  },
};
