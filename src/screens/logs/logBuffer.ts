import type { LogEntry, LogPage } from '../../api/logs';
import { DAY_MS, MINUTE_MS } from '../../format/dates';
import { LOG_PAGE_SIZE } from '../../sql/logs/logQueries';

/** A buffer larger than a page would silently lack the late entries that arrive behind a full page of newer ones. */
export const BUFFER_CAPACITY = LOG_PAGE_SIZE;
/** Entries are ingested late, so each poll reads this much of the previous window again. */
export const OVERLAP_MS = 2 * MINUTE_MS;
const FIRST_WINDOW_MS = 5 * MINUTE_MS;
/** The longest interruption that one request, with its overlap and rounding, can cover. */
const MAX_CATCH_UP_MS = DAY_MS - OVERLAP_MS - 2 * MINUTE_MS;

/** Entries older than `timestampMs`, down to the next held entry, may be missing. */
export interface LogGap {
  id: string;
  timestampMs: number;
}

export interface LogBuffer {
  /** Newest first. An entry object is never replaced, so its row does not render again. */
  entries: readonly LogEntry[];
  /** Newest first. */
  gaps: readonly LogGap[];
  /** Cleared entries stay in `entries`, hidden, so that the next overlap recognizes them. */
  clearedIds: ReadonlySet<string>;
  /** The platform's time of the last poll; null before the first. */
  polledAtMs: number | null;
}

export const EMPTY_BUFFER: LogBuffer = { entries: [], gaps: [], clearedIds: new Set(), polledAtMs: null };

/** The id breaks ties, so that the order does not depend on the order of arrival. */
function compareNewestFirst(a: LogEntry, b: LogEntry): number {
  return b.timestampMs - a.timestampMs || (a.id < b.id ? 1 : -1);
}

function getResumableBuffer(buffer: LogBuffer, nowMs: number): LogBuffer {
  return nowMs - (buffer.polledAtMs ?? nowMs) > MAX_CATCH_UP_MS ? EMPTY_BUFFER : buffer;
}

export function getPollStartMs(buffer: LogBuffer, nowMs: number): number {
  const { polledAtMs } = getResumableBuffer(buffer, nowMs);
  return polledAtMs === null ? nowMs - FIRST_WINDOW_MS : Math.min(polledAtMs, nowMs) - OVERLAP_MS;
}

function findGap(buffer: LogBuffer, page: LogPage): LogGap | null {
  const oldestEntry = page.entries.at(-1);
  if (!page.isFull || !oldestEntry || buffer.polledAtMs === null) return null;
  const newestHeldMs = buffer.entries[0]?.timestampMs ?? -Infinity;
  return oldestEntry.timestampMs > newestHeldMs
    ? { id: `gap-${oldestEntry.id}`, timestampMs: oldestEntry.timestampMs }
    : null;
}

/** Adds the entries of `page` that are not held yet. A buffer too old to catch up with starts again. */
export function mergePage(previousBuffer: LogBuffer, page: LogPage): LogBuffer {
  const buffer = getResumableBuffer(previousBuffer, page.requestedAtMs);
  const knownIds = new Set(buffer.entries.map(({ id }) => id));
  const newEntries: LogEntry[] = [];
  for (const entry of page.entries) {
    if (!knownIds.has(entry.id)) newEntries.push(entry);
    knownIds.add(entry.id);
  }
  if (newEntries.length === 0) return { ...buffer, polledAtMs: page.requestedAtMs };

  const entries = [...newEntries, ...buffer.entries].sort(compareNewestFirst).slice(0, BUFFER_CAPACITY);
  const oldestHeldMs = entries.at(-1)?.timestampMs ?? Infinity;
  const newGap = findGap(buffer, page);
  const heldGaps = buffer.gaps.filter((gap) => gap.timestampMs >= oldestHeldMs);
  return { ...buffer, entries, gaps: newGap ? [newGap, ...heldGaps] : heldGaps, polledAtMs: page.requestedAtMs };
}

export function clearBuffer(buffer: LogBuffer): LogBuffer {
  return { ...buffer, gaps: [], clearedIds: new Set(buffer.entries.map(({ id }) => id)) };
}
