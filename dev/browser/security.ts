import type { Biometrics } from '../../src/services/biometrics';
import type { ScreenCapture } from '../../src/services/screenCapture';

/** A phone whose biometric check always succeeds. */
export const browserBiometrics: Biometrics = {
  getDeviceSecurity: async () => 'biometric',
  authenticate: async () => 'success',
};

/** A browser cannot block screenshots. */
export const browserScreenCapture: ScreenCapture = {
  prevent: async () => undefined,
  allow: async () => undefined,
  setAppSwitcherProtection: async () => undefined,
};
