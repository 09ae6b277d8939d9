import type { ReactElement } from 'react';

import { useServices } from '../../services/ServicesContext';
import type { IdentityPrompt } from '../../state/identityCheck';
import { setLockMode } from '../../state/lockConfig';
import { DEVICE_FAILURE_MESSAGES } from './authenticationMessages';
import { LockFrame } from './LockFrame';
import { PinCreationScreen } from './PinCreationScreen';
import { PinVerification } from './PinVerification';

export function IdentityPromptScreen({ prompt }: { prompt: IdentityPrompt }): ReactElement {
  const services = useServices();
  const cancelPrompt = (): void => prompt.settle(false);

  switch (prompt.kind) {
    case 'verify_pin':
      return (
        <LockFrame
          title="Enter your PIN"
          message={prompt.message}
          action={{ label: 'Cancel', onPress: cancelPrompt }}
          onBack={cancelPrompt}
        >
          <PinVerification onSuccess={() => prompt.settle(true)} />
        </LockFrame>
      );
    case 'create_pin':
      return (
        <PinCreationScreen
          message={prompt.message}
          savePin={(pin) => setLockMode(services, prompt.mode, pin).then(() => prompt.settle(true))}
          onCancel={cancelPrompt}
        />
      );
    case 'failure':
      return (
        <LockFrame
          title="Couldn't check it's you"
          message={DEVICE_FAILURE_MESSAGES[prompt.result]}
          action={{ label: 'Go back', onPress: cancelPrompt }}
          onBack={cancelPrompt}
        />
      );
  }
}
