import type { AppServices } from '../../src/services/appServices';
import { browserFilePicker, browserUploader } from './fileTransfer';
import { browserBiometrics, browserScreenCapture } from './security';
import { browserSharing } from './sharing';

const backListeners: (() => void)[] = [];

/** Replacements for the native modules that a browser lacks. */
export const browserServices: Partial<AppServices> = {
  // Not encrypted: the preview only ever holds the stand-in's token.
  secureStore: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
  // Escape is the system back button.
  backButton: {
    subscribe(listener) {
      const handleKey = ({ key }: KeyboardEvent): void => {
        if (key === 'Escape' && backListeners.at(-1) === listener) listener();
      };
      backListeners.push(listener);
      addEventListener('keyup', handleKey, { capture: true });
      return () => {
        backListeners.splice(backListeners.indexOf(listener), 1);
        removeEventListener('keyup', handleKey, { capture: true });
      };
    },
    exitApp: () => location.reload(),
  },
  appearance: { setColorScheme: () => undefined },
  haptics: { play: () => undefined },
  biometrics: browserBiometrics,
  screenCapture: browserScreenCapture,
  filePicker: browserFilePicker,
  uploader: browserUploader,
  sharing: browserSharing,
};
