import type { AuthenticationResult } from '../../services/biometrics';

type Messages = Partial<Record<AuthenticationResult, string>>;

/** For a failed biometric check that the app's PIN can replace. */
export const PIN_FALLBACK_MESSAGES: Messages = {
  locked_out: 'Too many biometric tries. Use your PIN.',
  unavailable: "Biometrics aren't available. Use your PIN.",
};

/** For a failed biometric check without a PIN to fall back on. */
export const DEVICE_FAILURE_MESSAGES: Messages = {
  locked_out: 'Too many tries. Lock your phone, unlock it with its passcode, and try again.',
  unavailable: "Biometrics aren't available. Turn them on in your phone's settings, and try again.",
};
