import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';

import type { AuthenticationResult } from '../../services/biometrics';
import { useServices } from '../../services/ServicesContext';
import { unlockApp } from '../../state/autoLock';
import { authenticateForLock } from '../../state/identityCheck';

interface BiometricUnlock {
  result: AuthenticationResult | undefined;
  requestUnlock: () => void;
}

/** With `shouldPrompt`, it shows the system's prompt once by itself, as soon as the app is in the foreground. */
export function useBiometricUnlock(shouldPrompt: boolean): BiometricUnlock {
  const services = useServices();
  const isActive = useSyncExternalStore(services.lifecycle.subscribe, services.lifecycle.getStatus) === 'active';
  const hasPromptedRef = useRef(false);
  const [result, setResult] = useState<AuthenticationResult>();

  function requestUnlock(): void {
    hasPromptedRef.current = true;
    void authenticateForLock(services, 'Unlock Rowdeck').then((nextResult) =>
      nextResult === 'success' ? unlockApp(services) : setResult(nextResult),
    );
  }

  const promptOnce = useEffectEvent(() => hasPromptedRef.current || requestUnlock());
  useEffect(() => {
    if (shouldPrompt && isActive) promptOnce();
  }, [shouldPrompt, isActive]);

  return { result, requestUnlock };
}
