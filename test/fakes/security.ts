import type { AuthenticationResult, DeviceSecurity } from '../../src/services/biometrics';

export function createFakeBiometrics() {
  const biometrics = {
    deviceSecurity: 'biometric' as DeviceSecurity,
    result: 'success' as AuthenticationResult,
    getDeviceSecurity: async (): Promise<DeviceSecurity> => biometrics.deviceSecurity,
    authenticate: jest.fn(async (): Promise<AuthenticationResult> => biometrics.result),
  };
  return biometrics;
}

export function createFakeScreenCapture() {
  const activeKeys = new Set<string>();
  return {
    isPrevented: () => activeKeys.size > 0,
    prevent: async (key: string) => void activeKeys.add(key),
    allow: async (key: string) => void activeKeys.delete(key),
    setAppSwitcherProtection: jest.fn(async () => undefined),
  };
}
