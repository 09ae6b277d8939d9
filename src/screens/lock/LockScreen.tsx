import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { acceptsBiometrics, acceptsPin } from '../../persistence/lockConfig';
import { useServices } from '../../services/ServicesContext';
import { unlockApp } from '../../state/autoLock';
import { useLockConfig } from '../../state/lockConfig';
import { DEVICE_FAILURE_MESSAGES, PIN_FALLBACK_MESSAGES } from './authenticationMessages';
import { EraseDataSheet } from './EraseDataSheet';
import { LockFrame } from './LockFrame';
import { PinVerification } from './PinVerification';
import { useBiometricUnlock } from './useBiometricUnlock';

export function LockScreen(): ReactElement {
  const services = useServices();
  const { mode } = useLockConfig();
  const { result, requestUnlock } = useBiometricUnlock(acceptsBiometrics(mode));
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);
  const openEraseSheet = (): void => setIsEraseSheetOpen(true);
  const biometricKey = { label: 'Use biometrics', icon: 'finger-print', onPress: requestUnlock } as const;

  return (
    <>
      {acceptsPin(mode) ? (
        <LockFrame title="Enter your PIN" action={{ label: 'Forgot PIN?', onPress: openEraseSheet }}>
          <PinVerification
            onSuccess={() => unlockApp(services)}
            actionKey={acceptsBiometrics(mode) ? biometricKey : undefined}
            warning={result && PIN_FALLBACK_MESSAGES[result]}
          />
        </LockFrame>
      ) : (
        <LockFrame
          title="Rowdeck is locked"
          message={(result && DEVICE_FAILURE_MESSAGES[result]) ?? "Use your face, fingerprint or phone's passcode."}
          action={{ label: "Can't unlock?", onPress: openEraseSheet }}
        >
          <Button label="Unlock" icon="finger-print" onPress={requestUnlock} />
        </LockFrame>
      )}
      {isEraseSheetOpen && <EraseDataSheet onClose={() => setIsEraseSheetOpen(false)} />}
    </>
  );
}
