import type { AuthenticationResult, Biometrics } from '../../src/services/biometrics';
import type { ScreenCapture } from '../../src/services/screenCapture';

const RESULT_KEY = 'fake-biometrics.result';

/** A phone whose biometric check succeeds, unless localStorage holds another result under `RESULT_KEY`. */
export const browserBiometrics: Biometrics = {
  getDeviceSecurity: async () => 'biometric',
  authenticate: async () => (localStorage.getItem(RESULT_KEY) as AuthenticationResult | null) ?? 'success',
};

/** A browser cannot block screenshots. */
export const browserScreenCapture: ScreenCapture = {
  prevent: async () => undefined,
  allow: async () => undefined,
  setAppSwitcherProtection: async () => undefined,
};
