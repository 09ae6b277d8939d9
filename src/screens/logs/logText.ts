import { format } from 'date-fns/format';

import type { LogEntry } from '../../api/logs';
import { HOUR_MS, MINUTE_MS } from '../../format/dates';
import type { LogLevel, LogSource } from '../../sql/logs/logSources';
import type { ColorName } from '../../theme';

const MAX_ROW_TEXT_LENGTH = 160;
/** Characters before a match that still leave it visible on a narrow phone. A request has one line, a message two. */
const CONTEXT_LENGTHS = { request: 12, message: 28 };
const STATEMENT_PREFIX = /^(?:duration: [\d.]+ ms\s+)?(?:statement|(?:execute|parse|bind) [^:]*): /;

export const SOURCE_LABELS: Record<LogSource, string> = {
  api: 'API',
  postgres: 'Database',
  auth: 'Auth',
  storage: 'Storage',
  functions: 'Edge Functions',
};

export const LEVEL_LABELS: Record<LogLevel, string> = { info: 'Info', warn: 'Warn', error: 'Error' };

export const LEVEL_COLORS: Record<LogLevel, ColorName> = { info: 'onSurfaceMuted', warn: 'warning', error: 'error' };

export const LOOK_BACK_RANGES = [
  { durationMs: 15 * MINUTE_MS, label: 'Last 15 minutes', shortLabel: '15 min' },
  { durationMs: HOUR_MS, label: 'Last hour', shortLabel: '1 h' },
  { durationMs: 24 * HOUR_MS, label: 'Last 24 hours', shortLabel: '24 h' },
];

export type LookBackRange = (typeof LOOK_BACK_RANGES)[number];

export function formatClockTime(timeMs: number): string {
  return format(timeMs, 'HH:mm:ss');
}

function createSearchPattern(searchText: string): RegExp | null {
  const literal = searchText.trim().replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return literal === '' ? null : new RegExp(`(${literal})`, 'i');
}

/** Splits `text` around each literal match of `searchText`, in any letter case. Odd indexes hold the matches. */
export function splitByMatches(text: string, searchText: string): string[] {
  const pattern = createSearchPattern(searchText);
  return pattern ? text.split(pattern) : [text];
}

/** The text of a row: its summary, or the excerpt that shows why the entry matches `searchText`. */
export function getRowText(entry: LogEntry, searchText: string): string {
  const pattern = createSearchPattern(searchText);
  const isVisibleMatch = pattern?.test(`${entry.severity} ${entry.status} ${entry.method} ${entry.summary}`) ?? true;
  const text = isVisibleMatch || !pattern?.test(entry.message) ? entry.summary : entry.message;
  const matchIndex = pattern ? text.search(pattern) : -1;
  const startIndex = matchIndex - CONTEXT_LENGTHS[entry.status ? 'request' : 'message'];
  // The context starts at a word or a path segment, because part of a number would read as another number.
  const context = text.slice(startIndex, matchIndex).replace(/^[^\s/]*\s*/, '');
  const excerpt = startIndex > 0 ? `…${context}${text.slice(matchIndex)}` : text;
  return excerpt.replace(/\s+/g, ' ').slice(0, MAX_ROW_TEXT_LENGTH);
}

/** Separates the SQL of a logged statement from PostgreSQL's prefix. Returns null for any other message. */
export function parseLoggedStatement(message: string): { prefix: string; sql: string } | null {
  const prefix = STATEMENT_PREFIX.exec(message)?.[0];
  return prefix === undefined ? null : { prefix: prefix.slice(0, -': '.length), sql: message.slice(prefix.length) };
}
