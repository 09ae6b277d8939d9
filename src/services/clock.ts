export interface Clock {
  /** Epoch milliseconds. The user can set this clock to any value. */
  now(): number;
  /** Milliseconds since an arbitrary origin. The date and time setting cannot move it. */
  getMonotonicTime(): number;
  /** Calls `callback` once after `delayMs`, and returns the function that cancels it. */
  schedule(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
