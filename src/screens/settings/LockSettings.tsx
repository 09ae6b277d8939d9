import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ErrorBanner } from '../../components/ErrorBanner';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import type { Option } from '../../components/OptionSheet';
import { acceptsBiometrics, acceptsPin, type LockMode } from '../../persistence/lockConfig';
import { useServices } from '../../services/ServicesContext';
import { useLockConfig } from '../../state/lockConfig';
import { changeAutoLockDelay, changeLockMode, changePin } from './lockChanges';
import { OptionRow } from './OptionRow';

const MODE_OPTIONS: Option<LockMode>[] = [
  { value: 'none', label: 'Off', description: 'Anyone holding this phone can open Rowdeck' },
  { value: 'biometric', label: 'Biometrics', description: "Face or fingerprint, or the phone's passcode" },
  { value: 'pin', label: 'PIN', description: '4 to 8 digits, for Rowdeck only' },
  { value: 'both', label: 'Biometrics and PIN', description: 'Either one unlocks' },
];
const NO_BIOMETRICS = { isDisabled: true, description: "Set up biometrics in your phone's settings first" };

const DELAY_OPTIONS = [
  { value: 0, label: 'Immediately' },
  { value: 60, label: 'After 1 minute' },
  { value: 300, label: 'After 5 minutes' },
] as const;

const LOCK_FOOTER = Platform.select({
  android: 'The lock also hides Rowdeck in the app switcher and blocks screenshots.',
  default: 'The lock also hides Rowdeck in the app switcher.',
});

export function LockSettings(): ReactElement {
  const services = useServices();
  const { mode, autoLockSec } = useLockConfig();
  const { data: deviceSecurity = 'biometric' } = useQuery({
    queryKey: ['deviceSecurity'],
    queryFn: () => services.biometrics.getDeviceSecurity(),
    staleTime: 0,
  });
  const { mutate: runChange, error } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (change: () => Promise<void>) => change(),
  });
  const modeOptions = MODE_OPTIONS.map((option) =>
    acceptsBiometrics(option.value) && deviceSecurity !== 'biometric' ? { ...option, ...NO_BIOMETRICS } : option,
  );

  return (
    <>
      <Group hasIcons title="Security" footer={mode === 'none' ? undefined : LOCK_FOOTER}>
        <OptionRow
          icon="lock-closed-outline"
          title="App lock"
          options={modeOptions}
          value={mode}
          onChange={(nextMode) => runChange(() => changeLockMode(services, nextMode))}
        />
        {mode !== 'none' && (
          <OptionRow
            icon="timer-outline"
            title="Auto-lock"
            options={DELAY_OPTIONS}
            value={autoLockSec}
            onChange={(delaySec) => runChange(() => changeAutoLockDelay(services, delaySec))}
          />
        )}
        {acceptsPin(mode) && (
          <ListRow icon="keypad-outline" title="Change PIN" onPress={() => runChange(() => changePin(services))} />
        )}
      </Group>
      {error && <ErrorBanner error={error} />}
    </>
  );
}
