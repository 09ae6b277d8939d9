import { z } from 'zod';

import type { AppServices } from '../services/appServices';
import { getSecureRecords } from './secureRecords';

const RECORD_KEY = 'lock';

const lockConfigSchema = z.object({
  mode: z.enum(['none', 'biometric', 'pin', 'both']),
  pinHash: z.string().nullable(),
  pinSalt: z.string().nullable(),
  /** The keypad submits after this many digits. 0 without a PIN. */
  pinLength: z.number(),
  autoLockSec: z.literal([0, 60, 300]),
  failedAttempts: z.number(),
  lockedUntil: z.string().nullable(),
});

export type LockConfig = z.infer<typeof lockConfigSchema>;
export type LockMode = LockConfig['mode'];
export type PinLockMode = Extract<LockMode, 'pin' | 'both'>;

export const DEFAULT_LOCK_CONFIG: LockConfig = {
  mode: 'none',
  pinHash: null,
  pinSalt: null,
  pinLength: 0,
  autoLockSec: 60,
  failedAttempts: 0,
  lockedUntil: null,
};

export function acceptsPin(mode: LockMode): mode is PinLockMode {
  return mode === 'pin' || mode === 'both';
}

export function acceptsBiometrics(mode: LockMode): boolean {
  return mode === 'biometric' || mode === 'both';
}

export async function readLockConfig(services: AppServices): Promise<LockConfig> {
  return (await getSecureRecords(services).read(RECORD_KEY, lockConfigSchema)) ?? DEFAULT_LOCK_CONFIG;
}

export function writeLockConfig(services: AppServices, config: LockConfig): Promise<void> {
  return getSecureRecords(services).write(RECORD_KEY, config);
}
