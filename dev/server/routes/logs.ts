import { Hono } from 'hono';
import type { ProjectEnv, StandInContext } from '../context';
import { parseClickHouseQuery } from './logs/clickHouseQuery';
import { createRequestRecords, createPostgresRecord, type LogRecord } from './logs/logRecords';
import { getLogStore } from './logs/logStore';

const MINUTE_MS = 60_000;
const MAX_WINDOW_MS = 24 * 60 * MINUTE_MS;
const MAX_ROW_COUNT = 1000;

function parseBound(value: string | undefined): number {
  return value?.endsWith('Z') ? Math.round(Date.parse(value) / MINUTE_MS) * MINUTE_MS : NaN;
}

function selectRows(sql: string, records: LogRecord[]): object[] {
  const query = parseClickHouseQuery(sql);
  return records
    .map(({ id, timestampMs, source, message, attributes }) => ({
      id,
      timestamp: timestampMs,
      source,
      event_message: message,
      log_attributes: attributes,
    }))
    .filter(query.matchesRow)
    .sort((a, b) => b.timestamp - a.timestamp)
    .slice(0, Math.min(query.limit, MAX_ROW_COUNT))
    .map(query.projectRow);
}

/** Mounted at /v1/projects/:ref. */
export function createLogsRouter({ state, events, now }: StandInContext): Hono<ProjectEnv> {
  const router = new Hono<ProjectEnv>();
  const store = getLogStore(state);

  events.on('request', (request) => store.addRecords(request.projectRef, createRequestRecords(request, now())));
  events.on('sqlError', (error) => store.addRecords(error.projectRef, [createPostgresRecord(error, now())]));

  router.get('/analytics/endpoints/logs.all', (c) => c.json({ message: 'This endpoint has been removed' }, 410));

  router.get('/analytics/endpoints/logs', (c) => {
    c.header('Date', new Date(now()).toUTCString());
    const startMs = parseBound(c.req.query('iso_timestamp_start'));
    const endMs = parseBound(c.req.query('iso_timestamp_end'));
    if (!(endMs - startMs <= MAX_WINDOW_MS)) {
      return c.json({ message: 'iso_timestamp_start: both bounds must be in UTC and at most 24 hours apart' }, 400);
    }

    const records = store.listRecords(c.var.project, startMs, endMs, now());
    try {
      return c.json({ result: selectRows(c.req.query('sql') ?? '', records) });
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
      return c.json({ error: error.message });
    }
  });

  return router;
}
