import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** `9 Jan` in the year of `nowMs`, otherwise `9 Jan 2026`. Local time. */
export function formatDate(timeMs: number, nowMs: number): string {
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

/** `9 Jan 2027, 14:02`. Local time. */
export function formatDateTime(timeMs: number): string {
  return format(timeMs, 'd MMM yyyy, HH:mm');
}

/** `just now`, `4 min ago`, `2 h ago`, then the date. A time after `nowMs` means a wrong clock and shows the date. */
export function formatAge(timeMs: number, nowMs: number): string {
  const ageMs = nowMs - timeMs;
  if (Math.abs(ageMs) < MINUTE_MS) return 'just now';
  if (ageMs < 0 || ageMs >= DAY_MS) return formatDate(timeMs, nowMs);
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  return `${Math.floor(ageMs / HOUR_MS)} h ago`;
}

/** `184 ms`, `2.4 s`, `3 min 5 s`, `2 h 10 min`. */
export function formatDuration(durationMs: number): string {
  if (durationMs < SECOND_MS) return `${Math.round(durationMs)} ms`;
  if (durationMs < MINUTE_MS) return `${(durationMs / SECOND_MS).toFixed(1)} s`;
  if (durationMs >= HOUR_MS) {
    return `${Math.floor(durationMs / HOUR_MS)} h ${Math.floor((durationMs % HOUR_MS) / MINUTE_MS)} min`;
  }
  return `${Math.floor(durationMs / MINUTE_MS)} min ${Math.floor((durationMs % MINUTE_MS) / SECOND_MS)} s`;
}
