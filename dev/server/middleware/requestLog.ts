import type { Context, MiddlewareHandler } from 'hono';

export interface RecordedRequest {
  method: string;
  /** Includes the query string. */
  path: string;
  /** Names are lowercase. */
  headers: Record<string, string>;
  /** Empty for a multipart request. */
  body: string;
}

export async function describeRequest(c: Context): Promise<RecordedRequest> {
  const { pathname, search } = new URL(c.req.url);
  const isMultipart = c.req.header('content-type')?.startsWith('multipart/');
  // hono caches the first form in which a body is read; bytes can later be converted to any other form without loss.
  const body = isMultipart ? '' : Buffer.from(await c.req.arrayBuffer()).toString();
  return { method: c.req.method, path: pathname + search, headers: c.req.header(), body };
}

/** Appends each request to `requests`, keeping the newest `maxRequestCount`. */
export function recordRequests(requests: RecordedRequest[], maxRequestCount: number): MiddlewareHandler {
  return async (c, next) => {
    requests.push(await describeRequest(c));
    if (requests.length > maxRequestCount) requests.shift();
    await next();
  };
}
