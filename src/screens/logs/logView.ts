import type { LogEntry } from '../../api/logs';
import type { LogFilter, LogLevel } from '../../sql/logs/logSources';
import type { LogBuffer, LogGap } from './logBuffer';

export type LevelCounts = Record<LogLevel, number>;
export type LogItem = LogEntry | LogGap;

export interface LogView {
  /** The entries that match the filter, newest first. */
  entries: LogEntry[];
  /** Counts of the entries that match the search, whatever the selected level. */
  levelCounts: LevelCounts;
}

export function isLogEntry(item: LogItem): item is LogEntry {
  return 'level' in item;
}

export function filterBuffer(buffer: Pick<LogBuffer, 'entries' | 'clearedIds'>, filter: LogFilter): LogView {
  const searchText = filter.searchText.trim().toLowerCase();
  const entries: LogEntry[] = [];
  const levelCounts = { info: 0, warn: 0, error: 0 };
  for (const entry of buffer.entries) {
    if (buffer.clearedIds.has(entry.id) || !entry.searchedText.includes(searchText)) continue;
    levelCounts[entry.level] += 1;
    if (filter.level === null || entry.level === filter.level) entries.push(entry);
  }
  return { entries, levelCounts };
}

/** Puts each gap after the entries that are at least as new. Gaps stay under any filter: they may hide a match. */
export function insertGaps(entries: readonly LogEntry[], gaps: readonly LogGap[]): LogItem[] {
  const items: LogItem[] = [...entries];
  for (const gap of gaps) {
    const index = items.findIndex((item) => item.timestampMs < gap.timestampMs);
    items.splice(index === -1 ? items.length : index, 0, gap);
  }
  return items;
}

/** Counts the entries of `liveBuffer` that match `filter` and are not in `frozenBuffer`. */
export function countNewEntries(liveBuffer: LogBuffer, frozenBuffer: LogBuffer, filter: LogFilter): number {
  if (liveBuffer.entries === frozenBuffer.entries) return 0;
  const frozenIds = new Set(frozenBuffer.entries.map(({ id }) => id));
  return filterBuffer(liveBuffer, filter).entries.filter(({ id }) => !frozenIds.has(id)).length;
}

/** Divides the time span of `entries` (newest first) into `bucketCount` equal parts, oldest first. */
export function computeHistogram(entries: readonly LogEntry[], bucketCount: number): LevelCounts[] {
  const buckets = Array.from({ length: bucketCount }, () => ({ info: 0, warn: 0, error: 0 }));
  const endMs = entries[0]?.timestampMs ?? 0;
  const spanMs = endMs - (entries.at(-1)?.timestampMs ?? 0) + 1;
  for (const { timestampMs, level } of entries) {
    const bucket = buckets[bucketCount - 1 - Math.floor(((endMs - timestampMs) / spanMs) * bucketCount)];
    if (bucket) bucket[level] += 1;
  }
  return buckets;
}
