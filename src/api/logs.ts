import { z } from 'zod';

import { DAY_MS, MINUTE_MS } from '../format/dates';
import type { Clock } from '../services/clock';
import { buildLogDetailQuery, buildLogPageQuery, LOG_PAGE_SIZE } from '../sql/logs/logQueries';
import { LOG_LEVELS, type LogFilter, type LogLevel, type LogSource } from '../sql/logs/logSources';
import { parseAnalyticsRows } from './analyticsResponse';
import { ApiError } from './apiError';
import type { HttpResponse } from './http';
import type { ProjectClient } from './projectClient';
import { createRequestBudget } from './requestBudget';

const POLL_INTERVAL_MS = 5000;
/** Exceeds the request timeout, so that a slow response is not taken for a wrong clock. */
const CLOCK_TOLERANCE_MS = 30_000;

export interface LogEntry {
  id: string;
  source: LogSource;
  timestampMs: number;
  level: LogLevel;
  /** `severity`, `status` and `method` are empty when the entry has none. */
  severity: string;
  status: string;
  method: string;
  /** The path of a request, and otherwise the readable part of the message. */
  summary: string;
  /** The first MAX_FIELD_LENGTH characters. */
  message: string;
  /** The searchable fields in lower case. */
  searchedText: string;
}

export interface LogPage {
  entries: LogEntry[];
  /** True when the window may hold older entries than those returned. */
  isFull: boolean;
  /** The platform's time when the request was made. */
  requestedAtMs: number;
}

interface LogPageRequest {
  source: LogSource;
  filter?: LogFilter;
  /** Returns the start of the window, given the platform's time. */
  getStartMs: (nowMs: number) => number;
}

export interface LogDetail {
  message: string;
  attributes: Record<string, unknown>;
}

/** Reads one project's logs within a single rate limit budget. */
export interface LogReader {
  fetchPage(client: ProjectClient, request: LogPageRequest, signal?: AbortSignal): Promise<LogPage>;
  fetchDetail(client: ProjectClient, entry: LogEntry, signal?: AbortSignal): Promise<LogDetail>;
  getPollDelayMs(): number;
}

const logRowSchema = z.object({
  id: z.string(),
  // ClickHouse can be configured to quote 64-bit integers in JSON.
  timestamp_ms: z.coerce.number(),
  level: z.enum(LOG_LEVELS),
  severity: z.string(),
  status: z.string(),
  method: z.string(),
  path: z.string(),
  summary: z.string(),
  message: z.string(),
});

const detailRowSchema = z.object({ event_message: z.string(), log_attributes: z.record(z.string(), z.unknown()) });

export function convertLogRow(source: LogSource, row: z.infer<typeof logRowSchema>): LogEntry {
  const { id, level, severity, status, method, path, summary, message } = row;
  return {
    id,
    source,
    timestampMs: row.timestamp_ms,
    level,
    severity,
    status,
    method,
    summary: (status && path) || summary || message,
    message,
    searchedText: `${severity} ${status} ${method} ${path} ${message}`.toLowerCase(),
  };
}

/** The platform rounds each bound to the nearest minute and refuses more than 24 hours, so the bounds round outward. */
function buildWindowQuery(startMs: number, endMs: number): Record<string, string> {
  const roundedEndMs = (Math.floor(endMs / MINUTE_MS) + 1) * MINUTE_MS;
  const roundedStartMs = Math.max(Math.floor(startMs / MINUTE_MS) * MINUTE_MS, roundedEndMs - DAY_MS);
  return {
    iso_timestamp_start: new Date(roundedStartMs).toISOString(),
    iso_timestamp_end: new Date(roundedEndMs).toISOString(),
  };
}

export function createLogReader(clock: Clock): LogReader {
  const budget = createRequestBudget(clock);
  let clockOffsetMs = 0;

  function sendQuery(
    client: ProjectClient,
    query: Record<string, string>,
    signal?: AbortSignal,
  ): Promise<HttpResponse> {
    const path = `${client.path}/analytics/endpoints/logs`;
    return budget.send(() => client.management.send({ path, query, signal }), signal);
  }

  /** Returns true when the response's Date header shows that the platform's time was misjudged. */
  function correctClockOffset({ headers }: HttpResponse): boolean {
    const measuredOffsetMs = Date.parse(headers.get('Date') ?? '') - clock.now();
    const isMisjudged = Math.abs(measuredOffsetMs - clockOffsetMs) > CLOCK_TOLERANCE_MS;
    if (isMisjudged) clockOffsetMs = measuredOffsetMs;
    return isMisjudged;
  }

  const fetchPage: LogReader['fetchPage'] = async (client, request, signal) => {
    const requestedAtMs = clock.now() + clockOffsetMs;
    const windowQuery = buildWindowQuery(request.getStartMs(requestedAtMs), requestedAtMs);
    const sql = buildLogPageQuery(request.source, request.filter);
    const response = await sendQuery(client, { sql, ...windowQuery }, signal);
    // A window from a wrong phone clock misses entries. The budget bounds the number of repetitions.
    if (correctClockOffset(response)) return fetchPage(client, request, signal);

    const entries = parseAnalyticsRows(response, logRowSchema).map((row) => convertLogRow(request.source, row));
    return { entries, isFull: entries.length >= LOG_PAGE_SIZE, requestedAtMs };
  };

  const fetchDetail: LogReader['fetchDetail'] = async (client, { id, source, timestampMs }, signal) => {
    const query = { sql: buildLogDetailQuery(source, id), ...buildWindowQuery(timestampMs - 1, timestampMs) };
    const [row] = parseAnalyticsRows(await sendQuery(client, query, signal), detailRowSchema);
    if (!row) throw new ApiError('not_found', `Log entry ${id} is no longer retained`);
    return { message: row.event_message, attributes: row.log_attributes };
  };

  return { fetchPage, fetchDetail, getPollDelayMs: () => budget.getPollDelayMs(POLL_INTERVAL_MS) };
}
