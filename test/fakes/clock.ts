import type { Clock } from '../../src/services/clock';

interface Timer {
  dueTime: number;
  callback: () => void;
  handle?: NodeJS.Timeout;
}

/** A clock that runs in real time and can also jump. */
export class FakeClock implements Clock {
  private elapsedOffsetMs = 0;
  private wallOffsetMs = 0;
  private readonly timers = new Set<Timer>();

  now = () => Date.now() + this.elapsedOffsetMs + this.wallOffsetMs;

  getMonotonicTime = () => Date.now() + this.elapsedOffsetMs;

  schedule = (callback: () => void, delayMs: number) => {
    const timer = { dueTime: this.getMonotonicTime() + delayMs, callback };
    this.timers.add(timer);
    this.armTimer(timer);
    return () => this.removeTimer(timer);
  };

  /** Lets `durationMs` pass at once. Each timer that is due fires once. */
  advance(durationMs: number) {
    this.elapsedOffsetMs += durationMs;
    const timers = [...this.timers].sort((a, b) => a.dueTime - b.dueTime);
    for (const timer of timers) {
      if (!this.timers.has(timer)) continue;
      if (timer.dueTime <= this.getMonotonicTime()) this.fireTimer(timer);
      else this.armTimer(timer);
    }
  }

  /** Changes the date and time setting, without any time passing. */
  shiftWallClock(offsetMs: number) {
    this.wallOffsetMs += offsetMs;
  }

  cancelTimers() {
    this.timers.forEach((timer) => this.removeTimer(timer));
  }

  private armTimer(timer: Timer) {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(
      () => this.fireTimer(timer),
      Math.max(0, timer.dueTime - this.getMonotonicTime()),
    ).unref();
  }

  private fireTimer(timer: Timer) {
    this.removeTimer(timer);
    timer.callback();
  }

  private removeTimer(timer: Timer) {
    clearTimeout(timer.handle);
    this.timers.delete(timer);
  }
}
