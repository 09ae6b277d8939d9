import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { formatQuantity } from '../../format/counts';
import { useCountdown } from '../../hooks/useCountdown';
import { useServices } from '../../services/ServicesContext';
import { MAX_PIN_ATTEMPT_COUNT, useLockConfig, useLockoutDeadline, verifyPin } from '../../state/lockConfig';
import { PinPad, type KeyProps } from './PinPad';

interface PinVerificationProps {
  onSuccess: () => void;
  actionKey?: KeyProps;
  /** Shown while there is no wrong PIN to report. */
  warning?: string;
}

/** The keypad that checks the stored PIN, with its attempt limit and countdown. */
export function PinVerification(props: PinVerificationProps): ReactElement {
  const lockoutDeadline = useLockoutDeadline();
  return <PinEntry key={lockoutDeadline} lockoutDeadline={lockoutDeadline} {...props} />;
}

function PinEntry({
  lockoutDeadline,
  onSuccess,
  actionKey,
  warning,
}: PinVerificationProps & { lockoutDeadline: number }): ReactElement {
  const services = useServices();
  const { pinLength, failedAttempts } = useLockConfig();
  const lockoutSecondCount = useCountdown(lockoutDeadline);
  const [pin, setPin] = useState('');

  async function changePin(nextPin: string): Promise<void> {
    const isVerifying = pin.length === pinLength;
    if (isVerifying) return;
    setPin(nextPin);
    if (nextPin.length < pinLength) return;

    if (await verifyPin(services, nextPin).finally(() => setPin(''))) return onSuccess();
    services.haptics.play('failure');
    AccessibilityInfo.announceForAccessibility('Wrong PIN');
  }

  function getWarning(): string | undefined {
    if (lockoutSecondCount > 0) return `Too many wrong PINs. Try again in ${lockoutSecondCount} s.`;
    if (failedAttempts === 0) return warning;
    return `Wrong PIN. ${formatQuantity(MAX_PIN_ATTEMPT_COUNT - failedAttempts, 'try', 'tries')} left.`;
  }

  return (
    <PinPad
      pin={pin}
      onChange={changePin}
      dotCount={pinLength}
      warning={getWarning()}
      isDisabled={lockoutSecondCount > 0}
      actionKey={actionKey}
    />
  );
}
