import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export type DeviceSecurity = 'biometric' | 'passcode' | 'none';
export type AuthenticationResult = 'success' | 'cancelled' | 'locked_out' | 'unavailable';

export interface Biometrics {
  getDeviceSecurity(): Promise<DeviceSecurity>;
  authenticate(options: { reason: string; allowsPasscode: boolean }): Promise<AuthenticationResult>;
}

export const expoBiometrics: Biometrics = {
  async getDeviceSecurity() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometric';
  },
  async authenticate({ reason, allowsPasscode }) {
    const result = await authenticateAsync({
      promptMessage: reason,
      cancelLabel: 'Cancel',
      disableDeviceFallback: !allowsPasscode,
      // An empty label hides the iOS passcode button, which does nothing without the device fallback.
      fallbackLabel: allowsPasscode ? undefined : '',
    });
    if (result.success) return 'success';
    if (result.error === 'lockout') return 'locked_out';
    return ['not_enrolled', 'not_available', 'passcode_not_set'].includes(result.error) ? 'unavailable' : 'cancelled';
  },
};
