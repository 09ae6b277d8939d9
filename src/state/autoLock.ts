import { MINUTE_MS, SECOND_MS } from '../format/dates';
import type { AppServices } from '../services/appServices';
import type { Clock } from '../services/clock';
import type { LifecycleStatus } from '../services/device';
import { defineStore } from './defineStore';
import { cancelIdentityPrompt } from './identityCheck';
import { getLockConfig, loadLockConfig } from './lockConfig';
import { getLockStatusStore } from './lockStatus';

const MIN_TRANSIENT_DELAY_MS = MINUTE_MS;
const CLOCK_DRIFT_TOLERANCE_MS = 2 * SECOND_MS;

interface Timestamp {
  wallTime: number;
  monotonicTime: number;
}

/** A period out of the foreground. */
interface Absence {
  start: Timestamp;
  /** True while its only causes are the app's own system prompt or an overlay such as Control Center. */
  isTransient: boolean;
}

interface AutoLockState {
  absence: Absence | null;
  /** False until the first unlock of this launch. No screen is mounted before it. */
  hasUnlocked: boolean;
  /** Number of times that an absence locked the app. */
  lockCount: number;
}

const { getStore, useSelector } = defineStore<AutoLockState>({ absence: null, hasUnlocked: false, lockCount: 0 });

export const useAutoLockState = useSelector;

function getTimestamp(clock: Clock): Timestamp {
  return { wallTime: clock.now(), monotonicTime: clock.getMonotonicTime() };
}

/** The wall clock can be turned back and Expo Go's monotonic clock stops during sleep, so each one checks the other. */
function hasDelayElapsed(start: Timestamp, end: Timestamp, delayMs: number): boolean {
  const wallElapsedMs = end.wallTime - start.wallTime;
  const monotonicElapsedMs = end.monotonicTime - start.monotonicTime;
  const wasClockTurnedBack = wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockTurnedBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= delayMs;
}

function recordAbsence(services: AppServices, status: LifecycleStatus): void {
  const isTransient = status === 'inactive' || getLockStatusStore(services).getState().systemPromptCount > 0;
  getStore(services).setState(({ absence }) => ({
    absence: {
      start: absence?.start ?? getTimestamp(services.clock),
      isTransient: isTransient && (absence?.isTransient ?? true),
    },
  }));
}

function shouldLockAfter(services: AppServices, { start, isTransient }: Absence): boolean {
  const { mode, autoLockSec } = getLockConfig(services);
  const delayMs = Math.max(autoLockSec * SECOND_MS, isTransient ? MIN_TRANSIENT_DELAY_MS : 0);
  return mode !== 'none' && hasDelayElapsed(start, getTimestamp(services.clock), delayMs);
}

function endAbsence(services: AppServices): void {
  const store = getStore(services);
  const { absence, lockCount } = store.getState();
  if (absence && shouldLockAfter(services, absence)) {
    getLockStatusStore(services).setState({ isLocked: true });
    store.setState({ lockCount: lockCount + 1 });
    cancelIdentityPrompt(services);
  }
  store.setState({ absence: null });
}

/** Loads the lock's settings, and locks the app if a lock is set. */
export async function initializeLock(services: AppServices): Promise<void> {
  await loadLockConfig(services);
  const isLocked = getLockConfig(services).mode !== 'none';
  getLockStatusStore(services).setState({ isLocked });
  getStore(services).setState({ hasUnlocked: !isLocked });
}

export function unlockApp(services: AppServices): void {
  getStore(services).setState(({ absence }) => ({
    hasUnlocked: true,
    // A biometric prompt resolves before the app is active again, and the time spent in it must not lock anew.
    absence: absence && { ...absence, start: getTimestamp(services.clock) },
  }));
  getLockStatusStore(services).setState({ isLocked: false });
}

/** Unmounts the screens behind the lock, with all that they hold in memory. */
export function unmountLockedScreens(services: AppServices): void {
  getStore(services).setState({ hasUnlocked: false });
}

/** Locks the app when it returns after the auto-lock delay. Returns its stop function. */
export function startAutoLock(services: AppServices): () => void {
  return services.lifecycle.subscribe((status) =>
    status === 'active' ? endAbsence(services) : recordAbsence(services, status),
  );
}
