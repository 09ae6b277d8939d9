import { SECOND_MS } from '../format/dates';
import {
  acceptsPin,
  DEFAULT_LOCK_CONFIG,
  readLockConfig,
  writeLockConfig,
  type LockConfig,
  type LockMode,
} from '../persistence/lockConfig';
import type { AppServices } from '../services/appServices';
import { defineStore } from './defineStore';

export const MAX_PIN_ATTEMPT_COUNT = 5;
const PIN_LOCKOUT_MS = 30 * SECOND_MS;
const SALT_BYTE_COUNT = 16;

const NO_PIN = { pinHash: null, pinSalt: null, pinLength: 0 };
const NO_FAILED_ATTEMPTS = { failedAttempts: 0, lockedUntil: null };

const { getStore, useSelector } = defineStore({
  config: DEFAULT_LOCK_CONFIG,
  /** `config.lockedUntil` on the monotonic clock, which the date and time setting cannot move. */
  lockoutDeadline: 0,
});

export function getLockConfig(services: AppServices): LockConfig {
  return getStore(services).getState().config;
}

export function useLockConfig(): LockConfig {
  return useSelector((state) => state.config);
}

export function useLockoutDeadline(): number {
  return useSelector((state) => state.lockoutDeadline);
}

function getLockoutDeadline({ clock }: AppServices, lockedUntil: string | null): number {
  if (lockedUntil === null) return 0;
  // The upper bound applies when the clock was turned back.
  return clock.getMonotonicTime() + Math.min(Date.parse(lockedUntil) - clock.now(), PIN_LOCKOUT_MS);
}

function applyLockConfig(services: AppServices, config: LockConfig): void {
  getStore(services).setState({ config, lockoutDeadline: getLockoutDeadline(services, config.lockedUntil) });
}

export async function loadLockConfig(services: AppServices): Promise<void> {
  applyLockConfig(services, await readLockConfig(services));
}

async function updateLockConfig(services: AppServices, changes: Partial<LockConfig>): Promise<void> {
  const config = { ...getLockConfig(services), ...changes };
  await writeLockConfig(services, config);
  applyLockConfig(services, config);
}

function computePinHash({ hashing }: AppServices, pinSalt: string | null, pin: string): Promise<string> {
  return hashing.computeSha256(`${pinSalt}:${pin}`);
}

async function createPinFields(services: AppServices, pin: string): Promise<Partial<LockConfig>> {
  const saltBytes = services.hashing.createRandomBytes(SALT_BYTE_COUNT);
  const pinSalt = Array.from(saltBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return { pinSalt, pinHash: await computePinHash(services, pinSalt, pin), pinLength: pin.length };
}

/** A `mode` that accepts a PIN keeps the stored one unless `newPin` is given. Any other `mode` deletes it. */
export async function setLockMode(services: AppServices, mode: LockMode, newPin?: string): Promise<void> {
  const newPinFields = newPin === undefined ? {} : await createPinFields(services, newPin);
  await updateLockConfig(services, { mode, ...NO_FAILED_ATTEMPTS, ...(acceptsPin(mode) ? newPinFields : NO_PIN) });
}

export function setAutoLockDelay(services: AppServices, autoLockSec: LockConfig['autoLockSec']): Promise<void> {
  return updateLockConfig(services, { autoLockSec });
}

/** Never rejects: a failed write must not keep a verified owner out. */
export async function resetPinAttempts(services: AppServices): Promise<void> {
  const { failedAttempts, lockedUntil } = getLockConfig(services);
  if (failedAttempts === 0 && lockedUntil === null) return;
  await updateLockConfig(services, NO_FAILED_ATTEMPTS).catch(() => undefined);
}

async function recordFailedAttempt(services: AppServices): Promise<void> {
  const previousConfig = getLockConfig(services);
  const failedAttempts = (previousConfig.failedAttempts + 1) % MAX_PIN_ATTEMPT_COUNT;
  const lockedUntil = failedAttempts === 0 ? new Date(services.clock.now() + PIN_LOCKOUT_MS).toISOString() : null;
  const config = { ...previousConfig, failedAttempts, lockedUntil };

  // The attempt is stored before the screen reveals its result, and counts in memory even when storing fails.
  await writeLockConfig(services, config).catch(() => undefined);
  applyLockConfig(services, config);
}

/** Counts a wrong `pin`. During a lockout it resolves with false without comparing. */
export async function verifyPin(services: AppServices, pin: string): Promise<boolean> {
  const { config, lockoutDeadline } = getStore(services).getState();
  if (services.clock.getMonotonicTime() < lockoutDeadline) return false;

  const isMatch = (await computePinHash(services, config.pinSalt, pin)) === config.pinHash;
  await (isMatch ? resetPinAttempts(services) : recordFailedAttempt(services));
  return isMatch;
}
