// The node:timers functions keep real time while a test replaces the global ones.
import { clearTimeout, setTimeout } from 'node:timers';

interface Timers {
  wait: (durationMs: number) => Promise<void>;
  /** Resolves every pending and future wait at once. */
  close: () => void;
}

export function createTimers(): Timers {
  const pendingWaits = new Set<() => void>();
  let isClosed = false;

  return {
    wait: (durationMs) =>
      new Promise((resolve) => {
        const finishWait = (): void => {
          clearTimeout(timer);
          pendingWaits.delete(finishWait);
          resolve();
        };
        const timer = setTimeout(finishWait, isClosed ? 0 : durationMs);
        pendingWaits.add(finishWait);
      }),
    close() {
      isClosed = true;
      for (const finishWait of pendingWaits) finishWait();
    },
  };
}
