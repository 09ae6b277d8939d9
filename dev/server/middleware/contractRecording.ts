import { appendFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import type { MiddlewareHandler } from 'hono';
import type { PlatformState } from '../state';
import { describeRequest } from './requestLog';

export interface RecordedExchange {
  method: string;
  /** Includes the query string. */
  path: string;
  requestBody: string;
  status: number;
  contentType: string | null;
  responseBody: string;
}

const WIRE_STATUSES = new Set(
  `ACTIVE_HEALTHY ACTIVE_UNHEALTHY COMING_UP RESTORING RESTARTING UPGRADING RESIZING RIGHTSIZING PROMOTING UNKNOWN
   INACTIVE PAUSING GOING_DOWN REMOVED INIT_FAILED RESTORE_FAILED PAUSE_FAILED`.split(/\s+/),
);

/** Appends each exchange to a JSON Lines file in `directory`, which `npm run test:contract` validates. */
export function recordExchanges(state: PlatformState, directory: string): MiddlewareHandler {
  mkdirSync(directory, { recursive: true });
  return async (c, next) => {
    const request = await describeRequest(c);
    await next();
    // A test that invents a project status leaves the contract on purpose.
    if (!state.projects.every(({ status }) => WIRE_STATUSES.has(status))) return;

    // Query results can be very large, and the platform declares no schema for them.
    const isQueryResult = c.req.path.includes('/database/query') && c.res.ok;
    const exchange: RecordedExchange = {
      method: request.method,
      path: request.path,
      requestBody: request.body,
      status: c.res.status,
      contentType: c.res.headers.get('content-type'),
      responseBody: isQueryResult ? '[]' : await c.res.clone().text(),
    };
    appendFileSync(path.join(directory, `${process.pid}.jsonl`), `${JSON.stringify(exchange)}\n`);
  };
}
