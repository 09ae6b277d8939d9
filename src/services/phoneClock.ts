import { requireOptionalNativeModule } from 'expo';

import { systemClock, type Clock } from './clock';

// performance.now() stands still while the phone sleeps, which would let a turned-back date skip the lock.
// modules/boot-clock keeps counting. Expo Go does not include it.
const bootClock = requireOptionalNativeModule<{ getElapsedMs(): number }>('BootClock');

export const phoneClock: Clock = {
  ...systemClock,
  getMonotonicTime: () => bootClock?.getElapsedMs() ?? systemClock.getMonotonicTime(),
};
