import { acceptsBiometrics, acceptsPin, type PinLockMode } from '../persistence/lockConfig';
import type { AppServices } from '../services/appServices';
import type { AuthenticationResult } from '../services/biometrics';
import { defineStore } from './defineStore';
import { getLockConfig, resetPinAttempts } from './lockConfig';
import { getLockStatusStore, runSystemPrompt } from './lockStatus';

type PromptRequest =
  | { kind: 'verify_pin'; message: string }
  /** The prompt stores the new PIN together with `mode`. */
  | { kind: 'create_pin'; message: string; mode: PinLockMode }
  | { kind: 'failure'; result: 'locked_out' | 'unavailable' };

export type IdentityPrompt = PromptRequest & { settle: (isSuccessful: boolean) => void };

const { getStore, useSelector } = defineStore<{ prompt: IdentityPrompt | null }>({ prompt: null });

export function useIdentityPrompt(): IdentityPrompt | null {
  return useSelector((state) => state.prompt);
}

export function cancelIdentityPrompt(services: AppServices): void {
  getStore(services).getState().prompt?.settle(false);
}

/** Resolves with false at once while the app is locked or another prompt is open. */
export function showIdentityPrompt(services: AppServices, request: PromptRequest): Promise<boolean> {
  const store = getStore(services);
  if (store.getState().prompt || getLockStatusStore(services).getState().isLocked) return Promise.resolve(false);

  return new Promise((resolve) => {
    function settle(isSuccessful: boolean): void {
      store.setState({ prompt: null });
      resolve(isSuccessful);
    }
    store.setState({ prompt: { ...request, settle } });
  });
}

/** Shows the system's prompt. Never rejects. */
export async function authenticateWithDevice(
  services: AppServices,
  options: { reason: string; allowsPasscode: boolean },
): Promise<AuthenticationResult> {
  const result = await runSystemPrompt(services, () => services.biometrics.authenticate(options)).catch(
    () => 'unavailable' as const,
  );
  if (result === 'success') await resetPinAttempts(services);
  return result;
}

/** The phone's passcode stands in for biometrics only when the lock has no PIN of its own. */
export function authenticateForLock(services: AppServices, reason: string): Promise<AuthenticationResult> {
  return authenticateWithDevice(services, { reason, allowsPasscode: !acceptsPin(getLockConfig(services).mode) });
}

/** Explains a `result` that is neither a success nor the user's own choice. */
export async function reportAuthenticationResult(
  services: AppServices,
  result: AuthenticationResult,
): Promise<boolean> {
  if (result === 'success' || result === 'cancelled') return result === 'success';
  return showIdentityPrompt(services, { kind: 'failure', result });
}

/** Asks for whatever unlocks the app. Resolves with true at once when no lock is set. */
export async function verifyLockOwner(services: AppServices, reason: string): Promise<boolean> {
  const { mode } = getLockConfig(services);
  if (mode === 'none') return true;
  if (mode === 'biometric') return reportAuthenticationResult(services, await authenticateForLock(services, reason));
  if (mode === 'both' && (await authenticateForLock(services, reason)) === 'success') return true;
  return showIdentityPrompt(services, { kind: 'verify_pin', message: reason });
}

/** Asks for biometrics or the phone's passcode, then for the app's PIN. Without any of them, it asks to set a PIN. */
export async function checkIdentity(services: AppServices, reason: string): Promise<boolean> {
  const { mode } = getLockConfig(services);

  if ((await services.biometrics.getDeviceSecurity()) !== 'none') {
    const result = await authenticateWithDevice(services, { reason, allowsPasscode: true });
    const hasFailed = result === 'locked_out' || result === 'unavailable';
    // Offering a new PIN after a failure would let anyone who fails the check pass it.
    if (!hasFailed || !acceptsPin(mode)) return reportAuthenticationResult(services, result);
  }

  if (acceptsPin(mode)) return showIdentityPrompt(services, { kind: 'verify_pin', message: reason });
  return showIdentityPrompt(services, {
    kind: 'create_pin',
    message: 'This phone has no screen lock, so secrets need a PIN. It will also lock Rowdeck.',
    mode: acceptsBiometrics(mode) ? 'both' : 'pin',
  });
}
