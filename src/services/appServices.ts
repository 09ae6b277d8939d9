import type { NativeAppearance } from './appearance';
import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { AppLifecycle, BackButton, Clipboard, Connectivity, Haptics } from './device';
import type { FilePicker, Uploader } from './fileTransfer';
import type { Hashing } from './hashing';
import type { PlatformAddresses } from './platformAddresses';
import type { ScreenCapture } from './screenCapture';
import type { Sharing } from './sharing';
import type { KeyValueStore, LocalDatabase } from './stores';

/** Everything that the app needs from outside. An entry point hands in one implementation of each. */
export interface AppServices {
  platform: PlatformAddresses;
  fetch: typeof fetch;
  clock: Clock;
  secureStore: KeyValueStore;
  cacheStore: KeyValueStore;
  database: LocalDatabase;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  backButton: BackButton;
  clipboard: Clipboard;
  appearance: NativeAppearance;
  haptics: Haptics;
  hashing: Hashing;
  billing: Billing;
  biometrics: Biometrics;
  screenCapture: ScreenCapture;
  filePicker: FilePicker;
  uploader: Uploader;
  sharing: Sharing;
}
