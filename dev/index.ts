import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { phoneServices } from '../src/services/phoneServices';
import { createFakeBilling } from './billing.fake';
import { browserServices } from './browser/browserServices';
import { applyPreviewStyles } from './browser/previewStyles';
import { getStandInAddresses } from './standInAddresses';

declare global {
  /** Set by the browser tests, each of which has a stand-in of its own. */
  var rowdeckStandInUrl: string | undefined;
  /** Lets the screen benchmark navigate inside the running app. */
  var rowdeckRouter: typeof router;
}

const isBrowser = Platform.OS === 'web';
const isLivePlatform = process.env.EXPO_PUBLIC_PLATFORM === 'live';

function getStandInUrl(): string {
  const hostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return globalThis.rowdeckStandInUrl ?? `http://${hostname}:${process.env.EXPO_PUBLIC_STAND_IN_PORT}`;
}

const deviceServices = isBrowser ? { ...phoneServices, ...browserServices } : phoneServices;
if (isBrowser) applyPreviewStyles();
globalThis.rowdeckRouter = router;

registerApp({
  ...deviceServices,
  platform: isLivePlatform && !isBrowser ? phoneServices.platform : getStandInAddresses(getStandInUrl()),
  billing: createFakeBilling(deviceServices.clock, deviceServices.secureStore),
});
