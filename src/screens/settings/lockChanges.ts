import { acceptsBiometrics, acceptsPin, type LockConfig, type LockMode } from '../../persistence/lockConfig';
import type { AppServices } from '../../services/appServices';
import {
  authenticateWithDevice,
  reportAuthenticationResult,
  showIdentityPrompt,
  verifyLockOwner,
} from '../../state/identityCheck';
import { getLockConfig, setAutoLockDelay, setLockMode } from '../../state/lockConfig';

const NEW_PIN_MESSAGE = 'If you forget it, you will have to erase Rowdeck and add your tokens again.';

/** A lock must not depend on biometrics that have never worked for this app. */
async function testBiometrics(services: AppServices): Promise<boolean> {
  const result = await authenticateWithDevice(services, { reason: 'Turn on biometric unlock', allowsPasscode: false });
  return reportAuthenticationResult(services, result);
}

export async function changeLockMode(services: AppServices, mode: LockMode): Promise<void> {
  const currentMode = getLockConfig(services).mode;
  if (!(await verifyLockOwner(services, mode === 'none' ? 'Turn off the lock' : 'Change the lock'))) return;
  if (acceptsBiometrics(mode) && !acceptsBiometrics(currentMode) && !(await testBiometrics(services))) return;

  if (acceptsPin(mode) && !acceptsPin(currentMode)) {
    await showIdentityPrompt(services, { kind: 'create_pin', message: NEW_PIN_MESSAGE, mode });
  } else {
    await setLockMode(services, mode);
  }
}

export async function changePin(services: AppServices): Promise<void> {
  const { mode } = getLockConfig(services);
  if (acceptsPin(mode) && (await verifyLockOwner(services, 'Change your PIN'))) {
    await showIdentityPrompt(services, { kind: 'create_pin', message: NEW_PIN_MESSAGE, mode });
  }
}

export async function changeAutoLockDelay(
  services: AppServices,
  autoLockSec: LockConfig['autoLockSec'],
): Promise<void> {
  if (await verifyLockOwner(services, 'Change when Rowdeck locks')) await setAutoLockDelay(services, autoLockSec);
}
