import { createRequestRecords, type LogRecord } from '../dev/server/routes/logs/logRecords';
import { convertLogRow, type LogEntry, type LogPage } from '../src/api/logs';
import { LOG_PAGE_SIZE } from '../src/sql/logs/logQueries';

type LogRow = Parameters<typeof convertLogRow>[1];

export function createLogEntry(id: string, timestampMs: number, fields: Partial<LogRow> = {}): LogEntry {
  const defaults = { severity: '', status: '200', method: 'GET', path: '/rest/v1/products', summary: '', message: '' };
  return convertLogRow('api', { id, timestamp_ms: timestampMs, level: 'info', ...defaults, ...fields });
}

/** The page that the platform returns for a window that holds `entries`. */
export function createLogPage(entries: LogEntry[], requestedAtMs: number): LogPage {
  const newestEntries = [...entries].sort((a, b) => b.timestampMs - a.timestampMs).slice(0, LOG_PAGE_SIZE);
  return { entries: newestEntries, isFull: newestEntries.length === LOG_PAGE_SIZE, requestedAtMs };
}

/** The stand-in's records of one GET request. */
export function createGetRecords(path: string, timestampMs: number, status = 200): LogRecord[] {
  return createRequestRecords({ method: 'GET', path, status }, timestampMs);
}
