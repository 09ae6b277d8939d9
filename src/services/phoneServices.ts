import AsyncStorage from '@react-native-async-storage/async-storage';

import { systemAppearance } from './appearance';
import type { AppServices } from './appServices';
import { storeBilling } from './billing';
import { expoBiometrics } from './biometrics';
import { expoClipboard, expoConnectivity, expoHaptics, systemBackButton, systemLifecycle } from './device';
import { expoFilePicker, expoUploader } from './fileTransfer';
import { expoHashing } from './hashing';
import { phoneClock } from './phoneClock';
import { supabaseAddresses } from './platformAddresses';
import { expoScreenCapture } from './screenCapture';
import { expoSharing } from './sharing';
import { createExpoDatabase, expoSecureStore } from './stores';

export const phoneServices: AppServices = {
  platform: supabaseAddresses,
  fetch: (input, init) => fetch(input, init),
  clock: phoneClock,
  secureStore: expoSecureStore,
  cacheStore: AsyncStorage,
  database: createExpoDatabase('rowdeck.db'),
  connectivity: expoConnectivity,
  lifecycle: systemLifecycle,
  backButton: systemBackButton,
  clipboard: expoClipboard,
  appearance: systemAppearance,
  haptics: expoHaptics,
  hashing: expoHashing,
  billing: storeBilling,
  biometrics: expoBiometrics,
  screenCapture: expoScreenCapture,
  filePicker: expoFilePicker,
  uploader: expoUploader,
  sharing: expoSharing,
};
