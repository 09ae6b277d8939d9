import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { LockFrame } from './LockFrame';
import { PinPad } from './PinPad';

const MIN_PIN_LENGTH = 4;
const MAX_PIN_LENGTH = 8;

interface PinCreationScreenProps {
  message: string;
  savePin: (pin: string) => Promise<void>;
  onCancel: () => void;
}

/** Asks for a new PIN twice. */
export function PinCreationScreen({ message, savePin, onCancel }: PinCreationScreenProps): ReactElement {
  const { haptics } = useServices();
  const [pin, setPin] = useState('');
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [warning, setWarning] = useState<string>();

  function askForRepetition(): void {
    setChosenPin(pin);
    setPin('');
    setWarning(undefined);
  }

  function restartEntry(cause: string): void {
    haptics.play('failure');
    AccessibilityInfo.announceForAccessibility(cause);
    setWarning(cause);
    setChosenPin(null);
    setPin('');
  }

  function changeRepeatedPin(repeatedPin: string, expectedPin: string): void {
    const isSaving = pin === expectedPin;
    if (isSaving) return;
    setPin(repeatedPin);
    if (repeatedPin.length < expectedPin.length) return;

    if (repeatedPin !== expectedPin) restartEntry("The PINs didn't match. Choose one again.");
    else savePin(expectedPin).catch(() => restartEntry("Couldn't save the PIN. Try again."));
  }

  return (
    <LockFrame
      title={chosenPin === null ? 'Set a PIN' : 'Repeat your PIN'}
      message={message}
      action={{ label: 'Cancel', onPress: onCancel }}
      onBack={onCancel}
    >
      {chosenPin === null ? (
        <PinPad
          pin={pin}
          onChange={(nextPin) => setPin(nextPin.slice(0, MAX_PIN_LENGTH))}
          dotCount={Math.max(pin.length, MIN_PIN_LENGTH)}
          warning={warning}
          hint={`Enter ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits, then tap the arrow.`}
          actionKey={{
            label: 'Continue',
            icon: 'arrow-forward-circle',
            isDisabled: pin.length < MIN_PIN_LENGTH,
            onPress: askForRepetition,
          }}
        />
      ) : (
        <PinPad pin={pin} onChange={(nextPin) => changeRepeatedPin(nextPin, chosenPin)} dotCount={chosenPin.length} />
      )}
    </LockFrame>
  );
}
